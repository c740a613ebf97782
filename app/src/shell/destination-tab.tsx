import { useLayoutEffect, useState, type ReactNode } from "react";
import { useSnapshot } from "valtio";
import { Tab } from "../features/tabs/tab";
import { useTabs } from "../features/tabs/tabs-context";
import { Icon } from "../ui/icon";
import { useTheme } from "../ui/theme";
import { DESTINATIONS, type Destination } from "./destinations";
import { useAppNavigation, useCurrentRoute } from "./navigation";

/** The first tab on the desktop: the last screen visited that is not a document. */
export function DestinationTab(): ReactNode {
  const { sizes } = useTheme();
  const navigation = useAppNavigation();
  const route = useCurrentRoute();
  const { activeId } = useSnapshot(useTabs().state);
  const [destination, setDestination] = useState<Destination>();
  useLayoutEffect(() => {
    setDestination((last) => DESTINATIONS.find(({ name }) => name === route.name) ?? last);
  }, [route.name]);
  if (!destination) return null;

  function closeTab(documentId: string): void {
    setDestination(undefined);
    navigation.openDocument(documentId);
  }

  return (
    <Tab
      label={destination.label}
      icon={<Icon icon={destination.icon} color="accent" size={sizes.smallIcon} />}
      isCurrent={route.name === destination.name}
      onPress={() => navigation.goTo(destination.name)}
      onClose={activeId ? () => closeTab(activeId) : undefined}
    />
  );
}
