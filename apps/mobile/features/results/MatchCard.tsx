import type { LoggedMatch } from "@ysr/rules";
import { Badge, PressableCard, Row, Text } from "@ysr/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useNow } from "../common/useNow";
import {
  goalsText,
  kickOffText,
  noScoreLabel,
  outcomeTones,
  resultInWords,
  resultLetter,
  typeName,
} from "./words";

interface MatchCardProps {
  entry: LoggedMatch;
  /** Runs before Match detail opens, such as to close a sheet. */
  onOpen?: () => void;
  /** Leaves the year out, under a heading that has it. */
  shortDate?: boolean;
  /** Further lines at the bottom. */
  children?: ReactNode;
}

const NAME_WIDTH = 150;

function NoScore({ entry }: { entry: LoggedMatch }): ReactNode {
  return <Badge>{noScoreLabel(entry, useNow())}</Badge>;
}

export function MatchCard({ entry, onOpen, shortDate, children }: MatchCardProps): ReactNode {
  const { match, timeZone, result } = entry;
  function open(): void {
    onOpen?.();
    router.push(`/match/${match.id}`);
  }
  return (
    <PressableCard variant="navy" onPress={open} minHeight={84} gap={6} paddingVertical="md">
      <Row columnGap="sm" rowGap="xs" flexWrap="wrap" justifyContent="space-between">
        <Text variant="note" color="on-navy-muted" textAlign="left">
          {kickOffText(match, timeZone, shortDate ? "short" : "medium")}
        </Text>
        <Badge tone="navy">{typeName(match.type)}</Badge>
      </Row>
      {/* A wide score on a narrow phone takes a line of its own, so that the name keeps its words whole. */}
      <Row columnGap="sm" flexWrap="wrap" justifyContent="flex-end">
        <Text
          variant="heading"
          color="on-navy"
          flexGrow={1}
          flexShrink={1}
          flexBasis={NAME_WIDTH}
          numberOfLines={4}
          textAlign="left"
        >
          {match.opponent}
        </Text>
        {result ? (
          <Row gap="sm">
            <Text variant="title" color="on-navy" tabular>
              {goalsText(result)}
            </Text>
            <Badge tone={outcomeTones[result.outcome]}>{resultLetter(result)}</Badge>
          </Row>
        ) : (
          <NoScore entry={entry} />
        )}
      </Row>
      {result && (result.extraTime || result.shootOut) ? (
        <Text variant="note" color="on-navy-muted" textAlign="left">
          {resultInWords(result)}
        </Text>
      ) : null}
      {children}
    </PressableCard>
  );
}
