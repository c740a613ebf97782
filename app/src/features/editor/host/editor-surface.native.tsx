import type { EditorMessage } from "@sheaf/core/editor-messages";
import { memo, useEffect, useRef, useState, type ReactNode } from "react";
import { AppState, Platform, StyleSheet } from "react-native";
import { useForwardedKeys } from "../../actions/use-forwarded-keys.native";
import { decodeMessage, encodeMessage } from "./bridge-codec";
import type { EditorHost } from "./editor-host";
import EditorPage, { type EditorPageHandle } from "./editor-page";

interface EditorWebViewProps {
  host: EditorHost;
  onProcessGone(): void;
}

function EditorWebView({ host, onProcessGone }: EditorWebViewProps): ReactNode {
  const pageRef = useRef<EditorPageHandle>(null);
  const isLoadedRef = useRef(false);
  const handleKeyPress = useForwardedKeys();

  useEffect(
    () => host.attachEditor((message) => pageRef.current?.receiveMessage(encodeMessage(message))),
    [host],
  );

  async function handleMessage(json: string): Promise<void> {
    isLoadedRef.current = true;
    host.receiveMessage(decodeMessage<EditorMessage>(json));
  }

  return (
    <EditorPage
      ref={pageRef}
      onMessage={handleMessage}
      onKeyPress={handleKeyPress}
      dom={{
        // On Android, react-native-webview injects the initial props after the page has read them,
        // so the page never starts.
        useExpoDOMWebView: Platform.OS === "android",
        style: styles.fill,
        onRenderProcessGone: onProcessGone,

        // The rest is for iOS, where only react-native-webview has the keyboard props.
        // The page holds the bridge, so it never navigates. Links arrive as "openUrl" messages.
        onShouldStartLoadWithRequest: ({ navigationType }) =>
          !isLoadedRef.current || navigationType === "reload",
        allowsLinkPreview: false,
        keyboardDisplayRequiresUserAction: false,
        hideKeyboardAccessoryView: true,
        // The editor scrolls an element of its own.
        scrollEnabled: false,
        contentInsetAdjustmentBehavior: "never",
        onContentProcessDidTerminate: onProcessGone,
      }}
    />
  );
}

/** One WebView for all documents. It is replaced if the system kills its process. */
export const EditorSurface = memo(function EditorSurface({
  host,
}: {
  host: EditorHost;
}): ReactNode {
  const [isProcessGone, setIsProcessGone] = useState(false);

  useEffect(() => {
    if (!isProcessGone) return;
    // A WebView that started in the background would be killed again.
    function remountIfActive(): void {
      if (AppState.currentState === "active") setIsProcessGone(false);
    }
    remountIfActive();
    const subscription = AppState.addEventListener("change", remountIfActive);
    return () => subscription.remove();
  }, [isProcessGone]);

  if (isProcessGone) return null;
  return <EditorWebView host={host} onProcessGone={() => setIsProcessGone(true)} />;
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
