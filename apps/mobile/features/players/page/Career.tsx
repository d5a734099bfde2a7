import { useCanEdit, useMatchLog, usePlan, useTable } from "@ysr/client";
import { appearancesOf, careerOf, leadFigure, milestonesOfCareer, type Player } from "@ysr/rules";
import { EmptyState, InTurn, Loading } from "@ysr/ui";
import { type ReactNode, useMemo } from "react";
import { t } from "@/locales";
import { useNow } from "../../common/useNow";
import { UpsellCard } from "../../plan/UpsellCard";
import { useMatchesSheet } from "../../results/useMatchesSheet";
import { Seasons } from "../totals/Seasons";
import { ShootOutRecord, type ShowMatches } from "../totals/ShootOutRecord";
import { Milestones } from "./Milestones";
import { RecentMatches } from "./RecentMatches";
import { Reel } from "./Reel";
import { SeasonAndCareer } from "./SeasonAndCareer";

/** A player's record. Each figure opens the matches behind it. */
export function Career({ player }: { player: Player }): ReactNode {
  const isPaid = usePlan() === "family";
  const canEdit = useCanEdit();
  const log = useMatchLog();
  const { loaded, under } = useTable("stat");
  const now = useNow();
  const career = useMemo(
    () => careerOf(appearancesOf(player.id, log, under, now)),
    [player.id, log, under, now],
  );
  const { show: showPicked, sheet } = useMatchesSheet(log);
  const show: ShowMatches = (title, matches) => {
    const ids = new Set(matches.map(({ match }) => match.id));
    showPicked(title, (current) => current.filter(({ match }) => ids.has(match.id)));
  };
  const { all } = career.total;
  const milestones = useMemo(() => milestonesOfCareer(all), [all]);
  const lead = leadFigure(player, all);

  if (!loaded) return <Loading />;
  return (
    <>
      {all.length > 0 && (
        <>
          <SeasonAndCareer appearances={all} lead={lead} onShow={show} />
          <InTurn first>
            <RecentMatches appearances={all} milestones={milestones} onShow={show} />
          </InTurn>
        </>
      )}
      {all.length === 0 && isPaid && (
        <EmptyState
          title={t("players.totals.none")}
          message={canEdit ? t("players.totals.noneHint") : undefined}
        />
      )}
      <InTurn>
        <Reel playerId={player.id} />
      </InTurn>
      {all.length > 0 && (
        <>
          <InTurn>
            <Milestones milestones={milestones} />
          </InTurn>
          <InTurn>
            <Seasons {...career} lead={lead} onShow={show} />
          </InTurn>
        </>
      )}
      <InTurn>
        <ShootOutRecord player={player} onShow={show} />
      </InTurn>
      {!isPaid && <UpsellCard limit="playerStats" />}
      {sheet}
    </>
  );
}
