import { useTable } from "@ysr/client";
import type { Player } from "@ysr/rules";
import { EmptyState, Screen } from "@ysr/ui";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { t } from "@/locales";
import { goBack } from "../common/navigation";

interface WithPlayerProps {
  screen: ComponentType<{ player: Player }>;
  /** For a form: the screen stays when someone deletes the player. */
  outlastsDeletion?: boolean;
}

/** Shows a screen for the route's player, or says that the player is gone. */
export function WithPlayer({ screen: Found, outlastsDeletion }: WithPlayerProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const players = useTable("player");
  const player = outlastsDeletion ? players.lastSeen(id) : players.get(id);
  if (player) return <Found key={id} player={player} />;
  return (
    <Screen title={t("players.player")} onBack={() => goBack("/players")}>
      <EmptyState title={t("problems.playerUnknown")} />
    </Screen>
  );
}
