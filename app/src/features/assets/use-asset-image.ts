import type { AssetFileQuery, Client } from "@sheaf/client";
import { useEffect, useState } from "react";
import { createImageUrl, getUrlDisposer } from "./local-files";

interface AssetImage {
  uri?: string;
  error?: unknown;
}

/** A URI for an `Image`, after downloading the file if necessary. */
export function useAssetImage(
  client: Client,
  { documentId, assetId, variant }: AssetFileQuery,
): AssetImage {
  const [image, setImage] = useState<AssetImage>({});
  useEffect(() => {
    let isCancelled = false;
    let disposeUrl: (() => void) | undefined;
    client.assets.open({ documentId, assetId, variant }).then(
      (file) => {
        if (isCancelled) return;
        const uri = createImageUrl(file);
        disposeUrl = getUrlDisposer(uri);
        setImage({ uri });
      },
      (error: unknown) => isCancelled || setImage({ error }),
    );
    return () => {
      isCancelled = true;
      disposeUrl?.();
    };
  }, [client, documentId, assetId, variant]);
  return image;
}
