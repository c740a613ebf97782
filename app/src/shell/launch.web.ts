/** Whether the installed app was started from its icon. In a browser tab, the address decides. */
export async function isPlainLaunch(): Promise<boolean> {
  return location.pathname === "/" && matchMedia("(display-mode: standalone)").matches;
}

/** Takes the last account's document out of the window's address and title. */
export function resetLocation(): void {
  history.replaceState(null, "", "/");
  document.title = "Sheaf";
}
