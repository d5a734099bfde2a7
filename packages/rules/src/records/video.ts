import * as z from "zod";
import * as field from "../input/fields";
import { say } from "../input/fields";
import { inputLimits } from "../input/limits";
import { parseVideoLink } from "../video/link";
import type { Stored } from "./stored";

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
});

export type VideoFields = z.output<typeof videoSchema>;
export interface Video extends VideoFields, Stored {}
