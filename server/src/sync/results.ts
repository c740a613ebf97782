import { REFUSAL_CODES, RETRY_CODES, type ChangeResult } from "@sheaf/core/protocol";
import type { RequestError } from "../http/errors";

export function presentFailure(changeId: string, { code, message }: RequestError): ChangeResult {
  const refusalCode = REFUSAL_CODES.find((candidate) => candidate === code);
  if (refusalCode) return { changeId, status: "refused", code: refusalCode, message };
  const retryCode = RETRY_CODES.find((candidate) => candidate === code) ?? "unavailable";
  return { changeId, status: "retry", code: retryCode };
}
