import { type ReactNode, useLayoutEffect, useRef } from "react";

/**
 * Otherwise the stack gives covered screens `display: none`. Going back would lay them out afresh, and a
 * FlashList whose rows have no height draws every row it has.
 */
export const stackOptions = { headerShown: false, presentation: "transparentModal" } as const;

const fill = { display: "flex", flexDirection: "column", flex: 1, minHeight: 0 } as const;

/** A covered screen keeps its layout and scroll position, out of reach of the keyboard and screen readers. */
export function ScreenFrame({ covered, children }: { covered: boolean; children: ReactNode }): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    // With the focus left inside, the browser works out the styles of the whole hidden screen.
    if (covered) frame.current?.querySelector<HTMLElement>(":focus")?.blur();
  }, [covered]);
  return (
    <div
      ref={frame}
      style={{ ...fill, contain: "strict", contentVisibility: covered ? "hidden" : "visible" }}
    >
      {children}
    </div>
  );
}
