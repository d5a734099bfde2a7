import type { Milestone } from "@ysr/rules";
import { Badge } from "@ysr/ui";
import Medal from "lucide-react-native/icons/medal";
import type { ReactNode } from "react";
import { milestoneName } from "./milestones";

export function MilestoneBadge({ milestone }: { milestone: Milestone }): ReactNode {
  return (
    <Badge tone="warning" icon={Medal} paddingVertical={2}>
      {milestoneName(milestone)}
    </Badge>
  );
}
