import { useMatchLog, useTable } from "@ysr/client";
import { type SeasonReview, seasonReview } from "@ysr/rules";
import { useMemo } from "react";
import { useNow } from "../common/useNow";

/** Undefined while the device is still reading the players' rows. */
export function useReview(season: number): SeasonReview | undefined {
  const log = useMatchLog();
  const { loaded, under } = useTable("stat");
  const now = useNow();
  return useMemo(
    () => (loaded ? seasonReview(log, season, under, now) : undefined),
    [loaded, log, season, under, now],
  );
}
