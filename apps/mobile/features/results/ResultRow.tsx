import type { LoggedMatch, Result } from "@ysr/rules";
import { Badge, Column, Icon, JoinedCard, type Place, Row, Tappable, Text } from "@ysr/ui";
import { router } from "expo-router";
import Football from "lucide-react-native/icons/football";
import Medal from "lucide-react-native/icons/medal";
import type { ReactNode } from "react";
import { useNow } from "../common/useNow";
import { useScorers } from "./useScorers";
import {
  goalsText,
  noScoreLabel,
  occasionText,
  outcomeTones,
  resultInWords,
  resultLetter,
  typeName,
} from "./words";

interface ResultRowProps {
  entry: LoggedMatch;
  /** As much of the date and time as the headings above the row leave unsaid. */
  when: string;
  place?: Place;
  /** Small marks after the scorers. */
  marks?: ReactNode;
  /** A button at the right, in place of the score. */
  action?: ReactNode;
  /** Further lines at the bottom. */
  children?: ReactNode;
}

const edges = { win: "success-solid", draw: "warning-solid", loss: "danger-solid" } as const;
const slim = { paddingVertical: 1, paddingHorizontal: 5 } as const;

function NoScore({ entry, isSlim }: { entry: LoggedMatch; isSlim?: boolean }): ReactNode {
  return (
    <Badge tone={entry.match.status ? "accent" : "neutral"} {...(isSlim && slim)}>
      {noScoreLabel(entry, useNow())}
    </Badge>
  );
}

function Score({ result }: { result: Result }): ReactNode {
  return (
    <>
      <Text variant="heading" tabular unbroken>
        {goalsText(result)}
      </Text>
      <Badge tone={outcomeTones[result.outcome]}>{resultLetter(result)}</Badge>
    </>
  );
}

function Scorers({ entry }: { entry: LoggedMatch }): ReactNode {
  const scorers = useScorers(entry);
  if (scorers === "") return null;
  return (
    <Row flexGrow={1} flexShrink={1} flexBasis={80} minWidth={0} gap="xs">
      <Icon icon={Football} size={13} />
      <Text variant="caption" color="muted" flex={1} numberOfLines={1}>
        {scorers}
      </Text>
    </Row>
  );
}

function Occasion({ match }: Pick<LoggedMatch, "match">): ReactNode {
  const occasion = occasionText(match);
  if (!occasion && !match.placing) return null;
  return (
    <Row columnGap={6} rowGap={3} flexWrap="wrap">
      {occasion ? (
        <Text variant="tag" color="muted" flexShrink={1} numberOfLines={2}>
          {occasion}
        </Text>
      ) : null}
      {match.placing ? (
        <Badge tone="warning" icon={Medal} {...slim}>
          {match.placing}
        </Badge>
      ) : null}
    </Row>
  );
}

/** One match in a list, with the result's colour at its edge. */
export function ResultRow({ entry, when, place, marks, action, children }: ResultRowProps): ReactNode {
  const { match, result } = entry;
  return (
    <JoinedCard place={place}>
      <Column width={4} alignSelf="stretch" backgroundColor={result ? edges[result.outcome] : "border"} />
      <Tappable
        flex={1}
        gap={3}
        minHeight={62}
        paddingVertical="sm"
        paddingHorizontal={11}
        backgroundColor="transparent press:track"
        onPress={() => router.push(`/match/${match.id}`)}
      >
        <Row gap="sm">
          <Text
            variant="strong"
            color={match.status && !result ? "muted" : "color"}
            flex={1}
            numberOfLines={3}
          >
            {match.opponent}
          </Text>
          {result ? <Score result={result} /> : !action && <NoScore entry={entry} />}
        </Row>
        <Row columnGap={6} rowGap={3} flexWrap="wrap">
          {when ? (
            <Text variant="caption" color="muted" flexShrink={1}>
              {when}
            </Text>
          ) : null}
          <Badge {...slim}>{typeName(match.type)}</Badge>
          {action ? <NoScore entry={entry} isSlim /> : null}
          <Scorers entry={entry} />
          {marks}
        </Row>
        <Occasion match={match} />
        {result && (result.extraTime || result.shootOut) ? (
          <Text variant="caption" color="muted">
            {resultInWords(result)}
          </Text>
        ) : null}
        {children}
      </Tappable>
      {action}
    </JoinedCard>
  );
}
