import type { HistoryEntry } from "@ysr/rules";
import type { Api } from "../http/api";

/** Newest first, from just below the revision `before`. */
export function fetchHistory(
  api: Api,
  matchId: string,
  { before, limit }: { before: number | undefined; limit: number },
): Promise<HistoryEntry[]> {
  return api("GET", `/matches/${matchId}/history?limit=${limit}&before=${before ?? ""}`);
}
