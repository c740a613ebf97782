import assert from "node:assert/strict";
import { readProps } from "@sheaf/core/blocks";
import { formatDailyTitle } from "@sheaf/core/dates";

function assertSeedsAppearOnce({ devices }) {
  for (const device of devices) {
    for (const note of device.query("select * from documents where kind = 'daily'")) {
      assert.equal(note.title, formatDailyTitle(note.daily_date));
      const headings = device.query(
        "select 1 from blocks where document_id = ? and text = 'Top three'",
        note.id,
      );
      assert.ok(headings.length <= 1, `${note.title} holds its template ${headings.length} times`);
    }
  }
}

function assertTasksEqualBlocks({ devices }) {
  for (const device of devices) {
    const expected = device
      .query("select * from blocks where type = 'checklist' and trim(text) <> '' order by row_id")
      .map((row) => {
        const { checked, dueDate } = readProps("checklist", JSON.parse(row.props));
        return { block_row_id: row.row_id, is_done: Number(checked), due_date: dueDate };
      });
    assert.deepEqual(
      device.query("select block_row_id, is_done, due_date from tasks order by 1"),
      expected,
    );
  }
}

async function assertEditorsHaveVersionList({ server, devices }) {
  const versions = await server.readTable("versions");
  for (const device of devices) {
    for (const { id } of device.query(
      "select id from documents where role <> 'commenter' and version > 0",
    )) {
      assert.deepEqual(
        device
          .query("select id from versions where document_id = ? order by id", id)
          .map((row) => row.id),
        versions
          .filter(({ documentId }) => documentId === id)
          .map((row) => row.id)
          .sort(),
      );
    }
  }
}

export const DAILY_INVARIANTS = {
  "a daily note holds its title and template once": assertSeedsAppearOnce,
  "tasks equal their blocks": assertTasksEqualBlocks,
  "editors have the server's list of versions": assertEditorsHaveVersionList,
};
