import { Badge } from "@ysr/ui";
import Award from "lucide-react-native/icons/award";
import type { ReactNode } from "react";

export function Placing({ placing }: { placing: string }): ReactNode {
  return (
    <Badge
      tone="warning"
      icon={Award}
      alignSelf="center"
      borderRadius="full"
      paddingHorizontal="md"
      paddingVertical={5}
    >
      {placing}
    </Badge>
  );
}
