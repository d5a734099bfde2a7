import { Badge } from "@ysr/ui";
import Medal from "lucide-react-native/icons/medal";
import type { ReactNode } from "react";

export function Placing({ placing }: { placing: string }): ReactNode {
  return (
    <Badge
      tone="warning"
      icon={Medal}
      alignSelf="center"
      borderRadius="full"
      paddingHorizontal="md"
      paddingVertical={5}
    >
      {placing}
    </Badge>
  );
}
