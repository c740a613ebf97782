import { expect, test } from "vitest";
import { downloadOriginal, insertAsset, PNG_BYTES } from "../support/assets";
import { POSTGRES_URL } from "../support/postgres";
import { startServerProcess, useServerBuild } from "../support/server-process";
import { createStorage } from "../support/storage";
import { POSTGRES_BIN, startOwnPostgres } from "./own-postgres";
import { chooseSize, reportFigures } from "./scale";
import { seedSharedPage } from "./shared-page";
import { expectConvergence, Typist } from "./typist";

const S3_URL = process.env.TEST_S3_URL;
const WORDS_PER_PHASE = chooseSize({ quick: 10, full: 300 });
const buildDirectory = useServerBuild();

/** Returns two people with one page open, each on a process of their own. */
async function startTwoProcesses(storage) {
  const { pageId, sessions } = await seedSharedPage(storage, 2);
  return Promise.all(
    sessions.map(async (session) =>
      Typist.open(await startServerProcess(buildDirectory, storage), session, pageId),
    ),
  );
}

test.runIf(POSTGRES_BIN)("people outlast a killed process and a PostgreSQL restart", async () => {
  const postgres = await startOwnPostgres();
  const typists = await startTwoProcesses(postgres);
  const [first, second] = typists.map(({ device }) => device);
  const waitForBoth = (count) =>
    Promise.all(typists.map((typist) => typist.waitForAcknowledgements(count)));
  async function measureOutageMs(causeOutage) {
    const startTime = performance.now();
    await causeOutage();
    await waitForBoth(1);
    const outageMs = Math.round(performance.now() - startTime);
    await waitForBoth(WORDS_PER_PHASE);
    return outageMs;
  }

  for (const typist of typists) typist.startTyping();
  await waitForBoth(WORDS_PER_PHASE);
  const processOutageMs = await measureOutageMs(async () => {
    await first.server.stop("SIGKILL");
    // As a load balancer does.
    first.server = second.server;
  });
  const databaseOutageMs = await measureOutageMs(postgres.restart);

  reportFigures({ processOutageMs, databaseOutageMs, wordCount: await expectConvergence(typists) });
});

test.runIf(POSTGRES_URL && S3_URL)("a file sent to one process is served by another", async () => {
  const storage = { ...(await createStorage("PostgreSQL")), s3Url: S3_URL };
  const [sender, receiver] = await startTwoProcesses(storage);
  const asset = await insertAsset(sender.editor);
  await expect.poll(() => downloadOriginal(receiver.device, asset)).toEqual(PNG_BYTES);
});
