import { useMatchLog, useTable } from "@ysr/client";
import {
  addedStarters,
  finishers,
  hasMinutes,
  periodAt,
  type Player,
  previousStarters,
  type StatFields,
  withPeriod,
  withStart,
} from "@ysr/rules";
import { Button, Chip, confirm, Row, Section, SegmentedControl, Text, toast } from "@ysr/ui";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { t } from "@/locales";
import { playerLabel } from "../roster/useRoster";
import { periodName } from "./periodName";
import { SubstitutionSheet } from "./SubstitutionSheet";
import type { LineUp } from "./useLineUp";

interface ShortCutsProps {
  lineUp: LineUp;
  players: readonly Player[];
}

function Starters({ lineUp, players, index }: ShortCutsProps & { index: number }): ReactNode {
  const starting = useStore(
    lineUp.edits,
    useShallow((edits) =>
      players.map(({ id }) => periodAt(lineUp.rowOf(id, edits), index).start === "starter"),
    ),
  );

  async function toggle(player: Player): Promise<void> {
    const row = lineUp.rowOf(player.id);
    const period = periodAt(row, index);
    const question = {
      title: t("lineUp.replaceTitle", { name: player.name }),
      message: t("lineUp.replaceMessage"),
      confirmLabel: t("lineUp.replace"),
    };
    if (hasMinutes(period) && !(await confirm(question))) return;
    lineUp.update([
      withPeriod(row, index, withStart(period, period.start === "starter" ? "none" : "starter")),
    ]);
  }

  return (
    <>
      <Text variant="label">{t("lineUp.starters", { total: starting.filter(Boolean).length })}</Text>
      <Row gap="sm" flexWrap="wrap">
        {players.map((player, at) => (
          <Chip
            key={player.id}
            selected={starting[at]}
            icon={starting[at] ? Check : Plus}
            onPress={() => toggle(player)}
          >
            {playerLabel(player)}
          </Chip>
        ))}
      </Row>
    </>
  );
}

/** Fills many rows at once, one period at a time. */
export function ShortCuts({ lineUp, players }: ShortCutsProps): ReactNode {
  const { match } = lineUp;
  const log = useMatchLog();
  const { under } = useTable("stat");
  const previous = useMemo(() => previousStarters(log, match.id, under), [log, match.id, under]);
  const [half, setHalf] = useState(0);
  const [substituting, setSubstituting] = useState(false);
  const index = match.format === "halves" ? half : 0;
  const rows = (): StatFields[] => players.map(({ id }) => lineUp.rowOf(id));

  async function addStarters(ids: ReadonlySet<string>): Promise<void> {
    const added = addedStarters(rows(), index, ids);
    if (added.length === 0) return toast(t("lineUp.nobodyToAdd"), { tone: "info" });
    const names = players
      .filter(({ id }) => added.some((row) => row.playerId === id))
      .map(({ name }) => name);
    const question = {
      title: t("lineUp.addTitle"),
      message: t("lineUp.addMessage", { names: names.join(", ") }),
      confirmLabel: t("common.add"),
    };
    // Once a period has starters, a player with no entry may have been left out on purpose.
    const hasLineUp = rows().some((row) => periodAt(row, index).start === "starter");
    if (!hasLineUp || (await confirm(question))) lineUp.update(added);
  }

  return (
    <Section title={t("lineUp.lineUp")}>
      {match.format === "halves" && (
        <SegmentedControl
          label={t("lineUp.period")}
          hideLabel
          value={index}
          options={[0, 1].map((value) => ({ value, label: periodName(match, value) }))}
          onChange={setHalf}
        />
      )}
      {index === 0 && previous.size > 0 && (
        <Button variant="outline" compact icon={Copy} onPress={() => addStarters(previous)}>
          {t("lineUp.copyLast")}
        </Button>
      )}
      {index === 1 && (
        <Button variant="outline" compact icon={Copy} onPress={() => addStarters(finishers(rows(), 0))}>
          {t("lineUp.carry")}
        </Button>
      )}
      <Starters lineUp={lineUp} players={players} index={index} />
      <Button variant="secondary" compact icon={ArrowLeftRight} onPress={() => setSubstituting(true)}>
        {t("lineUp.addSubstitution")}
      </Button>
      {substituting && (
        <SubstitutionSheet
          lineUp={lineUp}
          players={players}
          index={index}
          onClose={() => setSubstituting(false)}
        />
      )}
    </Section>
  );
}
