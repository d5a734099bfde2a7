import { useMatchLog, useTable } from "@ysr/client";
import {
  type LoggedMatch,
  matchHasWords,
  matchingLine,
  matchSearchKey,
  searchWords,
  videoSearchKey,
} from "@ysr/rules";
import { useMemo } from "react";
import { useWarmUp } from "../common/useWarmUp";

export interface MatchSearch {
  isFound: (entry: LoggedMatch) => boolean;
  /** The line of a memo or a video title that was found, worked out only for the cards on screen. */
  lineOf: (entry: LoggedMatch) => string | null;
}

export function useMatchSearch(query: string, onlyWithVideos: boolean): MatchSearch {
  const videos = useTable("video");
  // Folds the text beforehand, so that the first letter typed is answered as fast as the next.
  useWarmUp(useMatchLog(), (turn) => {
    for (const { match } of turn) {
      matchSearchKey(match);
      videos.under(match.id).forEach(videoSearchKey);
    }
  });
  return useMemo(() => {
    const words = searchWords(query);
    return {
      isFound({ match }) {
        const links = videos.under(match.id);
        return (!onlyWithVideos || links.length > 0) && matchHasWords(match, links, words);
      },
      lineOf: ({ match }) => (words.length > 0 ? matchingLine(match, videos.under(match.id), words) : null),
    };
  }, [query, onlyWithVideos, videos]);
}
