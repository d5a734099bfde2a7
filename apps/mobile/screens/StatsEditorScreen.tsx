import { useCanEdit, usePlan, useRecord, useRecordsUnder, useTable, useTeam } from "@ysr/client";
import { isAppearance, isWalkover, type Match, resultOf } from "@ysr/rules";
import { Column, EmptyState, InTurn, Loading, Notice, Screen, Section } from "@ysr/ui";
import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { t } from "@/locales";
import { goBack } from "@/features/common/navigation";
import { UpsellCard } from "@/features/plan/UpsellCard";
import { kickOffText } from "@/features/results/words";
import { NoPlayers } from "@/features/roster/NoPlayers";
import { useAllPlayers } from "@/features/roster/useRoster";
import { DeletedPlayers } from "@/features/line-up/DeletedPlayers";
import { PeriodSection } from "@/features/line-up/PeriodSection";
import { PlayerRow } from "@/features/line-up/PlayerRow";
import { SaveBar } from "@/features/line-up/SaveBar";
import { useLineUp } from "@/features/line-up/useLineUp";

// Under the short cuts, no more than these fit in the window.
const ROWS_IN_SIGHT = 4;

function whyNoAppearances(match: Match): string {
  return t(isWalkover(match) ? "lineUp.walkover" : "lineUp.calledOff");
}

function WhatCounts({ match }: { match: Match }): ReactNode {
  const isDeleted = useRecord("match", match.id) === null;
  if (isDeleted) return <Notice tone="warning">{t("sync.deletedWhileOpen")}</Notice>;
  if (match.status) {
    return (
      <Notice tone="warning" title={whyNoAppearances(match)}>
        {t("lineUp.keptUncounted")}
      </Notice>
    );
  }
  if (!match.recordResult) return <Notice>{t("lineUp.practiceCounts")}</Notice>;
  if (!resultOf(match)) return <Notice>{t("lineUp.fixtureCounts")}</Notice>;
  return match.hasExtraTime && <Notice>{t("lineUp.extraTime")}</Notice>;
}

function StatsEditor({ match }: { match: Match }): ReactNode {
  const lineUp = useLineUp(match);
  const [isRestored] = useState(() => Object.keys(lineUp.edits.getState()).length > 0);
  const saved = useRecordsUnder("stat", match.id);
  const everyone = useAllPlayers();
  const players = useMemo(() => {
    const appeared = saved.filter(isAppearance).map((row) => row.playerId);
    const entered = new Set([...appeared, ...Object.keys(lineUp.edits.getState())]);
    return everyone.filter((player) => !player.archived || entered.has(player.id));
  }, [everyone, saved, lineUp]);
  const rows = players.map((player) => <PlayerRow key={player.id} player={player} lineUp={lineUp} />);
  const { timeZone } = useTeam();
  // Entries made before the match was called off stay within reach, so that they can be cleared.
  const isClosed =
    match.status && !saved.some(isAppearance) && Object.keys(lineUp.edits.getState()).length === 0;

  return (
    <Screen
      title={t("players.stats")}
      subtitle={`${kickOffText(match, timeZone, "short")} · ${match.opponent}`}
      onBack={() => goBack(`/match/${match.id}`)}
      footer={!isClosed && players.length > 0 && <SaveBar lineUp={lineUp} players={players} />}
    >
      <DeletedPlayers lineUp={lineUp} players={players} />
      {isClosed && <EmptyState title={whyNoAppearances(match)} message={t("lineUp.nothingToEnter")} />}
      {!isClosed && players.length === 0 && <NoPlayers />}
      {!isClosed && players.length > 0 && (
        <>
          {isRestored && <Notice>{t("common.draftRestored")}</Notice>}
          <WhatCounts match={match} />
          <PeriodSection lineUp={lineUp} players={players} />
          <Section
            title={t("players.title")}
            description={t("lineUp.minutesHint", { length: match.periodMinutes })}
          >
            <Column gap="sm">
              {rows.slice(0, ROWS_IN_SIGHT)}
              <InTurn>
                <Column gap="sm">{rows.slice(ROWS_IN_SIGHT)}</Column>
              </InTurn>
            </Column>
          </Section>
        </>
      )}
    </Screen>
  );
}

export function StatsEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const match = useTable("match").lastSeen(id);
  const { loaded } = useTable("stat");
  const isPaid = usePlan() === "family";
  const canEdit = useCanEdit();
  if (match && !canEdit) return <Redirect href={`/match/${id}`} />;
  if (match && isPaid && loaded) return <StatsEditor key={id} match={match} />;
  return (
    <Screen title={t("players.stats")} onBack={() => goBack(match ? `/match/${id}` : "/")}>
      {!match && <EmptyState title={t("common.errors.notFound")} />}
      {match && (isPaid ? <Loading /> : <UpsellCard limit="playerStats" />)}
    </Screen>
  );
}
