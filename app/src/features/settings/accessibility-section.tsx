import Accessibility from "lucide-react-native/icons/accessibility";
import type { ReactNode } from "react";
import { ListGroup, ListRow } from "../../ui/list";
import { Switch } from "../../ui/switch";
import { runCommand } from "../../ui/toast";
import { useClient } from "../session/client-context";
import { RENDERS_ALL_BLOCKS_KEY, useRendersAllBlocks } from "./use-renders-all-blocks";

const LABEL = "Screen reader mode";

export function AccessibilitySection(): ReactNode {
  const client = useClient();
  const rendersAllBlocks = useRendersAllBlocks();
  const saveSetting = (value: boolean) =>
    runCommand(() => client.preferences.setLocal(RENDERS_ALL_BLOCKS_KEY, value));
  return (
    <ListGroup
      title="Accessibility"
      footer="Lets a screen reader reach every block of a page. Typing in very long pages gets slower."
    >
      <ListRow
        icon={Accessibility}
        title={LABEL}
        trailing={<Switch label={LABEL} value={rendersAllBlocks} onChange={saveSetting} />}
      />
    </ListGroup>
  );
}
