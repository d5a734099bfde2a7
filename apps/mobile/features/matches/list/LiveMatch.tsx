import { type SyncMark, useLiveLog } from "@ysr/client";
import { type LoggedMatch, scoreOfGoals } from "@ysr/rules";
import { Column, Icon, Row, Tappable, Text } from "@ysr/ui";
import Football from "lucide-react-native/icons/football";
import { memo, type ReactNode } from "react";
import { opens } from "../../common/navigation";
import { SyncBadge } from "../../record-status/SyncBadge";
import { LiveBadge } from "../../results/live";
import { useScorers } from "../../results/useScorers";
import { occasionText, scoreText, typeName } from "../../results/words";
import { JoinIn, LastNews, PenaltiesSoFar } from "../following";
import { MatchCard } from "../MatchCard";

interface LiveMatchProps {
  entry: LoggedMatch;
  mark: SyncMark | undefined;
}

export const LiveMatch = memo(function LiveMatch({ entry, mark }: LiveMatchProps): ReactNode {
  const { match } = entry;
  const { goals } = useLiveLog(match);
  const scorers = useScorers(entry);
  return (
    <MatchCard venueId={null}>
      <Tappable
        gap="sm"
        padding="md"
        borderRadius="lg"
        scale="press:0.98"
        onPress={opens(`/match/${match.id}`)}
      >
        <Row columnGap="sm" rowGap={3} flexWrap="wrap">
          <LiveBadge match={match} />
          <Text variant="tag" color="on-navy-muted" flex={1} numberOfLines={1}>
            {occasionText(match) || typeName(match.type)}
          </Text>
          <SyncBadge mark={mark} />
        </Row>
        <Row gap="md">
          <Column flex={1} gap={2}>
            <Text variant="heading" color="on-navy" numberOfLines={3}>
              {match.opponent}
            </Text>
            {scorers ? (
              <Row gap="xs">
                <Icon icon={Football} size={13} color="on-navy-muted" />
                <Text variant="note" color="on-navy-muted" flex={1} numberOfLines={2}>
                  {scorers}
                </Text>
              </Row>
            ) : null}
          </Column>
          <Column alignItems="flex-end">
            <Text variant="display" color="on-navy" tabular unbroken maxFontSizeMultiplier={1.2}>
              {scoreText(scoreOfGoals(goals))}
            </Text>
            <PenaltiesSoFar match={match} />
          </Column>
        </Row>
        <LastNews match={match} />
      </Tappable>
      <JoinIn match={match} margin="md" marginTop={0} />
    </MatchCard>
  );
});
