import type { BinEntry } from "@ysr/rules";
import { type Api, withKey } from "../http/api";
import type { TeamRequest } from "./team-admin";

/** The newest entries, or the one with this id. */
export function fetchBin(
  api: Api,
  teamId: string,
  filter: { limit: number } | { id: string },
): Promise<BinEntry[]> {
  return api("GET", `/teams/${teamId}/bin?${"id" in filter ? `id=${filter.id}` : `limit=${filter.limit}`}`);
}

export function restoreFromBin({ api, teamId, key }: TeamRequest, id: string): Promise<unknown> {
  return api("POST", `/teams/${teamId}/bin/${id}/restore`, undefined, withKey(key));
}

export function deleteForGood({ api, teamId, key }: TeamRequest, id: string): Promise<unknown> {
  return api("DELETE", `/teams/${teamId}/bin/${id}`, undefined, withKey(key));
}
