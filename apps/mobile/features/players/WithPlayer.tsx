import { useRecord } from "@ysr/client";
import type { Player } from "@ysr/rules";
import { EmptyState, Screen } from "@ysr/ui";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { t } from "@/locales";
import { goBack } from "../common/navigation";

/** Shows a screen for the route's player, or says that the player is gone. */
export function WithPlayer({ screen: Found }: { screen: ComponentType<{ player: Player }> }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const player = useRecord("player", id);
  if (player) return <Found key={id} player={player} />;
  return (
    <Screen title={t("players.player")} onBack={() => goBack("/players")}>
      <EmptyState title={t("problems.playerUnknown")} />
    </Screen>
  );
}
