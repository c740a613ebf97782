import type { FunctionComponent } from "react";
import type { DropZoneProps } from "./drop-zone-props";

/** Files can't be dragged onto the phone app. */
export const DropZone: FunctionComponent<DropZoneProps> = () => null;
