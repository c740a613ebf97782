import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import CopyX from "lucide-react-native/icons/copy-x";
import X from "lucide-react-native/icons/x";
import { useSnapshot } from "valtio";
import { useAppNavigation, useCurrentRoute } from "../../shell/navigation";
import { defineActions, useRegisterActions, type Action } from "../actions/action-registry";
import { useTabs } from "./tabs-context";

const GROUP = "Tabs";

/** Returns a function that lists what can be done to one tab. */
export function useActionsForTab(): (documentId: string) => Action[] {
  const tabs = useTabs();
  const navigation = useAppNavigation();
  return (documentId) => {
    const { documentIds } = tabs.state;
    const index = documentIds.indexOf(documentId);
    const otherIds = documentIds.filter((id) => id !== documentId);
    return defineActions(GROUP, [
      {
        id: "tab.close",
        label: "Close tab",
        icon: X,
        shortcut: "Mod+Alt+X",
        run: () => navigation.closeDocuments([documentId]),
      },
      otherIds.length > 0 && {
        id: "tab.close-others",
        label: "Close other tabs",
        icon: CopyX,
        run: () => navigation.closeDocuments(otherIds),
      },
      index > 0 && {
        id: "tab.move-left",
        label: "Move tab left",
        icon: ArrowLeft,
        run: () => tabs.moveTab(documentId, index - 1),
      },
      index < otherIds.length && {
        id: "tab.move-right",
        label: "Move tab right",
        icon: ArrowRight,
        run: () => tabs.moveTab(documentId, index + 1),
      },
    ]);
  };
}

/** Registers the actions of the tab on screen, and those that switch tabs. */
export function useTabActions(): void {
  const navigation = useAppNavigation();
  const { documentId } = useCurrentRoute();
  const { documentIds } = useSnapshot(useTabs().state);
  const getActionsForTab = useActionsForTab();
  const index = documentIds.findIndex((id) => id === documentId);
  const nextId = documentIds[index + 1] ?? documentIds[0];
  const previousId = documentIds[index - 1] ?? documentIds.at(-1);
  useRegisterActions([
    ...(documentId ? getActionsForTab(documentId) : []),
    ...defineActions(GROUP, [
      nextId !== undefined &&
        nextId !== documentId && {
          id: "tab.next",
          label: "Next tab",
          icon: ArrowRight,
          shortcut: "Mod+Alt+PageDown",
          run: () => navigation.openDocument(nextId),
        },
      previousId !== undefined &&
        previousId !== documentId && {
          id: "tab.previous",
          label: "Previous tab",
          icon: ArrowLeft,
          shortcut: "Mod+Alt+PageUp",
          run: () => navigation.openDocument(previousId),
        },
    ]),
  ]);
}
