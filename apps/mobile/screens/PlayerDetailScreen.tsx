import { useCanEdit, useEditor } from "@ysr/client";
import type { Player } from "@ysr/rules";
import { Button, Column, IconButton, InTurn, Notice, Screen } from "@ysr/ui";
import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { toastError } from "@/features/common/errors";
import { goBack, opens } from "@/features/common/navigation";
import { ProfileSection } from "@/features/profile/ProfileSection";
import { LastEdited } from "@/features/record-status/LastEdited";
import { PlayerCard } from "@/features/players/PlayerCard";
import { RemovePlayer } from "@/features/players/RemovePlayer";
import { Career } from "@/features/players/page/Career";
import { ChildReviewLink } from "@/features/review/ChildReviewLink";

function ArchivedNotice({ player }: { player: Player }): ReactNode {
  const editor = useEditor();
  const restore = (): Promise<unknown> =>
    editor.save({ kind: "player", from: player, to: { ...player, archived: false } }).catch(toastError);
  const button = useCanEdit() && (
    <Button compact onPress={restore}>
      {t("players.restore")}
    </Button>
  );
  return (
    <Notice title={t("players.archived")} actions={button}>
      {t("players.archivedHint")}
    </Notice>
  );
}

export function PlayerDetailScreen({ player }: { player: Player }): ReactNode {
  const canEdit = useCanEdit();
  const actions = canEdit && (
    <IconButton
      icon={Pencil}
      variant="accent"
      label={t("players.edit")}
      onPress={opens(`/player/${player.id}/edit`)}
    />
  );
  return (
    <Screen title={t("players.player")} onBack={() => goBack("/players")} actions={actions}>
      <PlayerCard player={player} />
      {player.archived && <ArchivedNotice player={player} />}
      <Career player={player} />
      <InTurn>
        <ChildReviewLink playerId={player.id} />
      </InTurn>
      <InTurn>
        <Column gap="lg">
          <ProfileSection playerId={player.id} />
          {canEdit && (
            <Button
              variant="outline"
              icon={Download}
              onPress={() => router.push(`/export?playerId=${player.id}`)}
            >
              {t("common.exportChild")}
            </Button>
          )}
          <LastEdited record={player} />
        </Column>
      </InTurn>
      {canEdit && !player.archived && (
        <InTurn>
          <RemovePlayer player={player} />
        </InTurn>
      )}
    </Screen>
  );
}
