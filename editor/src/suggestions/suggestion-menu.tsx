import type { EditorContext } from "../context";
import { createRangeAnchor } from "../overlays/anchors";
import { closeSuggestions, type SuggestionMatch } from "./match";
import type { Suggestion, SuggestionSource } from "./source";
import {
  getOptionId,
  groupSuggestions,
  SUGGESTION_LIST_ID,
  SuggestionList,
} from "./suggestion-list";

/** Loads and shows the items for a match. The focus stays in the body, which forwards its keys. */
export class SuggestionMenu {
  readonly #context: EditorContext;
  readonly #allSources: readonly SuggestionSource[];
  #match: SuggestionMatch | null = null;
  #items: Suggestion[] = [];
  #activeIndex = 0;
  #pendingLoad: Promise<unknown> | null = null;
  /** The query at which Enter was pressed before its items arrived. */
  #chosenQuery: string | null = null;

  constructor(context: EditorContext, sources: readonly SuggestionSource[]) {
    this.#context = context;
    this.#allSources = sources;
  }

  setMatch(match: SuggestionMatch | null): void {
    const previous = this.#match;
    if (match === previous) return;
    this.#match = match;
    if (this.#chosenQuery !== null && match?.query.startsWith(this.#chosenQuery)) return;
    this.#chosenQuery = null;
    if (match?.trigger !== previous?.trigger) this.#setItems([]);
    if (match && (match.trigger !== previous?.trigger || match.query !== previous.query)) {
      void this.#loadItems(match.query);
    }
    this.#render();
  }

  handleKeyDown({ key, shiftKey, ctrlKey, metaKey, altKey }: KeyboardEvent): boolean {
    if (!this.#match || shiftKey || ctrlKey || metaKey || altKey) return false;
    const { binding } = this.#context;
    if (key === "Escape") {
      binding.dispatch(closeSuggestions(binding.state.tr));
      return true;
    }
    const isChoice = key === "Enter" || key === "Tab";
    if (isChoice && this.#pendingLoad && !this.#isProse) {
      this.#chosenQuery ??= this.#match.query;
      return true;
    }
    const item = this.#items[this.#activeIndex];
    if (!item) return false;
    const { length } = this.#items;
    if (isChoice) this.#chooseItem(item);
    else if (key === "ArrowDown") this.#activateItem((this.#activeIndex + 1) % length);
    else if (key === "ArrowUp") this.#activateItem((this.#activeIndex + length - 1) % length);
    else if (/^Arrow(Left|Right)$/.test(key) && this.#hasColumns) this.#switchColumn(item);
    else return false;
    return true;
  }

  get #sources(): SuggestionSource[] {
    return this.#allSources.filter(({ trigger }) => trigger === this.#match?.trigger);
  }

  get #hasColumns(): boolean {
    const allowsColumns = !this.#match?.query && this.#sources.some((each) => each.hasColumns);
    return allowsColumns && groupSuggestions(this.#items).length > 1;
  }

  /** Several words that match nothing are ordinary text. */
  get #isProse(): boolean {
    return !this.#items.length && /\s/.test(this.#match?.query ?? "");
  }

  async #loadItems(query: string): Promise<void> {
    const load = Promise.allSettled(
      this.#sources.map((source) => source.getItems(query, this.#context)),
    );
    this.#pendingLoad = load;
    const results = await load;
    if (load !== this.#pendingLoad) return;
    const isChoiceQueued = this.#chosenQuery !== null;
    this.#setItems(results.flatMap((each) => (each.status === "fulfilled" ? each.value : [])));
    this.#render();
    if (!isChoiceQueued || !this.#items[0]) return;
    const textAfterEnter = this.#match?.query.slice(query.length);
    this.#chooseItem(this.#items[0]);
    const { state, dispatch } = this.#context.binding;
    if (textAfterEnter) dispatch(state.tr.insertText(textAfterEnter));
  }

  #setItems(items: Suggestion[]): void {
    this.#items = groupSuggestions(items).flat();
    this.#activeIndex = 0;
    this.#pendingLoad = null;
    this.#chosenQuery = null;
  }

  #activateItem(index: number): void {
    this.#activeIndex = index;
    this.#render();
  }

  #switchColumn(item: Suggestion): void {
    const columns = groupSuggestions(this.#items);
    const columnIndex = columns.findIndex((column) => column.includes(item));
    const rowIndex = columns[columnIndex]!.indexOf(item);
    const nextColumn = columns[(columnIndex + 1) % columns.length]!;
    this.#activateItem(this.#items.indexOf(nextColumn[rowIndex] ?? nextColumn.at(-1)!));
  }

  #chooseItem(item: Suggestion): void {
    if (!this.#match) return;
    const { state, dispatch } = this.#context.binding;
    dispatch(closeSuggestions(state.tr.delete(this.#match.from, state.selection.from)));
    item.run();
  }

  #render(): void {
    const { view, overlays } = this.#context;
    if (this.#items.length) {
      view.dom.setAttribute("aria-controls", SUGGESTION_LIST_ID);
      view.dom.setAttribute("aria-activedescendant", getOptionId(this.#activeIndex));
    } else {
      view.dom.removeAttribute("aria-controls");
      view.dom.removeAttribute("aria-activedescendant");
    }
    const isFirstLoad = this.#pendingLoad !== null && !this.#items.length;
    overlays.setOverlay(
      "suggestions",
      this.#match && !isFirstLoad && !this.#isProse && (
        <SuggestionList
          label={this.#sources[0]?.label ?? ""}
          anchor={createRangeAnchor(view, this.#match.from)}
          items={this.#items}
          activeIndex={this.#activeIndex}
          hasColumns={this.#hasColumns}
          onActivate={(index) => this.#activateItem(index)}
          onChoose={(item) => this.#chooseItem(item)}
        />
      ),
    );
  }
}
