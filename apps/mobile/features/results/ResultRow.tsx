import type { LoggedMatch, Result } from "@ysr/rules";
import { Badge, Column, Icon, JoinedCard, type Place, Row, Tappable, Text } from "@ysr/ui";
import Award from "lucide-react-native/icons/award";
import Football from "lucide-react-native/icons/football";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { forText } from "../common/room";
import { opens } from "../common/navigation";
import { useNow } from "../common/useNow";
import { LiveBadge, useLiveState } from "./live";
import { useScorers } from "./useScorers";
import {
  goalsText,
  homeOrAwayName,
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
  /** Small marks at the right, under the score. */
  marks?: ReactNode;
  /** A button at the right, in place of the score. */
  action?: ReactNode;
  /** Further lines at the bottom. */
  children?: ReactNode;
}

const edges = { win: "success-solid", draw: "warning-solid", loss: "danger-solid" } as const;
const slim = { paddingVertical: 1, paddingHorizontal: 5 } as const;

const hasOccasion = ({ match }: LoggedMatch): boolean =>
  Boolean(match.competition ?? match.round ?? match.placing);

function NoScore({ entry, isSlim }: { entry: LoggedMatch; isSlim?: boolean }): ReactNode {
  const now = useNow();
  const state = useLiveState(entry.match);
  if (state === "live") return <LiveBadge match={entry.match} />;
  return (
    <Badge tone={state ? "warning" : entry.match.status ? "accent" : "neutral"} {...(isSlim && slim)}>
      {state ? t("timeline.live.unfinished") : noScoreLabel(entry, now)}
    </Badge>
  );
}

function Score({ result }: { result: Result }): ReactNode {
  return (
    <Row gap="sm">
      <Text variant="heading" tabular unbroken>
        {goalsText(result)}
      </Text>
      <Badge tone={outcomeTones[result.outcome]}>{resultLetter(result)}</Badge>
    </Row>
  );
}

/** The scorers take what is left of the date's line. Without them the competition may have it. */
function ScorersAndOccasion({ entry }: { entry: LoggedMatch }): ReactNode {
  const { match } = entry;
  const scorers = useScorers(entry);
  return (
    <>
      {scorers !== "" && (
        <Row flexGrow={1} flexShrink={1} flexBasis={64} minWidth={0} gap="xs">
          <Icon icon={Football} size={13} />
          <Text variant="caption" color="muted" flex={1} numberOfLines={1}>
            {scorers}
          </Text>
        </Row>
      )}
      {hasOccasion(entry) && (
        <Row
          width={scorers === "" ? "auto" : "100%"}
          maxWidth="100%"
          columnGap={6}
          rowGap={3}
          flexWrap="wrap"
        >
          <Text variant="tag" color="muted" flexShrink={1} numberOfLines={2}>
            {occasionText(match)}
          </Text>
          {match.placing ? (
            <Badge tone="warning" icon={Award} {...slim}>
              {match.placing}
            </Badge>
          ) : null}
        </Row>
      )}
    </>
  );
}

/** One match in a list, with the result's colour at its edge. */
export function ResultRow({ entry, when, place, marks, action, children }: ResultRowProps): ReactNode {
  const { match, result } = entry;
  const side = !hasOccasion(entry) && match.homeOrAway && homeOrAwayName(match.homeOrAway);
  const whenAndWhere = [when, side].filter(Boolean).join(" · ");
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
        onPress={opens(`/match/${match.id}`)}
      >
        <Row columnGap="sm" flexWrap="wrap" justifyContent="flex-end">
          <Text
            variant="strong"
            color={match.status && !result ? "muted" : "color"}
            flexGrow={1}
            flexShrink={1}
            flexBasis={forText(136)}
            numberOfLines={3}
          >
            {match.opponent}
          </Text>
          {result ? <Score result={result} /> : !action && <NoScore entry={entry} />}
        </Row>
        <Row columnGap={6} rowGap={3} alignItems="flex-end" flexWrap="wrap">
          <Row
            flexGrow={1}
            flexShrink={1}
            flexBasis={140}
            minWidth={0}
            columnGap={6}
            rowGap={3}
            flexWrap="wrap"
          >
            {whenAndWhere ? (
              <Text variant="caption" color="muted" flexShrink={1}>
                {whenAndWhere}
              </Text>
            ) : null}
            <Badge {...slim}>{typeName(match.type)}</Badge>
            {action ? <NoScore entry={entry} isSlim /> : null}
            <ScorersAndOccasion entry={entry} />
          </Row>
          {marks}
        </Row>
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
