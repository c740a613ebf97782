import { createHmac, subtle } from "node:crypto";
import { errors, jwtVerify, SignJWT } from "jose";
import type { Queries } from "../database/tables";

const ALGORITHM = "HS256";

export interface SigningKey {
  /** The token has no expiry of its own: it is valid for as long as its session exists. */
  signToken(userId: string, sessionId: string): Promise<string>;
  /** The session id in `token`, or null if this server did not sign it. */
  verifyToken(token: string): Promise<string | null>;
  hashCode(email: string, code: string): string;
}

export async function loadSigningKey(queries: Queries): Promise<SigningKey> {
  const { signingSecret } = await queries
    .selectFrom("serverState")
    .select("signingSecret")
    .executeTakeFirstOrThrow();
  const secret = Buffer.from(signingSecret, "hex");
  const key = await subtle.importKey("raw", secret, { name: "HMAC", hash: "SHA-256" }, false, [
    "sign",
    "verify",
  ]);
  return {
    signToken: (userId, sessionId) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(userId)
        .sign(key),
    async verifyToken(token) {
      try {
        const { payload } = await jwtVerify<{ sid: string }>(token, key, {
          algorithms: [ALGORITHM],
        });
        return payload.sid;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
    hashCode: (email, code) =>
      createHmac("sha256", secret).update(`code:${email}:${code}`).digest("hex"),
  };
}
