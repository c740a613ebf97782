import { createId } from "@sheaf/core/ids";
import { describe, expect, test } from "vitest";
import { startCluster } from "../support/cluster";
import { createPage, createParagraph, readBlockTexts } from "../support/pages";
import { sharePage } from "../support/sharing";
import { createTask, findFirstTask, readTaskList, TODAY } from "../support/tasks";
import { syncDevices } from "../support/test-device";
import { waitUntilPasses } from "../support/wait";

async function startTwoDevices(serverOptions?) {
  const { server, addDevice } = await startCluster(serverOptions);
  const [laptop, phone] = [await addDevice("maya"), await addDevice("maya")];
  async function editOffline(edit) {
    await syncDevices(laptop, phone);
    for (const device of [laptop, phone]) await device.setOnline(false);
    await edit(laptop, "laptop");
    await edit(phone, "phone");
    for (const device of [laptop, phone]) await device.setOnline(true);
    await syncDevices(laptop, phone);
  }
  return { server, addDevice, laptop, phone, editOffline };
}

async function chooseOwnTemplate({ client }) {
  const id = createId();
  await client.templates.create({
    id,
    sourceId: await createPage(client, "Day", { blocks: ["{{weekday}}:"] }),
  });
  await client.daily.setTemplate(id, TODAY);
}

const listNotes = (device) => device.query("select * from documents where kind = 'daily'");

describe("daily notes", () => {
  test("two offline devices start today's note and end with one note, the template once and all the words", async () => {
    const { laptop, phone, editOffline } = await startTwoDevices();
    await chooseOwnTemplate(laptop);
    await editOffline(async (device, name) => {
      const editor = await device.openEditor(await device.client.daily.createNote(TODAY));
      await editor.type(` ${name}`);
      await editor.close();
    });
    for (const device of [laptop, phone]) {
      expect(listNotes(device)).toMatchObject([{ title: "Thursday, 7 January" }]);
      expect(await readBlockTexts(device.client, listNotes(device)[0].id)).toEqual([
        expect.stringMatching(/^Thursday: (laptop phone|phone laptop)$/),
      ]);
    }
  });

  test("different templates on two devices both appear, under one title", async () => {
    const { laptop, editOffline } = await startTwoDevices();
    await editOffline(async ({ client }, name) => {
      await client.daily.setTemplate(name === "laptop" ? "journal" : "daily-planner", TODAY);
      await client.daily.createNote(TODAY);
    });
    const [{ id, title }] = listNotes(laptop);
    expect(title).toBe("Thursday, 7 January");
    expect(await readBlockTexts(laptop.client, id)).toEqual(
      expect.arrayContaining(["Top three", "Grateful for"]),
    );
  });

  test("browsing a day creates nothing until one writes", async () => {
    const { laptop, phone } = await startTwoDevices();
    await chooseOwnTemplate(laptop);
    const editor = await laptop.openEditor(await laptop.client.daily.prepareNote("2027-01-11"));
    expect(listNotes(laptop)).toEqual([]);

    await editor.type(" dentist");
    await editor.type(" at ten");
    await syncDevices(laptop, phone);
    expect(await phone.client.daily.listNoteDates("2027-01-01", "2027-01-31")).toEqual([
      "2027-01-11",
    ]);
    expect(await readBlockTexts(phone.client, editor.documentId)).toEqual([
      "Monday: dentist at ten",
    ]);
    expect(editor.wasReset).toBe(false);
  });

  test("a key typed into a draft joins the note that arrived meanwhile", async () => {
    const { laptop, phone } = await startTwoDevices();
    await chooseOwnTemplate(laptop);
    await syncDevices(laptop, phone);
    const editor = await laptop.openEditor(await laptop.client.daily.prepareNote(TODAY));
    await phone.client.daily.capture({
      id: createId(),
      date: TODAY,
      blocks: [createParagraph("Milk")],
    });
    await syncDevices(laptop, phone);
    await editor.type(" rain");
    expect(await readBlockTexts(laptop.client, editor.documentId)).toEqual([
      "Thursday: rain",
      "Milk",
    ]);
  });

  test("a note is untouched until someone adds to it", async () => {
    const { laptop } = await startTwoDevices();
    await chooseOwnTemplate(laptop);
    const editor = await laptop.openEditor(await laptop.client.daily.createNote(TODAY));
    expect(listNotes(laptop)).toMatchObject([{ is_untouched: 1 }]);
    await editor.type("!");
    expect(listNotes(laptop)).toMatchObject([{ is_untouched: 0 }]);
  });

  test("deleting a note empties it and its history, and leaves a copy in Trash", async () => {
    const { server, laptop, phone } = await startTwoDevices();
    await chooseOwnTemplate(laptop);
    const id = await laptop.client.daily.createNote(TODAY);
    const editor = await laptop.openEditor(id);
    await editor.type(" secret");
    await editor.close();
    await createPage(laptop.client, "Sub-page", { parentId: id });
    await syncDevices(laptop, phone);
    expect(await server.readTable("versions")).toHaveLength(1);

    await laptop.client.documents.trash(id);
    await syncDevices(laptop, phone);
    const [copy] = await phone.client.lists.getTrash();
    expect(await readBlockTexts(phone.client, id)).toEqual([]);
    expect(await server.readTable("versions")).toEqual([]);
    expect(await readBlockTexts(phone.client, copy.id)).toEqual(["Thursday: secret"]);
    expect(copy.childCount).toBe(1);
  });
});

