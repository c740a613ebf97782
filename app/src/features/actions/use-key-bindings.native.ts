/** React Native reports no hardware keys outside text inputs. The editor handles its own. */
export function useKeyBindings(): void {}
