import type { ImportFile } from "@sheaf/client";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import Import from "lucide-react-native/icons/import";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useIsScreenVisible } from "../../ui/screen-visibility";
import { EmptyState } from "../../ui/states";
import { createStyles } from "../../ui/theme";
import { useStableCallback } from "../../ui/use-stable-callback";
import { toImportFile } from "./choose-files.web";
import type { DropZoneProps } from "./drop-zone-props";

async function listEntryFiles(entry: FileSystemEntry): Promise<ImportFile[]> {
  if (entry.isFile) {
    const file = await new Promise<File>((resolve, reject) =>
      (entry as FileSystemFileEntry).file(resolve, reject),
    );
    return [toImportFile(file, entry.fullPath)];
  }
  const reader = (entry as FileSystemDirectoryEntry).createReader();
  const readBatch = () =>
    new Promise<FileSystemEntry[]>((resolve, reject) => reader.readEntries(resolve, reject));
  const groups: ImportFile[][] = [];
  for (let batch = await readBatch(); batch.length > 0; batch = await readBatch()) {
    groups.push(...(await Promise.all(batch.map(listEntryFiles))));
  }
  return groups.flat();
}

/** Call it during the drop event, after which the items can't be read. */
async function listDroppedFiles({ items }: DataTransfer): Promise<ImportFile[]> {
  const groups = Array.from(items, (item) => {
    const entry = item.webkitGetAsEntry();
    const file = item.getAsFile();
    if (entry?.isDirectory) return listEntryFiles(entry);
    return file ? [toImportFile(file)] : [];
  });
  return (await Promise.all(groups)).flat();
}

/** Takes files dropped anywhere in the window, and covers its parent while they are dragged. */
export function DropZone({ onDrop, isInDialog }: DropZoneProps): ReactNode {
  const styles = useStyles();
  const isVisible = useIsScreenVisible();
  const [isDragging, setIsDragging] = useState(false);
  const handleDrag = useStableCallback((event: DragEvent) => {
    const { type, dataTransfer, relatedTarget } = event;
    const isCovered = !isInDialog && document.querySelector('[aria-modal="true"]');
    if (!isVisible || isCovered || !dataTransfer?.types.includes("Files")) return;
    event.preventDefault();
    setIsDragging(type === "dragover" || (type === "dragleave" && relatedTarget !== null));
    if (type === "drop") onDrop(listDroppedFiles(dataTransfer));
  });
  useEffect(() => {
    const listeners = new AbortController();
    for (const type of ["dragover", "dragleave", "drop"] as const) {
      window.addEventListener(type, handleDrag, { signal: listeners.signal });
    }
    return () => listeners.abort();
  }, [handleDrag]);

  if (!isDragging) return null;
  return (
    <View style={styles.zone}>
      <EmptyState
        icon={Import}
        title="Drop to import"
        message="Notes, folders and other apps’ exports"
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  zone: {
    position: "absolute",
    inset: SPACE[2],
    borderWidth: SPACE[2],
    borderStyle: "dashed",
    borderColor: colors.accent,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
}));
