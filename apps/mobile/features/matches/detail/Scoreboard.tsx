import { useLiveLog, useTeam } from "@ysr/client";
import { type LoggedMatch, type Result, scoreOfGoals } from "@ysr/rules";
import { Avatar, Badge, Column, Heading, Icon, readAsOne, Row, StatTile, Text } from "@ysr/ui";
import Football from "lucide-react-native/icons/football";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { longestWord } from "../../common/room";
import { useNow } from "../../common/useNow";
import { LiveBadge, useLiveState } from "../../results/live";
import { useScorers } from "../../results/useScorers";
import {
  competitionText,
  goalsText,
  homeOrAwayName,
  kickOffText,
  noScoreLabel,
  outcomeTones,
  resultInWords,
  resultName,
  scoreText,
  typeName,
  zoneNote,
} from "../../results/words";
import { EnterScore, useAsksForScore } from "../EnterScore";
import { KickOff } from "../KickOff";
import { MatchCard } from "../MatchCard";
import { BreakScores, InPlay } from "./InPlay";
import { Placing } from "./Placing";

interface PartProps {
  entry: LoggedMatch;
}

const stages = ["regulation", "extraTime", "shootOut"] as const;
const teamName = {
  maxFontSizeMultiplier: 1.2,
  variant: "strong",
  color: "on-navy",
  flexGrow: 1,
  flexShrink: 1,
} as const;

/** The two names share their line by their longest words, so that neither breaks in the middle. */
function shareOf(name: string, other: string): `${number}%` {
  return `${Math.round((88 * longestWord(name)) / (longestWord(name) + longestWord(other)))}%`;
}

function Occasion({ entry: { match, timeZone } }: PartProps): ReactNode {
  const competition = competitionText(match);
  const isToPlay = !match.status && match.goalsFor === null;
  const note = match.hasTime ? zoneNote(timeZone) : isToPlay && t("matches.noTime");
  return (
    <Column gap={6} alignItems="center">
      <Row gap={6} flexWrap="wrap" justifyContent="center">
        <Badge tone="navy">{typeName(match.type)}</Badge>
        {match.homeOrAway && <Badge tone="navy">{homeOrAwayName(match.homeOrAway)}</Badge>}
      </Row>
      {competition ? (
        <Text variant="strong" fontWeight="700" color="on-navy" textAlign="center" maxWidth="100%">
          {competition}
        </Text>
      ) : null}
      <Text variant="note" color="on-navy-muted" textAlign="center">
        {kickOffText(match, timeZone)}
      </Text>
      {note ? (
        <Text variant="caption" color="on-navy-muted" textAlign="center" marginTop={-4}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

/** An initial stands for the club's crest. */
function Crest({ name, isOurs = false }: { name: string; isOurs?: boolean }): ReactNode {
  const [initial = ""] = name;
  return (
    <Column aria-hidden>
      <Avatar size={52} tone={isOurs ? "accent" : "navy"} text={initial.toUpperCase()} />
    </Column>
  );
}

function Verdict({ entry }: PartProps): ReactNode {
  const { match, result } = entry;
  const now = useNow();
  const state = useLiveState(match);
  if (result) return <Badge tone={outcomeTones[result.outcome]}>{resultName(result)}</Badge>;
  if (state === "live") return <LiveBadge match={match} />;
  if (state) return <Badge tone="warning">{t("timeline.live.unfinished")}</Badge>;
  return <Badge tone={match.status ? "accent" : "navy"}>{noScoreLabel(entry, now)}</Badge>;
}

function Score({ entry }: PartProps): ReactNode {
  const { match, result } = entry;
  const { goals } = useLiveLog(match);
  const soFar = useLiveState(match) && scoreText(scoreOfGoals(goals));
  const score = result ? goalsText(result) : soFar;
  return (
    <Column flex={1} gap="xs" alignItems="center">
      {score ? (
        <Column role="img" aria-label={result ? resultInWords(result) : score} {...readAsOne}>
          <Text
            variant="display"
            fontSize={40}
            letterSpacing={2}
            color="on-navy"
            unbroken
            maxFontSizeMultiplier={1.2}
          >
            {score}
          </Text>
        </Column>
      ) : (
        <Text variant="title" color="on-navy-muted">
          {t("matchDay.versus")}
        </Text>
      )}
      <Verdict entry={entry} />
      {score ? <BreakScores match={match} /> : null}
    </Column>
  );
}

function Scorers({ entry }: PartProps): ReactNode {
  const scorers = useScorers(entry);
  if (scorers === "") return null;
  return (
    <Row gap={6} alignItems="flex-start" marginTop={-4}>
      <Column role="img" aria-label={t("matchDay.scorers")} marginTop={2} {...readAsOne}>
        <Icon icon={Football} size={15} color="on-navy-muted" />
      </Column>
      <Text variant="small" color="on-navy-muted" flex={1}>
        {scorers}
      </Text>
    </Row>
  );
}

/** Nothing for a match that ended in regulation time. */
function Stages({ result }: { result: Result }): ReactNode {
  if (!result.extraTime && !result.shootOut) return null;
  return (
    <Row flexWrap="wrap" borderRadius="md" backgroundColor="navy-tint">
      {stages.map((stage) => {
        // Without extra time, the score above is the regulation score.
        const score = stage === "regulation" && !result.extraTime ? null : result[stage];
        return (
          score && (
            <StatTile key={stage} onNavy label={t(`matches.stages.${stage}`)} value={scoreText(score)} />
          )
        );
      })}
    </Row>
  );
}

/** The match's story, told once: the occasion, the score and who scored. */
export function Scoreboard({ entry }: PartProps): ReactNode {
  const { match, result } = entry;
  const team = useTeam();
  const asksForScore = useAsksForScore(entry);
  return (
    <MatchCard venueId={match.venueId} showsAddress>
      <Column gap="md" padding="lg">
        <Occasion entry={entry} />
        <Column gap={6}>
          <Row gap="xs">
            <Crest name={team.name} isOurs />
            <Score entry={entry} />
            <Crest name={match.opponent} />
          </Row>
          <Row gap="lg" alignItems="flex-start">
            <Text {...teamName} minWidth={shareOf(team.name, match.opponent)}>
              {team.name}
            </Text>
            <Heading {...teamName} minWidth={shareOf(match.opponent, team.name)} textAlign="right">
              {match.opponent}
            </Heading>
          </Row>
        </Column>
        <Scorers entry={entry} />
        <InPlay match={match} />
        {result && <Stages result={result} />}
        {match.placing ? <Placing placing={match.placing} /> : null}
        <KickOff entry={entry} aria-label={t("live.kickOff")} />
        {asksForScore && <EnterScore entry={entry} aria-label={t("matches.enterScore")} />}
        {!match.recordResult && (
          <Text variant="note" color="on-navy-muted" textAlign="center">
            {t("matches.detail.notCounted")}
          </Text>
        )}
      </Column>
    </MatchCard>
  );
}
