/** React Native reports no hardware keys outside text inputs. See `useForwardedKeys`. */
export function useKeyBindings(): void {}
