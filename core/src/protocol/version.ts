/** Raise it with every change of the protocol or the document format. */
export const PROTOCOL_VERSION = 1;

/** The oldest that the server accepts. Raise it when older apps would sync wrongly. */
export const MIN_PROTOCOL_VERSION = 1;

/** Carries `PROTOCOL_VERSION` in a request. */
export const PROTOCOL_HEADER = "Sheaf-Protocol";
