// What must hold once every device has synced.
import assert from "node:assert/strict";
import { openDocumentModel, projectDocument, readContent } from "@sheaf/core/model";
import { getStrongestRole } from "@sheaf/core/permissions";
import { DAILY_INVARIANTS } from "./daily-invariants";
import { listDocuments, openStoredModel } from "./device-contents";
import { findWords } from "./word-ledger";

/** Rows that are equal on all devices of one user. */
const USER_QUERIES = ["spaces", "preferences", "invitations", "notifications"].map(
  (table) => `select * from ${table} order by id`,
);

/** Rows that are equal on all devices that have the document. */
const DOCUMENT_QUERIES = [
  "select version, space_id, owner_id, parent_id, sort_key, deleted_at from documents where id = ?",
  "select * from members where document_id = ? order by id",
  ...["comments", "reactions"].map(
    (table) => `select ${table}.* from ${table} join base_records using (id)
      where document_id = ? and record ->> 'version' > 0 order by id`,
  ),
];

/** Without those that a restore from a backup lost, and that the device may not send again. */
const listSyncedDocuments = (device) => listDocuments(device).filter(({ version }) => version > 0);

async function assertDevicesAgree({ server, devices }) {
  const serverRows = [
    ...(await server.readTable("updates")),
    ...(await server.readTable("snapshots")),
  ];
  const firstStates = new Map();
  function assertSameState(id, state) {
    if (!firstStates.has(id)) firstStates.set(id, state);
    assert.deepEqual(state, firstStates.get(id));
  }
  for (const device of devices) {
    assertSameState(
      device.session.user.id,
      USER_QUERIES.map((query) => device.query(query)),
    );
    for (const { id, needs_resend: needsResend } of listSyncedDocuments(device)) {
      assertSameState(
        id,
        DOCUMENT_QUERIES.map((query) => device.query(query, id)),
      );
      if (needsResend) continue;
      const updates = serverRows.filter((row) => row.documentId === id).map((row) => row.data);
      assert.deepEqual(
        readContent(openStoredModel(device, id)),
        readContent(openDocumentModel(updates)),
      );
    }
  }
}

async function assertNoWordIsLost(environment) {
  const locations = new Set();
  for (const device of environment.devices) {
    for (const { id, owner_id: ownerId } of listDocuments(device)) {
      const content = readContent(openStoredModel(device, id));
      const location = content.title.startsWith("Recovered") ? ownerId : id;
      for (const word of findWords(JSON.stringify(content))) locations.add(`${location}/${word}`);
      for (const { body } of device.query("select body from comments where document_id = ?", id))
        locations.add(`${id}/${body}`);
    }
  }
  const foundWords = new Set(findWords([...locations].join()));
  const lostWords = environment.ledger
    .listSurvivingWords(await environment.listPurgedIds())
    .filter(({ word, predatesRestore }) => !(predatesRestore && foundWords.has(word)))
    .filter(
      ({ word, documentId, userId }) =>
        ![documentId, userId].some((id) => locations.has(`${id}/${word}`)),
    );
  assert.deepEqual(lostWords, []);
}

/** A file whose page refused it is on the server under its Recovered page. */
async function assertNoFileIsLost({ server, devices, expectedAssetIds }) {
  const storedIds = new Set((await server.readTable("assets")).map(({ assetId }) => assetId));
  for (const device of devices) {
    const rows = device.query(`select props ->> 'assetId' as id from blocks
      where type = 'file' and document_id in (select id from documents where version > 0)`);
    assert.deepEqual(
      rows.filter(({ id }) => expectedAssetIds.has(id) && !storedIds.has(id)),
      [],
    );
  }
}

function assertTreeHasNoCycle({ devices }) {
  for (const device of devices) {
    const unreachable = device.query(`with recursive reachable(id) as (
      select id from documents where parent_id is null and space_id in (select id from spaces)
      union select documents.id from documents join reachable on parent_id = reachable.id
    ) select id from documents where role = 'owner' and id not in reachable`);
    assert.deepEqual(unreachable, []);
  }
}

/** Computes roles from the tree and its members, independently of the server's access table. */
async function assertDevicesHoldWhatTheyMayRead({ server, devices }) {
  const documents = new Map((await server.readTable("documents")).map((row) => [row.id, row]));
  const members = await server.readTable("members");
  function listRoles(userId, document) {
    if (!document) return [];
    if (document.ownerId === userId) return ["owner"];
    const grants = members.filter(
      (member) => member.documentId === document.id && member.userId === userId,
    );
    return [
      ...grants.map(({ role }) => role),
      ...listRoles(userId, documents.get(document.parentId)),
    ];
  }
  for (const device of devices) {
    const expected = {};
    for (const document of documents.values()) {
      const roles = listRoles(device.session.user.id, document);
      if (roles.length > 0) expected[document.id] = roles.reduce(getStrongestRole);
    }
    assert.deepEqual(
      Object.fromEntries(listSyncedDocuments(device).map(({ id, role }) => [id, role])),
      expected,
    );

    const tables =
      device.query(`select tables.name from sqlite_schema tables, pragma_table_info(tables.name) columns
      where tables.type = 'table' and columns.name = 'document_id' and tables.name <> 'invitations'`);
    for (const { name } of tables) {
      assert.deepEqual(
        device.query(`select * from ${name} where document_id not in (select id from documents)`),
        [],
      );
    }
  }
}

function assertProjectionsEqualRebuild({ devices }) {
  for (const device of devices) {
    for (const document of listDocuments(device)) {
      const { summary, rows } = projectDocument(openStoredModel(device, document.id));
      assert.deepEqual(
        [document.title, document.block_count, JSON.parse(document.preview)],
        [summary.title, summary.blockCount, summary.preview],
      );
      const storedRows = device.query(
        "select * from blocks where document_id = ? order by sort_key",
        document.id,
      );
      assert.deepEqual(
        storedRows.map((row) => [row.id, row.type, row.sort_key, row.text, JSON.parse(row.props)]),
        rows.map((row) => [row.id, row.type, row.sortKey, row.text, row.props]),
      );
      for (const row of storedRows) {
        // Merged edits can leave two words without a space, which the index holds as one token.
        for (const word of row.text.match(/\b(w\d+x)+\b/g) ?? []) {
          assert.equal(
            device.query("select 1 from block_search(?) where rowid = ?", word, BigInt(row.row_id))
              .length,
            1,
          );
        }
      }
    }
  }
}

function assertNoErrorWasLogged({ servers, devices }) {
  assert.deepEqual(
    [
      ...servers.flatMap((server) => server.loggedErrors),
      ...devices.flatMap((device) => device.errors),
    ],
    [],
  );
}

export const INVARIANTS = {
  "no error is logged": assertNoErrorWasLogged,
  "devices hold what they may read": assertDevicesHoldWhatTheyMayRead,
  "all devices agree": assertDevicesAgree,
  "no word is lost": assertNoWordIsLost,
  "no file is lost": assertNoFileIsLost,
  "the tree has no cycle": assertTreeHasNoCycle,
  "projections equal a rebuild": assertProjectionsEqualRebuild,
  ...DAILY_INVARIANTS,
};
