import type { InlineAtom, Marks, Run } from "@sheaf/core/blocks";
import { appendText, createRun, isHardBreak, NO_BREAK_SPACE } from "../../content/runs";
import type { Context } from "./context";

/** Collects the inline content of one block, collapsing whitespace as a browser does. */
export class LineBuilder {
  /** Whether every visible character so far is in a monospace font. */
  isMonospace: boolean;
  private readonly runs: Run[] = [];
  /** The marks of a collapsed space, which is written only if more content follows on its line. */
  private pendingSpaceMarks: Marks | null = null;

  constructor(readonly context: Context) {
    this.isMonospace = context.isMonospace;
  }

  addText(text: string, context: Context): void {
    const marks: Marks = context.isMonospace ? { ...context.marks, code: true } : context.marks;
    const isCodeLine = context.isMonospace && !context.marks.code && !context.marks.link;
    if (!isCodeLine && text.trim() !== "") this.isMonospace = false;
    if (context.preservesWhitespace) {
      this.writePendingSpace();
      appendText(this.runs, text, marks);
      return;
    }
    const collapsed = text.replace(/[ \t\n\f]+/g, " ");
    const words = collapsed.replace(/^ | $/g, "");
    if (collapsed.startsWith(" ")) this.pendingSpaceMarks ??= marks;
    if (words === "") return;
    this.writePendingSpace();
    appendText(this.runs, words, marks);
    if (collapsed.endsWith(" ")) this.pendingSpaceMarks = marks;
  }

  addAtom(atom: InlineAtom, marks: Marks): void {
    this.writePendingSpace();
    this.runs.push(createRun(atom, marks));
    this.isMonospace = false;
  }

  addBreak(): void {
    this.pendingSpaceMarks = null;
    appendText(this.runs, "\n");
  }

  finish(): Run[] {
    // A final <br> ends its line without starting another.
    if (isHardBreak(this.runs.at(-1))) this.runs.pop();
    const isFiller = this.runs.length === 1 && this.runs[0]?.insert === NO_BREAK_SPACE;
    return isFiller ? [] : this.runs;
  }

  private writePendingSpace(): void {
    const isLineStart = this.runs.length === 0 || isHardBreak(this.runs.at(-1));
    if (this.pendingSpaceMarks && !isLineStart) appendText(this.runs, " ", this.pendingSpaceMarks);
    this.pendingSpaceMarks = null;
  }
}
