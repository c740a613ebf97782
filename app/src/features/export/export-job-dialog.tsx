import { useMutation } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { formatCount } from "../../ui/format-count";
import { ErrorState } from "../../ui/states";
import { showErrorToast, showToast } from "../../ui/toast";
import { useClient } from "../session/client-context";
import { useSession } from "../session/session-context";
import { JobProgress } from "../transfer/job-progress";
import { useJob } from "../transfer/use-job";
import type { ExportJob, ExportTask } from "./export-tasks";

interface ExportJobDialogProps {
  title: string;
  subtitle?: string;
  /** Starts when the dialog opens. */
  initialTask?: ExportTask;
  /** Shown until it starts a task. */
  renderChoices?: (startTask: (task: ExportTask) => void) => ReactNode;
  onClose: () => void;
}

/** Runs one export with its progress, and closes when it is done. Closing it earlier cancels. */
export function ExportJobDialog(props: ExportJobDialogProps): ReactNode {
  const { initialTask, renderChoices, onClose, ...header } = props;
  const { exports } = useClient();
  const { serverUrl } = useSession().session;
  const { jobId, progress } = useJob();
  const [controller] = useState(() => new AbortController());
  const job: ExportJob = {
    exports,
    request: { jobId, serverUrl },
    signal: controller.signal,
    showNotice: showToast,
    async takeOutput(result) {
      const { output, missingAssetCount } = await result;
      if (controller.signal.aborted) throw new Error("Cancelled");
      if (missingAssetCount > 0) {
        showErrorToast(
          `Left out ${formatCount(missingAssetCount, "file")} that this device couldn’t download`,
        );
      }
      return output;
    },
  };
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: (task: ExportTask) => task(job),
    onSuccess: onClose,
  });
  useEffect(() => {
    if (initialTask) mutate(initialTask);
  }, [initialTask, mutate]);

  function cancelExport(): void {
    controller.abort();
    if (isPending) void exports.cancel(jobId);
    onClose();
  }

  function renderContent(): ReactNode {
    if (error)
      return (
        <ErrorState
          title="The export didn’t finish"
          error={error}
          onRetry={() => mutate(variables)}
        />
      );
    return isPending || !renderChoices ? (
      <JobProgress progress={progress} />
    ) : (
      renderChoices(mutate)
    );
  }

  return (
    <Dialog
      {...header}
      hasUnsavedInput={isPending}
      footer={isPending && <Button label="Cancel" onPress={cancelExport} />}
      onClose={cancelExport}
    >
      {renderContent()}
    </Dialog>
  );
}
