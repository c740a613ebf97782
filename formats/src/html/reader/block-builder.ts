import { type Block, getRunsText } from "@sheaf/core/blocks";
import { createBlock, createCodeBlock } from "../../content/blocks";
import { NO_BREAK_SPACE } from "../../content/runs";
import type { BlockTemplate, Context } from "./context";
import { LineBuilder } from "./line-builder";

/** Turns a stream of inline content and block boundaries into a flat list of blocks. */
export class BlockBuilder {
  private readonly blocks: Block[] = [];
  private line: LineBuilder | null = null;
  /** A list item, toggle or callout that takes the next line as its own text. */
  private pendingItem: BlockTemplate | null = null;
  /** Consecutive monospace paragraphs, which is how Google Docs, Word and IDEs copy code. */
  private code: { indent: number; lines: string[] } | null = null;

  getLine(context: Context): LineBuilder {
    return (this.line ??= new LineBuilder(context));
  }

  addText(text: string, context: Context): void {
    const isInvisible = context.preservesWhitespace ? text === "" : !/[^ \t\n\f]/.test(text);
    if (this.line || !isInvisible) this.getLine(context).addText(text, context);
  }

  addBreak(context: Context): void {
    if (!this.line && this.code) this.code.lines.push("");
    // In Google Docs, an empty line stands in for paragraph spacing.
    else if (this.line || !context.isGoogleDocs) this.getLine(context).addBreak();
  }

  endLine(): void {
    if (!this.line) return;
    const { context, isMonospace } = this.line;
    const { template, indent } = context;
    const runs = this.line.finish();
    this.line = null;
    if (this.pendingItem) {
      this.pushBlock(createBlock(this.pendingItem.type, this.pendingItem.props, runs));
    } else if (isMonospace && template.type === "paragraph") {
      this.code ??= { indent, lines: [] };
      this.code.lines.push(getRunsText(runs).replaceAll(NO_BREAK_SPACE, " "));
    } else {
      this.pushBlock(createBlock(template.type, { ...template.props, indent }, runs));
    }
  }

  /** An enclosing item that has no text yet only wraps this one, and is dropped. */
  startItem({ type, props }: BlockTemplate, indent: number): void {
    this.endLine();
    this.endCode();
    this.pendingItem = { type, props: { ...props, indent } };
  }

  hasPendingItem(): boolean {
    return this.pendingItem !== null;
  }

  endItem(): void {
    this.endLine();
    const item = this.pendingItem;
    if (item) this.pushBlock(createBlock(item.type, item.props, []));
  }

  addBlock(block: Block): void {
    this.endItem();
    this.pushBlock(block);
  }

  /** Removes and returns all blocks but the last, which may be an image that gets a caption. */
  takeFinishedBlocks(): Block[] {
    return this.blocks.splice(0, this.blocks.length - 1);
  }

  finish(): Block[] {
    this.endLine();
    this.endCode();
    return this.blocks;
  }

  private pushBlock(block: Block): void {
    this.endCode();
    this.pendingItem = null;
    this.blocks.push(block);
  }

  private endCode(): void {
    if (!this.code) return;
    const text = this.code.lines.join("\n").trimEnd();
    if (text !== "") this.blocks.push(createCodeBlock({ indent: this.code.indent }, text));
    this.code = null;
  }
}
