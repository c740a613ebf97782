import { Hono } from "hono";
import { requireSession } from "../http/authentication";
import { parseIdParameter } from "../http/validation";
import type { Services } from "../services";
import { authorizeDocument } from "./authorization";
import { purgeSubtree } from "./trash";

export function createDocumentRoutes(services: Services): Hono {
  const routes = new Hono();

  routes.delete("/documents/:id", requireSession(services), async (context) => {
    const documentId = parseIdParameter(context);
    await services.store.write(async (transaction) => {
      const document = await authorizeDocument(
        transaction.queries,
        context.var.user.id,
        documentId,
        "purge",
      );
      await purgeSubtree(transaction, document);
    });
    return context.json({});
  });

  return routes;
}
