import type { OpenTeam, PhotoFile } from "@ysr/client";
import type { Match, Player, VideoFields } from "@ysr/rules";
import { photoFiles } from "@/platform/photo-files";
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

const fileOf = (holder: unknown): string | undefined =>
  (holder as { file?: PhotoFile | null } | undefined)?.file?.name;

/** Forgets the draft when nothing is typed. A photo in its `file` goes with it, unless a save has taken it over. */
export function keepDraft({ drafts, queue }: OpenTeam, name: string, typed?: object, about?: About): void {
  const file = fileOf(drafts.get(name));
  (typed ? drafts.set(name, { ...typed, about }) : drafts.remove(name)).catch(toastError);
  if (file && ![typed, ...queue.writes].some((holder) => fileOf(holder) === file))
    photoFiles.remove(file).catch(toastError);
}
