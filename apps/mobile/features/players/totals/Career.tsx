import { useMatchLog, usePlan, useTable } from "@ysr/client";
import { appearancesOf, careerOf, matchesWith, type Player, playerFigures, sumOf } from "@ysr/rules";
import { Column, EmptyState, InTurn, Loading, StatStrip, StatTile } from "@ysr/ui";
import { type ReactNode, useMemo } from "react";
import { t } from "@/locales";
import { useNow } from "../../common/useNow";
import { UpsellCard } from "../../plan/UpsellCard";
import { useMatchesSheet } from "../../results/useMatchesSheet";
import { Seasons } from "./Seasons";
import { ShootOutRecord, type ShowMatches } from "./ShootOutRecord";

const strips = [playerFigures.slice(0, 3), playerFigures.slice(3)];

/** A player's totals. Each figure opens the matches behind it. */
export function Career({ player }: { player: Player }): ReactNode {
  const isPaid = usePlan() === "family";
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

  if (!loaded) return <Loading />;
  return (
    <>
      {all.length > 0 && (
        <>
          <Column gap="sm">
            {strips.map((figures) => (
              <StatStrip key={figures[0]}>
                {figures.map((figure) => {
                  const label = t(`players.figures.${figure}`);
                  const value = sumOf(all, figure);
                  const open = (): void => show(label, matchesWith(all, figure));
                  return (
                    <StatTile
                      key={figure}
                      label={label}
                      value={value}
                      onPress={value > 0 ? open : undefined}
                    />
                  );
                })}
              </StatStrip>
            ))}
          </Column>
          <Seasons {...career} onShow={show} />
        </>
      )}
      {all.length === 0 && isPaid && (
        <EmptyState title={t("players.totals.none")} message={t("players.totals.noneHint")} />
      )}
      <InTurn>
        <ShootOutRecord player={player} onShow={show} />
      </InTurn>
      {!isPaid && <UpsellCard limit="playerStats" />}
      {sheet}
    </>
  );
}
