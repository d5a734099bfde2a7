import { useCanEdit, useEditor, useMatchLog, useTable } from "@ysr/client";
import { isAppearance, kicksOf, type Player } from "@ysr/rules";
import { Button, confirm, IconButton, Notice, Screen } from "@ysr/ui";
import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { toastError } from "@/features/common/errors";
import { goBack } from "@/features/common/navigation";
import { ProfileSection } from "@/features/profile/ProfileSection";
import { LastEdited } from "@/features/record-status/LastEdited";
import { PlayerCard } from "@/features/players/PlayerCard";
import { Career } from "@/features/players/totals/Career";

function DeleteButton({ player }: { player: Player }): ReactNode {
  const editor = useEditor();
  const log = useMatchLog();
  const stats = useTable("stat");

  async function remove(): Promise<void> {
    const hasRecord =
      stats.all().some((row) => row.playerId === player.id && isAppearance(row)) ||
      kicksOf(player.id, log).taken.length > 0;
    const action = hasRecord ? "archive" : "delete";
    const agreed = await confirm({
      title: t(`players.${action}.title`, { name: player.name }),
      message: t(`players.${action}.message`),
      confirmLabel: t(`players.${action}.confirm`),
      destructive: true,
    });
    if (!agreed) return;
    if (hasRecord) await editor.save({ kind: "player", from: player, to: { ...player, archived: true } });
    else await editor.remove("player", player);
    goBack("/players");
  }

  return (
    <IconButton
      icon={Trash}
      variant="filled"
      label={t("players.delete.action")}
      disabled={!stats.loaded}
      onPress={() => remove().catch(toastError)}
    />
  );
}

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
  const actions = useCanEdit() && (
    <>
      {!player.archived && <DeleteButton player={player} />}
      <IconButton
        icon={Pencil}
        variant="accent"
        label={t("players.edit")}
        onPress={() => router.push(`/player/${player.id}/edit`)}
      />
    </>
  );
  return (
    <Screen title={t("players.player")} onBack={() => goBack("/players")} actions={actions}>
      <PlayerCard player={player} />
      {player.archived && <ArchivedNotice player={player} />}
      <Career player={player} />
      <ProfileSection playerId={player.id} />
      <LastEdited record={player} />
    </Screen>
  );
}
