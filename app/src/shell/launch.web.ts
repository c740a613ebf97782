/** Whether the installed app was started from its icon. In a browser tab, the address decides. */
export async function isPlainLaunch(): Promise<boolean> {
  return location.pathname === "/" && matchMedia("(display-mode: standalone)").matches;
}
