import { useAccount, useOpenTeam, useTeam } from "@ysr/client";
import { Button } from "@ysr/ui";
import DoorOpen from "lucide-react-native/icons/door-open";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { useConfirmed } from "../common/useConfirmed";
import { SubscriptionWarning } from "../plan/SubscriptionWarning";
import { useIsOwner } from "../common/useIsOwner";

/** A member leaves; the owner, who cannot, deletes the team. */
export function LeaveTeamButton(): ReactNode {
  const account = useAccount();
  const team = useTeam();
  const { id, name } = team;
  const { queue } = useOpenTeam();
  const isOwner = useIsOwner();
  const { run, busy } = useConfirmed();
  const words = isOwner ? "team.delete" : "team.leave";

  function ask(): void {
    const count = isOwner ? 0 : queue.writes.length;
    const unsent = count > 0 ? `\n\n${t("team.leave.unsent", { count })}` : "";
    const message = t(`${words}.message`) + unsent;
    void run(
      {
        title: t(`${words}.title`, { name }),
        message,
        detail: isOwner && <SubscriptionWarning teams={[team]} />,
        confirmLabel: t(`${words}.confirm`),
        destructive: true,
      },
      () => account.quitTeam(id, isOwner ? "delete" : "leave"),
    );
  }

  return (
    <Button icon={isOwner ? Trash : DoorOpen} variant="danger" loading={busy} onPress={ask}>
      {t(`${words}.action`)}
    </Button>
  );
}
