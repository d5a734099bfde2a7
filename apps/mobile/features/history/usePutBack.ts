import { useEditor, useTable } from "@ysr/client";
import {
  type Fields,
  type Kind,
  kinds,
  losesEntries,
  type Match,
  matchSchema,
  type Problem,
  problemsByField,
  type RecordOf,
  statSchemaFor,
} from "@ysr/rules";
import { confirm, toast } from "@ysr/ui";
import { useRef } from "react";
import type * as z from "zod";
import { t } from "@/locales";
import { toastError } from "../common/errors";
import { useRecordWords } from "../record-status/useRecordWords";

export type PutBack = <K extends Kind>(kind: K, from: RecordOf<K>, to: Fields[K]) => Promise<void>;

function firstOf(problems: Record<string, Problem> | null | undefined): string | undefined {
  const [problem] = Object.values(problems ?? {});
  return problem && t(`problems.${problem}`);
}

function problemIn(schema: z.ZodType, fields: object): string | undefined {
  const { error } = schema.safeParse(fields);
  return firstOf(error && problemsByField(error));
}

/** Asks, and then saves an earlier value as a new edit, which the history keeps like any other. */
export function usePutBack(match: Match): PutBack {
  const editor = useEditor();
  const words = useRecordWords();
  const [stats, venues, videos] = [useTable("stat"), useTable("venue"), useTable("video")];
  const isAsking = useRef(false);

  /** Why an earlier value no longer fits the rest of the match. */
  const obstacles: { [K in Kind]?: (to: Fields[K], id: string) => string | undefined } = {
    match(to) {
      if (to.venueId && !venues.get(to.venueId)) return t("history.venueDeleted");
      if (stats.under(match.id).some((row) => losesEntries(row.periods, to))) return t("history.cutsMinutes");
      return problemIn(matchSchema, to);
    },
    video(to, id) {
      const others = videos.under(match.id).filter((video) => video.id !== id);
      return firstOf(kinds.video.checkAmong?.(to, others));
    },
    stat: (to) => problemIn(statSchemaFor(match), to),
  };

  return async (kind, from, to) => {
    const obstacle = obstacles[kind]?.(to, from.id);
    if (obstacle) return toast(obstacle, { tone: "danger" });
    if (isAsking.current) return;
    isAsking.current = true;
    try {
      const lines = words
        .differences<typeof kind>(kind, from, to)
        .map((one) => t("history.replaces", { ...one }));
      const question = { title: t("history.putBackTitle"), message: lines.join("\n") };
      if (!(await confirm({ ...question, confirmLabel: t("history.putBack") }))) return;
      await editor.save({ kind, from, to });
      toast(t("history.done"));
    } catch (error) {
      toastError(error);
    } finally {
      isAsking.current = false;
    }
  };
}
