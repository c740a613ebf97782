// The phone's bridge carries only JSON, so bytes cross it as base64.
import type { EditorMessage, HostMessage } from "@sheaf/core/editor-messages";
import { decodeBase64, encodeBase64 } from "@sheaf/core/encoding";

type BridgeMessage = EditorMessage | HostMessage;

export function encodeMessage(message: BridgeMessage): string {
  if (!("updates" in message)) return JSON.stringify(message);
  return JSON.stringify({ ...message, updates: message.updates.map(encodeBase64) });
}

export function decodeMessage<Message extends BridgeMessage>(json: string): Message {
  const message = JSON.parse(json);
  if ("updates" in message) message.updates = message.updates.map(decodeBase64);
  return message;
}
