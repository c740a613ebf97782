import Bowser from "bowser";

/** A name for the list of signed-in devices, such as "Firefox on macOS". */
export function getDeviceName(): string {
  const { browser, os } = Bowser.parse(navigator.userAgent);
  const browserName = browser.name || "Browser";
  return os.name ? `${browserName} on ${os.name}` : browserName;
}
