import { getLocalDate, watchLocalDate } from "@sheaf/core/dates";
import { listTaskChips, type TaskChip } from "@sheaf/formats/page";
import type { Node } from "prosemirror-model";
import type { EditorContext } from "../context";
import { placeChipsOnLastLine } from "./chip-layout";
import { pickAssignee, pickSchedule, readTaskProps } from "./commands";

const FIELD_NAMES: Record<TaskChip["field"], string> = {
  due: "Due",
  repeat: "Repeats",
  assignee: "Assigned to",
};

/** The chips after one task's text. `element` is in the block only while there are any. */
export class TaskChipsView {
  readonly element = Object.assign(document.createElement("span"), {
    className: "task-chips",
    contentEditable: "false",
  });
  readonly #context: EditorContext;
  readonly #resizeObserver = new ResizeObserver(() => this.#scheduleLayout());
  #animationFrameId = 0;
  #renderedAttrs: Node["attrs"] | null = null;
  #stopWatchingDate: (() => void) | null = null;

  constructor(context: EditorContext) {
    this.#context = context;
  }

  update(block: HTMLElement, node: Node): void {
    if (node.attrs === this.#renderedAttrs) return this.#scheduleLayout();
    this.#renderedAttrs = node.attrs;
    this.destroy();
    const task = readTaskProps(node);
    if (!task.dueDate && !task.repeat && !task.assignee) return;

    const renderChips = (today: string) => {
      this.element.replaceChildren(
        ...listTaskChips(task, today).map((chip) => this.#createButton(chip, node)),
      );
      this.#scheduleLayout();
    };
    block.append(this.element);
    renderChips(getLocalDate(Date.now()));
    this.#stopWatchingDate = watchLocalDate(renderChips, window);
    this.#resizeObserver.observe(block);
  }

  destroy(): void {
    this.#stopWatchingDate?.();
    this.#resizeObserver.disconnect();
    this.element.remove();
  }

  #scheduleLayout(): void {
    if (!this.element.parentElement) return;
    cancelAnimationFrame(this.#animationFrameId);
    this.#animationFrameId = requestAnimationFrame(() => {
      const text = this.element.previousElementSibling;
      if (text instanceof HTMLElement) placeChipsOnLastLine(text, this.element);
    });
  }

  #createButton({ field, label, iconHtml, tone }: TaskChip, node: Node): HTMLElement {
    const button = Object.assign(document.createElement("button"), {
      type: "button",
      className: "task-chip",
      tabIndex: -1,
      disabled: !this.#context.isEditable,
      ariaLabel: `${FIELD_NAMES[field]}: ${label}`,
      innerHTML: iconHtml,
    });
    button.append(label);
    if (tone) button.dataset.tone = tone;
    const openPicker = field === "assignee" ? pickAssignee : pickSchedule;
    button.addEventListener("click", () => openPicker(this.#context, node));
    return button;
  }
}
