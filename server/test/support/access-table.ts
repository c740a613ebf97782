// Every route and socket message, with the kinds of user for whom it succeeds.
import { createId, getPreferenceId } from "@sheaf/core/ids";
import { getReactionId } from "@sheaf/core/records";
import { createContentChange, createRecordChange } from "./account";
import { addAsset, uploadAsset } from "./assets";
import { createUpdate } from "./content";
import { addVersion, createVersionChange } from "./versions";

const NOBODY = [];
const OWNER = ["owner"];
const WRITERS = ["editor", ...OWNER];
const READERS = ["commenter", ...WRITERS];
const SIGNED_IN = ["stranger", "removed", "invited", ...READERS];
/** Weakest first, so that a destructive request is refused to the others before it succeeds. */
export const EVERYONE = ["anonymous", "linkViewer", "signedOut", ...SIGNED_IN];

/** True for a success, and false for a refusal. Any other status is a fault of the row. */
function isSuccess({ status, body }, refusalStatuses = [401, 403]) {
  if (status !== 200 && !refusalStatuses.includes(status)) {
    throw new Error(`Unexpected status ${status}: ${JSON.stringify(body)}`);
  }
  return status === 200;
}

/** `buildRequest(fixture, account)` returns the route's parameters and the body. */
function createRouteRow(
  route,
  name,
  allowed,
  buildRequest = () => ({}),
  isGranted = (response) => isSuccess(response),
) {
  const [method, pattern] = route.split(" ");
  async function sendAttempt(account, fixture) {
    const { body, ...parameters } = await buildRequest(fixture, account);
    const path = pattern.replace(/:(\w+)/g, (_match, parameter) => parameters[parameter]);
    return isGranted(await account.request(method, path, body), fixture);
  }
  return { route, name, allowed, sendAttempt };
}

/** The same change, sent alone and in a batch. */
function createChangeRows(name, allowed, buildChange, method = "PUT") {
  const buildSingle = async (...parameters) => {
    const change = await buildChange(...parameters);
    return { ...change, body: change };
  };
  const buildBatch = async (...parameters) => ({
    body: { changes: [await buildChange(...parameters)] },
  });
  return [
    createRouteRow(`${method} /sync/:entity/:id`, name, allowed, buildSingle),
    createRouteRow(
      "POST /sync",
      name,
      allowed,
      buildBatch,
      (response) => isSuccess(response) && response.body.results[0].code !== "forbidden",
    ),
  ];
}

function createSocketRow(pattern, type, allowed, isGranted, fields = {}) {
  async function sendAttempt(account, { pageId }) {
    const socket = await account.openSocket(pattern.replace(":id", pageId));
    if (type !== "authenticate") {
      socket.send({ type, ...fields });
      await socket.receive();
    }
    return isGranted(await socket.receive());
  }
  return { route: `GET ${pattern}`, name: type, allowed, sendAttempt };
}

async function createPageUpdate({ owner }, id, fields) {
  return createRecordChange("document", id, (await owner.findDocument(id)).record.version, fields);
}

const listsPage = (response, { pageId }) =>
  isSuccess(response) && JSON.stringify(response.body.documents).includes(pageId);
const edit = { changeId: "change", update: createUpdate() };
const isEditDone = ({ result }) => result?.status === "done";

const cursor = { cursorBlockId: null, selection: null };

function createCommentChange(documentId, fields = {}, id = createId()) {
  return createRecordChange("comment", id, 0, { documentId, body: "Text", ...fields });
}

function createReactionChange({ pageId, commentId }, userId) {
  return createRecordChange("reaction", getReactionId(commentId, userId, "👍"), 0, {
    documentId: pageId,
    commentId,
    userId,
    emoji: "👍",
    isActive: true,
  });
}

/** Whether the account learns that the owner is in the page's room. */
async function receivesPresence(account, { owner, pageId }) {
  const sockets = [
    await owner.joinSocket(`/ws/doc/${pageId}`),
    await account.openSocket(`/ws/doc/${pageId}`),
  ];
  for (const socket of sockets) socket.send({ type: "presence", ...cursor });
  await sockets[1].receive();
  return (await sockets[1].receive()).type === "presence";
}

