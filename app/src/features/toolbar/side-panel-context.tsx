import { useMemo, useState, type Dispatch, type ReactNode, type SetStateAction } from "react";
import { createRequiredContext } from "../../ui/required-context";

export interface DocumentPanelProps {
  documentId: string;
  onClose: () => void;
}

interface SidePanelControls {
  isOpen: boolean;
  open: () => void;
  close: () => void;
  toggle: () => void;
}

type OpenPanelState = [name: string | null, setName: Dispatch<SetStateAction<string | null>>];

const [OpenPanelContext, useOpenPanel] = createRequiredContext<OpenPanelState>("OpenPanelContext");
export { useOpenPanel };

export function SidePanelProvider({ children }: { children: ReactNode }): ReactNode {
  const [name, setName] = useState<string | null>(null);
  const state = useMemo((): OpenPanelState => [name, setName], [name]);
  return <OpenPanelContext value={state}>{children}</OpenPanelContext>;
}

/** Controls the panel `name` of SIDE_PANELS. Opening it closes any other. */
export function useSidePanel(name: string): SidePanelControls {
  const [openName, setOpenName] = useOpenPanel();
  return {
    isOpen: openName === name,
    open: () => setOpenName(name),
    close: () => setOpenName((current) => (current === name ? null : current)),
    toggle: () => setOpenName((current) => (current === name ? null : name)),
  };
}
