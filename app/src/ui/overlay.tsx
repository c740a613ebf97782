import { Fragment, useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { createRequiredContext } from "./required-context";

/** Mounts what `render` returns until it calls `close`, and resolves with `close`'s argument. */
type ShowOverlay = <Result = void>(
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

const [OverlayContext, useOverlay] = createRequiredContext<ShowOverlay>("OverlayContext");
export { useOverlay };

/** Overlays shown through `useOverlay` see the contexts above this provider, not the caller's. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const nextId = useRef(0);
  const [overlays, setOverlays] = useState<{ id: number; element: ReactNode }[]>([]);
  const pendingResolutions = useRef<(() => void)[]>([]);
  // A caller continues after its overlay has unmounted and returned the focus to its opener.
  useEffect(() => {
    for (const resolve of pendingResolutions.current.splice(0)) setTimeout(resolve);
  }, [overlays]);
  const showOverlay: ShowOverlay = useCallback(
    (render) =>
      new Promise((resolve) => {
        const id = nextId.current++;
        const element = render((result) => {
          setOverlays((current) => current.filter((overlay) => overlay.id !== id));
          pendingResolutions.current.push(() => resolve(result));
        });
        setOverlays((current) => [...current, { id, element }]);
      }),
    [],
  );
  return (
    <OverlayContext value={showOverlay}>
      {children}
      {overlays.map(({ id, element }) => (
        <Fragment key={id}>{element}</Fragment>
      ))}
    </OverlayContext>
  );
}
