import { renderIcon } from "@sheaf/formats/html";
import type { ReactNode } from "react";

export function PageIcon({ icon }: { icon: string | null }): ReactNode {
  return (
    <span
      className="icon-glyph"
      aria-hidden
      dangerouslySetInnerHTML={{ __html: renderIcon(icon) }}
    />
  );
}
