import { useMatchLog } from "@ysr/client";
import type { LoggedMatch } from "@ysr/rules";
import { useMemo } from "react";

/** In the order of their kick-offs. */
export function useDayGames(day: string): readonly LoggedMatch[] {
  const log = useMatchLog();
  return useMemo(() => log.filter((entry) => entry.day === day).reverse(), [log, day]);
}
