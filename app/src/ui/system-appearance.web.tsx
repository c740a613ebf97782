import { MOTION, SPACE } from "@sheaf/core/tokens";
import { useEffect, type ReactNode } from "react";
import { useTheme } from "./theme";

/** Applies the theme to what the browser draws: focus rings, scrollbars and the title bar. */
export function SystemAppearance({ followsSystem }: { followsSystem: boolean }): ReactNode {
  const { name, colors } = useTheme();
  useEffect(() => {
    document
      .querySelectorAll('meta[name="theme-color"]')
      .forEach((element) => element.setAttribute("content", colors.canvas));
  }, [colors]);
  return (
    <style>{`
      :root { color-scheme: ${followsSystem ? "light dark" : name}; scrollbar-color: ${colors.control} transparent; }
      :root, :root body { background: ${colors.canvas}; -webkit-font-smoothing: antialiased; }
      * { scrollbar-width: thin; -webkit-tap-highlight-color: transparent; }
      [data-touchable] { user-select: none; -webkit-user-select: none; transition: background-color ${MOTION.fade}ms, opacity ${MOTION.fade}ms; }
      [data-touchable]:focus-visible { outline: 2px solid ${colors.accent}; outline-offset: -2px; }
      [data-touchable="opacity"]:focus-visible { outline-offset: 2px; }
      [data-burnt-icon="x"] { color: ${colors.danger}; }
      [data-burnt-icon="check"] { color: ${colors.accent}; }
      [data-no-outline] { outline: none; }
      /* content-visibility would hide a screen sooner, but it slows every key in the editor. */
      [data-reveals-editor] [data-screen]:not([data-screen="Document"]), [data-hidden="true"] { opacity: 0; }
      [data-hidden="true"] { visibility: hidden; }
      [data-reveals-editor] [data-screen="Document"] { visibility: visible; opacity: 1; }
      @media (hover: hover) {
        [data-hover-group]:not(:hover, :has(:focus-visible)) [data-hover-reveal] { opacity: 0; }
        [data-hover-group]:not(:hover, :has(:focus-visible)) [data-hover-expand] { margin-left: -${SPACE[24]}px; }
      }
    `}</style>
  );
}
