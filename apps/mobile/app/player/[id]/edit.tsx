import type { ReactNode } from "react";
import { PlayerFormScreen } from "@/screens/PlayerFormScreen";
import { WithPlayer } from "@/features/players/WithPlayer";

export default function EditPlayerRoute(): ReactNode {
  return <WithPlayer screen={PlayerFormScreen} outlastsDeletion />;
}
