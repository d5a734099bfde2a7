import type { OpenTeam } from "@ysr/client";
import type { Match, Player, VideoFields } from "@ysr/rules";
import { toastError } from "./errors";

/** The records that a draft was typed for, from which it can be opened again if someone deletes them. */
export interface About {
  match?: Match | undefined;
  player?: Player | undefined;
  video?: (VideoFields & { id: string }) | undefined;
}

type Drafts = OpenTeam["drafts"];

/** A draft's name is its form and its record's id, or "new": "memo/<id>", "match/new". */
export function readDraft<Typed extends object>(
  drafts: Drafts,
  name: string,
): { typed: Typed; about: About } | undefined {
  const stored = drafts.get(name) as { about?: About } | undefined;
  if (!stored) return undefined;
  const { about = {}, ...typed } = stored;
  return { typed: typed as Typed, about };
}

/** Forgets the draft when nothing is typed. */
export function keepDraft(drafts: Drafts, name: string, typed?: object, about?: About): void {
  (typed ? drafts.set(name, { ...typed, about }) : drafts.remove(name)).catch(toastError);
}
