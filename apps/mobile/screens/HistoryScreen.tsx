import { isWithin, unsentVersion, useRecord, useWrites } from "@ysr/client";
import { Notice, Screen } from "@ysr/ui";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { goBack } from "@/features/common/navigation";
import { MatchHistory } from "@/features/history/MatchHistory";
import { MatchGone } from "@/features/matches/MatchGone";

export function HistoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const match = useRecord("match", id);
  const isWaiting = useWrites().some((write) => isWithin(write, id));
  if (!match) return <MatchGone id={id} />;
  return (
    <Screen title={t("history.title")} subtitle={match.opponent} onBack={() => goBack(`/match/${id}`)}>
      {match.updatedAt === unsentVersion ? (
        <Notice>{t("history.unsent")}</Notice>
      ) : (
        <>
          {isWaiting && <Notice>{t("history.waiting")}</Notice>}
          <MatchHistory match={match} />
        </>
      )}
    </Screen>
  );
}
