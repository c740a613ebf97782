// The owner tab's worker. The whole client runs here, so sync and search never block typing.
import { createClient, createFetchTransport } from "@sheaf/client";
import {
  getWorkerChannelName,
  serializeError,
  type LifecycleRequest,
  type LifecycleResponse,
  type TabMessage,
  type WorkerMessage,
} from "../../src/platform/browser/protocol";
import { getDatabaseName } from "../../src/platform/session";
import { createBlobStore } from "./blob-store";
import { openDatabase } from "./open-database";
import { TabServer, type TabPort } from "./tab-server";

type StartRequest = Extract<LifecycleRequest, { type: "start" }>;
type LaterMessage = Exclude<LifecycleRequest, StartRequest> | TabMessage;

function postToOwner(message: LifecycleResponse | WorkerMessage): void {
  self.postMessage(message);
}

/** Serves the tabs until the owner sends "stop". */
async function runClient({ session, isOnline, tabId: ownerTabId }: StartRequest): Promise<void> {
  const databaseName = getDatabaseName(session);
  const database = await openDatabase(databaseName);
  const client = await createClient({
    database,
    blobStore: createBlobStore(databaseName, session.serverUrl),
    transport: createFetchTransport(session.serverUrl),
    session,
    isOnline,
  });

  const ownerPort: TabPort = { postMessage: postToOwner, close() {} };
  const server = new TabServer(client, (tabId) =>
    tabId === ownerTabId ? ownerPort : new BroadcastChannel(tabId),
  );
  const channel = new BroadcastChannel(getWorkerChannelName(databaseName));
  channel.onmessage = (event: MessageEvent<TabMessage>) => server.receiveMessage(event.data);

  await new Promise<void>((resolve) => {
    self.onmessage = ({ data }: MessageEvent<LaterMessage>) =>
      data.type === "stop" ? resolve() : server.receiveMessage(data);
    postToOwner({ type: "started" });
  });

  await server.waitUntilIdle();
  self.onmessage = null;
  channel.close();
  await client.close();
  database.close();
}

self.onmessage = (event: MessageEvent<StartRequest>) => {
  // A "stop" during start-up is dropped. The visible tab asks again when it hears of the start.
  self.onmessage = null;
  runClient(event.data).then(
    () => postToOwner({ type: "stopped" }),
    (error: unknown) => postToOwner({ type: "failed", error: serializeError(error) }),
  );
};
