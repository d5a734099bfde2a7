import { resultOf } from "@ysr/rules";
import type {
  Fate,
  Note,
  PreviewedMatch,
  PreviewedPlayer,
  RowPlace,
  SkippedRow,
} from "@ysr/rules/import/contract";
import { Badge, Column, Row, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { formatDay, formatTime } from "../common/dates";
import { goalsText, outcomeTones, resultInWords, resultLetter, statusName, typeName } from "../results/words";

function placeText({ sheet, row }: RowPlace): string {
  return [sheet, t("import.row", { row })].filter(Boolean).join(" · ");
}

interface EntryProps {
  title: string;
  details: (string | false | null | undefined)[];
  trailing?: ReactNode;
  fate?: Fate;
  notes?: readonly Note[];
}

function Entry({ title, details, trailing, fate = "added", notes = [] }: EntryProps): ReactNode {
  const text = details.filter(Boolean).join(" · ");
  return (
    <Column gap="xs" paddingHorizontal="md" paddingVertical="md">
      <Row gap="sm">
        <Text variant="strong" flex={1} minWidth={0}>
          {title}
        </Text>
        {trailing}
      </Row>
      {text !== "" && (
        <Text variant="small" color="muted">
          {text}
        </Text>
      )}
      {notes.map((note) => (
        <Text key={note} variant="small" color="warning">
          {t(`import.notes.${note}`)}
        </Text>
      ))}
      {fate !== "added" && (
        <Badge alignSelf="flex-start" tone={fate === "filled" ? "accent" : "neutral"}>
          {t(`import.fates.${fate}`)}
        </Badge>
      )}
    </Column>
  );
}

export function MatchEntry({ match }: { match: PreviewedMatch }): ReactNode {
  const { day, time, opponent, type, competition, scorers, fate, notes } = match;
  const { status } = match.result;
  const result = resultOf(match.result);
  const trailing = result ? (
    <>
      <Text variant="strong" unbroken>
        {goalsText(result)}
      </Text>
      <Badge tone={outcomeTones[result.outcome]}>{resultLetter(result)}</Badge>
    </>
  ) : (
    <Badge>{status ? statusName(status) : t("import.fixture")}</Badge>
  );
  const stages = (result?.extraTime ?? result?.shootOut) && result && resultInWords(result);
  const details = [formatDay(day), time && formatTime(time), typeName(type), competition, stages, scorers];
  return (
    <Entry
      title={opponent}
      details={[...details, notes.length > 0 && placeText(match)]}
      {...{ trailing, fate, notes }}
    />
  );
}

export function PlayerEntry({
  player: { name, number, position, fate, notes },
}: {
  player: PreviewedPlayer;
}): ReactNode {
  const details = [number !== null && `#${number}`, position && t(`players.positions.${position}`)];
  return <Entry title={name} {...{ details, fate, notes }} />;
}

export function SkippedEntry({ skipped }: { skipped: SkippedRow }): ReactNode {
  const { reason, problem, text } = skipped;
  return (
    <Entry
      title={problem ? t(`problems.${problem}`) : t(`import.reasons.${reason}`)}
      details={[placeText(skipped), text]}
    />
  );
}
