import { useMatchLog, useTable } from "@ysr/client";
import { filterLog, type LoggedMatch, type PlayerTotals, playerTotaller } from "@ysr/rules";
import { useMemo } from "react";
import { useNow } from "../../common/useNow";

// One for all screens, since it remembers the matches that it has counted.
const playerTotals = playerTotaller();

/** Of each player who appeared in `matches`. Undefined while the device is still reading the rows. */
export function usePlayerTotals(matches: readonly LoggedMatch[]): readonly PlayerTotals[] | undefined {
  const { loaded, under } = useTable("stat");
  const now = useNow();
  return useMemo(
    () => (loaded ? playerTotals(matches, under, now) : undefined),
    [loaded, matches, under, now],
  );
}

export function useSeasonTotals(year: number): readonly PlayerTotals[] | undefined {
  const log = useMatchLog();
  return usePlayerTotals(useMemo(() => filterLog(log, { year }), [log, year]));
}
