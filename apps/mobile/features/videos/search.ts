import { useTable } from "@ysr/client";
import { type LoggedMatch, matchHasWords, matchingLine, searchWords } from "@ysr/rules";
import { useMemo } from "react";

export interface MatchSearch {
  isFound: (entry: LoggedMatch) => boolean;
  /** The line of a memo or a video title that was found, worked out only for the cards on screen. */
  lineOf: (entry: LoggedMatch) => string | null;
}

export function useMatchSearch(query: string, onlyWithVideos: boolean): MatchSearch {
  const videos = useTable("video");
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
