import { useMatchLog } from "@ysr/client";
import { IconButton, InTurn, Screen } from "@ysr/ui";
import { router, useLocalSearchParams } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { goBack } from "../common/navigation";
import { PhotoSection } from "../photos/PhotoSection";
import { MatchPlayers } from "../players/MatchPlayers";
import { HeadToHead } from "../stats/HeadToHead";
import { LastEdited } from "../sync/LastEdited";
import { MemoSection } from "../videos/MemoSection";
import { VideoSection } from "../videos/VideoSection";
import { VideoSheetHost } from "../videos/VideoSheetHost";
import { DeleteMatch } from "./detail/DeleteMatch";
import { MatchFacts } from "./detail/MatchFacts";
import { ScoreBreakdown } from "./detail/ScoreBreakdown";
import { Scoreboard } from "./detail/Scoreboard";
import { MatchGone } from "./MatchGone";

function MatchDetail({ id }: { id: string }): ReactNode {
  const entry = useMatchLog().find(({ match }) => match.id === id);
  if (!entry) return <MatchGone id={id} />;
  const { match } = entry;
  const actions = (
    <>
      <DeleteMatch match={match} />
      <IconButton
        variant="accent"
        icon={Pencil}
        label={t("matches.detail.edit")}
        onPress={() => router.push(`/match/${id}/edit`)}
      />
    </>
  );
  return (
    <Screen title={t("matches.detail.title")} onBack={() => goBack()} actions={actions}>
      <Scoreboard entry={entry} />
      <ScoreBreakdown entry={entry} />
      <MatchFacts entry={entry} />
      <PhotoSection matchId={match.id} />
      <VideoSection matchId={match.id} />
      <MemoSection match={match} />
      <InTurn>
        <MatchPlayers match={match} />
      </InTurn>
      <InTurn>
        <HeadToHead opponent={match.opponent} />
      </InTurn>
      <InTurn>
        <LastEdited record={match} />
      </InTurn>
    </Screen>
  );
}

export function MatchDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <VideoSheetHost key={id} matchId={id}>
      <MatchDetail id={id} />
    </VideoSheetHost>
  );
}
