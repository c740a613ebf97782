import { setTimeout as sleep } from "node:timers/promises";
import { ClientError } from "@sheaf/client";
import { sharePage } from "../support/sharing";
import { assertRestoreReportsSent, syncDevices } from "../support/test-device";
import { waitUntilPasses } from "../support/wait";
import { ACTIONS } from "./actions";
import { createSimulatedPage } from "./actions/pages";
import { closeEditor } from "./actions/selection";
import { Environment } from "./environment";
import { INVARIANTS } from "./invariants";

const STEP_COUNT = 50;

/** A small tree that every user edits, so that most later actions conflict. */
async function createSharedTree(environment) {
  const [owner, , secondUser, , thirdUser] = environment.devices;
  const rootId = await createSimulatedPage(environment, owner, {});
  await createSimulatedPage(environment, owner, { parentId: rootId });
  await sharePage(owner, secondUser, rootId, "editor");
  await sharePage(owner, thirdUser, rootId, "editor");
  await syncDevices(...environment.devices);
}

async function runRandomActions(environment, trace) {
  const { random, devices } = environment;
  environment.hasNetworkFaults = true;
  for (let step = 0; step < STEP_COUNT; step++) {
    const deviceIndex = random.getInteger(devices.length);
    const action = random.pickWeightedItem(ACTIONS);
    try {
      await action.run(environment, devices[deviceIndex]);
      trace.push(`${deviceIndex}: ${action.name}`);
    } catch (error) {
      // A user can be offline, or try something that isn't allowed.
      if (!(error instanceof ClientError)) throw error;
      trace.push(`${deviceIndex}: ${action.name} (${error.code})`);
    }
    if (random.getBoolean()) await sleep(random.getInteger(4));
  }
  environment.hasNetworkFaults = false;
}

/** Owners confirm the members that none of their devices knew at a restore. */
async function confirmPausedMembers({ server, devices }) {
  await waitUntilPasses(() => assertRestoreReportsSent(devices));
  const members = await server.readTable("members");
  for (const { id, documentId, role } of members.filter(({ isPaused }) => isPaused)) {
    const owner = members.find((each) => each.documentId === documentId && each.role === "owner");
    const { client } = devices.find(({ session }) => session.user.id === owner.userId);
    await client.sharing.setRole(id, role).catch((error) => {
      // A delayed request can still remove the member.
      if (error.code !== "missing") throw error;
    });
  }
}

async function waitUntilSettled(environment) {
  const { devices } = environment;
  for (const device of devices) {
    await closeEditor(device);
    device.openedDocumentIds.clear();
    await device.setOnline(true);
  }
  await confirmPausedMembers(environment);
  await syncDevices(...devices);
}

/**
 * Runs one seed, and throws if an invariant fails. The seed fixes the random choices; the
 * timing of real sockets still varies. `injectedFault` breaks the system on purpose.
 */
export async function simulateSeed(seed, injectedFault = {}) {
  const { wrapTransport = (transport) => transport, corruptDevice } = injectedFault;
  const environment = new Environment(seed);
  const trace = [];
  let phase = "running";
  try {
    await environment.start(wrapTransport);
    await createSharedTree(environment);
    for (const device of environment.devices) corruptDevice?.(device);
    await runRandomActions(environment, trace);
    phase = "sync settles";
    await waitUntilSettled(environment);
    for (const [name, assertInvariant] of Object.entries(INVARIANTS)) {
      phase = name;
      await assertInvariant(environment);
    }
    const notices = environment.devices.flatMap((device) => device.notices);
    return {
      restoreCount: environment.restoreCount,
      recoveryCount: notices.filter(({ kind }) => kind === "recovered").length,
    };
  } catch (cause) {
    throw new Error(`Seed ${seed} failed at "${phase}". Actions: ${trace.join("; ")}`, { cause });
  } finally {
    await environment.stop();
  }
}
