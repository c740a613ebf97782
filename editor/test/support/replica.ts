import { createSeededRandom, openDocumentModel } from "@sheaf/core/model";
import { TextSelection } from "prosemirror-state";
import { tableEditing } from "prosemirror-tables";
import { expect } from "vitest";
import * as Y from "yjs";
import { EDITOR_ACTIONS } from "../../src/actions";
import { Binding } from "../../src/binding/binding";
import { listBlocks } from "../../src/document/block-queries";
import { getInlineText } from "../../src/document/inline-text";
import { createFindPlugin } from "../../src/find/plugin";
import { createFoldingPlugins } from "../../src/folding/plugins";
import { PageDirectory } from "../../src/page-links/page-directory";
import { createEditGuardPlugin } from "../../src/plugins/edit-guard";
import { createKeyPlugins } from "../../src/plugins/keys";
import { createPlanGuardPlugin } from "../../src/plugins/plan-guard";
import { createRangeInputPlugin } from "../../src/plugins/range-input";
import { createShorthandPlugins } from "../../src/plugins/shorthand";
import { schema } from "../../src/schema";
import { encodeDocument, formatState } from "./notation";

/** One device's editor without a view. Its chunks are tiny, so that most edits cross an edge. */
export class Replica extends Binding {
  messages = [];
  isTitleFocused = false;
  pages = new PageDirectory();
  config = { origin: "https://sheaf.test" };

  constructor(
    update,
    {
      clientId = 2,
      seed = 0,
      chunkSize = 1 + (clientId % 3),
      isEditable = true,
      undoCaptureTimeout = 0,
    } = {},
  ) {
    const random = createSeededRandom(seed * 1000 + clientId);
    super(openDocumentModel([update], { clientId, random }), schema, {
      chunkSize,
      undoCaptureTimeout,
    });
    const context = {
      isEditable,
      binding: this,
      config: this.config,
      initialFoldedIds: [],
      actions: EDITOR_ACTIONS,
      send: (message) => this.messages.push(message),
      focusTitle: () => (this.isTitleFocused = true),
      applyHistoryStep: (direction) => this.applyHistoryStep(direction),
    };
    this.setPlugins([
      createEditGuardPlugin(context),
      createPlanGuardPlugin(context),
      ...createFoldingPlugins(context),
      createFindPlugin(context),
      createRangeInputPlugin(),
      ...createShorthandPlugins(),
      ...createKeyPlugins(context),
      tableEditing({ allowTableNodeSelection: true }),
    ]);
  }

  get blocks() {
    return listBlocks(this.state.doc).map(({ node }) => node);
  }

  nodeDOM() {
    return null;
  }

  encodeState() {
    return Y.encodeStateAsUpdate(this.model.doc);
  }
}

/** The position before the first occurrence of `text`, or undefined. */
export function findText(doc, text) {
  let $pos;
  doc.descendants((node, pos) => {
    const index = node.isTextblock ? getInlineText(node).indexOf(text) : -1;
    if (index >= 0) $pos ??= doc.resolve(pos + 1 + index);
  });
  return $pos;
}

/** Opens the notation `source`, with its caret marks as the selection. */
export function openReplica(source, options) {
  const replica = new Replica(encodeDocument(source), options);
  const positions = [];
  for (let $mark; ($mark = findText(replica.state.doc, "|"));) {
    positions.push($mark.pos);
    replica.dispatch(replica.state.tr.delete($mark.pos, $mark.pos + 1));
  }
  const { tr, doc } = replica.state;
  if (positions.length) replica.dispatch(tr.setSelection(TextSelection.create(doc, ...positions)));
  replica.history.undoManager.clear();
  return replica;
}

/** The incrementally patched editor must equal one that opens `update`. */
export function expectEqualToReopened(replica, update = replica.encodeState()) {
  replica.state.doc.check();
  expect(JSON.stringify(replica.blocks)).toBe(
    JSON.stringify(new Replica(update, { clientId: 99 }).blocks),
  );
}

/** Repeats until stable, because Yjs deletes redundant formatting after it receives some. */
export function syncReplicas(...replicas) {
  const mergeStates = () => Y.mergeUpdates(replicas.map((replica) => replica.encodeState()));
  let update;
  do {
    update = mergeStates();
    for (const replica of replicas) replica.receiveUpdates([update]);
  } while (Buffer.compare(update, mergeStates()));
  for (const replica of replicas) expectEqualToReopened(replica, update);
}

/** Runs `actions` on the notation `source`, with and without chunk edges between its blocks. */
export function expectEdit(source, actions, expected) {
  for (const chunkSize of [1, 32]) {
    const replica = openReplica(source, { chunkSize, undoCaptureTimeout: Infinity });
    for (const action of [actions].flat()) action(replica);
    expect(formatState(replica.state), `chunkSize ${chunkSize}`).toBe(expected);
    expectEqualToReopened(replica);
  }
}
