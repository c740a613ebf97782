import { test } from "vitest";
import { Random } from "../simulation/random";
import { DIALECTS } from "../support/postgres";
import { startServerProcess, useServerBuild } from "../support/server-process";
import { createStorage } from "../support/storage";
import { chooseSize, reportFigures } from "./scale";
import { seedSharedPage } from "./shared-page";
import { expectConvergence, Typist } from "./typist";

const KILL_COUNT = chooseSize({ quick: 2, full: 100 });
const TYPIST_COUNT = 3;
const buildDirectory = useServerBuild();

test.each(DIALECTS)("kill -9 under load loses no acknowledged edit on %s", async (dialect) => {
  const storage = await createStorage(dialect);
  const { pageId, sessions } = await seedSharedPage(storage, TYPIST_COUNT);
  const server = await startServerProcess(buildDirectory, storage);
  const typists = await Promise.all(sessions.map((each) => Typist.open(server, each, pageId)));
  const random = new Random(1);

  for (const typist of typists) typist.startTyping();
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
    await random.pickItem(typists).waitForAcknowledgements(1 + random.getInteger(10));
    await server.stop("SIGKILL");
    await server.start();
  }

  reportFigures({ dialect, killCount: KILL_COUNT, wordCount: await expectConvergence(typists) });
});
