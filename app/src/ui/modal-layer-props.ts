import type { ReactNode } from "react";

export interface ModalLayerProps {
  /** The accessible name. */
  label: string;
  /** Called for Escape, Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}
