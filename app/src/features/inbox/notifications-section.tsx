import { INBOX_MAIL_PREFERENCE } from "@sheaf/core/records";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { ListGroup, ListRow } from "../../ui/list";
import { Switch } from "../../ui/switch";
import { runCommand } from "../../ui/toast";
import { useClient } from "../session/client-context";
import { useLiveQuery } from "../session/use-live-query";

const LABEL = "Email me what I miss";

export function NotificationsSection(): ReactNode {
  const client = useClient();
  const { data } = useLiveQuery(["preferences"], ({ preferences }) =>
    preferences.get(INBOX_MAIL_PREFERENCE),
  );
  return (
    <ListGroup title="Notifications">
      <ListRow
        icon={Mail}
        title={LABEL}
        subtitle="One email for the mentions, replies and tasks that stay unread"
        trailing={
          <Switch
            label={LABEL}
            value={data !== false}
            onChange={(isOn) =>
              runCommand(() => client.preferences.set(INBOX_MAIL_PREFERENCE, isOn))
            }
          />
        }
      />
    </ListGroup>
  );
}
