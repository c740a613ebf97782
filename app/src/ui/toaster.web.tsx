import { RADIUS, SIZES, SPACE } from "@sheaf/core/tokens";
import { Toaster as BurntToaster } from "burnt/web";
import type { ReactNode } from "react";
import { createPortal } from "react-dom";
import { getFontStyle } from "./fonts";
import { useTheme } from "./theme";

/** Draws burnt's toasts. The portal puts them above dialogs. */
export function Toaster(): ReactNode {
  const { name, colors, shadows } = useTheme();
  const style = {
    background: colors.raised,
    color: colors.ink,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    boxShadow: shadows.float,
    fontFamily: getFontStyle("sans", 500, false).fontFamily,
    gap: SPACE[12],
  };
  return createPortal(
    <BurntToaster
      theme={name}
      position="top-center"
      mobileOffset={{ top: SIZES.phone.toolbar + SPACE[8] }}
      toastOptions={{ style }}
    />,
    document.body,
  );
}
