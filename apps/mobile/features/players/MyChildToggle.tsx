import { useMyChildIds, useOpenTeam } from "@ysr/client";
import type { Player } from "@ysr/rules";
import { Chip, toast } from "@ysr/ui";
import Check from "lucide-react-native/icons/check";
import Heart from "lucide-react-native/icons/heart";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { toastError } from "../common/errors";

/** A viewer has it too, since the mark is the account's and not the team's. */
export function MyChildToggle({ player }: { player: Player }): ReactNode {
  const { myChildren } = useOpenTeam();
  const isMine = useMyChildIds().includes(player.id);

  async function toggle(): Promise<void> {
    await myChildren.mark(player.id, !isMine);
    if (!isMine) toast(t("players.mine.marked", { name: player.name }));
  }

  return (
    <Chip icon={isMine ? Check : Heart} selected={isMine} onPress={() => toggle().catch(toastError)}>
      {t("players.mine.mark")}
    </Chip>
  );
}
