import CalendarDays from "lucide-react-native/icons/calendar-days";
import House from "lucide-react-native/icons/house";
import Inbox from "lucide-react-native/icons/inbox";
import LayoutTemplate from "lucide-react-native/icons/layout-template";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users-round";
import type { IconSource } from "../ui/icon";

export type DestinationName =
  "Home" | "Daily" | "Templates" | "Search" | "Inbox" | "Shared" | "Trash" | "Settings";

export interface Destination {
  name: DestinationName;
  label: string;
  /** The address, without the leading slash. */
  path: string;
  icon: IconSource;
  /** Its part of the sidebar, from top to bottom. */
  sidebar: "search" | "main" | "footer";
  /** On the phone it is a bottom tab, or an item in Home's space menu. */
  phone: "tab" | "menu";
  shortcut?: string;
  /** Other words that find it in the command palette. */
  keywords?: string;
}

/** Feeds the routes, sidebar, bottom tabs and command palette. `screens.tsx` has the screens. */
export const DESTINATIONS: readonly Destination[] = [
  {
    name: "Home",
    label: "Home",
    path: "",
    icon: House,
    sidebar: "main",
    phone: "tab",
    shortcut: "Mod+Alt+G",
  },
  {
    name: "Daily",
    label: "Daily",
    path: "daily",
    icon: CalendarDays,
    sidebar: "main",
    phone: "tab",
    shortcut: "Mod+Alt+Y",
    keywords: "today tasks journal calendar",
  },
  {
    name: "Search",
    label: "Search",
    path: "search",
    icon: Search,
    sidebar: "search",
    phone: "tab",
    shortcut: "Mod+Shift+F",
  },
  {
    name: "Templates",
    label: "Templates",
    path: "templates",
    icon: LayoutTemplate,
    sidebar: "footer",
    phone: "menu",
  },
  { name: "Inbox", label: "Inbox", path: "inbox", icon: Inbox, sidebar: "main", phone: "menu" },
  {
    name: "Shared",
    label: "Shared with me",
    path: "shared",
    icon: Users,
    sidebar: "footer",
    phone: "menu",
  },
  { name: "Trash", label: "Trash", path: "trash", icon: Trash, sidebar: "footer", phone: "menu" },
  {
    name: "Settings",
    label: "Settings",
    path: "settings",
    icon: Settings,
    sidebar: "footer",
    phone: "tab",
    shortcut: "Mod+,",
    keywords: "account password subscription upgrade support help",
  },
];
