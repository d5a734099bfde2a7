import { useTable, useTeam } from "@ysr/client";
import type { LoggedMatch, Score } from "@ysr/rules";
import { IconButton } from "@ysr/ui";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { toastError } from "../common/errors";
import { resultName, typeName } from "../results/words";
import { type CsvRow, shareCsv } from "../common/csv";

function headings(): CsvRow {
  return [
    t("stats.csv.date"),
    t("stats.csv.time"),
    t("stats.csv.season"),
    t("matches.type"),
    t("stats.opponent"),
    t("stats.csv.venue"),
    t("stats.csv.result"),
    t("stats.figures.goalsFor"),
    t("stats.figures.goalsAgainst"),
    ...(["regulation", "extraTime", "shootOut"] as const).flatMap((stage) => [
      t(`stats.csv.${stage}For`),
      t(`stats.csv.${stage}Against`),
    ]),
    t("stats.csv.memo"),
  ];
}

// Each side has its own column, because a spreadsheet reads "2-1" as a date.
function sides(score: Score | null | undefined): CsvRow {
  return [score?.for ?? null, score?.against ?? null];
}

function rowOf(
  { match, day, time, season, result }: LoggedMatch,
  opponent: string | undefined,
  venue: string | undefined,
): CsvRow {
  return [
    { when: day },
    { when: time },
    season,
    typeName(match.type),
    opponent ?? match.opponent,
    venue ?? null,
    result && resultName(result),
    ...[result?.goals, result?.regulation, result?.extraTime, result?.shootOut].flatMap(sides),
    match.memo,
  ];
}

interface ExportButtonProps {
  matches: readonly LoggedMatch[];
  /** Each opponent's spelling, by its key. */
  names: ReadonlyMap<string, string>;
}

export function ExportButton({ matches, names }: ExportButtonProps): ReactNode {
  const team = useTeam();
  const venues = useTable("venue");
  function share(): void {
    const rows = matches.map((entry) =>
      rowOf(entry, names.get(entry.opponentKey), venues.get(entry.match.venueId ?? "")?.name),
    );
    shareCsv(t("stats.csv.fileName", { team: team.name }), [headings(), ...rows]).catch(toastError);
  }
  return (
    <IconButton
      icon={Download}
      label={t("stats.csv.export")}
      disabled={matches.length === 0}
      onPress={share}
    />
  );
}
