// npm run fixtures: writes the fixtures of the version in package.json.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { createId } from "@sheaf/core/ids";
import { createPage } from "../support/pages";
import { ServerGroup } from "../support/server-group";
import { sharePage } from "../support/sharing";
import { syncDevices, TestDevice } from "../support/test-device";
import { BLOCKS, FIXTURES_DIRECTORY, PAGE_ID, UNSENT_TEXT } from "./fixture-content";

const { version } = JSON.parse(readFileSync(join(import.meta.dirname, "../../package.json")));
const outputDirectory = join(FIXTURES_DIRECTORY, version);
mkdirSync(outputDirectory, { recursive: true });
const writeFixture = (name, bytes) =>
  writeFileSync(join(outputDirectory, `${name}.gz`), gzipSync(bytes));

const group = await new ServerGroup("SQLite").start();
const [server] = group.servers;
const maya = await new TestDevice(server, await server.signIn("maya")).start();
const rita = await new TestDevice(server, await server.signIn("rita")).start();

await createPage(maya.client, "Lisbon", { id: PAGE_ID, blocks: BLOCKS });
await sharePage(maya, rita, PAGE_ID, "commenter");
await rita.client.comments.add({ id: createId(), documentId: PAGE_ID, body: "When?" });
await syncDevices(maya, rita);
writeFixture("server.sqlite", readFileSync(join(await group.createBackup(), "sheaf.sqlite")));

await maya.setOnline(false);
const editor = await maya.openEditor(PAGE_ID);
writeFixture("document.yjs", editor.model.encodeState());
await editor.type(UNSENT_TEXT);
for (const { client } of [maya, rita]) await client.close();
writeFixture("device.sqlite", maya.database.sqlite.serialize());

await group.close();
console.log(`Wrote ${outputDirectory}`);
