/** Weakest first. */
export const ROLES = ["commenter", "editor", "owner"] as const;
export type Role = (typeof ROLES)[number];

const REQUIRED_ROLES = {
  read: "commenter",
  comment: "commenter",
  changeComment: "commenter",
  edit: "editor",
  addSubPage: "editor",
  useHistory: "editor",
  move: "editor",
  trash: "editor",
  share: "owner",
  publish: "owner",
  purge: "owner",
} as const satisfies Record<string, Role>;

export type DocumentAction = keyof typeof REQUIRED_ROLES;

export interface ActionContext {
  /** From `isSharedRootUnder`. */
  isSharedRoot?: boolean;
  /** The move would change who can read the document, or with which role. */
  changesAccess?: boolean;
  /** The user wrote the comment that they would edit or delete. */
  isAuthor?: boolean;
}

/** The one answer to "may this user do this?". A null `role` means no access. */
export function isAllowed(
  role: Role | null,
  action: DocumentAction,
  { isSharedRoot = false, changesAccess = false, isAuthor = false }: ActionContext = {},
): boolean {
  if (role === null) return false;
  if (action === "changeComment" && !isAuthor) return false;
  if (role === "owner") return true;
  if ((action === "move" || action === "trash") && (isSharedRoot || changesAccess)) return false;
  return ROLES.indexOf(role) >= ROLES.indexOf(REQUIRED_ROLES[action]);
}

/** A document whose parent the user cannot edit is the root of what they may edit. */
export function isSharedRootUnder(parent: { role: Role | null } | undefined): boolean {
  return !isAllowed(parent?.role ?? null, "edit");
}

export function getStrongestRole(first: Role, second: Role): Role {
  return ROLES.indexOf(first) >= ROLES.indexOf(second) ? first : second;
}
