import type { Client } from "@sheaf/client";
import { getBlockText, readProps, type Block } from "@sheaf/core/blocks";
import { SPACE } from "@sheaf/core/tokens";
import Download from "lucide-react-native/icons/download";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../ui/icon-button";
import { ModalLayer } from "../../ui/modal-layer";
import { ErrorState, LoadingState } from "../../ui/states";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { useAssetImage } from "./use-asset-image";
import { ZoomableImage } from "./zoomable-image";

interface ImageViewerProps {
  client: Client;
  documentId: string;
  block: Block;
  onDownload: () => void;
  onClose: () => void;
}

/** Shows the display copy at once, and the original when it has downloaded. */
export function ImageViewer({
  client,
  documentId,
  block,
  onDownload,
  onClose,
}: ImageViewerProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { assetId, alt, name } = readProps("image", block.props);
  const address = { documentId, assetId: assetId ?? "" };
  const display = useAssetImage(client, { ...address, variant: "display" });
  const original = useAssetImage(client, { ...address, variant: "original" });
  const uri = original.uri ?? display.uri;
  const caption = getBlockText(block);
  const insets = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };

  return (
    <ModalLayer label="Image" onRequestClose={onClose}>
      <View style={[styles.viewer, insets]}>
        <View style={styles.header}>
          <Text color="ink2" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <IconButton icon={Download} label="Download original" onPress={onDownload} />
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        <View style={styles.stage}>
          {uri ? (
            <ZoomableImage uri={uri} label={alt || "Image"} />
          ) : display.error ? (
            <ErrorState title="This image isn’t on this device" error={display.error} />
          ) : (
            <LoadingState label="Loading the image" />
          )}
        </View>
        <Text color="ink2" align="center" numberOfLines={3} style={styles.caption}>
          {caption}
        </Text>
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.canvas },
  header: { flexDirection: "row", alignItems: "center", gap: SPACE[4], padding: SPACE[8] },
  name: { flex: 1, paddingLeft: SPACE[8] },
  stage: { flex: 1, overflow: "hidden" },
  caption: { padding: SPACE[16] },
}));
