// React Native reports keys only to a focused field, and the keyboard closes with the old document.

export function startKeyBuffer(): void {}

export function stopKeyBuffer(): string[] {
  return [];
}

export const subscribeToUnhandledKeys: (listener: (key: string) => void) => () => void = () => {
  return () => {};
};
