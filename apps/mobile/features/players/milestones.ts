import { useMatchLog, useTable } from "@ysr/client";
import { type Milestone, milestonesIn } from "@ysr/rules";
import { useMemo } from "react";
import { t } from "@/locales";
import { useNow } from "../common/useNow";

/** "First goal", "50th appearance". */
export function milestoneName({ kind, count }: Milestone): string {
  return t(`players.milestones.${kind}`, { total: count });
}

/** The whole team's or one player's, newest first. None while the device is still reading the rows. */
export function useMilestones(playerId?: string): readonly Milestone[] {
  const log = useMatchLog();
  const { loaded, under } = useTable("stat");
  const now = useNow();
  return useMemo(() => {
    if (!loaded) return [];
    const own: typeof under = (matchId) => under(matchId).filter((row) => row.playerId === playerId);
    return milestonesIn(log, playerId ? own : under, now);
  }, [loaded, log, under, playerId, now]);
}
