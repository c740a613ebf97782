// What Insert and Replace do to the document that the request saw.
import type { Block } from "../blocks";
import { listProse, type Passage } from "./passages";
import type { Rewrite } from "./rewrites";

export type Answer = { rewrites: Rewrite[] } | { blocks: Block[] };

export interface AssistantEdit {
  rewrites: Rewrite[];
  deletedBlockIds: string[];
  blocks: Block[];
  /** Where `blocks` go. Null is the top of the document. */
  afterBlockId: string | null;
}

function copyRewrittenBlock({ passage: { type, props }, changes }: Rewrite): Block {
  return {
    type,
    props,
    runs: changes.flatMap(({ kind, runs }) => (kind === "removed" ? [] : runs)),
  };
}

export function planInsertion(answer: Answer, afterBlockId: string | null): AssistantEdit {
  const blocks = "blocks" in answer ? answer.blocks : answer.rewrites.map(copyRewrittenBlock);
  return { rewrites: [], deletedBlockIds: [], blocks, afterBlockId };
}

export function planReplacement(answer: Answer, passages: readonly Passage[]): AssistantEdit {
  if ("rewrites" in answer) {
    return { rewrites: answer.rewrites, deletedBlockIds: [], blocks: [], afterBlockId: null };
  }
  const prose = listProse(passages);
  const [firstPassage] = prose;
  const [firstBlock] = answer.blocks;
  const isOneForOne = prose.length === 1 && answer.blocks.length === 1;
  if (isOneForOne && firstPassage && firstBlock?.type === "paragraph") {
    const changes: Rewrite["changes"] = [
      { kind: "removed", runs: firstPassage.runs },
      { kind: "added", runs: firstBlock.runs ?? [] },
    ];
    return planReplacement({ rewrites: [{ passage: firstPassage, changes }] }, passages);
  }
  return {
    rewrites: prose
      .filter(({ isWholeBlock }) => !isWholeBlock)
      .map((passage) => ({ passage, changes: [{ kind: "removed", runs: passage.runs }] })),
    deletedBlockIds: prose.filter(({ isWholeBlock }) => isWholeBlock).map(({ blockId }) => blockId),
    blocks: answer.blocks,
    afterBlockId: (firstPassage ?? passages.at(-1))?.blockId ?? null,
  };
}
