import { clockOf, countScored, type LivePeriod, scoreOfGoals } from "@ysr/rules";
import { Badge, Column, Row, Text } from "@ysr/ui";
import { type ReactNode, useEffect, useRef } from "react";
import { t } from "@/locales";
import { buzzForTimeUp } from "@/platform/haptics";
import { useTick } from "../common/useTick";
import { lengthText, scoreText } from "../results/words";
import type { Recording } from "./useRecording";
import { livePeriodName } from "./words";

const figure = {
  fontWeight: "700",
  lineHeight: 1.05,
  color: "on-navy",
  tabular: true,
  unbroken: true,
  maxFontSizeMultiplier: 1,
} as const;

function clockText(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

function Caption({ children }: { children: string }): ReactNode {
  return (
    <Text variant="label" color="on-navy" numberOfLines={1} paddingVertical={2} maxFontSizeMultiplier={1.2}>
      {children}
    </Text>
  );
}

interface ClockProps {
  period: LivePeriod | undefined;
  caption: string;
  isPaused: boolean;
  size: number;
}

function Clock({ period, caption, isPaused, size }: ClockProps): ReactNode {
  const seconds = useTick((now) => (period ? Math.floor(clockOf(period, now) / 1000) : 0));
  const added = period?.endedAt === null ? seconds - period.length * 60 : -1;
  const isUp = added >= 0;
  const wasUp = useRef(isUp);
  useEffect(() => {
    if (isUp && !wasUp.current) buzzForTimeUp();
    wasUp.current = isUp;
  }, [isUp]);
  const alert = isPaused ? t("live.paused") : isUp && `${t("live.addedTime")} +${clockText(added)}`;
  return (
    <Column flex={1} alignItems="flex-start">
      <Text role="timer" {...figure} fontSize={size}>
        {clockText(seconds)}
      </Text>
      {alert ? <Badge tone="warning">{alert}</Badge> : <Caption>{caption}</Caption>}
    </Column>
  );
}

function stageOf({ match, log, phase }: Recording): string {
  const period = log.periods.at(-1);
  if (!period) return lengthText(match);
  const name = livePeriodName(match, period);
  return phase === "break" ? t("live.periodOver", { name }) : name;
}

/** The clock and the score, to be read at arm's length. */
export function Board({ live, size }: { live: Recording; size: number }): ReactNode {
  const { log, phase } = live;
  const score = scoreOfGoals(log.goals);
  return (
    <Row
      gap="sm"
      paddingHorizontal="md"
      paddingVertical={size > 50 ? "md" : "xs"}
      borderRadius="lg"
      backgroundColor="navy-tint"
    >
      {phase === "shootOut" ? (
        <Column flex={1} role="status">
          <Text {...figure} fontSize={size}>
            {scoreText(countScored(log.kicks))}
          </Text>
          <Caption>{t("matches.stages.shootOut")}</Caption>
        </Column>
      ) : (
        <Clock
          period={log.periods.at(-1)}
          caption={stageOf(live)}
          isPaused={phase === "paused"}
          size={size}
        />
      )}
      <Column role="status" aria-label={t("matches.form.score")} alignItems="flex-end">
        <Text {...figure} fontSize={Math.max(score.for, score.against) > 9 ? 40 : size}>
          {scoreText(score)}
        </Text>
        <Caption>
          {phase === "shootOut" ? t("matches.form.score") : `${t("matches.us")} – ${t("matches.them")}`}
        </Caption>
      </Column>
    </Row>
  );
}
