/** App stores update the phone app, so there is never a reload to offer. */
export const subscribeToUpdate: (listener: (applyUpdate: () => void) => void) => () => void =
  () => () => {};

export const updateApp: (() => Promise<void>) | null = null;
