import { createClient } from "@sheaf/client";
import { createId } from "@sheaf/core/ids";
import { createMemoryBlobStore } from "./memory-blob-store";
import { createSqliteAdapter } from "./sqlite-adapter";

const offlineTransport = {
  request: () => Promise.reject(new TypeError("fetch failed")),
  connect: () => ({ send() {}, close() {} }),
};

/** A real client that has never reached a server. */
export async function createOfflineClient({
  database = createSqliteAdapter(),
  userId = createId(),
  plan = "free",
  ...options
} = {}) {
  const user = {
    id: userId,
    email: "maya@example.com",
    displayName: "Maya",
    plan,
    hasPassword: false,
    createdAt: 0,
  };
  const client = await createClient({
    database,
    blobStore: createMemoryBlobStore(),
    transport: offlineTransport,
    session: { token: "unused", user, epoch: "unused" },
    isOnline: false,
    ...options,
  });
  return { client, database, user };
}
