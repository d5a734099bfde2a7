import type { Change } from "@ysr/rules";

/** What a process tells its sockets, always after the commit. */
export interface ServerEvents {
  /** The changes are empty when the team itself was deleted. */
  teamWritten: [teamId: string, changes: Change[]];
  sessionsEnded: [userId: string];
}
