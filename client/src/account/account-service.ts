import { passwordRequestSchema, type SessionInfo } from "@sheaf/core/accounts";
import { nameSchema, type User } from "@sheaf/core/records";
import type { ClientContext } from "../context";
import type { SyncEngine } from "../sync/sync-engine";
import { parseInput } from "../validation";
import { readUser, writePendingDisplayName } from "./user";

const SIGN_OUT_TIMEOUT_MS = 3000;

export class AccountService {
  readonly #context: ClientContext;
  readonly #sync: SyncEngine;

  constructor(context: ClientContext, sync: SyncEngine) {
    this.#context = context;
    this.#sync = sync;
  }

  /** Topic: user. */
  async getUser(): Promise<User> {
    return readUser(this.#context.store.db, this.#context.sessionUser);
  }

  /** Works offline: the name is sent with the next sync. */
  async setDisplayName(name: string): Promise<void> {
    const displayName = parseInput(nameSchema, name);
    await this.#context.store.write((tx) => writePendingDisplayName(tx, displayName));
    this.#sync.requestFeed();
  }

  async setPassword(password: string): Promise<void> {
    const body = parseInput(passwordRequestSchema, { password });
    await this.#sync.runCommand({ method: "PUT", path: "/account/password", body });
  }

  async listSessions(): Promise<SessionInfo[]> {
    return this.#context.server.request({ method: "GET", path: "/account/sessions" });
  }

  async revokeSession(sessionId: string): Promise<void> {
    await this.#context.server.request({
      method: "DELETE",
      path: `/account/sessions/${sessionId}`,
    });
  }

  /** Ends this session on the server, if that can be reached. The caller erases the database. */
  async signOut(): Promise<void> {
    await this.#context.server
      .request({ method: "POST", path: "/auth/logout", timeoutMs: SIGN_OUT_TIMEOUT_MS })
      .catch(() => undefined);
  }

  async deleteAccount(): Promise<void> {
    await this.#context.server.request({ method: "DELETE", path: "/account" });
  }
}
