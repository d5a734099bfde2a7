import { useCanEdit, useLiveLog, useOpenTeam, useRecordsUnder } from "@ysr/client";
import { countScored, lastNewsAt, type Match, minuteMs } from "@ysr/rules";
import { Button, type ButtonProps, Text, type TextProps } from "@ysr/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { useTick } from "../common/useTick";
import { useLiveState } from "../results/live";
import { scoreText } from "../results/words";

const QUIET_MINUTES = 3;

/** A follower cannot tell a quiet match from a recorder with no signal, so any silence is told. */
export function LastNews({ match, ...look }: { match: Match } & TextProps): ReactNode {
  const at = lastNewsAt(useRecordsUnder("moment", match.id));
  const count = useTick((now) => Math.floor((now - at) / minuteMs));
  if (count < QUIET_MINUTES) return null;
  return (
    <Text variant="caption" color="on-navy-muted" {...look}>
      {t("timeline.live.lastNews", { count })}
    </Text>
  );
}

export function PenaltiesSoFar({ match }: { match: Match }): ReactNode {
  const { kicks } = useLiveLog(match);
  if (kicks.length === 0) return null;
  return (
    <Text variant="label" color="on-navy" textAlign="center" tabular>
      {t("timeline.live.penalties", { score: scoreText(countScored(kicks)) })}
    </Text>
  );
}

/** Opens the live screen of a match that has begun, to go on with it, join in or finish it. Nothing for a viewer. */
export function JoinIn({ match, ...look }: { match: Match } & Omit<ButtonProps, "children">): ReactNode {
  const state = useLiveState(match);
  const { phone } = useOpenTeam().recorder;
  const hasTapped = useRecordsUnder("moment", match.id).some((moment) => moment.phone === phone);
  if (!useCanEdit() || !state) return null;
  const action = state === "unfinished" ? "finish" : hasTapped ? "carryOn" : "joinIn";
  return (
    <Button variant="secondary" compact onPress={() => router.push(`/match/${match.id}/live`)} {...look}>
      {t(`timeline.live.${action}`)}
    </Button>
  );
}
