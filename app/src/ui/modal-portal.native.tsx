// Modal content on iOS. React Native's Modal can't open a menu over a sibling sheet there, and
// FullWindowOverlay stays above the share sheet, the mail composer, the pickers and the toasts.
import { createContext, use, useEffect, useReducer, type ReactNode } from "react";
import { Portal, PortalProvider } from "react-native-teleport";
import { ModalHost } from "./modal-host.native";
import { createRequiredContext } from "./required-context";

const HOST_NAME = "modals";

const HasModalPortalContext = createContext(false);
const [AddToPortalCountContext, useAddToPortalCount] =
  createRequiredContext<(change: 1 | -1) => void>("AddToPortalCountContext");

export function ModalPortalProvider({ children }: { children: ReactNode }): ReactNode {
  const [portalCount, addToPortalCount] = useReducer((count, change: number) => count + change, 0);
  return (
    <PortalProvider>
      <AddToPortalCountContext value={addToPortalCount}>
        <HasModalPortalContext value={portalCount > 0}>{children}</HasModalPortalContext>
      </AddToPortalCountContext>
      <ModalHost name={HOST_NAME} isActive={portalCount > 0} />
    </PortalProvider>
  );
}

/** Moves its children's views above the app. They keep their React contexts. */
export function ModalPortal({ children }: { children: ReactNode }): ReactNode {
  const addToPortalCount = useAddToPortalCount();
  useEffect(() => {
    addToPortalCount(1);
    return () => addToPortalCount(-1);
  }, [addToPortalCount]);
  return <Portal hostName={HOST_NAME}>{children}</Portal>;
}

export function useHasModalPortal(): boolean {
  return use(HasModalPortalContext);
}
