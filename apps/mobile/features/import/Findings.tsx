import { usePlan } from "@ysr/client";
import { freeLimits } from "@ysr/rules";
import type { ImportPreview, PreviewedMatch } from "@ysr/rules/import/contract";
import { Button, Notice, Section, StatStrip, StatTile, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { openPaywall } from "../common/paywall";
import { PagedList } from "./PagedList";
import { MatchEntry, PlayerEntry, SkippedEntry } from "./rows";

const limits = ["matches", "players", "venues", "playerStats", "profile"] as const;
const figures = [
  ["played", "wins", "draws", "losses"],
  ["goalsFor", "goalsAgainst"],
] as const;

/** What the import would come to: the plan's limits and the record. */
export function Totals({ preview: { matches, record, pastLimits } }: { preview: ImportPreview }): ReactNode {
  const losesScorers = usePlan() === "free" && matches.some(({ notes }) => notes.includes("scorersInMemo"));
  const sentences = [
    ...limits
      .filter((limit) => pastLimits.includes(limit))
      .map((limit) => t(`import.pastLimits.${limit}`, { limit: freeLimits[limit] })),
    ...(losesScorers ? [t("import.scorersNeedPlan")] : []),
  ];
  const seePlan = (
    <Button
      variant="outline"
      compact
      backgroundColor="background"
      onPress={() => openPaywall(pastLimits[0] ?? "playerStats")}
    >
      {t("import.seePlan")}
    </Button>
  );
  return (
    <>
      {sentences.length > 0 && (
        <Notice tone={pastLimits.length > 0 ? "warning" : "info"} actions={seePlan}>
          {sentences.join(" ")}
        </Notice>
      )}
      {record.played > 0 && (
        <Section title={t("import.record")}>
          {figures.map((names) => (
            <StatStrip key={names[0]}>
              {names.map((name) => (
                <StatTile key={name} value={record[name]} label={t(`stats.figures.${name}`)} />
              ))}
            </StatStrip>
          ))}
        </Section>
      )}
    </>
  );
}

function Listed<Item>({
  title,
  items,
  children,
}: {
  title: string;
  items: readonly Item[];
  children: (item: Item, index: number) => ReactNode;
}): ReactNode {
  if (items.length === 0) return null;
  return (
    <Section title={`${title} (${items.length})`}>
      <PagedList items={items}>{children}</PagedList>
    </Section>
  );
}

const matchEntry = (match: PreviewedMatch, index: number): ReactNode => (
  <MatchEntry key={index} match={match} />
);

/** The file's rows, with those that need attention first. */
export function Findings({ preview }: { preview: ImportPreview }): ReactNode {
  const { skipped, players, venues, otherTeams } = preview;
  const isFree = usePlan() === "free";
  // On the free plan one notice says this of every match.
  const matches = preview.matches.map((match) =>
    isFree ? { ...match, notes: match.notes.filter((note) => note !== "scorersInMemo") } : match,
  );
  return (
    <>
      <Listed title={t("import.toCheck")} items={matches.filter(({ notes }) => notes.length > 0)}>
        {matchEntry}
      </Listed>
      <Listed title={t("import.skipped")} items={skipped}>
        {(row, index) => <SkippedEntry key={index} skipped={row} />}
      </Listed>
      {otherTeams > 0 && <Notice>{t("import.otherTeams", { count: otherTeams })}</Notice>}
      <Listed title={t("import.matches")} items={matches.filter(({ notes }) => notes.length === 0)}>
        {matchEntry}
      </Listed>
      <Listed title={t("import.players")} items={players}>
        {(player, index) => <PlayerEntry key={index} player={player} />}
      </Listed>
      {venues.length > 0 && (
        <Section title={`${t("import.venues")} (${venues.length})`}>
          <Text numberOfLines={12}>{venues.join(t("import.separator"))}</Text>
        </Section>
      )}
    </>
  );
}
