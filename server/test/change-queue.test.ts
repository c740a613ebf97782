import { expect, test } from "vitest";
import { createLogger } from "../src";
import { parseContentChange } from "../src/content/parse-update";
import { Store } from "../src/database/store";
import { DAY_MS, DEFAULT_LIMITS, DEFAULT_TIMINGS } from "../src/settings/tuning";
import { ChangeQueue } from "../src/sync/change-queue";
import { createUpdate } from "./support/content";
import { startWithPage } from "./support/server";

async function createQueue(limits = {}, timings = {}) {
  const { server, ada, bob, pageId } = await startWithPage("SQLite");
  await ada.share(pageId, bob);
  const logger = createLogger("error");
  const store = new Store(server.database, server.clock, logger);
  const queue = new ChangeQueue({
    store,
    logger,
    timings: { ...DEFAULT_TIMINGS, ...timings },
    limits: { ...DEFAULT_LIMITS, ...limits },
  });
  async function submitEdit({ user }) {
    const changes = [parseContentChange(pageId, "change", createUpdate())];
    const [result] = await queue.submit({ userId: user.id, changes });
    return result.code ?? result.status;
  }
  return { server, ada, bob, submitEdit };
}

test("edits submitted together share one transaction", async () => {
  const { server, ada, bob, submitEdit } = await createQueue();
  const [{ commitNumber }] = await server.readTable("serverState");
  await Promise.all([ada, bob, ada].map(submitEdit));
  expect(await server.readTable("serverState")).toMatchObject([{ commitNumber: commitNumber + 1 }]);
});

test("edits submitted one after another wait for no commit window", async () => {
  const { ada, submitEdit } = await createQueue({}, { commitWindowMs: DAY_MS });
  expect([await submitEdit(ada), await submitEdit(ada)]).toEqual(["done", "done"]);
});

test("a full queue answers with a retry", async () => {
  const { ada, bob, submitEdit } = await createQueue({ queuedChanges: 1 });
  expect(await Promise.all([ada, bob].map(submitEdit))).toEqual(["done", "unavailable"]);
});

test("a flooding user leaves capacity for the others", async () => {
  const { ada, bob, submitEdit } = await createQueue({ queuedChanges: 2 });
  expect(await Promise.all([ada, ada, bob].map(submitEdit))).toEqual([
    "done",
    "unavailable",
    "done",
  ]);
});
