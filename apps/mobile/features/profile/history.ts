import type { Fields } from "@ysr/rules";
import { t } from "@/locales";
import { formatDay } from "../common/dates";

export type HistoryKind = "clubHistory" | "trainingCentre";

interface EntryText {
  title: string;
  subtitle: string | undefined;
}

const texts: { [K in HistoryKind]: (fields: Fields[K]) => EntryText } = {
  clubHistory({ club, fromDate, toDate }) {
    const from = formatDay(fromDate, "medium");
    const subtitle = toDate
      ? t("profile.clubHistory.span", { from, to: formatDay(toDate, "medium") })
      : t("profile.clubHistory.since", { from });
    return { title: club, subtitle };
  },
  trainingCentre: ({ year, level, note }) => ({ title: `${year} · ${level}`, subtitle: note ?? undefined }),
};

const starts: { [K in HistoryKind]: (fields: Fields[K]) => string } = {
  clubHistory: ({ fromDate }) => fromDate,
  trainingCentre: ({ year }) => String(year),
};

export function entryText<K extends HistoryKind>(kind: K, fields: Fields[K]): EntryText {
  return texts[kind](fields);
}

export function latestFirst<K extends HistoryKind>(kind: K, a: Fields[K], b: Fields[K]): number {
  return starts[kind](b).localeCompare(starts[kind](a));
}
