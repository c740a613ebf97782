// Stores a note's blocks in the spool as they are read, in slices that a later step can take singly.
import type { Block } from "@sheaf/core/blocks";
import { LIMITS } from "@sheaf/core/limits";
import { strFromU8, strToU8 } from "fflate";
import { getBlockWeight, isSliceFull } from "../content/slices";
import { readBytes } from "./input-files";
import type { ImportJob, InputFile } from "./types";

/** A page with more table cells would take too long to open. */
const MAX_CELLS_PER_PAGE = 100_000;

/** As many of a note's blocks as one page holds. */
export interface PagePart {
  blockCount: number;
  /** For `readSlice`. */
  slices: InputFile[];
}

export async function readSlice(slice: InputFile): Promise<Block[]> {
  return JSON.parse(strFromU8(await readBytes(slice)));
}

export class PartWriter {
  readonly #job: ImportJob;
  readonly #fullParts: PagePart[] = [];
  #part: PagePart = { blockCount: 0, slices: [] };
  #partCellCount = 0;
  #slice: Block[] = [];
  #sliceWeight = 0;

  constructor(job: ImportJob) {
    this.#job = job;
  }

  async addBlocks(blocks: readonly Block[]): Promise<void> {
    for (const block of blocks) {
      const isPartFull =
        this.#part.blockCount >= LIMITS.blocksPerDocument ||
        this.#partCellCount >= MAX_CELLS_PER_PAGE;
      if (isPartFull || isSliceFull(this.#sliceWeight)) await this.#storeSlice();
      if (isPartFull) this.#startPart();
      this.#slice.push(block);
      this.#sliceWeight += getBlockWeight(block);
      this.#part.blockCount++;
      if (block.table) this.#partCellCount += block.table.rows.length * block.table.columns.length;
    }
  }

  /** At least one part. */
  async finish(): Promise<PagePart[]> {
    if (this.#slice.length > 0) await this.#storeSlice();
    return [...this.#fullParts, this.#part];
  }

  #startPart(): void {
    this.#fullParts.push(this.#part);
    this.#part = { blockCount: 0, slices: [] };
    this.#partCellCount = 0;
  }

  async #storeSlice(): Promise<void> {
    await this.#job.checkpoint();
    const bytes = strToU8(JSON.stringify(this.#slice));
    this.#part.slices.push(await this.#job.spool.createFile("", (append) => append(bytes)));
    this.#slice = [];
    this.#sliceWeight = 0;
  }
}
