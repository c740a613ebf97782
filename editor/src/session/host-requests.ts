import type {
  RequestName,
  RequestParams,
  RequestResult,
  ResponseMessage,
} from "@sheaf/core/editor-messages";
import { createId } from "@sheaf/core/ids";
import type { SessionMessage } from "../context";

/** Matches the host's responses to one session's requests. */
export class HostRequests {
  readonly #send: (message: SessionMessage) => void;
  readonly #callbacks = new Map<string, (outcome: ResponseMessage["outcome"]) => void>();

  constructor(send: (message: SessionMessage) => void) {
    this.#send = send;
  }

  /** Rejects with a message for the user. Stays pending if the document closes first. */
  sendRequest<Name extends RequestName>(
    name: Name,
    params: RequestParams<Name>,
  ): Promise<RequestResult<Name>> {
    const requestId = createId(); // A counter would repeat in the next session.
    return new Promise((resolve, reject) => {
      this.#callbacks.set(requestId, (outcome) => {
        if ("error" in outcome) reject(new Error(outcome.error));
        else resolve(outcome.result as RequestResult<Name>);
      });
      this.#send({ type: "request", requestId, name, params });
    });
  }

  receiveResponse({ requestId, outcome }: ResponseMessage): void {
    this.#callbacks.get(requestId)?.(outcome);
    this.#callbacks.delete(requestId);
  }
}
