import { getBlockText } from "@sheaf/core/blocks";
import { decodeSnapshot } from "@sheaf/core/history";
import { getDailyNoteId } from "@sheaf/core/ids";
import { createTask, listSections, TODAY } from "../../support/tasks";
import { findWords } from "../word-ledger";
import { definePageAction } from "./pages";

const DATES = ["2027-01-06", TODAY];

export const DAILY_ACTIONS = [
  {
    name: "choose daily template",
    weight: 1,
    run: (_environment, { client }) => client.daily.setTemplate("daily-planner", TODAY),
  },
  {
    name: "capture task",
    weight: 4,
    async run(environment, { client, session }) {
      const { random, ledger } = environment;
      const date = random.pickItem(DATES);
      const word = ledger.createWord(session.user.id, getDailyNoteId(session.user.id, date));
      const blocks = [createTask(`${word} `, random.getBoolean() ? { repeat: "day" } : {})];
      try {
        await client.daily.capture({ id: environment.createId(), date, blocks });
      } catch (error) {
        ledger.markDeleted(word);
        throw error;
      }
    },
  },
  {
    name: "tick task",
    weight: 2,
    async run({ random }, { client }) {
      const row = random.pickItem((await listSections(client)).flatMap(({ rows }) => rows));
      if (row?.task) await client.tasks.setDone(row.task, true, TODAY);
    },
  },
  definePageAction(
    "restore version",
    2,
    "role <> 'commenter'",
    async ({ id, client, device, environment, random }) => {
      const version = random.pickItem(await client.history.list(id));
      if (!version) return;
      const restored = JSON.stringify(await client.history.read(version.id));
      await client.history.restore({ documentId: id, versionId: version.id });
      // The restore deleted only words that the version of the replaced state holds.
      const [{ snapshot }] = device.query(
        "select snapshot from versions where reason = 'restore' order by rowid desc limit 1",
      );
      for (const word of findWords(decodeSnapshot(snapshot).blocks.map(getBlockText).join(" "))) {
        if (!restored.includes(word)) environment.ledger.markDeleted(word);
      }
    },
  ),
];
