// `max_page_count` makes SQLite fail with SQLITE_FULL, as it does on a full disk.
import { sql } from "kysely";
import { describe, expect, test } from "vitest";
import { startCluster } from "../support/cluster";
import { createPage, readBlockTexts } from "../support/pages";
import { syncDevices } from "../support/test-device";

/** SQLite raises a limit below the database's size to that size. */
const FILL_DISK = "pragma max_page_count = 1";
const FREE_DISK = "pragma max_page_count = 1000000";
const LONG_TEXT = " light".repeat(20_000);

async function startWithEditor() {
  const { server, addDevice } = await startCluster();
  const device = await addDevice("maya");
  const pageId = await createPage(device.client, "Trips", { blocks: ["Pack"] });
  await syncDevices(device);
  async function readServerTexts() {
    const reader = await addDevice("maya");
    await syncDevices(device, reader);
    return readBlockTexts(reader.client, pageId);
  }
  const readState = async () => (await device.client.sync.getStatus()).state;
  return { server, device, editor: await device.openEditor(pageId), readServerTexts, readState };
}

describe("a full disk", () => {
  test("on the server shows as not synced, until there is room", async () => {
    const { server, editor, readServerTexts, readState } = await startWithEditor();
    await sql.raw(FILL_DISK).execute(server.database.queries);

    await editor.type(LONG_TEXT);
    await expect.poll(readState).toBe("failing");

    await sql.raw(FREE_DISK).execute(server.database.queries);
    expect(await readServerTexts()).toEqual([`Pack${LONG_TEXT}`]);
    expect(server.loggedErrors.splice(0).join()).toContain("SQLITE_FULL");
  });

  test("on the device shows as not saved, until that edit is stored", async () => {
    const { device, editor, readServerTexts, readState } = await startWithEditor();
    device.database.sqlite.exec(FILL_DISK);

    await expect(editor.type(LONG_TEXT)).rejects.toThrow("disk is full");
    await device.client.sync.refresh();
    expect(await readState()).toBe("unsaved");

    device.database.sqlite.exec(FREE_DISK);
    await device.client.content.applyEdit(editor.lastEdit);
    expect(await readServerTexts()).toEqual([`Pack${LONG_TEXT}`]);
    await expect.poll(readState).toBe("synced");
  });
});
