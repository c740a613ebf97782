// Determines what an edit did without inspecting step types: the position mapping tells which
// characters remain, and in which block.
import { findPartitionIndex, measureCommonEnds } from "@sheaf/core/sequences";
import type { Node } from "prosemirror-model";
import type { Mapping, StepMap } from "prosemirror-transform";
import { getBlockEnd, getBlockId, listBlocks, type BlockEntry } from "../document/block-queries";
import { diffTextblocks, refineMatches, type TextMatch } from "./text-matches";

interface MatchedBlock extends BlockEntry {
  isMatched?: boolean;
  isUnchanged?: boolean;
}

/** A block of the changed range before the edit. */
export interface Source extends MatchedBlock {
  id: string;
  matches: (TextMatch & { target: Target })[];
}

/** A block of the changed range after the edit. */
export interface Target extends MatchedBlock {
  /** The model blocks that join into this one. The first gives it its id. */
  partIds: string[];
  matches: TextMatch[];
  /** The edit deleted the block and inserted it again. */
  isReinserted?: boolean;
}

interface BlockMatching {
  sources: Source[];
  targets: Target[];
  /** The block before the changed range. */
  precedingId: string | null;
}

export function matchBlocks(oldDoc: Node, newDoc: Node, mapping: Mapping): BlockMatching {
  const matching = findChangedRange(oldDoc, newDoc);
  for (const source of matching.sources) matchByMapping(source, matching.targets, mapping);
  matchById(matching, mapping);
  return matching;
}

function findChangedRange(oldDoc: Node, newDoc: Node): BlockMatching {
  const chunkEnds = measureCommonEnds(oldDoc.children, newDoc.children);
  // Starts one chunk early, to include the preceding block.
  const listChanged = (doc: Node) =>
    listBlocks(doc, chunkEnds.prefix - 1, doc.childCount - chunkEnds.suffix);
  const before = listChanged(oldDoc);
  const after = listChanged(newDoc);
  const { prefix, suffix } = measureCommonEnds(
    before,
    after,
    (left, right) => left.node === right.node && getBlockId(left.node) !== null,
  );
  return {
    sources: before.slice(prefix, before.length - suffix).flatMap((block) => {
      const id = getBlockId(block.node);
      return id ? { ...block, id, matches: [] } : [];
    }),
    targets: after
      .slice(prefix, after.length - suffix)
      .map((block) => ({ ...block, partIds: [], matches: [] })),
    precedingId: prefix ? getBlockId(before[prefix - 1]!.node) : null,
  };
}

/** Maps a match, whose `newOffset` is a document position, through one step. */
function mapMatch({ oldOffset, newOffset, length }: TextMatch, map: StepMap): TextMatch[] {
  const parts: TextMatch[] = [];
  const end = newOffset + length;
  let from = newOffset;
  const addPart = (to: number) => {
    if (to <= from) return;
    parts.push({
      oldOffset: oldOffset + from - newOffset,
      newOffset: map.map(from, 1),
      length: to - from,
    });
  };
  map.forEach((replacedFrom, replacedTo) => {
    addPart(Math.min(replacedFrom, end));
    from = Math.max(from, replacedTo);
  });
  addPart(end);
  return parts;
}

function matchByMapping(source: Source, targets: Target[], mapping: Mapping): void {
  const findTarget = (pos: number) =>
    targets[findPartitionIndex(targets, (target) => target.pos > pos) - 1];

  const mappedStart = mapping.mapResult(source.pos, 1);
  const sameBlock = mappedStart.deletedAfter ? undefined : findTarget(mappedStart.pos);
  if (sameBlock?.node === source.node) return pairBlocks(source, sameBlock);
  if (!source.node.isTextblock) return;

  let parts = [{ oldOffset: 0, newOffset: source.pos + 1, length: source.node.content.size }];
  for (const map of mapping.maps) {
    parts = parts.flatMap((part) => mapMatch(part, map));
    if (parts.length === 0) return;
  }
  for (const part of parts) {
    const target = findTarget(part.newOffset);
    if (!target?.node.isTextblock || part.newOffset + part.length >= getBlockEnd(target)) continue;
    const match = { ...part, newOffset: part.newOffset - target.pos - 1 };
    addMatches(source, target, refineMatches(source.node, target.node, [match]));
  }
}

/** To the mapping, a drag, a restore and a rewrite are a deletion and an insertion. */
function matchById({ sources, targets }: BlockMatching, mapping: Mapping): void {
  const sourcesById = new Map<string | null, Source>(sources.map((source) => [source.id, source]));
  for (const target of targets) {
    const source = sourcesById.get(getBlockId(target.node));
    if (!source || source.isMatched || target.isMatched) continue;
    const areTextblocks = source.node.isTextblock && target.node.isTextblock;
    if (!areTextblocks && source.node.type !== target.node.type) continue;
    const isSameNode = source.node === target.node;
    target.isReinserted = isSameNode || mapping.mapResult(source.pos + 1).deletedAcross;
    const matches = areTextblocks && !isSameNode ? diffTextblocks(source.node, target.node) : [];
    if (matches.length) addMatches(source, target, matches);
    else pairBlocks(source, target);
  }
}

function addMatches(source: Source, target: Target, matches: TextMatch[]): void {
  for (const match of matches) {
    source.isMatched = target.isMatched = true;
    source.matches.push({ ...match, target });
    target.matches.push(match);
  }
}

function pairBlocks(source: Source, target: Target): void {
  source.isMatched = target.isMatched = true;
  source.isUnchanged = target.isUnchanged = source.node === target.node;
  target.partIds.push(source.id);
}