const COMMENT_ROWS = [
  ...createChangeRows("comment", READERS, ({ pageId }) => createCommentChange(pageId)),
  ...createChangeRows("reply", READERS, ({ pageId, commentId }) =>
    createCommentChange(pageId, { parentCommentId: commentId }),
  ),
  ...createChangeRows("reply from another page", NOBODY, ({ editorPageId, commentId }) =>
    createCommentChange(editorPageId, { parentCommentId: commentId }),
  ),
  ...createChangeRows("create with the comment's id", READERS, ({ pageId, commentId }) =>
    createCommentChange(pageId, {}, commentId),
  ),
  ...[
    ["edit", ["commenter"], { body: "Changed" }],
    ["delete", ["commenter"], { isDeleted: true }],
    ["resolve", READERS, { resolved: true }],
  ].flatMap(([verb, allowed, fields]) =>
    createChangeRows(
      `${verb} the commenter's comment`,
      allowed,
      async ({ owner, pageId, commentId }) => {
        const { record } = (await owner.pull(pageId)).records.find(({ id }) => id === commentId);
        return createRecordChange("comment", commentId, record.version, fields);
      },
    ),
  ),
  createRouteRow(
    "POST /sync",
    "comment in the owner's name",
    OWNER,
    ({ pageId, owner }) => ({
      body: { changes: [createCommentChange(pageId, { authorId: owner.user.id })] },
    }),
    (response, { owner }) =>
      isSuccess(response) && response.body.results[0].record?.authorId === owner.user.id,
  ),
  ...createChangeRows("react", READERS, (fixture, { user }) =>
    createReactionChange(fixture, user.id),
  ),
  ...createChangeRows("react in the owner's name", OWNER, (fixture) =>
    createReactionChange(fixture, fixture.owner.user.id),
  ),
  ...createChangeRows("mark the owner's notification as read", OWNER, ({ notificationId }) =>
    createRecordChange("notification", notificationId, 1, { isRead: true }),
  ),
  ...createChangeRows("create a notification", NOBODY, () =>
    createRecordChange("notification", createId(), 0, {}),
  ),
];

const isServed = (response) => isSuccess(response, [404]);

const ASSET_ROWS = [
  {
    route: "POST /assets",
    name: "upload",
    allowed: WRITERS,
    async sendAttempt(account, { pageId }) {
      const address = { documentId: pageId, assetId: createId() };
      return isSuccess(await uploadAsset(account, address, "Text", { kind: "file" }));
    },
  },
  createRouteRow("PUT /documents/:documentId/assets/:assetId", "copy", WRITERS, ({ pageId }) => ({
    documentId: pageId,
    assetId: createId(),
  })),
  createRouteRow(
    "GET /documents/:documentId/assets/:assetId/:variant",
    "download",
    READERS,
    async ({ owner, pageId }) => ({ ...(await addAsset(owner, pageId)), variant: "original" }),
  ),
  ...[
    ["the page's image", EVERYONE, "pageId", "pageId"],
    ["a private sub-page's image", NOBODY, "childId", "childId"],
    ["a private sub-page's image, under the page's id", NOBODY, "childId", "pageId"],
  ].map(([name, allowed, assetPageKey, requestedPageKey]) =>
    createRouteRow(
      "GET /p/:token/:id/assets/:assetId",
      name,
      allowed,
      async (fixture) => ({
        ...(await addAsset(fixture.owner, fixture[assetPageKey])),
        token: fixture.linkToken,
        id: fixture[requestedPageKey],
      }),
      isServed,
    ),
  ),
];

const PUBLIC_LINK_ROWS = [
  createRouteRow("PUT /documents/:id/public-link", "publish", OWNER, ({ pageId }) => ({
    id: pageId,
    body: { includesSubPages: true },
  })),
  createRouteRow("DELETE /documents/:id/public-link", "turn the link off", OWNER, ({ pageId }) => ({
    id: pageId,
  })),
  createRouteRow("GET /sync", "see the link's token", OWNER, undefined, ({ body }, { linkToken }) =>
    JSON.stringify(body).includes(linkToken),
  ),
  createRouteRow("GET /p/page.css", "the stylesheet", EVERYONE),
  createRouteRow(
    "GET /p/:token/:id?",
    "the page, with its token",
    EVERYONE,
    ({ linkToken, pageId }) => ({ token: linkToken, id: pageId }),
  ),
  createRouteRow(
    "GET /p/:token/:id?",
    "the page, without its token",
    NOBODY,
    ({ pageId }) => ({ token: pageId, id: pageId }),
    isServed,
  ),
  createRouteRow(
    "GET /p/:token/:id?",
    "a sub-page that isn't included",
    NOBODY,
    ({ linkToken, childId }) => ({ token: linkToken, id: childId }),
    isServed,
  ),
];

