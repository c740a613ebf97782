import type { ImportFile } from "@sheaf/client";

export interface DropZoneProps {
  onDrop: (files: Promise<ImportFile[]>) => void;
  isInDialog?: boolean;
}
