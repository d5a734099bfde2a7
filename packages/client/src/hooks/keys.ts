import type { Kind } from "@ysr/rules";

/** Entries under "local" are written by the sync and never fetched. Every key of a team carries that team. */
export const keys = {
  local: ["local"] as const,
  teams: ["teams"] as const,
  localTeam: (teamId: string) => ["local", teamId] as const,
  details: (teamId: string) => ["local", teamId, "details"] as const,
  table: (teamId: string, kind: Kind) => ["local", teamId, "table", kind] as const,
  status: (teamId: string) => ["local", teamId, "status"] as const,
  revision: (teamId: string) => ["local", teamId, "revision"] as const,
  writes: (teamId: string) => ["local", teamId, "writes"] as const,
  myChildren: (teamId: string) => ["local", teamId, "my-children"] as const,
  notices: (teamId: string) => ["local", teamId, "notices"] as const,
};
