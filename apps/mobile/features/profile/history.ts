import type { Fields } from "@ysr/rules";
import { t } from "@/locales";
import { formatDay } from "../common/dates";

export type HistoryKind = "clubHistory" | "trainingCentre";

export function entryText(fields: Fields[HistoryKind]): { title: string; subtitle: string | undefined } {
  if ("level" in fields)
    return { title: `${fields.year} · ${fields.level}`, subtitle: fields.note ?? undefined };
  const from = formatDay(fields.fromDate, "medium");
  const subtitle = fields.toDate
    ? t("profile.clubHistory.span", { from, to: formatDay(fields.toDate, "medium") })
    : t("profile.clubHistory.since", { from });
  return { title: fields.club, subtitle };
}

function startOf(fields: Fields[HistoryKind]): string {
  return "level" in fields ? String(fields.year) : fields.fromDate;
}

export function latestFirst(a: Fields[HistoryKind], b: Fields[HistoryKind]): number {
  return startOf(b).localeCompare(startOf(a));
}