export const ACCESS_TABLE = [
  ...createChangeRows("add a version", WRITERS, ({ pageId }) => createVersionChange(pageId)),
  ...createChangeRows(
    "delete a version",
    OWNER,
    async ({ owner, pageId }) => ({
      ...createRecordChange("version", await addVersion(owner, pageId), 1, {}),
      op: "delete",
    }),
    "DELETE",
  ),
  createRouteRow("GET /versions/:id", "a snapshot", WRITERS, async ({ owner, pageId }) => ({
    id: await addVersion(owner, pageId),
  })),
  createRouteRow("GET /healthz", "health", EVERYONE),
  createRouteRow("POST /auth/otp", "request a code", EVERYONE, ({ owner }) => ({
    body: { email: owner.user.email },
  })),
  createRouteRow("POST /auth/verify", "guess the owner's code", NOBODY, ({ owner }) => ({
    body: { email: owner.user.email, code: "000000" },
  })),
  createRouteRow("POST /auth/login", "guess the owner's password", NOBODY, ({ owner }) => ({
    body: { email: owner.user.email, password: "password" },
  })),
  createRouteRow("GET /auth/session", "own session", SIGNED_IN),
  createRouteRow("POST /auth/logout", "own session", SIGNED_IN),
  createRouteRow("PATCH /account", "own name", SIGNED_IN, () => ({
    body: { displayName: "Name" },
  })),
  createRouteRow(
    "PATCH /account",
    "forged plan",
    NOBODY,
    () => ({ body: { displayName: "Name", plan: "pro" } }),
    ({ body }, { owner }) => body.user?.plan === "pro" && body.user.id !== owner.user.id,
  ),
  createRouteRow("POST /ai/generate", "own request", SIGNED_IN, () => ({
    body: { action: "summarise", text: "Text" },
  })),
  createRouteRow("GET /billing/entitlement", "own plan", SIGNED_IN),
  createRouteRow("GET /billing/prices", "prices", SIGNED_IN),
  createRouteRow("POST /billing/subscribe", "own checkout", SIGNED_IN, () => ({
    body: { plan: "monthly" },
  })),
  ...["PATCH /billing/subscription", "POST /billing/portal"].map((route) =>
    createRouteRow(
      route,
      "the owner's subscription",
      OWNER,
      async ({ owner }) => {
        await owner.requestOk("POST", "/billing/subscribe", { plan: "monthly" });
        return { body: { isCancelled: true, userId: owner.user.id } };
      },
      (response) => isSuccess(response, [401, 404]),
    ),
  ),
  createRouteRow(
    "POST /billing/webhook",
    "an unsigned event",
    NOBODY,
    () => ({ body: { type: "customer.subscription.created" } }),
    (response) => isSuccess(response, [400]),
  ),
  createRouteRow("POST /support", "own message", SIGNED_IN, () => ({
    body: { id: createId(), message: "Help", appVersion: "1.0.0" },
  })),
  createRouteRow("DELETE /account", "own account", SIGNED_IN),
  createRouteRow("PUT /account/password", "own password", SIGNED_IN, () => ({
    body: { password: "long enough" },
  })),
  createRouteRow(
    "GET /account/sessions",
    "the owner's sessions",
    OWNER,
    undefined,
    (response, { sessionId }) =>
      isSuccess(response) && response.body.some(({ id }) => id === sessionId),
  ),
  createRouteRow(
    "DELETE /account/sessions/:id",
    "the owner's session",
    OWNER,
    ({ sessionId }) => ({ id: sessionId }),
    (response) => isSuccess(response, [401, 404]),
  ),

  createRouteRow("GET /sync", "list the page", READERS, undefined, listsPage),
  createRouteRow(
    "POST /sync/pull",
    "read the page",
    READERS,
    ({ pageId }) => ({ body: { documents: [{ id: pageId, afterRevision: 0 }] } }),
    listsPage,
  ),
  ...createChangeRows("edit", WRITERS, ({ pageId }) => createContentChange(pageId)),
  ...createChangeRows("edit with a forged author and role", WRITERS, ({ pageId, owner }) => ({
    ...createContentChange(pageId),
    userId: owner.user.id,
    role: "owner",
  })),
  ...createChangeRows("add a sub-page", WRITERS, ({ pageId }, account) =>
    account.createPageChange({ parentId: pageId }),
  ),
  ...createChangeRows("add a page to the owner's space", OWNER, ({ owner }) =>
    owner.createPageChange(),
  ),
  ...createChangeRows("create with the page's id", READERS, ({ pageId }, account) =>
    account.createPageChange({}, pageId),
  ),
  ...createChangeRows("reorder a sub-page", WRITERS, (fixture) =>
    createPageUpdate(fixture, fixture.childId, { sortKey: "b" }),
  ),
  ...createChangeRows("trash a sub-page", WRITERS, (fixture) =>
    createPageUpdate(fixture, fixture.childId, { isTrashed: true }),
  ),
  ...createChangeRows("reorder the shared root", OWNER, (fixture) =>
    createPageUpdate(fixture, fixture.pageId, { sortKey: "b" }),
  ),
  ...createChangeRows("trash the shared root", OWNER, (fixture) =>
    createPageUpdate(fixture, fixture.pageId, { isTrashed: true }),
  ),
  ...createChangeRows("move a sub-page to the sender's space", OWNER, (fixture, { spaceId }) =>
    createPageUpdate(fixture, fixture.childId, { parentId: null, spaceId }),
  ),
  ...createChangeRows(
    "move the editor's page under the shared one",
    NOBODY,
    ({ editorPageId, pageId }) =>
      createRecordChange("document", editorPageId, 1, { parentId: pageId }),
  ),
  ...createChangeRows("rename the owner's space", OWNER, ({ spaceId }) =>
    createRecordChange("space", spaceId, 1, { name: "Mine" }),
  ),
  ...createChangeRows("create with the id of the owner's space", OWNER, ({ spaceId }) =>
    createRecordChange("space", spaceId, 0, { name: "Mine" }),
  ),
  ...createChangeRows(
    "delete the owner's space",
    OWNER,
    ({ spaceId }) => createRecordChange("space", spaceId, 1, {}, "delete"),
    "DELETE",
  ),
  ...createChangeRows("set the owner's preference", OWNER, ({ owner }) =>
    createRecordChange("preference", getPreferenceId(owner.user.id, "theme"), 0, {
      key: "theme",
      value: "dark",
    }),
  ),
  createRouteRow(
    "PUT /sync/:entity/:id",
    "forged ownerId",
    NOBODY,
    async (fixture, { user }) => ({
      entity: "document",
      id: fixture.childId,
      body: await createPageUpdate(fixture, fixture.childId, { ownerId: user.id }),
    }),
    (response, { owner }) => isSuccess(response) && response.body.record.ownerId !== owner.user.id,
  ),

  createRouteRow("DELETE /documents/:id", "purge a sub-page", OWNER, ({ trashedId }) => ({
    id: trashedId,
  })),
  createRouteRow("POST /documents/:id/members", "invite", OWNER, ({ pageId }) => ({
    id: pageId,
    body: { emails: ["new@example.com"], role: "editor" },
  })),
  createRouteRow("PATCH /members/:id", "raise the commenter's role", OWNER, ({ memberIds }) => ({
    id: memberIds.commenter,
    body: { role: "editor" },
  })),
  createRouteRow(
    "POST /restore-report",
    "remove someone else's invitation",
    OWNER,
    ({ memberIds }) => ({
      body: {
        previousEpoch: createId(),
        members: [],
        removedMemberIds: [memberIds.unregistered],
        purgedDocumentIds: [],
      },
    }),
    async (response, { owner, memberIds }) => {
      const path = `/members/${memberIds.unregistered}`;
      const { status } = await owner.request("PATCH", path, { role: "editor" });
      return isSuccess(response) && status === 404;
    },
  ),
  createRouteRow("PATCH /members/:id", "demote the owner", NOBODY, ({ memberIds }) => ({
    id: memberIds.owner,
    body: { role: "commenter" },
  })),
  createRouteRow(
    "DELETE /members/:id",
    "withdraw someone else's invitation",
    OWNER,
    ({ memberIds }) => ({ id: memberIds.unregistered }),
  ),
  createRouteRow("DELETE /members/:id", "remove the owner", NOBODY, ({ memberIds }) => ({
    id: memberIds.owner,
  })),
  createRouteRow("POST /members/:id/accept", "accept", ["invited"], ({ memberIds }) => ({
    id: memberIds.invited,
  })),

  ...COMMENT_ROWS,
  ...PUBLIC_LINK_ROWS,
  ...ASSET_ROWS,

  createSocketRow("/ws/sync", "presence", NOBODY, ({ closeCode }) => !closeCode, cursor),
  { route: "GET /ws/doc/:id", name: "presence", allowed: READERS, sendAttempt: receivesPresence },
  createSocketRow("/ws/sync", "authenticate", SIGNED_IN, ({ type }) => type === "ready"),
  createSocketRow("/ws/sync", "ping", SIGNED_IN, ({ type }) => type === "pong"),
  createSocketRow("/ws/sync", "block_changed", NOBODY, isEditDone, edit),
  createSocketRow("/ws/doc/:id", "authenticate", READERS, ({ type }) => type === "ready"),
  createSocketRow("/ws/doc/:id", "ping", READERS, ({ type }) => type === "pong"),
  createSocketRow("/ws/doc/:id", "block_changed", WRITERS, isEditDone, edit),
];
