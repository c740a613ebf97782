import { expect, test } from "vitest";
import { startCluster } from "../support/cluster";
import { createPage } from "../support/pages";
import { sharePage } from "../support/sharing";
import { syncDevices } from "../support/test-device";
import { createBox, createWhiteboard, getFirstBoard } from "../support/whiteboards";

const NOTE = createBox("note", 0, 0, { text: "Book the tram" });

async function startSharedBoard() {
  const { addDevice } = await startCluster();
  const [owner, member] = [await addDevice("maya"), await addDevice("theo")];
  const pageId = await createPage(owner.client, "Trips", { blocks: [createWhiteboard([NOTE])] });
  const memberId = await sharePage(owner, member, pageId, "editor");
  return { owner, member, pageId, memberId };
}

async function editBoard(device, pageId, write) {
  const editor = await device.openEditor(pageId);
  await editor.edit((model) => write(getFirstBoard(model)));
  await editor.close();
}

async function readElements(device, pageId) {
  const { blocks } = await device.client.content.read(pageId);
  return blocks[0].elements;
}

test("a move survives together with an offline recolouring and text edit", async () => {
  const { owner, member, pageId } = await startSharedBoard();
  const position = { x: 300, y: 200 };
  await member.setOnline(false);
  await editBoard(owner, pageId, (board) => board.updateElement("note", { position }));
  await syncDevices(owner);
  await editBoard(member, pageId, (board) => {
    board.updateElement("note", { color: "blue" });
    board.setText("note", "Book the tram to Belém");
  });

  await member.setOnline(true);
  await syncDevices(member, owner);

  const expected = [{ ...NOTE, position, color: "blue", text: "Book the tram to Belém" }];
  expect(await readElements(owner, pageId)).toEqual(expected);
  expect(await readElements(member, pageId)).toEqual(expected);
});

test("a device that never opened the page finds a sticky note's text", async () => {
  const { owner, member, pageId } = await startSharedBoard();

  await editBoard(owner, pageId, (board) => board.setText("note", "Ferry to Cacilhas"));
  await syncDevices(owner, member);

  await expect.poll(() => member.client.search.find({ query: "cacilhas" })).toHaveLength(1);
});

test("unsent drawing is recovered when access is removed", async () => {
  const { owner, member, pageId, memberId } = await startSharedBoard();
  const unsentNote = createBox("unsent", 200, 0, { text: "My idea" });
  await member.setOnline(false);
  await editBoard(member, pageId, (board) => board.putElement(unsentNote));

  await owner.client.sharing.removeMember(memberId);
  await member.setOnline(true);
  await syncDevices(owner, member);

  const { documentId } = member.notices.find(({ kind }) => kind === "recovered");
  expect(await readElements(member, documentId)).toContainEqual(unsentNote);
});
