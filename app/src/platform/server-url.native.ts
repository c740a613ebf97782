export const IS_SERVER_URL_EDITABLE: boolean = true;

/** The server that the build was made for, or "" if the user has to enter one. */
export function getDefaultServerUrl(): string {
  return process.env.EXPO_PUBLIC_SERVER_URL ?? "";
}
