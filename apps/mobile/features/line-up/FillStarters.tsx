import { useMatchLog, useTable } from "@ysr/client";
import {
  addedStarters,
  finishers,
  type LoggedMatch,
  nearbyLineUps,
  periodCount,
  satOut,
  startersOf,
  type StatFields,
} from "@ysr/rules";
import { Button, confirm, List, ListRow, Row, Sheet, toast } from "@ysr/ui";
import { type ReactNode, useMemo, useState } from "react";
import { t } from "@/locales";
import { kickOffText } from "../results/words";
import type { PeriodProps } from "./useLineUp";
import { namesOf } from "./words";

function ShortCut(props: { children: string; onPress: () => void }): ReactNode {
  return <Button variant="outline" compact flexGrow={1} flexBasis="40%" paddingHorizontal="sm" {...props} />;
}

/** Short cuts that add a period's starters: from the period or the match before, any recent match, or everyone. */
export function FillStarters({ lineUp, players, index }: PeriodProps): ReactNode {
  const { match } = lineUp;
  const log = useMatchLog();
  const { under } = useTable("stat");
  const { previous, recent } = useMemo(() => nearbyLineUps(log, match.id, under), [log, match.id, under]);
  const [choosing, setChoosing] = useState(false);
  const rows = (): StatFields[] => lineUp.rowsOf(players);
  const everyone = players.filter(({ archived }) => !archived).map(({ id }) => id);

  async function add(ids: ReadonlySet<string>): Promise<void> {
    const added = (): StatFields[] => addedStarters(rows(), index, ids);
    const addedIds = added().map((row) => row.playerId);
    if (addedIds.length === 0) return toast(t("lineUp.nobodyToAdd"), { tone: "info" });
    const question = {
      title: t("lineUp.addTitle"),
      message: t("lineUp.addMessage", { names: namesOf(players, addedIds) }),
      confirmLabel: t("common.add"),
    };
    // Once a period has starters, a player with no entry may have been left out on purpose.
    if (startersOf(rows(), index).size === 0 || (await confirm(question))) lineUp.update(added());
  }

  /** From the same period of the other match, or from its first where that has none. */
  function startersIn({ match: other }: LoggedMatch): Set<string> {
    const same = startersOf(under(other.id), index);
    return same.size > 0 ? same : startersOf(under(other.id), 0);
  }

  function addRested(): Promise<void> {
    if (index > 0 || !previous) return add(satOut(everyone, rows(), index - 1));
    return add(satOut(everyone, under(previous.match.id), periodCount(previous.match) - 1));
  }

  function copy(entry: LoggedMatch): void {
    setChoosing(false);
    void add(startersIn(entry));
  }

  return (
    <Row gap="sm" flexWrap="wrap" alignItems="stretch">
      {index === 0 && previous && <ShortCut onPress={() => copy(previous)}>{t("lineUp.copyLast")}</ShortCut>}
      {index > 0 && (
        <ShortCut onPress={() => add(finishers(rows(), index - 1))}>
          {t(match.format === "halves" ? "lineUp.carryHalf" : "lineUp.carry")}
        </ShortCut>
      )}
      <ShortCut onPress={() => add(new Set(everyone))}>{t("lineUp.everyone")}</ShortCut>
      {(index > 0 || previous) && <ShortCut onPress={addRested}>{t("lineUp.satOut")}</ShortCut>}
      {recent.length > 0 && <ShortCut onPress={() => setChoosing(true)}>{t("lineUp.copyOther")}</ShortCut>}
      {choosing && (
        <Sheet open title={t("lineUp.copyTitle")} onClose={() => setChoosing(false)}>
          <List>
            {recent.map((entry) => (
              <ListRow
                key={entry.match.id}
                title={entry.match.opponent}
                subtitle={`${kickOffText(entry.match, entry.timeZone, "short")}\n${namesOf(players, [...startersIn(entry)])}`}
                onPress={() => copy(entry)}
              />
            ))}
          </List>
        </Sheet>
      )}
    </Row>
  );
}
