import { useTable } from "@ysr/client";
import { type LoggedMatch, matchHasWords, matchingLine, recordSearchKey, searchWords } from "@ysr/rules";
import { useDeferredValue, useEffect, useMemo } from "react";

export interface MatchSearch {
  entries: readonly LoggedMatch[];
  /** The line of a memo or a video title that was found, worked out only for the cards on screen. */
  lineOf: (entry: LoggedMatch) => string | null;
}

const matchesPerTurn = 100;

export function useMatchSearch(
  log: readonly LoggedMatch[],
  query: string,
  onlyWithVideos: boolean,
): MatchSearch {
  const videos = useTable("video");
  // The typed letter shows at once; the list follows.
  const settledQuery = useDeferredValue(query);

  // Folds the text in short turns beforehand, so that the first letter typed is answered as fast as the next.
  useEffect(() => {
    let timer = setTimeout(() => prepare(0), 1000);
    function prepare(start: number): void {
      const end = start + matchesPerTurn;
      for (const { match } of log.slice(start, end))
        [match, ...videos.under(match.id)].forEach(recordSearchKey);
      if (end < log.length) timer = setTimeout(() => prepare(end));
    }
    return () => clearTimeout(timer);
  }, [log, videos]);

  return useMemo(() => {
    const words = searchWords(settledQuery);
    function isFound({ match }: LoggedMatch): boolean {
      const links = videos.under(match.id);
      return (!onlyWithVideos || links.length > 0) && matchHasWords(match, links, words);
    }
    return {
      entries: words.length > 0 || onlyWithVideos ? log.filter(isFound) : log,
      lineOf: ({ match }) => (words.length > 0 ? matchingLine(match, videos.under(match.id), words) : null),
    };
  }, [log, settledQuery, onlyWithVideos, videos]);
}
