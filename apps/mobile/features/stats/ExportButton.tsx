import { useMatchLog, useTable, useTeam } from "@ysr/client";
import { competitionNames, type LoggedMatch, periodCount, type Score } from "@ysr/rules";
import { IconButton } from "@ysr/ui";
import Download from "lucide-react-native/icons/download";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import type { CsvRow } from "../common/csv";
import { ExportSheet } from "../common/ExportSheet";
import { homeOrAwayName, resultName, statusName, typeName } from "../results/words";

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
    t("matches.competition"),
    t("matches.round"),
    t("matches.placing"),
    t("matches.homeOrAway"),
    t("matches.status"),
    t("matches.periodCount"),
    t("matches.form.periodMinutes"),
  ];
}

// Each side has its own column, because a spreadsheet reads "2-1" as a date.
function sides(score: Score | null | undefined): CsvRow {
  return [score?.for ?? null, score?.against ?? null];
}

function rowOf(
  { match, day, time, season, result }: LoggedMatch,
  { opponent, competition, venue }: Record<"opponent" | "competition" | "venue", string | undefined>,
): CsvRow {
  const played = result?.isWalkover ? null : result;
  return [
    { when: day },
    match.hasTime ? { when: time } : null,
    season,
    typeName(match.type),
    opponent ?? match.opponent,
    venue ?? null,
    result && resultName(result),
    ...[played?.goals, played?.regulation, played?.extraTime, played?.shootOut].flatMap(sides),
    match.memo,
    competition ?? null,
    match.round,
    match.placing,
    match.homeOrAway && homeOrAwayName(match.homeOrAway),
    match.status && statusName(match.status),
    periodCount(match),
    match.periodMinutes,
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
  const log = useMatchLog();
  const [isOpen, setOpen] = useState(false);
  function makeRows(): CsvRow[] {
    const competitions = competitionNames(log);
    const rows = matches.map((entry) =>
      rowOf(entry, {
        opponent: names.get(entry.opponentKey),
        competition: competitions.get(entry.competitionKey),
        venue: venues.get(entry.match.venueId ?? "")?.name,
      }),
    );
    return [headings(), ...rows];
  }
  return (
    <>
      <IconButton
        icon={Download}
        label={t("stats.csv.export")}
        disabled={matches.length === 0}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ExportSheet
          fileName={t("stats.csv.fileName", { team: team.name })}
          makeRows={makeRows}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
