import type { Kind } from "@ysr/rules";

/** The one entry that outlasts signing out. It names no account. */
export const devicePassesKey = "device-passes";

/** Where an account's things lie in the device store. Nothing lies outside its prefix, so one delete wipes it. */
export interface AccountLayout {
  all: string;
  teams: string;
  selectedTeam: string;
  queues: string;
  drafts: string;
  departures: string;
}

export interface TeamLayout {
  /** Everything that the server can send again. */
  copy: string;
  cursor: string;
  team: string;
  /** Set while a restored server lacks the team. */
  lost: string;
  records: (kind: Kind) => string;
  queue: string;
  notices: string;
  acknowledged: string;
  preferences: string;
  myChildren: string;
  recorder: string;
  drafts: string;
}

/** Sessions that were signed out of on this device, until the server has ended them. */
export const signOuts = "sign-outs/";

export function accountLayout(userId: string): AccountLayout {
  const all = `${userId}/`;
  return {
    all,
    teams: `${all}teams`,
    selectedTeam: `${all}selected-team`,
    queues: `${all}queue/`,
    drafts: `${all}drafts/`,
    departures: `${all}departures/`,
  };
}

export function teamLayout(userId: string, teamId: string): TeamLayout {
  const area = (name: string): string => `${userId}/${name}/${teamId}/`;
  const copy = area("copy");
  return {
    copy,
    cursor: `${copy}cursor`,
    team: `${copy}team`,
    lost: `${copy}lost`,
    records: (kind) => `${copy}${kind}/`,
    queue: area("queue"),
    notices: area("notices"),
    acknowledged: area("acknowledged"),
    recorder: area("recorder"),
    myChildren: area("my-children"),
    preferences: area("preferences"),
    drafts: area("drafts"),
  };
}
