import { type ReactNode, useDeferredValue, useEffect, useRef, useState } from "react";
import type { InTurnProps } from "./InTurn";

/** The browser tells which parts are in sight as the page scrolls, and skips the layout of the others. */
export function InTurn({ first = false, children }: InTurnProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const [inSight, setInSight] = useState(first);
  const later = useDeferredValue<ReactNode>(children, first ? children : <div className="awaiting-turn" />);
  useEffect(() => {
    const observer = new IntersectionObserver((changes) =>
      setInSight(changes.at(-1)?.isIntersecting ?? false),
    );
    if (frame.current) observer.observe(frame.current);
    return () => observer.disconnect();
  }, []);
  return (
    <div ref={frame} className="in-turn">
      {inSight ? children : later}
    </div>
  );
}
