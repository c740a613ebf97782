import type { TextCounts } from "@sheaf/core/editor-messages";
import type { ReactNode } from "react";
import { Dialog } from "../../ui/dialog";
import { ListGroup, ListRow } from "../../ui/list";

const WORDS_PER_MINUTE = 230;

interface WordCountDialogProps {
  page: TextCounts;
  selection: TextCounts | null;
  onClose: () => void;
}

export function WordCountDialog({ page, selection, onClose }: WordCountDialogProps): ReactNode {
  function formatValue(name: keyof TextCounts): string {
    const total = page[name].toLocaleString("en");
    return selection ? `${selection[name].toLocaleString("en")} of ${total}` : total;
  }

  return (
    <Dialog title="Word count" onClose={onClose}>
      <ListGroup>
        <ListRow title="Words" value={formatValue("wordCount")} />
        <ListRow title="Characters" value={formatValue("characterCount")} />
        <ListRow
          title="Reading time"
          value={`${Math.ceil(page.wordCount / WORDS_PER_MINUTE)} min`}
        />
      </ListGroup>
    </Dialog>
  );
}
