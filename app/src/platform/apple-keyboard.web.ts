export const HAS_APPLE_KEYBOARD = /Mac|iPhone|iPad/.test(navigator.platform);
