import type { ImportChoices, ImportFile, ImportPreview, ImportResult } from "@sheaf/client";
import { ClientError } from "@sheaf/client/api";
import type { Progress } from "@sheaf/formats/progress";
import { useState } from "react";
import { showToast } from "../../ui/toast";
import { useStableCallback } from "../../ui/use-stable-callback";
import { useClient } from "../session/client-context";
import { useSpaces } from "../spaces/use-spaces";
import { useJob } from "../transfer/use-job";

type ImportState =
  | { step: "choosing" | "reading" | "importing" }
  | { step: "previewing"; preview: ImportPreview }
  | { step: "finished"; result: ImportResult }
  | { step: "failed"; error: unknown };

export interface ImportFlow {
  state: ImportState;
  progress: Progress | null;
  readFiles(files: ImportFile[] | Promise<ImportFile[]>): Promise<void>;
  commitImport(choices: ImportChoices): Promise<void>;
  undoImport(result: ImportResult): Promise<void>;
  /** Cancels whatever hasn't been committed. */
  closeFlow(): void;
}

export function useImport(onClose: () => void): ImportFlow {
  const { imports } = useClient();
  const spaceId = useSpaces().currentSpace.id;
  const { jobId, progress } = useJob();
  const [state, setState] = useState<ImportState>({ step: "choosing" });

  async function runStep(
    step: "reading" | "importing",
    work: () => Promise<ImportState>,
  ): Promise<void> {
    setState({ step });
    try {
      setState(await work());
    } catch (error) {
      if (error instanceof ClientError && error.code === "cancelled") onClose();
      else setState({ step: "failed", error });
    }
  }

  return {
    state,
    progress,
    readFiles: useStableCallback((files: ImportFile[] | Promise<ImportFile[]>) =>
      runStep("reading", async () => ({
        step: "previewing",
        preview: await imports.prepare({ jobId, files: await files }),
      })),
    ),
    commitImport: (choices) =>
      runStep("importing", async () => ({
        step: "finished",
        result: await imports.commit({ jobId, spaceId, ...choices }),
      })),
    async undoImport({ receipt }) {
      await imports.undo(receipt);
      showToast(
        receipt.rootIds.length > 0 ? "Import undone. Its pages are in Trash" : "Import undone",
      );
      onClose();
    },
    closeFlow() {
      void imports.cancel(jobId);
      // The commit may be past stopping, and then its report and Undo have to show.
      if (state.step !== "importing") onClose();
    },
  };
}
