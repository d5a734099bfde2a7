import { liveLogOf, useMatchLog, useTable } from "@ysr/client";
import { type MatchFilter, matchTest, type ReelItem, reelOf, videoSpotOf } from "@ysr/rules";
import { useMemo } from "react";
import { useNow } from "../../common/useNow";

export interface ReelFilter extends Pick<MatchFilter, "type" | "year"> {
  onVideo?: boolean;
}

/** A player's newest goals and highlights, at `most` so many. None until the device has read the records. */
export function useReel(
  playerId: string,
  most: number,
  { type, year, onVideo }: ReelFilter = {},
): ReelItem[] {
  const log = useMatchLog();
  const stats = useTable("stat");
  const moments = useTable("moment");
  const videos = useTable("video");
  const now = useNow();
  return useMemo(() => {
    const items: ReelItem[] = [];
    if (!stats.loaded || !moments.loaded) return items;
    const passes = matchTest({ type, year });
    const sources = { rowsOf: stats.under, momentsOf: moments.under, readLog: liveLogOf, now };
    for (const entry of log) {
      if (!passes(entry) || (onVideo && videos.under(entry.match.id).length === 0)) continue;
      for (const item of reelOf(playerId, [entry], sources)) {
        if (onVideo && !videoSpotOf(item.taps, item.time, videos.under(entry.match.id))) continue;
        if (items.push(item) === most) return items;
      }
    }
    return items;
  }, [playerId, most, type, year, onVideo, log, stats, moments, videos, now]);
}
