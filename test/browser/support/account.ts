import { expect } from "@playwright/test";
import { DEFAULT_PAGE_PROPS, getBlockText, type Block, type PageProps } from "@sheaf/core/blocks";
import { decodeBase64, encodeBase64 } from "@sheaf/core/encoding";
import { createId, getPersonalSpaceId } from "@sheaf/core/ids";
import { PLAN_LIMITS } from "@sheaf/core/limits";
import { encodeContent, openDocumentModel, readContent } from "@sheaf/core/model";
import type { User } from "@sheaf/core/records";
import { generateKeyBetween } from "fractional-indexing";
import { createParagraph } from "../../support/pages";

interface DocumentOptions {
  /** A string becomes a paragraph. */
  blocks?: (Block | string)[];
  parentId?: string | null;
  page?: Partial<PageProps>;
}

async function fetchJson(url: string, method = "GET", body?: object, token?: string) {
  const response = await fetch(url, {
    method,
    body: body && JSON.stringify(body),
    headers: {
      "content-type": "application/json",
      ...(token && { authorization: `Bearer ${token}` }),
    },
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

export function createEmail() {
  return `${createId()}@example.com`;
}

/** The mail sent to `email`, newest first. */
export function listMails(serverUrl: string, email: string) {
  return fetchJson(`${serverUrl}/dev/mail.json?to=${encodeURIComponent(email)}`);
}

/** Waits for a mail whose subject has `subjectText`, and returns the newest such mail. */
export async function readMail(serverUrl: string, email: string, subjectText: string) {
  const findMail = async () =>
    (await listMails(serverUrl, email)).find(({ subject }) => subject.includes(subjectText));
  await expect.poll(findMail).toBeDefined();
  return findMail();
}

export async function readSignInCode(serverUrl: string, email: string): Promise<string> {
  const mail = await readMail(serverUrl, email, "sign-in code");
  return mail.text.match(/\b\d{6}\b/)[0];
}

/** Starts a new server session, in the form that the app stores. */
export async function createSession(serverUrl: string, email: string) {
  await fetchJson(`${serverUrl}/auth/otp`, "POST", { email });
  const code = await readSignInCode(serverUrl, email);
  const { token, user, epoch } = await fetchJson(`${serverUrl}/auth/verify`, "POST", {
    email,
    code,
  });
  return { serverUrl, token, user, epoch };
}

/** A user who prepares data through the HTTP API. */
export class Account {
  private lastSortKey: string | null = null;
  private blockCount = 0;

  constructor(
    readonly serverUrl: string,
    readonly token: string,
    readonly user: User,
  ) {}

  static async create(serverUrl: string, displayName: string) {
    const { token, user } = await createSession(serverUrl, createEmail());
    const account = new Account(serverUrl, token, { ...user, displayName });
    await account.sendRequest("PATCH", "/account", { displayName });
    return account;
  }

  /** Resolves with the JSON answer, and rejects unless its status is 2xx. */
  sendRequest(method: string, path: string, body?: object) {
    return fetchJson(this.serverUrl + path, method, body, this.token);
  }

  /** The text of each block, as the server has it. */
  async readBlockTexts(id: string) {
    const request = { documents: [{ id, afterRevision: 0 }] };
    const [{ updates }] = (await this.sendRequest("POST", "/sync/pull", request)).documents;
    return readContent(openDocumentModel(updates.map(decodeBase64))).blocks.map(getBlockText);
  }

  async subscribe() {
    await this.sendRequest("POST", "/billing/subscribe", { plan: "monthly" });
    this.user.plan = "pro";
  }

  /**
   * Adds a document after the ones created before, and subscribes if the free plan can't hold it.
   * Resolves with its id.
   */
  async createDocument(
    title: string,
    { blocks = [""], parentId = null, page }: DocumentOptions = {},
  ) {
    const id = createId();
    this.lastSortKey = generateKeyBetween(this.lastSortKey, null);
    const fields = {
      spaceId: getPersonalSpaceId(this.user.id),
      parentId,
      sortKey: this.lastSortKey,
    };
    this.blockCount += blocks.length;
    if (this.blockCount > PLAN_LIMITS[this.user.plan].blocks) await this.subscribe();
    const update = encodeContent({
      title,
      page: { ...DEFAULT_PAGE_PROPS, ...page },
      blocks: blocks.map((block) => (typeof block === "string" ? createParagraph(block) : block)),
    });
    const { results } = await this.sendRequest("POST", "/sync", {
      changes: [
        { entity: "document", op: "upsert", id, changeId: createId(), version: 0, fields },
        { entity: "content", op: "upsert", id, changeId: createId(), update: encodeBase64(update) },
      ],
    });
    expect(results).toMatchObject([{ status: "done" }, { status: "done" }]);
    return id;
  }
}
