import { insertAsset } from "../../support/assets";
import { pickEditor } from "./selection";

async function attachFile(environment, device) {
  const editor = await pickEditor(environment, device);
  if (!editor) return;
  const { assetId } = await insertAsset(editor, { kind: "file" });
  environment.expectedAssetIds.add(assetId);
}

export const ASSET_ACTIONS = [{ name: "attach file", weight: 3, run: attachFile }];
