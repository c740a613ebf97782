import type { RoomClientMessage } from "@sheaf/core/protocol";
import { MAX_BLOCK_ID_LENGTH, MAX_RANGE_LENGTH } from "@sheaf/core/records";
import { MAX_CHANGE_ID_LENGTH } from "../sync/parse-change";

type Fields = Record<string, unknown>;

function isNullOrString(value: unknown, maxLength: number): boolean {
  return value === null || (typeof value === "string" && value.length <= maxLength);
}

// Plain checks, because a schema library would cost more than the rest of the typing path.
const MESSAGE_VALIDATORS: Record<RoomClientMessage["type"], (message: Fields) => boolean> = {
  authenticate: ({ token, protocolVersion = 0 }) =>
    typeof token === "string" && typeof protocolVersion === "number",
  ping: () => true,
  presence: ({ cursorBlockId, selection }) =>
    isNullOrString(cursorBlockId, MAX_BLOCK_ID_LENGTH) &&
    isNullOrString(selection, MAX_RANGE_LENGTH),
  block_changed: ({ changeId, update }) =>
    typeof changeId === "string" &&
    changeId.length <= MAX_CHANGE_ID_LENGTH &&
    typeof update === "string",
};

export const CLIENT_MESSAGE_TYPES = Object.keys(MESSAGE_VALIDATORS) as RoomClientMessage["type"][];

/** Null unless `text` is a well-formed message. */
export function parseClientMessage(text: string): RoomClientMessage | null {
  let message: Fields | null;
  try {
    message = JSON.parse(text) as Fields | null;
  } catch {
    return null;
  }
  const type = CLIENT_MESSAGE_TYPES.find((candidate) => candidate === message?.type);
  return message && type && MESSAGE_VALIDATORS[type](message)
    ? (message as RoomClientMessage)
    : null;
}
