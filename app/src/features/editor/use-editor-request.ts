import type {
  RequestMessage,
  RequestName,
  RequestParams,
  RequestResult,
  ResponseMessage,
} from "@sheaf/core/editor-messages";
import { getErrorMessage } from "../../ui/error-message";
import { useEditor, useEditorMessage } from "./editor-context";

/** Answers the editor's requests of one name. An error of `handler` rejects the request. */
export function useEditorRequest<Name extends RequestName>(
  name: Name,
  handler: (params: RequestParams<Name>) => Promise<RequestResult<Name>> | RequestResult<Name>,
): void {
  const editor = useEditor();

  async function answerRequest({ requestId, params }: RequestMessage): Promise<void> {
    let outcome: ResponseMessage["outcome"];
    try {
      outcome = { result: await handler(params as RequestParams<Name>) };
    } catch (error) {
      outcome = { error: getErrorMessage(error) };
    }
    editor.sendMessage({ type: "response", requestId, outcome });
  }

  useEditorMessage("request", (request) => {
    if (request.name === name) void answerRequest(request);
  });
}
