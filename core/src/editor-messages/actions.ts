import type { HighlightColor } from "../blocks";

/**
 * Where an action is offered besides the command palette: the "/" menu, the formatting bubble, the
 * context menu, or the choices of "Turn into" and "Highlight".
 */
export type ActionSurface = "slash" | "bubble" | "context" | "turnInto" | "highlight";

/** What the host knows of an editor action. */
export interface ActionDescription {
  id: string;
  label: string;
  /** Its heading in the "/" menu and the shortcut sheet, and its section in other menus. */
  group: string;
  surfaces: ActionSurface[];
  /** Such as "Mod+Shift+M". */
  shortcut?: string;
  /** Offers it in a document that the user cannot edit, and binds its shortcut outside the body. */
  allowsReadOnly?: boolean;
  /** Drawn instead of the icon, where there is no room for the label. */
  swatch?: HighlightColor;
  /** SVG markup in `currentColor`. */
  iconSvg: string;
}

/** What the actions can do with the current selection. */
export interface SelectionStatus {
  focus: "title" | "body" | null;
  isEmpty: boolean;
  /** A menu or form of the editor is open. */
  hasPopup: boolean;
  enabledActionIds: string[];
  activeActionIds: string[];
}
