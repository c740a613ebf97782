import type { Destination, DocumentItem } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";
import Layers from "lucide-react-native/icons/layers";
import { useState, type ReactNode } from "react";
import { Dialog } from "../../ui/dialog";
import { getErrorMessage } from "../../ui/error-message";
import { Icon } from "../../ui/icon";
import { NavigationRow } from "../../ui/navigation-row";
import { showToast } from "../../ui/toast";
import { useSpaces } from "../spaces/use-spaces";
import { PagePicker } from "./page-picker";
import { useDocumentCommands } from "./use-document-commands";

interface MoveDialogProps {
  page: DocumentItem;
  onClose: () => void;
}

export function MoveDialog({ page, onClose }: MoveDialogProps): ReactNode {
  const { spaces } = useSpaces();
  const { moveDocument } = useDocumentCommands();
  const [error, setError] = useState<string>();

  async function moveTo(destination: Destination, name: string): Promise<void> {
    try {
      if (!(await moveDocument(page, destination))) return;
      onClose();
      showToast(`Moved to ${name}`);
    } catch (moveError) {
      setError(getErrorMessage(moveError));
    }
  }

  return (
    <Dialog
      isTall
      hasOwnScrolling
      title="Move to"
      subtitle={getDisplayTitle(page.title)}
      onClose={onClose}
    >
      <PagePicker
        error={error}
        onPick={({ id, title }) => moveTo({ parentId: id }, getDisplayTitle(title))}
        header={spaces.map(({ id, label }) => (
          <NavigationRow
            key={id}
            role="button"
            label={`Top level of ${label}`}
            leading={<Icon icon={Layers} />}
            onPress={() => moveTo({ spaceId: id }, label)}
          />
        ))}
      />
    </Dialog>
  );
}
