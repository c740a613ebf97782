import type { PaperSize } from "@sheaf/formats/print";
import { runCommand } from "../../ui/toast";
import { useClient } from "../session/client-context";
import { useLiveQuery } from "../session/use-live-query";

const PREFERENCE_KEY = "paperSize";
const LETTER_REGION = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/;
const REGIONAL_PAPER_SIZE: PaperSize = LETTER_REGION.test(
  new Intl.DateTimeFormat().resolvedOptions().locale,
)
  ? "letter"
  : "a4";

/** The size last chosen on this device, or else the one of the user's region. */
export function usePaperSize(): [PaperSize, (size: PaperSize) => void] {
  const client = useClient();
  const { data } = useLiveQuery(["localPreferences"], ({ preferences }) =>
    preferences.getLocal(PREFERENCE_KEY),
  );
  return [
    data === "a4" || data === "letter" ? data : REGIONAL_PAPER_SIZE,
    (size) => runCommand(() => client.preferences.setLocal(PREFERENCE_KEY, size)),
  ];
}
