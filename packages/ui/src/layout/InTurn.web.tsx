import {
  type ReactNode,
  type RefObject,
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useSyncExternalStore,
} from "react";
import type { InTurnProps } from "./InTurn";

/** Read as a store, because a change of state would wait until every deferred part is drawn. */
function useInSight(frame: RefObject<Element | null>, atFirst: boolean): boolean {
  const inSight = useRef(atFirst);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const observer = new IntersectionObserver((changes) => {
        inSight.current = changes.at(-1)?.isIntersecting ?? false;
        onChange();
      });
      if (frame.current) observer.observe(frame.current);
      return () => observer.disconnect();
    },
    [frame],
  );
  return useSyncExternalStore(subscribe, () => inSight.current);
}

/** The browser tells which parts are in sight as the page scrolls, and skips the layout of the others. */
export function InTurn({ first = false, children }: InTurnProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const inSight = useInSight(frame, first);
  const later = useDeferredValue<ReactNode>(children, first ? children : <div className="awaiting-turn" />);
  useEffect(() => {
    // Measuring lays it out, which on a screen drawn ahead would otherwise wait for the tap.
    if (frame.current?.closest("[data-covered]")) frame.current.firstElementChild?.getBoundingClientRect();
  }, [later]);
  return (
    <div ref={frame} className="in-turn">
      {inSight ? children : later}
    </div>
  );
}
