import { publicLinkRequestSchema } from "@sheaf/core/protocol";
import { PAGE_STYLESHEET } from "@sheaf/formats/page";
import { Hono } from "hono";
import { secureHeaders } from "hono/secure-headers";
import { createMissingFileError } from "../assets/download";
import { authorizeDocument } from "../documents/authorization";
import { requireSession } from "../http/authentication";
import { parseBody, parseIdParameter } from "../http/validation";
import type { Services } from "../services";
import { findPublicPage } from "./public-access";
import { sendPublicAsset } from "./public-assets";
import { setPublicLink } from "./public-links";
import { PublicPageRenderer, renderMessagePage, STYLESHEET_PATH } from "./public-page-renderer";

/** The owner's commands. */
export function createPublicLinkRoutes(services: Services): Hono {
  const routes = new Hono();
  routes.on(
    ["PUT", "DELETE"],
    "/documents/:id/public-link",
    requireSession(services),
    async (context) => {
      const documentId = parseIdParameter(context);
      const options =
        context.req.method === "PUT" ? await parseBody(context, publicLinkRequestSchema) : null;
      const token = await services.store.write(async (transaction) => {
        const document = await authorizeDocument(
          transaction.queries,
          context.var.user.id,
          documentId,
          "publish",
        );
        return setPublicLink(transaction, document, options);
      });
      return context.json({ token });
    },
  );
  return routes;
}

/** What a link viewer reads. */
export function createPublicPageRoutes(services: Services): Hono {
  const renderer = new PublicPageRenderer(services);
  const routes = new Hono();

  routes.use(
    "/p/*",
    secureHeaders({
      strictTransportSecurity: false,
      xFrameOptions: "DENY",
      contentSecurityPolicy: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    }),
  );

  routes.get(STYLESHEET_PATH, (context) =>
    context.body(PAGE_STYLESHEET, 200, {
      "Content-Type": "text/css; charset=utf-8",
      "Cache-Control": "public, max-age=31536000, immutable",
    }),
  );

  routes.use("/p/*", (context, next) => {
    context.header("X-Robots-Tag", "noindex");
    // Turning the link off has to take effect at once.
    context.header("Cache-Control", "no-store");
    return next();
  });

  routes.get("/p/:token/:id/assets/:assetId", async (context) => {
    const { token, id, assetId } = context.req.param();
    const page = await findPublicPage(services.database.queries, token, id);
    const asset = page && (await renderer.findAsset(page, assetId));
    if (!asset) throw createMissingFileError();
    return sendPublicAsset(context, services, asset);
  });

  routes.get("/p/:token/:id?", async (context) => {
    const { token, id } = context.req.param();
    const page = await findPublicPage(services.database.queries, token, id);
    if (page) return context.html(await renderer.renderPage(page));
    const html = await renderMessagePage(
      "Link no longer active",
      "Ask the person who shared this page for a new link.",
    );
    return context.html(html, 404);
  });

  return routes;
}
