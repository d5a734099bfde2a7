import {
  formatMinute,
  type GoalInput,
  isNamed,
  isSameScorer,
  type Player,
  type Scorer,
  type ShownGoal,
} from "@ysr/rules";
import { Chip, Column, FieldRow, Icon, Row, Select, Tappable, Text, TextField } from "@ysr/ui";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { playerLabel } from "../roster/useRoster";
import { scorerName, useNames } from "../timeline/words";

interface GoalRowProps {
  goal: ShownGoal;
  /** From 1, among all our goals. */
  number: number;
  /** Archived ones too. */
  players: readonly Player[];
  isOpen: boolean;
  minuteError: string | undefined;
  onToggle: () => void;
  onChange: (input: GoalInput) => void;
}

const nobody: Scorer = { playerId: null, ownGoal: false };

function minuteOf({ entry, goal }: ShownGoal): string {
  return entry?.minute ?? (goal?.time ? formatMinute(goal.time).replace("′", "") : "");
}

function GoalFields({ goal, players, minuteError, onChange }: GoalRowProps): ReactNode {
  const offered = players.filter(
    ({ id, archived }) => !archived || id === goal.playerId || id === goal.assistId,
  );
  const chips = [
    ...offered.map((player) => ({ label: playerLabel(player), scorer: { ...nobody, playerId: player.id } })),
    { label: t("timeline.ownGoal"), scorer: { ...nobody, ownGoal: true } },
  ];
  const assists = [
    { value: null, label: t("matches.scorers.noAssist") },
    ...offered
      .filter(({ id }) => id !== goal.playerId)
      .map((one) => ({ value: one.id, label: playerLabel(one) })),
  ];
  return (
    <Column gap="md" paddingHorizontal="md" paddingBottom="md">
      <Row gap={6} flexWrap="wrap">
        {chips.map(({ label, scorer }) => (
          <Chip
            key={scorer.playerId ?? "own"}
            selected={isSameScorer(goal, scorer)}
            onPress={() => onChange(isSameScorer(goal, scorer) ? nobody : scorer)}
          >
            {label}
          </Chip>
        ))}
      </Row>
      <FieldRow least={110}>
        <Select
          label={t("timeline.form.assist")}
          placeholder={t("matches.scorers.noAssist")}
          options={assists}
          disabled={goal.ownGoal}
          value={goal.assistId}
          onChange={(assistId) => onChange({ assistId })}
        />
        <TextField
          label={t("timeline.form.minute")}
          placeholder={t("matches.scorers.optional")}
          keyboardType="numbers-and-punctuation"
          error={minuteError}
          value={minuteOf(goal)}
          onChange={(minute) => onChange({ minute })}
        />
      </FieldRow>
    </Column>
  );
}

/** One of our goals: a line that says who scored, which opens into the roster's chips. */
export function GoalRow(props: GoalRowProps): ReactNode {
  const { goal, number, isOpen, onToggle } = props;
  const names = useNames();
  const title = t(goal.extraTime ? "matches.scorers.extraTimeGoal" : "matches.scorers.goal", { number });
  const minute = minuteOf(goal).trim();
  const details = [
    title,
    minute && (/\d$/.test(minute) ? `${minute}′` : minute),
    goal.assistId && t("timeline.assistBy", { name: names(goal.assistId) }),
  ];
  return (
    <Column role="group" aria-label={title}>
      <Tappable
        aria-expanded={isOpen}
        onPress={onToggle}
        flexDirection="row"
        alignItems="center"
        gap="sm"
        paddingHorizontal="md"
        paddingVertical="sm"
      >
        <Column flex={1}>
          <Text variant="note" color="muted">
            {details.filter(Boolean).join(" · ")}
          </Text>
          <Text variant="strong" color={isNamed(goal) ? "color" : "muted"}>
            {isNamed(goal) ? scorerName(goal, names) : t("matches.scorers.who")}
          </Text>
        </Column>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} />
      </Tappable>
      {isOpen && <GoalFields {...props} />}
    </Column>
  );
}
