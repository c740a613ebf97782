import type { SignInResponse } from "@sheaf/core/accounts";
import type { Change, PushResponse } from "@sheaf/core/protocol";
import type { User } from "@sheaf/core/records";
import type { Mailbox } from "../mailbox";

/** A signed-in user of the HTTP API. Each call rejects unless the server accepts it. */
export interface ApiSession {
  user: User;
  sendRequest<Result>(method: string, path: string, body?: object): Promise<Result>;
  pushChanges(changes: Change[]): Promise<void>;
}

export async function openApiSession(
  serverUrl: string,
  mailbox: Mailbox,
  email: string,
): Promise<ApiSession> {
  const headers = new Headers({ "content-type": "application/json" });

  async function sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(serverUrl + path, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
    return (await response.json()) as Result;
  }

  async function pushChanges(changes: Change[]): Promise<void> {
    const { results } = await sendRequest<PushResponse>("POST", "/sync", { changes });
    const failure = results.find(({ status }) => status !== "done");
    if (failure) throw new Error(`POST /sync did not apply a change: ${JSON.stringify(failure)}`);
  }

  await sendRequest("POST", "/auth/otp", { email });
  const code = mailbox.listMails(email)[0]?.text.match(/\b\d{6}\b/)?.[0];
  const { token, user } = await sendRequest<SignInResponse>("POST", "/auth/verify", {
    email,
    code,
  });
  headers.set("authorization", `Bearer ${token}`);
  return { user, sendRequest, pushChanges };
}
