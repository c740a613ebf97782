export const IS_SERVER_URL_EDITABLE: boolean = false;

export function getDefaultServerUrl(): string {
  return window.location.origin;
}
