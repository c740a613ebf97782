import { SYNC_LIMITS } from "@sheaf/core/limits";
import type { ChangeResult, PushResponse } from "@sheaf/core/protocol";
import { counterSchema, idSchema } from "@sheaf/core/records";
import { Hono } from "hono";
import { array, object } from "yup";
import { expireAssetClaims } from "../assets/claims";
import { requireSession, type SessionEnv } from "../http/authentication";
import { createCompressedJsonResponse } from "../http/compressed-json";
import { ERROR_STATUSES } from "../http/errors";
import { limitLargeBodies } from "../http/large-bodies";
import { parseBody } from "../http/validation";
import type { Services } from "../services";
import { readFeedPage } from "./feed";
import { pullDocuments } from "./pull";
import { pushChanges } from "./push";

const pushRequestSchema = object({
  changes: array().required().max(SYNC_LIMITS.changesPerRequest),
});

const singleChangeSchema = object().strict().label("The body");

const pullRequestSchema = object({
  documents: array(object({ id: idSchema, afterRevision: counterSchema }))
    .required()
    .max(SYNC_LIMITS.documentsPerPull),
}).strict();

export function createSyncRoutes(services: Services): Hono<SessionEnv> {
  const { database, limits } = services;
  const routes = new Hono<SessionEnv>();
  routes.use(requireSession(services), limitLargeBodies(limits));

  routes.get("/", async (context) => {
    const cursor = context.req.query("since") ?? "";
    const page = await database.readSnapshot((queries) =>
      readFeedPage(queries, context.var.user, cursor, limits.feedPageSize),
    );
    const removedIds = page.removedDocuments.map(({ id }) => id);
    const { sessionId } = context.var;
    const hasUnsentCopies = context.req.query("hasUnsentCopies") === "true";
    await expireAssetClaims(services, { sessionId, hasUnsentCopies }, removedIds);
    return createCompressedJsonResponse(context, page);
  });

  routes.post("/", async (context) => {
    const { changes } = await parseBody(context, pushRequestSchema, SYNC_LIMITS.requestBytes);
    const results = await pushChanges(services, context.var.user.id, changes);
    return context.json({ results } satisfies PushResponse);
  });

  routes.post("/pull", async (context) => {
    const request = await parseBody(context, pullRequestSchema);
    return createCompressedJsonResponse(
      context,
      await pullDocuments(services, context.var.user.id, request),
    );
  });

  routes.on(["PUT", "DELETE"], "/:entity/:id", async (context) => {
    const body = await parseBody(context, singleChangeSchema, SYNC_LIMITS.requestBytes);
    const change = {
      ...body,
      ...context.req.param(),
      op: context.req.method === "PUT" ? "upsert" : "delete",
    };
    const [result] = (await pushChanges(services, context.var.user.id, [change])) as [ChangeResult];
    return context.json(result, result.status === "done" ? 200 : ERROR_STATUSES[result.code]);
  });

  return routes;
}
