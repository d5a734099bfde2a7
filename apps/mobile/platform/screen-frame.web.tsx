import { Activity, type ReactNode, useLayoutEffect, useRef } from "react";

const fill = { position: "absolute", inset: 0, display: "flex", flexDirection: "column" } as const;

interface ScreenFrameProps {
  covered: boolean;
  /** It may never be opened, so its effects do not run yet. */
  isWaiting?: boolean;
  children: ReactNode;
}

/** Measuring lays out a screen that was drawn covered, so that showing it needs only paint. */
function layOut(frame: HTMLElement): void {
  const screen = frame.querySelector("div");
  if (!screen) return;
  // Activity hides it with `display: none`, which has no layout.
  screen.style.display = fill.display;
  screen.getBoundingClientRect();
}

/** A covered screen keeps its layout and scroll position, out of reach of the keyboard and screen readers. */
export function ScreenFrame({ covered, isWaiting = false, children }: ScreenFrameProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    // With the focus left inside, the browser works out the styles of the whole hidden screen.
    if (covered) frame.current?.querySelector<HTMLElement>(":focus")?.blur();
  }, [covered]);
  const wasShown = useRef(false);
  useLayoutEffect(() => {
    const element = frame.current;
    wasShown.current ||= !covered;
    if (!element || wasShown.current) return undefined;
    // React draws such a screen later than its frame, and in parts.
    const arrival = new MutationObserver(() => layOut(element));
    arrival.observe(element, { childList: true, subtree: true });
    return () => arrival.disconnect();
  }, [covered]);
  return (
    <div
      ref={frame}
      data-covered={covered ? "" : undefined}
      data-waiting={isWaiting ? "" : undefined}
      style={{
        ...fill,
        contain: "strict",
        contentVisibility: covered ? "hidden" : "visible",
        zIndex: covered ? 0 : 1,
      }}
    >
      <Activity mode={isWaiting ? "hidden" : "visible"}>
        <div style={fill}>{children}</div>
      </Activity>
    </div>
  );
}
