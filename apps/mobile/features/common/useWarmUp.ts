import { useEffect, useEffectEvent, useState } from "react";

const ITEMS_PER_TURN = 100;
// Long enough for the screen to be drawn first.
const FIRST_TURN_MS = 500;

/**
 * Once `ready`, runs `work` over the items in short turns, so that filling a cache never holds up a tap.
 * True when it is through, and from the start for a list too short to need it.
 */
export function useWarmUp<Item>(
  items: readonly Item[],
  work: (turn: readonly Item[]) => void,
  ready = true,
): boolean {
  const [done, setDone] = useState(items.length <= ITEMS_PER_TURN);
  const takeTurn = useEffectEvent((start: number): boolean => {
    work(items.slice(start, start + ITEMS_PER_TURN));
    return start + ITEMS_PER_TURN < items.length;
  });
  useEffect(() => {
    if (done || !ready) return undefined;
    let timer = setTimeout(() => continueFrom(0), FIRST_TURN_MS);
    function continueFrom(start: number): void {
      if (takeTurn(start)) timer = setTimeout(() => continueFrom(start + ITEMS_PER_TURN));
      else setDone(true);
    }
    return () => clearTimeout(timer);
  }, [done, ready]);
  return done;
}
