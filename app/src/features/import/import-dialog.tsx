import type { ImportChoices, ImportFile } from "@sheaf/client";
import { USAGE_TOPICS } from "@sheaf/client/api";
import { useEffect, useState, type ReactNode } from "react";
import { useAppNavigation } from "../../shell/navigation";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { formatCount } from "../../ui/format-count";
import { useOverlay } from "../../ui/overlay";
import { ErrorState } from "../../ui/states";
import { runCommand } from "../../ui/toast";
import { useLiveQuery } from "../session/use-live-query";
import { JobProgress } from "../transfer/job-progress";
import { chooseDirectory, chooseFiles } from "./choose-files";
import { DropZone } from "./drop-zone";
import { ImportPreviewView } from "./import-preview";
import { ReportIssues, ReportSummary } from "./import-report";
import { ImportSources } from "./import-sources";
import { countImportBlocks, PlanFit } from "./plan-fit";
import { useImport, type ImportFlow } from "./use-import";

/** Without `droppedFiles`, the dialog starts by asking for files. */
export function useImportDialog(): (droppedFiles?: Promise<ImportFile[]>) => Promise<void> {
  const showOverlay = useOverlay();
  return (droppedFiles) =>
    showOverlay((close) => <ImportDialog droppedFiles={droppedFiles} onClose={() => close()} />);
}

interface ImportDialogProps {
  droppedFiles?: Promise<ImportFile[]>;
  onClose: () => void;
}

function ImportDialog({ droppedFiles, onClose }: ImportDialogProps): ReactNode {
  const flow = useImport(onClose);
  const { state, progress, readFiles, closeFlow } = flow;
  const [choices, setChoices] = useState<ImportChoices>({});
  const availableCount =
    useLiveQuery(USAGE_TOPICS, ({ plans }) => plans.countAvailableBlocks()).data ?? Infinity;
  const pages = state.step === "previewing" ? state.preview.pages : [];
  const exceedsPlan = countImportBlocks(pages) > availableCount;
  // After an upgrade, every page is imported.
  const pageIds = exceedsPlan ? choices.pageIds : undefined;
  const canImport = pageIds?.length !== 0 && countImportBlocks(pages, pageIds) <= availableCount;
  useEffect(() => {
    if (droppedFiles) void readFiles(droppedFiles);
  }, [droppedFiles, readFiles]);

  return (
    <Dialog
      title="Import notes"
      hasUnsavedInput={state.step !== "choosing"}
      footer={<ImportButtons flow={flow} choices={{ ...choices, pageIds }} canImport={canImport} />}
      onClose={closeFlow}
    >
      {state.step === "choosing" && (
        <>
          <ImportSources />
          <DropZone isInDialog onDrop={readFiles} />
        </>
      )}
      {(state.step === "reading" || state.step === "importing") && (
        <JobProgress progress={progress} />
      )}
      {state.step === "previewing" && (
        <ImportPreviewView preview={state.preview} choices={choices} onChange={setChoices} />
      )}
      {exceedsPlan && (
        <PlanFit
          pages={pages}
          pageIds={pageIds}
          availableCount={availableCount}
          onChange={(ids) => setChoices({ ...choices, pageIds: ids })}
        />
      )}
      {state.step === "failed" && <ErrorState title="Nothing was imported" error={state.error} />}
      {state.step === "finished" && (
        <>
          <ReportSummary
            title={`Imported ${formatCount(state.result.report.noteCount, "note")}`}
            report={state.result.report}
          />
          <ReportIssues issues={state.result.report.issues} />
        </>
      )}
    </Dialog>
  );
}

interface ImportButtonsProps {
  flow: ImportFlow;
  choices: ImportChoices;
  canImport: boolean;
}

function ImportButtons({ flow, choices, canImport }: ImportButtonsProps): ReactNode {
  const { state, closeFlow } = flow;
  const navigation = useAppNavigation();
  const isCommitted = flow.progress?.stage === "publishing";
  const cancelButton = <Button label="Cancel" disabled={isCommitted} onPress={closeFlow} />;
  if (state.step === "reading" || state.step === "importing") return cancelButton;
  if (state.step === "previewing" && state.preview.pages.length > 0) {
    return (
      <>
        {cancelButton}
        <Button
          variant="primary"
          label="Import"
          disabled={!canImport}
          onPress={() => flow.commitImport(choices)}
        />
      </>
    );
  }
  if (state.step === "finished") {
    const showImportedNotes = () => {
      closeFlow();
      navigation.goTo(state.result.receipt.rootIds.length > 0 ? "Home" : "Daily");
    };
    return (
      <>
        <Button
          label="Undo import"
          onPress={() => runCommand(() => flow.undoImport(state.result))}
        />
        <Button variant="primary" label="Done" onPress={showImportedNotes} />
      </>
    );
  }

  async function readChosenFiles(choose: () => Promise<ImportFile[]>): Promise<void> {
    const files = await choose();
    if (files.length > 0) await flow.readFiles(files);
  }
  return (
    <>
      <Button
        label="Choose a folder"
        onPress={() => runCommand(() => readChosenFiles(chooseDirectory))}
      />
      <Button
        variant="primary"
        label="Choose files"
        onPress={() => runCommand(() => readChosenFiles(chooseFiles))}
      />
    </>
  );
}
