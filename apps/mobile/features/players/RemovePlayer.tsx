import { useEditor, useTable } from "@ysr/client";
import { keepsPlayer, type Player } from "@ysr/rules";
import { Button, confirm } from "@ysr/ui";
import Archive from "lucide-react-native/icons/archive";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { toastError } from "../common/errors";
import { goBack } from "../common/navigation";
import { useDelete } from "../common/useDelete";

/** Archives a player who has a record, and deletes one who has none. */
export function RemovePlayer({ player }: { player: Player }): ReactNode {
  const editor = useEditor();
  const deleteRecord = useDelete();
  const matches = useTable("match");
  const stats = useTable("stat");
  const moments = useTable("moment");
  if (!stats.loaded || !moments.loaded) return null;
  const isKept =
    stats.all().some((row) => keepsPlayer(player.id, "stat", row)) ||
    matches.all().some((match) => keepsPlayer(player.id, "match", match)) ||
    moments.all().some((moment) => keepsPlayer(player.id, "moment", moment));
  const action = isKept ? "archive" : "delete";

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t(`players.${action}.title`, { name: player.name }),
      message: t(`players.${action}.message`),
      confirmLabel: t(`players.${action}.confirm`),
      destructive: !isKept,
    });
    if (!agreed) return;
    if (isKept) await editor.save({ kind: "player", from: player, to: { ...player, archived: true } });
    else await deleteRecord("player", player, t("bin.deleted.player"));
    goBack("/players");
  }

  return (
    <Button
      icon={isKept ? Archive : Trash}
      variant={isKept ? "outline" : "danger"}
      compact
      onPress={() => remove().catch(toastError)}
    >
      {t(`players.${action}.action`)}
    </Button>
  );
}
