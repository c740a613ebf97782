import type { AssetAddress } from "@sheaf/core/assets";
import type { ReactNode } from "react";
import { Image, StyleSheet } from "react-native";
import { useClient } from "../session/client-context";
import { useLiveQuery } from "../session/use-live-query";
import { useAssetImage } from "./use-asset-image";

function LocalCoverImage(address: AssetAddress): ReactNode {
  const { uri } = useAssetImage(useClient(), { ...address, variant: "display" });
  return uri ? (
    <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
  ) : null;
}

/** Fills its parent with an uploaded cover, once the device has it. */
export function CoverImage({ documentId, assetId }: AssetAddress): ReactNode {
  const { data: isOnDevice } = useLiveQuery(
    ["assets"],
    async (client) => {
      const statuses = await client.assets.listStatuses(documentId);
      return statuses.some((status) => status.assetId === assetId && status.isOnDevice);
    },
    [documentId, assetId],
  );
  return isOnDevice ? <LocalCoverImage documentId={documentId} assetId={assetId} /> : null;
}
