import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";

/** Each proxy appends its peer to X-Forwarded-For, so only the last entries can be trusted. */
export function getClientAddress(context: Context, trustedProxyCount = 0): string {
  const forwardedAddresses = context.req.header("X-Forwarded-For")?.split(",") ?? [];
  const forwardedAddress = forwardedAddresses[forwardedAddresses.length - trustedProxyCount];
  if (forwardedAddress) return forwardedAddress.trim();
  // A request made in process, through `app.fetch`, has no connection.
  return (context.env && getConnInfo(context).remote.address) ?? "local";
}
