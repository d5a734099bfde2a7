import { hasMinutes, periodAt, type Player, withPeriod, withStart } from "@ysr/rules";
import { Chip, confirm, Row, Text } from "@ysr/ui";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { t } from "@/locales";
import { playerLabel } from "../roster/useRoster";
import type { PeriodProps } from "./useLineUp";

export function Starters({ lineUp, players, index }: PeriodProps): ReactNode {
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
