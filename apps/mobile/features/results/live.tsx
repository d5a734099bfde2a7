import { useLiveLog } from "@ysr/client";
import { clockOf, formatMinute, type LiveLog, liveStateOf, type Match, timeAtClock } from "@ysr/rules";
import { Badge } from "@ysr/ui";
import Radio from "lucide-react-native/icons/radio";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { useNow } from "../common/useNow";
import { useTick } from "../common/useTick";

export function useLiveState(match: Match): ReturnType<typeof liveStateOf> {
  return liveStateOf(useLiveLog(match), useNow());
}

function stageOf({ phase, periods }: LiveLog, match: Match, now: number): string {
  const period = periods.at(-1);
  if (phase === "shootOut") return t("matches.stages.shootOut");
  if (phase === "paused") return t("timeline.live.paused");
  if (period && phase === "playing") return formatMinute(timeAtClock(period, clockOf(period, now)));
  return t(match.format === "halves" && period?.index === 0 ? "timeline.halfTime" : "timeline.live.break");
}

/** "LIVE 12′", "LIVE Half-time". */
export function LiveBadge({ match }: { match: Match }): ReactNode {
  const log = useLiveLog(match);
  const minute = useTick((now) => stageOf(log, match, now));
  return (
    <Badge tone="danger" icon={Radio}>
      {t("timeline.live.badge", { minute })}
    </Badge>
  );
}
