import { createClient, createFetchTransport } from "@sheaf/client";
import * as Network from "expo-network";
import { deleteDatabaseAsync } from "expo-sqlite";
import { AppState } from "react-native";
import type { ClientConnection } from "./client-connection";
import { createBlobStore } from "./phone/blob-store";
import { openDatabase } from "./phone/open-database";
import { getDatabaseName, type Session } from "./session";

// `isInternetReachable` would be wrong for a server on the local network.
function isConnected(state: Network.NetworkState): boolean {
  return state.isConnected !== false;
}

export async function connectClient(session: Session): Promise<ClientConnection> {
  const fileName = `${getDatabaseName(session)}.db`;
  const isOnline = isConnected(await Network.getNetworkStateAsync());
  const database = await openDatabase(fileName);
  const blobStore = createBlobStore(getDatabaseName(session), session.serverUrl);
  const client = await createClient({
    database,
    blobStore,
    transport: createFetchTransport(session.serverUrl),
    session,
    isOnline,
  }).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });

  const subscriptions = [
    Network.addNetworkStateListener((state) => void client.sync.setOnline(isConnected(state))),
    AppState.addEventListener("change", async (appState) => {
      if (appState !== "active") return;
      // A suspended app receives no network events.
      await client.sync.setOnline(isConnected(await Network.getNetworkStateAsync()));
      await client.sync.resume();
    }),
  ];

  let closing: Promise<void> | null = null;

  function close(): Promise<void> {
    for (const subscription of subscriptions) subscription.remove();
    closing ??= client.close().then(database.close);
    return closing;
  }

  async function erase(): Promise<void> {
    await close();
    await deleteDatabaseAsync(fileName);
    blobStore.erase();
  }

  return { client, close, erase };
}
