import type { SyncState } from "@sheaf/client";
import type { ColorName } from "@sheaf/core/tokens";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { IconSource } from "../../ui/icon";

interface StateDescription {
  label: string;
  icon: IconSource;
  color: ColorName;
  explanation: string;
}

export const STATE_DESCRIPTIONS: Record<SyncState, StateDescription> = {
  synced: {
    label: "Synced",
    icon: CloudCheck,
    color: "accent",
    explanation: "Everything is saved on this device and on the server.",
  },
  syncing: {
    label: "Syncing",
    icon: RefreshCw,
    color: "ink3",
    explanation: "Your work is saved on this device, and is being exchanged with the server.",
  },
  offline: {
    label: "Offline",
    icon: CloudOff,
    color: "ink3",
    explanation: "Keep writing. Your work is saved on this device and syncs when you reconnect.",
  },
  unreachable: {
    label: "Offline",
    icon: CloudOff,
    color: "ink3",
    explanation: "The server isn’t answering. Your work is saved on this device until it does.",
  },
  failing: {
    label: "Not synced",
    icon: CloudAlert,
    color: "danger",
    explanation:
      "Some changes haven’t reached the server. They are saved here, and Sheaf keeps trying.",
  },
  unsaved: {
    label: "Not saved",
    icon: TriangleAlert,
    color: "danger",
    explanation:
      "Sheaf can’t save on this device, whose storage may be full. Keep Sheaf open and free some space.",
  },
  outdated: {
    label: "Update to sync",
    icon: CloudAlert,
    color: "danger",
    explanation:
      "This version of Sheaf is too old for the server. Your work is saved on this device and syncs once you update.",
  },
  expired: {
    label: "Sign in to sync",
    icon: CloudAlert,
    color: "danger",
    explanation:
      "Your session has ended. Your work is saved on this device and syncs once you sign in.",
  },
};
