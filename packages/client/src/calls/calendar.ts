import type { Api } from "../http/api";

/** The path of the account's calendar for a team. With `replace`, the one before it stops working. */
export async function fetchCalendarPath(api: Api, teamId: string, replace = false): Promise<string> {
  return (await api<{ path: string }>("POST", `/account/calendars/${teamId}`, { replace })).path;
}
