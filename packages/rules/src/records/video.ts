import * as z from "zod";
import * as field from "../input/fields";
import { say } from "../input/fields";
import { inputLimits } from "../input/limits";
import { sameValue } from "../input/same-value";
import { isPeriod } from "../live/clock";
import type { Edit } from "../sync/kind-rules";
import { parseVideoLink } from "../video/link";
import type { Stored } from "./stored";

const kickOffSchema = z.object({
  period: field.integer(1, inputLimits.periods, "invalid"),
  extraTime: field.flag,
  seconds: field.integer(0, inputLimits.videoSeconds, "invalid"),
});

export const videoSchema = z.object({
  matchId: field.id,
  url: z
    .string(say("invalidLink"))
    .max(inputLimits.link, say("linkTooLong"))
    .transform((typed) => parseVideoLink(typed)?.url)
    .pipe(z.string(say("invalidLink"))),
  title: field.optionalName,
  memo: field.memo,
  /** May be fractional, so that moving a link edits that link alone. */
  sortOrder: z.number(say("invalid")),
  /** Where in the video each period that it shows begins. */
  kickOffs: field
    .list(kickOffSchema, inputLimits.periods + 2, "invalid")
    .nullish()
    .transform((kickOffs) => kickOffs ?? []),
});

type KickOff = z.output<typeof kickOffSchema>;
export type VideoFields = z.output<typeof videoSchema>;
export interface Video extends VideoFields, Stored {}

/** Each period's kick-off merges on its own. */
export function mergeVideoEdit(
  { seen, changes }: Edit<VideoFields>,
  current: VideoFields,
): Partial<VideoFields> {
  const ours = changes.kickOffs;
  if (!ours || sameValue(seen.kickOffs, current.kickOffs)) return changes;
  const isEdited = (kickOff: KickOff): boolean =>
    secondsOf(kickOff, ours) !== secondsOf(kickOff, seen.kickOffs);
  const kickOffs = [...ours.filter(isEdited), ...current.kickOffs.filter((one) => !isEdited(one))].sort(
    (a, b) => Number(a.extraTime) - Number(b.extraTime) || a.period - b.period,
  );
  return { ...changes, kickOffs };
}

function secondsOf(period: KickOff, kickOffs: readonly KickOff[]): number | undefined {
  return kickOffs.find((one) => isPeriod(one, period))?.seconds;
}
