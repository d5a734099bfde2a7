import { useMatchLog, useTable } from "@ysr/client";
import { appearancesOf } from "@ysr/rules";
import type { ReactNode } from "react";
import { useNow } from "../common/useNow";
import { ReviewLink } from "../results/ReviewLink";

/** Opens the last season in which the child played. */
export function ChildReviewLink({ playerId }: { playerId: string }): ReactNode {
  const { under } = useTable("stat");
  const now = useNow();
  const latest = useMatchLog().find((entry) => appearancesOf(playerId, [entry], under, now).length > 0);
  return latest && <ReviewLink season={latest.season} player={playerId} />;
}
