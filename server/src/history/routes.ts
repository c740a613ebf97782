import { Hono } from "hono";
import { authorizeDocument } from "../documents/authorization";
import { requireSession } from "../http/authentication";
import { RequestError } from "../http/errors";
import { parseIdParameter } from "../http/validation";
import type { Services } from "../services";

export function createHistoryRoutes(services: Services): Hono {
  const routes = new Hono();

  routes.get("/versions/:id", requireSession(services), async (context) => {
    const { queries } = services.database;
    const version = await queries
      .selectFrom("versions")
      .select(["documentId", "snapshot"])
      .where("id", "=", parseIdParameter(context))
      .executeTakeFirst();
    if (!version) throw new RequestError("missing", "This version is no longer kept");
    await authorizeDocument(queries, context.var.user.id, version.documentId, "useHistory");
    return context.json({ snapshot: version.snapshot.toString("base64") });
  });

  return routes;
}
