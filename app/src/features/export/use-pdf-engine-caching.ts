import { useEffect } from "react";
import { cachePdfEngine } from "./paper";

/** Start-up and a first sync have the network to themselves for this long. */
const DELAY_MS = 30_000;

export function usePdfEngineCaching(): void {
  useEffect(() => {
    const timer = setTimeout(cachePdfEngine, DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
