import type { Milestone } from "@ysr/rules";
import { t } from "@/locales";

/** "First goal", "50th appearance". */
export function milestoneName({ kind, count }: Milestone): string {
  return t(`players.milestones.${kind}`, { total: count });
}
