import { liveLogOf, useMatchLog, useTable } from "@ysr/client";
import { filterLog, type MatchFilter, type ReelItem, reelOf, videoSpotOf } from "@ysr/rules";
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
    const matches = filterLog(log, { type, year }).filter(
      ({ match }) => !onVideo || videos.under(match.id).length > 0,
    );
    const sources = { rowsOf: stats.under, momentsOf: moments.under, readLog: liveLogOf, now };
    for (const item of reelOf(playerId, matches, sources)) {
      if (onVideo && !videoSpotOf(item.taps, item.time, videos.under(item.entry.match.id))) continue;
      if (items.push(item) === most) break;
    }
    return items;
  }, [playerId, most, type, year, onVideo, log, stats, moments, videos, now]);
}
