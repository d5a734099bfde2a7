import type { ReactNode } from "react";
import { PlayerDetailScreen } from "@/screens/PlayerDetailScreen";
import { WithPlayer } from "@/features/players/WithPlayer";

export default function PlayerRoute(): ReactNode {
  return <WithPlayer screen={PlayerDetailScreen} />;
}
