import type { DocumentItem } from "@sheaf/client";
import { isAllowed } from "@sheaf/core/permissions";
import { useState, type ReactNode } from "react";
import { Dialog } from "../../ui/dialog";
import { PagePicker } from "../documents/page-picker";

interface MoveBlocksDialogProps {
  sourceId: string | null;
  onClose: (targetId?: string) => void;
}

export function MoveBlocksDialog({ sourceId, onClose }: MoveBlocksDialogProps): ReactNode {
  const [error, setError] = useState<string>();

  function pickPage({ id, role }: DocumentItem): void {
    if (id === sourceId) setError("The blocks are already on this page. Choose another.");
    else if (!isAllowed(role, "edit")) setError("You can’t edit that page. Choose another.");
    else onClose(id);
  }

  return (
    <Dialog
      isTall
      hasOwnScrolling
      title="Move to another page"
      subtitle="The blocks go to the end of the page."
      onClose={() => onClose()}
    >
      <PagePicker error={error} onPick={pickPage} />
    </Dialog>
  );
}
