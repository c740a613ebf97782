import Palette from "lucide-react-native/icons/palette";
import TextSearch from "lucide-react-native/icons/text-search";
import WholeWord from "lucide-react-native/icons/whole-word";
import { useOverlay } from "../../ui/overlay";
import { runCommand } from "../../ui/toast";
import { defineActions, DOCUMENT_GROUP, useRegisterActions } from "../actions/action-registry";
import { useEditor, useEditorMessage, useEditorState } from "../editor/editor-context";
import { useClient } from "../session/client-context";
import { writeFoldedBlockIds } from "./folded-blocks";
import { usePageLinks } from "./use-page-links";
import { WordCountDialog } from "./word-count-dialog";

/** The app's side of links between pages, folding, page style, find and word count. */
export function usePageTools(): void {
  const client = useClient();
  const editor = useEditor();
  const showOverlay = useOverlay();
  const { documentId, status, isEditable } = useEditorState();

  usePageLinks();
  useEditorMessage("foldsChanged", ({ blockIds }) => {
    if (documentId) void runCommand(() => writeFoldedBlockIds(client, documentId, blockIds));
  });
  useEditorMessage("textCounts", ({ page, selection }) =>
    showOverlay((close) => (
      <WordCountDialog page={page} selection={selection} onClose={() => close()} />
    )),
  );

  const actions = defineActions(DOCUMENT_GROUP, [
    isEditable && {
      id: "page.style",
      label: "Page style",
      icon: Palette,
      section: "page",
      run: () => editor.runCommand({ name: "openPageStyle" }),
    },
    {
      id: "page.find",
      label: isEditable ? "Find and replace" : "Find",
      icon: TextSearch,
      shortcut: "Mod+F",
      section: "page",
      run: () => editor.runCommand({ name: "openFind" }),
    },
    {
      id: "page.word-count",
      label: "Word count",
      icon: WholeWord,
      section: "page",
      run: () => editor.runCommand({ name: "countText" }),
    },
  ]);
  useRegisterActions(status === "open" ? actions : []);
}
