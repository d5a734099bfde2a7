import { isAppearance, minutesPlayed, type Player, type StatFields, withPeriod } from "@ysr/rules";
import { Badge, Card, Column, FieldRow, Icon, Tappable, Text } from "@ysr/ui";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { memo, type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { t } from "@/locales";
import { periodName } from "../results/words";
import { playerLabel } from "../roster/useRoster";
import { CountStepper } from "./numbers";
import { counts } from "./overtaken";
import { OvertakenNotice } from "./OvertakenNotice";
import { PeriodFields } from "./PeriodFields";
import type { LineUp } from "./useLineUp";

function summaryOf(row: StatFields): string {
  if (!isAppearance(row)) return t("lineUp.starts.none");
  const made = counts.filter((count) => row[count] > 0);
  return made.map((count) => t(`players.counted.${count}`, { count: row[count] })).join(" · ");
}

export const PlayerRow = memo(function PlayerRow({
  player,
  lineUp,
}: {
  player: Player;
  lineUp: LineUp;
}): ReactNode {
  const edit = useStore(lineUp.edits, (edits) => edits[player.id]);
  const row = lineUp.rowOf(player.id, { [player.id]: edit });
  const problems = edit ? lineUp.problemsOf(row) : {};
  const hasProblem = Object.keys(problems).length > 0;
  const [openedInError] = useState(hasProblem);
  const open = useStore(lineUp.opened, (opened) => opened[player.id] ?? openedInError);
  const overtaken = lineUp.overtaken(player.id, { [player.id]: edit });
  const summary = summaryOf(row);
  const change = (changed: StatFields): void => lineUp.update([changed]);

  return (
    <Card
      role="group"
      aria-label={player.name}
      padding={0}
      gap={0}
      borderColor={hasProblem ? "danger" : "border"}
    >
      <Tappable
        aria-expanded={open}
        onPress={() => lineUp.opened.setState({ [player.id]: !open })}
        flexDirection="row"
        alignItems="center"
        gap="sm"
        minHeight={60}
        paddingHorizontal="md"
        paddingVertical="sm"
      >
        <Column flex={1}>
          <Text variant="strong">{playerLabel(player)}</Text>
          {summary ? (
            <Text variant="note" color="muted">
              {summary}
            </Text>
          ) : null}
        </Column>
        {hasProblem ? (
          <Badge tone="danger">{t("lineUp.check")}</Badge>
        ) : (
          <Badge tone={isAppearance(row) ? "accent" : "neutral"}>
            {t("players.minutes", { minutes: minutesPlayed(row.periods, lineUp.match) })}
          </Badge>
        )}
        <Icon icon={open ? ChevronUp : ChevronDown} size={18} />
      </Tappable>
      {overtaken && <OvertakenNotice lineUp={lineUp} overtaken={overtaken} />}
      {open && (
        <Column gap="lg" padding="md" paddingTop="xs">
          <FieldRow least={122}>
            {counts.map((count) => (
              <CountStepper
                key={count}
                label={t(`players.figures.${count}`)}
                value={row[count]}
                problem={problems[count]}
                onChange={(value) => change({ ...row, [count]: value })}
              />
            ))}
          </FieldRow>
          {row.periods.map((period, index) => (
            <PeriodFields
              key={index}
              name={periodName(lineUp.match.format, index)}
              period={period}
              problemAt={(path) => problems[`periods.${index}.${path}`]}
              onChange={(changed) => change(withPeriod(row, index, changed))}
            />
          ))}
        </Column>
      )}
    </Card>
  );
});
