import CircleX from "@lucide/icons/icons/circle-x";
import CloudUpload from "@lucide/icons/icons/cloud-upload";
import type { AssetStatus } from "@sheaf/core/assets";
import type { EditorContext } from "../context";
import { buildIconSvg } from "../overlays/icon";
import { createButton, createElement } from "../session/elements";
import { retryUpload } from "./requests";

function createProgressBar(percent: number): HTMLProgressElement {
  const bar = Object.assign(createElement("progress", ""), { max: 100, value: percent });
  bar.setAttribute("aria-label", "Upload progress");
  return bar;
}

function describeUpload(context: EditorContext, status: AssetStatus): HTMLElement[] {
  const { assetId, uploadPercent, uploadError } = status;
  if (uploadPercent !== null) {
    return [createElement("span", "", "Uploading"), createProgressBar(uploadPercent)];
  }
  if (status.uploadState !== "failed") return [createElement("span", "", "Waiting to upload")];
  const onClick = () => void retryUpload(context, assetId);
  const button = createButton({ className: "paper-button", label: "Retry upload", onClick });
  button.append("Retry");
  return [createElement("span", "", uploadError ?? ""), button];
}

/** Shows an upload's progress, or its failure and a retry button. It is hidden once uploaded. */
export function createUploadBadge(
  context: EditorContext,
  assetId: string,
): { element: HTMLElement; destroy(): void } {
  const element = createElement("div", "upload-badge");
  const destroy = context.assets.watchStatus(assetId, (status) => {
    element.hidden = !status || status.uploadState === "uploaded";
    if (!status || element.hidden) return element.replaceChildren();
    const hasFailed = status.uploadState === "failed" && status.uploadPercent === null;
    element.role = hasFailed ? "alert" : null;
    element.innerHTML = buildIconSvg(hasFailed ? CircleX : CloudUpload);
    element.append(...describeUpload(context, status));
  });
  return { element, destroy };
}
