/** In a browser the whiteboard is a modal dialog, which covers the app and closes by itself. */
export function useWhiteboardScreen(): void {}
