import {
  isInOrder,
  isOnAt,
  periodAt,
  type Player,
  type Problem,
  substitute,
  type Substitution,
} from "@ysr/rules";
import { Button, Chip, Field, Row, Sheet } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { periodName } from "../results/words";
import { playerLabel } from "../roster/useRoster";
import { applySubstitution } from "./applySubstitution";
import { MinuteField } from "./numbers";
import type { PeriodProps } from "./useLineUp";
import { useRefusal } from "./useRefusal";
import { namesOf } from "./words";

interface PickProps {
  side: "goingOff" | "comingOn";
  players: readonly Player[];
  /** Those who can make this move in the minute that is typed. */
  possible: readonly string[];
  value: readonly string[];
  error: string | undefined;
  onChange: (ids: string[]) => void;
}

function PickPlayers({ side, players, possible, value, error, onChange }: PickProps): ReactNode {
  const label = t(`lineUp.${side}`);
  const shown = players.filter(({ id }) => possible.includes(id) || value.includes(id));
  return (
    <Field label={label} hint={shown.length === 0 ? t("lineUp.nobody") : undefined} error={error}>
      <Row role="group" aria-label={label} gap="sm" flexWrap="wrap">
        {shown.map((player) => (
          <Chip
            key={player.id}
            selected={value.includes(player.id)}
            onPress={() =>
              onChange(
                value.includes(player.id) ? value.filter((id) => id !== player.id) : [...value, player.id],
              )
            }
          >
            {playerLabel(player)}
          </Chip>
        ))}
      </Row>
    </Field>
  );
}

interface SubstitutionProps extends PeriodProps {
  /** The substitution to correct; none for a new one. */
  from: Substitution | undefined;
  onClose: () => void;
}

/** "C and D on for A and B at minute 12" fills all four rows. */
export function SubstitutionSheet({ from, onClose, ...period }: SubstitutionProps): ReactNode {
  const { lineUp, players, index } = period;
  const { format, periodMinutes } = lineUp.match;
  const [offIds, setOffIds] = useState(from?.offIds ?? []);
  const [onIds, setOnIds] = useState(from?.onIds ?? []);
  const [minute, setMinute] = useState(from?.minute ?? null);
  const { wasRefused, refuse } = useRefusal();

  const isInPeriod = minute !== null && Number.isInteger(minute) && minute >= 0 && minute <= periodMinutes;
  const to = { minute: isInPeriod ? minute : periodMinutes, onIds, offIds };
  const rows = lineUp.rowsOf(players).filter((row) => isInOrder(periodAt(row, index)));
  const whoIs = (on: boolean): string[] =>
    rows
      .filter((row) => isOnAt(periodAt(row, index), to.minute, from?.minute) === on)
      .map((row) => row.playerId);
  const [playing, resting] = [whoIs(true), whoIs(false)];

  function minuteProblem(): Problem | undefined {
    if (!isInPeriod) return minute === null ? "required" : "minuteRange";
    const after = substitute(rows, index, { from, to }).rows;
    return after.map((row) => lineUp.problemsOf(row)[`periods.${index}.returns`]).find(Boolean);
  }

  function pickProblem(ids: string[], possible: string[], key: "notOn" | "alreadyOn"): string | undefined {
    const names = namesOf(
      players,
      ids.filter((id) => !possible.includes(id)),
    );
    return names ? t(`lineUp.${key}`, { names, minute: to.minute }) : undefined;
  }

  const problems = {
    minute: minuteProblem(),
    off: offIds.length + onIds.length === 0 ? t("lineUp.pickPlayer") : pickProblem(offIds, playing, "notOn"),
    on: pickProblem(onIds, resting, "alreadyOn"),
  };
  const shown: Partial<typeof problems> = wasRefused ? problems : {};

  async function apply(): Promise<void> {
    if (Object.values(problems).some(Boolean)) return refuse();
    if (await applySubstitution(period, { from, to })) onClose();
  }

  return (
    <Sheet
      open
      title={
        format === "single"
          ? t("lineUp.substitution")
          : `${t("lineUp.substitution")} · ${periodName(format, index)}`
      }
      onClose={onClose}
      footer={<Button onPress={apply}>{t(from ? "lineUp.correct" : "lineUp.substitute")}</Button>}
    >
      <MinuteField
        label={t("lineUp.minute")}
        placeholder={`0–${periodMinutes}`}
        value={minute}
        problem={shown.minute}
        onChange={setMinute}
      />
      <PickPlayers
        side="goingOff"
        players={players}
        possible={playing}
        value={offIds}
        error={shown.off}
        onChange={setOffIds}
      />
      <PickPlayers
        side="comingOn"
        players={players}
        possible={resting}
        value={onIds}
        error={shown.on}
        onChange={setOnIds}
      />
    </Sheet>
  );
}
