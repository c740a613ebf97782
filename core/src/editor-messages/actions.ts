/**
 * Where an action is offered besides the command palette: the "/" menu, the "Turn into" menu, the
 * formatting bubble or the context menu. The keyboard bar shows "bubble" and "turnInto" actions.
 */
export type ActionSurface = "slash" | "turnInto" | "bubble" | "context";

/** What the host knows of an editor action. */
export interface ActionDescription {
  id: string;
  label: string;
  /** Its heading in the "/" menu and the shortcut sheet, and its section in other menus. */
  group: string;
  surfaces: ActionSurface[];
  /** Such as "Mod+Shift+M". */
  shortcut?: string;
  /** SVG markup in `currentColor`. */
  iconSvg: string;
}

/** What the actions can do with the current selection. */
export interface SelectionStatus {
  focus: "title" | "body" | null;
  isEmpty: boolean;
  enabledActionIds: string[];
  activeActionIds: string[];
}
