import type { Milestone } from "@ysr/rules";
import { Badge } from "@ysr/ui";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { milestoneName } from "./milestones";

export function MilestoneBadge({ milestone }: { milestone: Milestone }): ReactNode {
  return (
    <Badge tone="warning" icon={Star} paddingVertical={2}>
      {milestoneName(milestone)}
    </Badge>
  );
}