describe("tasks", () => {
  test("ticking in the list updates the open document, a second device and a teammate", async () => {
    const { addDevice, laptop, phone } = await startTwoDevices();
    const teammate = await addDevice("rita");
    const id = await createPage(laptop.client, "Trip", { blocks: [createTask("Book")] });
    await sharePage(laptop, teammate, id, "editor");
    const editor = await laptop.openEditor(id);
    const task = await findFirstTask(laptop.client);

    await laptop.client.tasks.setDone(task, true, TODAY);
    expect(editor.model.readBlock(task.blockId).props).toEqual({ checked: true });
    await syncDevices(laptop, phone, teammate);
    for (const { client } of [phone, teammate]) {
      expect(await readTaskList(client, { scope: "team", isDone: true })).toEqual({
        done: ["Book"],
      });
    }
  });

  test("ticking one repeating task on two offline devices advances it once", async () => {
    const { laptop, phone, editOffline } = await startTwoDevices();
    await createPage(laptop.client, "Home", {
      blocks: [createTask("Water", { dueDate: TODAY, repeat: "week" })],
    });
    await editOffline(async ({ client }) =>
      client.tasks.setDone(await findFirstTask(client), true, TODAY),
    );
    for (const { client } of [laptop, phone]) {
      expect((await findFirstTask(client)).props).toMatchObject({
        checked: false,
        dueDate: "2027-01-14",
      });
    }
  });

  test("Mine has what is assigned to me in shared notes, and Team has everyone's", async () => {
    const { addDevice, laptop } = await startTwoDevices();
    const teammate = await addDevice("rita");
    const assignee = { id: teammate.session.user.id, name: "Rita" };
    const parentId = await createPage(laptop.client, "Launch");
    const blocks = [
      createTask("Hers", { assignee, dueDate: TODAY }),
      createTask("Anyone's", { dueDate: TODAY }),
    ];
    await createPage(laptop.client, "Press", { parentId, blocks });
    await createPage(laptop.client, "Journal", { blocks: [createTask("Private")] });
    await sharePage(laptop, teammate, parentId, "editor");

    expect(await readTaskList(teammate.client)).toEqual({ today: ["Hers"] });
    for (const { client } of [laptop, teammate]) {
      expect(await readTaskList(client, { scope: "team" })).toEqual({
        today: ["Hers", "Anyone's"],
      });
    }
  });

  test("assigning notifies the assignee once", async () => {
    const { server, addDevice, laptop } = await startTwoDevices({
      timings: { compactionDelayMs: 10 },
    });
    const teammate = await addDevice("rita");
    const documentId = await createPage(laptop.client, "Trip", { blocks: [createTask("Book")] });
    await sharePage(laptop, teammate, documentId, "editor");
    const { blockId } = await findFirstTask(laptop.client);
    const assignee = {
      id: teammate.session.user.id,
      name: "Rita",
      assignerId: laptop.session.user.id,
    };

    for (const changes of [{ assignee }, { dueDate: TODAY }]) {
      await laptop.client.tasks.update({ documentId, blockId }, changes);
      await syncDevices(laptop);
      await waitUntilPasses(async () => expect(await server.readTable("updates")).toEqual([]));
    }
    expect(await server.readTable("notifications")).toMatchObject([
      {
        kind: "assignment",
        userId: assignee.id,
        actorId: assignee.assignerId,
        blockId,
        text: "Book",
      },
    ]);
  });
});

test("a day whose text was erased is not marked as having a note", async () => {
  const { laptop } = await startTwoDevices();
  const editor = await laptop.openEditor(await laptop.client.daily.createNote(TODAY));
  await editor.edit((model) => model.placeBlocks([createParagraph("x")], null));
  expect(await laptop.client.daily.listNoteDates(TODAY, TODAY)).toEqual([TODAY]);

  await editor.edit((model) => model.deleteText(model.getBlockIds()[0], 0, 1));
  expect(await laptop.client.daily.listNoteDates(TODAY, TODAY)).toEqual([]);
});
