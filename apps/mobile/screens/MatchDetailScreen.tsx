import { useCanEdit, useLiveLog, useMatchLog } from "@ysr/client";
import type { LoggedMatch } from "@ysr/rules";
import { IconButton, InTurn, Screen } from "@ysr/ui";
import { router, useLocalSearchParams } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { goBack, opens } from "@/features/common/navigation";
import { ShareButton } from "@/features/common/ShareButton";
import { PhotoSection } from "@/features/photos/PhotoSection";
import { MatchMilestones } from "@/features/players/MatchMilestones";
import { MatchPlayers } from "@/features/players/MatchPlayers";
import { HeadToHead } from "@/features/stats/HeadToHead";
import { LastEdited } from "@/features/record-status/LastEdited";
import { MemoSection } from "@/features/memo/MemoSection";
import { VideoSection } from "@/features/videos/VideoSection";
import { VideoSheetHost } from "@/features/videos/VideoSheetHost";
import { DeleteMatch } from "@/features/matches/detail/DeleteMatch";
import { MatchFacts } from "@/features/matches/detail/MatchFacts";
import { Scoreboard } from "@/features/matches/detail/Scoreboard";
import { ShootOut } from "@/features/matches/detail/ShootOut";
import { useLiveState } from "@/features/results/live";
import { Corrections } from "@/features/timeline/Corrections";
import { Dispute } from "@/features/timeline/Dispute";
import { TimelineSection } from "@/features/timeline/TimelineSection";
import { MatchGone } from "@/features/matches/MatchGone";

function MatchDetail({ entry }: { entry: LoggedMatch }): ReactNode {
  const { match } = entry;
  const { id } = match;
  const canEdit = useCanEdit();
  const { kicks } = useLiveLog(match);
  const isInPlay = useLiveState(match) !== null;
  const actions = (
    <>
      <ShareButton subject={{ match: id }} />
      {canEdit && (
        <IconButton
          variant="accent"
          icon={Pencil}
          label={t("matches.detail.edit")}
          onPress={opens(`/match/${id}/edit`)}
        />
      )}
    </>
  );
  return (
    <Screen title={t("matches.detail.title")} onBack={() => goBack()} actions={actions}>
      <Scoreboard entry={entry} />
      <Dispute match={match} />
      {isInPlay && <ShootOut kicks={kicks} />}
      {isInPlay && <TimelineSection match={match} />}
      <PhotoSection matchId={match.id} />
      <VideoSection match={match} />
      <MemoSection match={match} />
      {!isInPlay && (
        <InTurn first>
          <TimelineSection match={match} />
        </InTurn>
      )}
      <InTurn>
        <MatchMilestones matchId={match.id} />
      </InTurn>
      <InTurn>
        <MatchPlayers entry={entry} />
      </InTurn>
      <InTurn>
        <ShootOut kicks={match.kicks} />
      </InTurn>
      <InTurn>
        <MatchFacts entry={entry} />
      </InTurn>
      <InTurn>
        <HeadToHead opponent={match.opponent} />
      </InTurn>
      <InTurn>
        <LastEdited record={match} onOpenHistory={() => router.push(`/match/${id}/history`)} />
      </InTurn>
      {canEdit && (
        <InTurn>
          <DeleteMatch match={match} />
        </InTurn>
      )}
    </Screen>
  );
}

export function MatchDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useMatchLog().find(({ match }) => match.id === id);
  return (
    <VideoSheetHost key={id} matchId={id}>
      {entry ? (
        <Corrections match={entry.match}>
          <MatchDetail entry={entry} />
        </Corrections>
      ) : (
        <MatchGone id={id} />
      )}
    </VideoSheetHost>
  );
}
