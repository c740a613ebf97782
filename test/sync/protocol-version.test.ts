import { PROTOCOL_VERSION } from "@sheaf/core/protocol";
import { expect, test } from "vitest";
import { startCluster } from "../support/cluster";
import { createPage, readOutline } from "../support/pages";
import { syncDevices } from "../support/test-device";

const limits = { minProtocolVersion: PROTOCOL_VERSION + 1 };

async function restartServer(server, options) {
  await server.stop();
  server.options = options;
  await server.start();
}

test("an idle app learns that an upgraded server needs a newer one", async () => {
  const { server, addDevice } = await startCluster();
  const device = await addDevice("maya");
  await syncDevices(device);

  await restartServer(server, { limits });

  await expect.poll(() => device.client.sync.getStatus()).toMatchObject({ state: "outdated" });
});

test("an outdated app keeps its changes, and sends them once it is accepted", async () => {
  const { server, addDevice } = await startCluster({ limits });
  const device = await addDevice("maya");
  const pageId = await createPage(device.client, "Trips");
  await expect
    .poll(() => device.client.sync.getStatus())
    .toMatchObject({ state: "outdated", notSyncedIds: [pageId] });

  await restartServer(server, {});
  await device.restart();

  const otherDevice = await addDevice("maya");
  await syncDevices(device, otherDevice);
  expect(await readOutline(otherDevice.client)).toEqual(["Trips"]);
});
