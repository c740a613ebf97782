/** A failure whose message can be shown to the user. */
export class ClientError extends Error {
  /** "offline", a refusal code, or the `code` of the server's error response. */
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.name = "ClientError";
    this.code = code;
  }
}
