import {
  bringOn,
  isOnAtEnd,
  periodAt,
  type Player,
  type Problem,
  type StatFields,
  takeOff,
  withPeriod,
} from "@ysr/rules";
import { Button, Chip, Field, Row, Sheet, toast } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { playerLabel } from "../roster/useRoster";
import { MinuteField } from "./numbers";
import { periodName } from "./periodName";
import type { LineUp } from "./useLineUp";

interface PickProps {
  label: string;
  players: readonly Player[];
  value: Player | undefined;
  missing: boolean;
  onChange: (player: Player) => void;
}

function PickPlayer({ label, players, value, missing, onChange }: PickProps): ReactNode {
  return (
    <Field
      label={label}
      hint={players.length === 0 ? t("lineUp.nobody") : undefined}
      error={missing && !value ? t("lineUp.pickPlayer") : undefined}
    >
      <Row role="radiogroup" aria-label={label} gap="sm" flexWrap="wrap">
        {players.map((player) => (
          <Chip
            key={player.id}
            role="radio"
            selected={player.id === value?.id}
            onPress={() => onChange(player)}
          >
            {playerLabel(player)}
          </Chip>
        ))}
      </Row>
    </Field>
  );
}

interface SubstitutionProps {
  lineUp: LineUp;
  players: readonly Player[];
  index: number;
  onClose: () => void;
}

/** "B on for A at minute 12" fills both rows. */
export function SubstitutionSheet({ lineUp, players, index, onClose }: SubstitutionProps): ReactNode {
  const [off, setOff] = useState<Player>();
  const [on, setOn] = useState<Player>();
  const [minute, setMinute] = useState<number | null>(null);
  const [tried, setTried] = useState(false);
  const isPlaying = (player: Player): boolean => isOnAtEnd(periodAt(lineUp.rowOf(player.id), index));

  function moved(player: Player | undefined, move: typeof takeOff): StatFields[] {
    if (!player || minute === null) return [];
    const row = lineUp.rowOf(player.id);
    return [withPeriod(row, index, move(periodAt(row, index), minute))];
  }

  const rows = [...moved(off, takeOff), ...moved(on, bringOn)];
  const problems = rows.flatMap((row) => Object.entries(lineUp.problemsOf(row)));
  const problem: Problem | undefined =
    tried && minute === null
      ? "required"
      : problems.find(([path]) => path.startsWith(`periods.${index}`))?.[1];

  function apply(): void {
    setTried(true);
    if (!off || !on || minute === null || problem) return;
    lineUp.update(rows);
    toast(t("lineUp.substituted", { on: on.name, off: off.name, minute }));
    onClose();
  }

  return (
    <Sheet
      open
      title={t("lineUp.substitutionIn", { period: periodName(lineUp.match, index) })}
      onClose={onClose}
      footer={<Button onPress={apply}>{t("lineUp.substitute")}</Button>}
    >
      <PickPlayer
        label={t("lineUp.goingOff")}
        players={players.filter(isPlaying)}
        value={off}
        missing={tried}
        onChange={setOff}
      />
      <PickPlayer
        label={t("lineUp.comingOn")}
        players={players.filter((player) => !isPlaying(player))}
        value={on}
        missing={tried}
        onChange={setOn}
      />
      <MinuteField
        label={t("lineUp.minute")}
        placeholder={`0–${lineUp.match.periodMinutes}`}
        value={minute}
        problem={problem}
        onChange={setMinute}
      />
    </Sheet>
  );
}
