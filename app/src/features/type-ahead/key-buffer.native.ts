// React Native reports keys only to a focused field, and the keyboard closes with the old document.

export function startKeyBuffer(): void {}

export function stopKeyBuffer(): string[] {
  return [];
}

export function bufferKeysUntilAction(): void {}

export function discardQueryKeys(): void {}

export async function runActionWithBufferedKeys(action: () => unknown): Promise<unknown> {
  return await action();
}

export const subscribeToUnhandledKeys: (listener: (keys: string[]) => void) => () => void = () => {
  return () => {};
};
