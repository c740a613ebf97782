import { CODE_LANGUAGES, findLanguage } from "@sheaf/formats/highlight";
import { matchSorter, rankings } from "match-sorter";
import type { EditorContext } from "../context";
import { openPicker } from "../overlays/picker";

const LANGUAGES = [{ id: "", label: "Plain text", aliases: ["none"] }, ...CODE_LANGUAGES];

export function openLanguagePicker(
  context: EditorContext,
  anchor: Element,
  currentLanguage: string,
  onChoose: (language: string) => void,
): void {
  const currentId = findLanguage(currentLanguage)?.id ?? currentLanguage;
  const findLanguages = (query: string) =>
    matchSorter(LANGUAGES, query, {
      keys: ["label", "id", "aliases"],
      threshold: rankings.CONTAINS,
    });
  openPicker(context, {
    title: "Language",
    searchLabel: "Search languages",
    anchor,
    getItems: (query) =>
      (query ? findLanguages(query) : LANGUAGES).map(({ id, label }) => ({
        label,
        isChecked: id === currentId,
        run: () => onChoose(id),
      })),
  });
}
