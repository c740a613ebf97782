import type { SignInResponse } from "@sheaf/core/accounts";
import { deriveId } from "@sheaf/core/ids";

export interface Session extends SignInResponse {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
}

export type SessionListener = (session: Session | null) => void;

export const SESSION_KEY = "sheaf.session";

export function parseSession(json: string | null): Session | null {
  return json === null ? null : (JSON.parse(json) as Session);
}

/** Each server and user has a database of its own. The name is safe as a file name. */
export function getDatabaseName({ serverUrl, user }: Session): string {
  return `sheaf-${deriveId(user.id, serverUrl)}`;
}
