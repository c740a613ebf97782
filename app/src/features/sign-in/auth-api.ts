// The requests made before there is a session, and so before there is a client.
import type { SignInResponse } from "@sheaf/core/accounts";
import type { ErrorResponse } from "@sheaf/core/protocol";
import { getDeviceName } from "../../platform/device-name";
import type { Session } from "../../platform/session";

const TIMEOUT_MS = 30_000;
const UNREACHABLE_MESSAGE = "Can’t reach the server. Check your connection and try again.";
const UNEXPECTED_RESPONSE_MESSAGE = "The server didn’t answer as a Sheaf server. Try again later.";

async function postJson<Result>(url: string, body: object): Promise<Result> {
  const response = await fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch((cause: unknown) => Promise.reject(new Error(UNREACHABLE_MESSAGE, { cause })));
  const result = (await response.json().catch(() => null)) as (Result & ErrorResponse) | null;
  if (!response.ok || !result) throw new Error(result?.message ?? UNEXPECTED_RESPONSE_MESSAGE);
  return result;
}

/** `hint` says where the code arrives, if that is not the user's mailbox. */
export function requestCode(serverUrl: string, email: string): Promise<{ hint?: string }> {
  return postJson(`${serverUrl}/auth/otp`, { email });
}

export async function requestSession(
  serverUrl: string,
  credentials: { email: string } & ({ code: string } | { password: string }),
): Promise<Session> {
  const path = "code" in credentials ? "/auth/verify" : "/auth/login";
  const body = { ...credentials, deviceName: getDeviceName() };
  const { token, user, epoch } = await postJson<SignInResponse>(serverUrl + path, body);
  return { serverUrl, token, user, epoch };
}
