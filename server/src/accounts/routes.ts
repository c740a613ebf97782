import {
  loginRequestSchema,
  otpRequestSchema,
  passwordRequestSchema,
  profileRequestSchema,
  verifyRequestSchema,
} from "@sheaf/core/accounts";
import { Hono, type Context } from "hono";
import { writeRemovalMarkers } from "../backup/removal-markers";
import { deleteCustomer } from "../billing/subscriptions";
import { requireSession, type SessionEnv } from "../http/authentication";
import { getClientAddress } from "../http/client-address";
import { parseBody, parseIdParameter } from "../http/validation";
import type { Services } from "../services";
import { sendSignInCode } from "./codes";
import { setPassword } from "./passwords";
import { listSessions, revokeSession, revokeUserSessions } from "./sessions";
import { signInWithCode, signInWithPassword } from "./sign-in";
import { deleteUser, renameUser } from "./users";

export function createAuthRoutes(services: Services): Hono {
  const { store, rateLimiter, settings } = services;
  const getIpAddress = (context: Context) => getClientAddress(context, settings.trustedProxyCount);
  const routes = new Hono();

  routes.post("/otp", async (context) => {
    const { email } = await parseBody(context, otpRequestSchema);
    await rateLimiter.consume("codesPerIp", getIpAddress(context));
    await rateLimiter.consume("codesPerAddress", email);
    await sendSignInCode(services, email);
    return context.json({});
  });

  // Codes and passwords count apart, so that wrong passwords cannot block a sign-in by code.
  routes.post("/verify", async (context) => {
    const request = await parseBody(context, verifyRequestSchema);
    await rateLimiter.consume("signInsPerIp", getIpAddress(context));
    await rateLimiter.consume("signInsPerAddress", `code:${request.email}`);
    return context.json(await signInWithCode(services, request));
  });

  routes.post("/login", async (context) => {
    const request = await parseBody(context, loginRequestSchema);
    await rateLimiter.consume("signInsPerIp", getIpAddress(context));
    await rateLimiter.consume("signInsPerAddress", `password:${request.email}`);
    return context.json(await signInWithPassword(services, request));
  });

  routes.get("/session", requireSession(services), (context) =>
    context.json({ user: context.var.user }),
  );

  routes.post("/logout", requireSession(services), async (context) => {
    const { user, sessionId } = context.var;
    await store.write((transaction) => revokeSession(transaction, user.id, sessionId));
    return context.json({});
  });

  return routes;
}

export function createAccountRoutes(services: Services): Hono<SessionEnv> {
  const { database, store, rateLimiter } = services;
  const routes = new Hono<SessionEnv>();
  routes.use(requireSession(services));

  routes.patch("/", async (context) => {
    const { displayName } = await parseBody(context, profileRequestSchema);
    const user = await store.write((transaction) =>
      renameUser(transaction, context.var.user.id, displayName),
    );
    return context.json({ user });
  });

  routes.delete("/", async (context) => {
    const { user } = context.var;
    await deleteCustomer(services, user.id);
    await store.write(async (transaction) => {
      await revokeUserSessions(transaction, user.id);
      await deleteUser(transaction, user);
    });
    await writeRemovalMarkers(services);
    return context.json({});
  });

  routes.put("/password", async (context) => {
    const { password } = await parseBody(context, passwordRequestSchema);
    await rateLimiter.consume("passwordChangesPerUser", context.var.user.id);
    return context.json({ user: await setPassword(store, context.var, password) });
  });

  routes.get("/sessions", async (context) =>
    context.json(await listSessions(database.queries, context.var)),
  );

  routes.delete("/sessions/:id", async (context) => {
    const sessionId = parseIdParameter(context);
    await store.write((transaction) => revokeSession(transaction, context.var.user.id, sessionId));
    return context.json({});
  });

  return routes;
}
