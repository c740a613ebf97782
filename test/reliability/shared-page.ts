import { openDatabase } from "@sheaf/server";
import { createPage } from "../support/pages";
import { syncDevices, TestDevice } from "../support/test-device";
import { TestServer } from "../support/test-server";

export async function postAsUser(server, { token }, path, body = {}) {
  const response = await fetch(server.url + path, {
    method: "POST",
    headers: { Authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${path} failed: ${await response.text()}`);
  return response.json();
}

/**
 * Stores accounts that all edit one page. It uses a server of its own, because the production
 * rate limits allow few sign-ins from one address.
 */
export async function seedSharedPage(storage, userCount) {
  const settings = { publicUrl: "https://notes.example.com", defaultPlan: "pro" };
  const server = await new TestServer({ database: openDatabase(storage), settings }).start();
  const owner = await new TestDevice(server, await server.signIn("owner")).start();
  const pageId = await createPage(owner.client, "Shared", { blocks: ["Start"] });
  await syncDevices(owner);
  await owner.client.close();

  const sessions = [owner.session];
  while (sessions.length < userCount) {
    const session = await server.signIn(`user${sessions.length}`);
    const path = `/documents/${pageId}/members`;
    const request = { emails: [session.user.email], role: "editor" };
    const { invitations } = await postAsUser(server, owner.session, path, request);
    await postAsUser(server, session, `/members/${invitations[0].id}/accept`);
    sessions.push(session);
  }
  await server.close();
  return { pageId, sessions };
}
