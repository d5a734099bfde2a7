import type { TeamFields } from "@ysr/rules";
import { type Api, withKey } from "../http/api";

/** One try at a change to a team. A repeat with the same key is not done twice. */
export interface TeamRequest {
  api: Api;
  teamId: string;
  key: string;
}

export function editTeam({ api, teamId, key }: TeamRequest, changes: Partial<TeamFields>): Promise<unknown> {
  return api("PATCH", `/teams/${teamId}`, changes, withKey(key));
}

export function renewShareCode({ api, teamId, key }: TeamRequest): Promise<unknown> {
  return api("POST", `/teams/${teamId}/regenerate-code`, undefined, withKey(key));
}

export function handOverTeam({ api, teamId, key }: TeamRequest, userId: string): Promise<unknown> {
  return api("POST", `/teams/${teamId}/owner`, { userId }, withKey(key));
}

export function removeMember({ api, teamId, key }: TeamRequest, userId: string): Promise<unknown> {
  return api("DELETE", `/teams/${teamId}/members/${userId}`, undefined, withKey(key));
}
