import { createId, getPersonalSpaceId } from "@sheaf/core/ids";
import { expect } from "vitest";
import { createUpdate } from "./content";
import { openSocket } from "./socket";

export async function sendRequest(serverUrl, method, path, body, headers = {}) {
  const text = typeof body === "string" ? body : JSON.stringify(body);
  const response = await fetch(serverUrl + path, { method, headers, body: text });
  const isJson = response.headers.get("Content-Type")?.includes("application/json");
  return {
    status: response.status,
    headers: response.headers,
    body: await (isJson ? response.json() : response.text()),
  };
}

export function createRecordChange(entity, id, version, fields, op = "upsert") {
  return { entity, op, id, changeId: createId(), version, fields };
}

export function createContentChange(id, update = createUpdate()) {
  return { entity: "content", op: "upsert", id, changeId: createId(), update };
}

/** A signed-in user who speaks the wire protocol. */
export class Account {
  constructor(serverUrl, { token, user }) {
    Object.assign(this, { serverUrl, token, user, spaceId: getPersonalSpaceId(user.id) });
  }

  /** The same session, on another server. */
  connectTo({ url }) {
    return new Account(url, this);
  }

  request(method, path, body, headers?) {
    return sendRequest(this.serverUrl, method, path, body, {
      ...headers,
      Authorization: `Bearer ${this.token}`,
    });
  }

  async requestOk(method, path, body) {
    const response = await this.request(method, path, body);
    expect(response.status, response.body.message).toBe(200);
    return response.body;
  }

  async pushAll(changes) {
    return (await this.requestOk("POST", "/sync", { changes })).results;
  }

  async push(change) {
    return (await this.pushAll([change]))[0];
  }

  createPageChange(fields = {}, id = createId()) {
    return createRecordChange("document", id, 0, {
      spaceId: this.spaceId,
      parentId: null,
      sortKey: "a0",
      ...fields,
    });
  }

  async createPage(fields = {}) {
    const result = await this.push(this.createPageChange(fields));
    expect(result).toMatchObject({ status: "done" });
    return result.record.id;
  }

  async createSpace() {
    return (await this.push(createRecordChange("space", createId(), 0, { name: "Work" }))).record
      .id;
  }

  async updatePage(id, fields) {
    const version = (await this.findDocument(id))?.record.version ?? 1;
    return this.push(createRecordChange("document", id, version, fields));
  }

  async purgePage(id) {
    await this.updatePage(id, { isTrashed: true });
    await this.requestOk("DELETE", `/documents/${id}`);
  }

  writeContent(id, update) {
    return this.push(createContentChange(id, update));
  }

  readFeed(cursor) {
    return this.requestOk("GET", cursor ? `/sync?since=${cursor}` : "/sync");
  }

  async findDocument(id) {
    return (await this.readFeed()).documents.find(({ record }) => record.id === id);
  }

  async pull(id, afterRevision = 0) {
    const { documents } = await this.requestOk("POST", "/sync/pull", {
      documents: [{ id, afterRevision }],
    });
    return documents[0];
  }

  /** Returns the member's id. */
  async invite(documentId, email, role = "editor") {
    const { invitations } = await this.requestOk("POST", `/documents/${documentId}/members`, {
      emails: [email],
      role,
    });
    return invitations[0].id;
  }

  /** Invites `account`, which accepts. Returns the member's id. */
  async share(documentId, account, role = "editor") {
    const memberId = await this.invite(documentId, account.user.email, role);
    await account.requestOk("POST", `/members/${memberId}/accept`);
    return memberId;
  }

  /** Returns the comment's id. */
  async addComment(documentId, fields = {}) {
    const change = createRecordChange("comment", createId(), 0, {
      documentId,
      body: "Text",
      ...fields,
    });
    expect(await this.push(change)).toMatchObject({ status: "done" });
    return change.id;
  }

  /** Returns the link's token. */
  async publish(documentId, includesSubPages = false) {
    return (
      await this.requestOk("PUT", `/documents/${documentId}/public-link`, { includesSubPages })
    ).token;
  }

  async openSocket(path, options) {
    const socket = await openSocket(this.serverUrl, path, options);
    socket.send({ type: "authenticate", token: this.token });
    return socket;
  }

  /** A socket that has received "ready". */
  async joinSocket(path, options) {
    const socket = await this.openSocket(path, options);
    expect(await socket.receive()).toMatchObject({ type: "ready" });
    return socket;
  }
}
