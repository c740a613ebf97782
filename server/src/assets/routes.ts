import { ASSET_VARIANTS, getAssetPath, type AssetResponse } from "@sheaf/core/assets";
import { idSchema } from "@sheaf/core/records";
import { Hono } from "hono";
import { object, string } from "yup";
import { authorizeDocument } from "../documents/authorization";
import { requireSession } from "../http/authentication";
import { parseInput } from "../http/validation";
import type { Services } from "../services";
import { copyAsset } from "./assets";
import { sendAsset } from "./download";
import { uploadAsset } from "./upload";

const addressSchema = object({ documentId: idSchema, assetId: idSchema });
const uploadSchema = addressSchema.shape({
  kind: string()
    .oneOf(["image", "file"] as const)
    .required(),
});
const downloadSchema = addressSchema.shape({ variant: string().oneOf(ASSET_VARIANTS).required() });

export function createAssetRoutes(services: Services): Hono {
  const authenticate = requireSession(services);
  const routes = new Hono();

  routes.post("/assets", authenticate, async (context) => {
    const upload = parseInput(uploadSchema, context.req.query());
    await uploadAsset(services, context.var.user, { ...upload, request: context.req.raw });
    return context.json({ url: getAssetPath(upload, "original") } satisfies AssetResponse);
  });

  routes.put("/documents/:documentId/assets/:assetId", authenticate, async (context) => {
    const address = parseInput(addressSchema, context.req.param());
    const exists = await services.store.write((transaction) =>
      copyAsset(transaction, context.var, address),
    );
    const url = exists ? getAssetPath(address, "original") : null;
    return context.json({ url } satisfies AssetResponse);
  });

  routes.get("/documents/:documentId/assets/:assetId/:variant", authenticate, async (context) => {
    const download = parseInput(downloadSchema, context.req.param());
    const { queries } = services.database;
    await authorizeDocument(queries, context.var.user.id, download.documentId, "read");
    return sendAsset(context, services, download);
  });

  return routes;
}
