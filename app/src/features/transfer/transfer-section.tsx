import type { ReactNode } from "react";
import { ListGroup, ListRow } from "../../ui/list";
import { runCommand } from "../../ui/toast";
import { useTransferActions } from "./use-transfer-actions";

export function TransferSection(): ReactNode {
  return (
    <ListGroup title="Import and export">
      {useTransferActions().map(({ id, icon, label, description, run }) => (
        <ListRow
          key={id}
          icon={icon}
          title={label}
          subtitle={description}
          onPress={() => runCommand(run)}
        />
      ))}
    </ListGroup>
  );
}
