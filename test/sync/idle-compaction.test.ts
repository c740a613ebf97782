import { expect, test } from "vitest";
import { startCluster } from "../support/cluster";
import { createPage } from "../support/pages";
import { syncDevices } from "../support/test-device";

const IDLE_DELAY_MS = 4000;

/** The phone has typed in a page and sent the edit. Its idle timer does not fire. */
async function editPageOnBusyPhone() {
  const { addDevice } = await startCluster();
  const [phone, laptop] = [await addDevice("maya"), await addDevice("maya")];
  const pageId = await createPage(phone.client, "Trips", { blocks: ["Pack"] });
  await syncDevices(phone, laptop);
  phone.suspendedTimerDelayMs = IDLE_DELAY_MS;
  const editor = await phone.openEditor(pageId);
  await editor.type(" light");
  const countUpdates = () =>
    phone.query("select 1 from content_updates where document_id = ?", pageId).length;
  await expect.poll(countUpdates).toBeGreaterThan(1);
  return { phone, laptop, editor, countUpdates };
}

test("a closed page is not compacted while the device is in use", async () => {
  const { phone, laptop, editor, countUpdates } = await editPageOnBusyPhone();
  await editor.close();
  // The title shows that the projector has run since.
  const otherId = await createPage(laptop.client, "Lisbon");
  await expect.poll(() => phone.client.documents.get(otherId)).toMatchObject({ title: "Lisbon" });
  expect(countUpdates()).toBeGreaterThan(1);
});

test("a closed page is compacted once the device is idle", async () => {
  const { phone, editor, countUpdates } = await editPageOnBusyPhone();
  phone.suspendedTimerDelayMs = null;
  await editor.close();
  await expect.poll(countUpdates).toBe(1);
});

test("a page that was open when the app quit is compacted after the next launch", async () => {
  const { phone, countUpdates } = await editPageOnBusyPhone();
  phone.suspendedTimerDelayMs = null;
  await phone.restart();
  await expect.poll(countUpdates).toBe(1);
});

test("closing an edited page reruns the queries of the lists", async () => {
  const { phone, editor } = await editPageOnBusyPhone();
  await phone.setOnline(false);
  const topics = [];
  phone.client.subscribe((event) => topics.push(...(event.topics ?? [])));
  await editor.close();
  await expect.poll(() => topics).toContain("documents");
});
