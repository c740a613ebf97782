import { expect, onTestFinished } from "vitest";
import { TestDevice } from "./test-device";
import { TestServer } from "./test-server";

/** A server and its devices for one test. A background error on either fails the test. */
export async function startCluster(serverOptions?) {
  const server = await new TestServer(serverOptions).start();
  const devices = [];
  onTestFinished(async () => {
    for (const device of devices) await device.client.close();
    await server.close();
    expect([...server.loggedErrors, ...devices.flatMap((device) => device.errors)]).toEqual([]);
  });
  async function addDevice(userName, overrides?) {
    const device = await new TestDevice(server, await server.signIn(userName), overrides).start();
    devices.push(device);
    return device;
  }
  return { server, addDevice };
}
