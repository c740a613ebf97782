// Turns an edit into model operations that keep the identity of every remaining character.
import type { DocumentModel } from "@sheaf/core/model";
import { findLongestIncreasing, findRanges } from "@sheaf/core/sequences";
import type { Node } from "prosemirror-model";
import type { Mapping } from "prosemirror-transform";
import { getBlockId, type BlockEntry } from "../document/block-queries";
import { readBlockNode } from "../document/conversion";
import { changeAttrs } from "../document/patch";
import { matchBlocks, type Source, type Target } from "./match-blocks";
import { deleteUnmatchedText, writeBlock } from "./write-block";

/** Returns the blocks of `newDoc` whose id changed, with their new id. */
export function writeEdit(
  model: DocumentModel,
  oldDoc: Node,
  newDoc: Node,
  mapping: Mapping,
): BlockEntry[] {
  const { sources, targets, precedingId } = matchBlocks(oldDoc, newDoc, mapping);
  model.transact(() => {
    for (const source of sources) {
      if (!source.isMatched) model.deleteBlock(source.id);
      else if (!source.isUnchanged && source.node.isTextblock) divideSource(model, source);
    }
    for (const { partIds, node, matches, isUnchanged } of targets) {
      const [id, ...joinedIds] = partIds;
      if (!id || isUnchanged) continue;
      for (const joinedId of joinedIds) model.joinBlocks(id, joinedId);
      writeBlock(model, id, node, matches);
    }
    placeTargets(model, targets, precedingId);
  });
  return targets
    .filter(({ node, partIds }) => partIds[0] !== getBlockId(node))
    .map((target) => changeAttrs(target, { id: target.partIds[0] }));
}

/** Deletes the removed text, and splits where adjacent matches are now in different blocks. */
function divideSource(model: DocumentModel, { id, node, matches }: Source): void {
  // A block that is visible only because of its text must remain when that text is deleted.
  model.setType(id, node.type.name);
  deleteUnmatchedText(model, id, node, matches);
  let partId = id;
  let partLength = 0;
  let currentTarget: Target | null = null;
  for (const { target, length } of matches) {
    if (target !== currentTarget) {
      if (currentTarget) partId = model.splitBlock(partId, partLength);
      target.partIds.push(partId);
      currentTarget = target;
      partLength = 0;
    }
    partLength += length;
  }
}

/** Creates the new blocks and moves those that are out of order. */
function placeTargets(model: DocumentModel, targets: Target[], precedingId: string | null): void {
  const isStationary = ({ partIds, isReinserted }: Target) => partIds.length > 0 && !isReinserted;
  if (targets.length <= 1 && targets.every(isStationary)) return;

  // The block that the user dragged is moved, even if moving its neighbours takes fewer writes.
  const hasStationary = targets.some(isStationary);
  const unmoved = findLongestIncreasing(
    targets.map(({ partIds: [id], isReinserted }) =>
      id && !(isReinserted && hasStationary) ? model.getBlockIndex(id) : undefined,
    ),
  );
  for (const [from, to] of findRanges(targets.length, (index) => !unmoved.has(index))) {
    const group = targets.slice(from, to);
    const ids = model.placeBlocks(
      group.map(({ partIds, node }) => partIds[0] ?? readBlockNode(node)),
      targets[from - 1]?.partIds[0] ?? precedingId,
    );
    ids.forEach((id, index) => (group[index]!.partIds = [id]));
  }
}
