import { PAGE_STYLESHEET } from "@sheaf/formats/page";
import type { ReactNode } from "react";
import WebView from "react-native-webview";
import type { HtmlViewProps } from "./html-view-props";

const HEAD = `<!doctype html><meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body { height: 100%; margin: 0; } ${PAGE_STYLESHEET}</style>`;

export function HtmlView({ html, onOpenLink }: HtmlViewProps): ReactNode {
  return (
    <WebView
      aria-label="Preview"
      source={{ html: HEAD + html }}
      originWhitelist={["*"]}
      javaScriptEnabled={false}
      style={{ backgroundColor: "transparent" }}
      onShouldStartLoadWithRequest={({ url }) => {
        const isPreview = url.startsWith("about:");
        if (!isPreview) onOpenLink(url);
        return isPreview;
      }}
    />
  );
}
