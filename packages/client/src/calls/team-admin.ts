import type { InvitationPreview, InvitedRole, TeamFields } from "@ysr/rules";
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

export function renewInvitation({ api, teamId, key }: TeamRequest, role: InvitedRole): Promise<unknown> {
  return api("POST", `/teams/${teamId}/regenerate-code`, { role }, withKey(key));
}

/** Needs no session. Rejects with "code_not_found" for a link that no longer works. */
export function previewInvitation(api: Api, secret: string): Promise<InvitationPreview> {
  return api("POST", "/invitations/preview", { secret });
}

export function changeRole(
  { api, teamId, key }: TeamRequest,
  userId: string,
  role: InvitedRole,
): Promise<unknown> {
  return api("PATCH", `/teams/${teamId}/members/${userId}`, { role }, withKey(key));
}

export function handOverTeam({ api, teamId, key }: TeamRequest, userId: string): Promise<unknown> {
  return api("POST", `/teams/${teamId}/owner`, { userId }, withKey(key));
}

export function removeMember({ api, teamId, key }: TeamRequest, userId: string): Promise<unknown> {
  return api("DELETE", `/teams/${teamId}/members/${userId}`, undefined, withKey(key));
}
