import { changeRole, handOverTeam, removeMember, useTeam } from "@ysr/client";
import type { Member } from "@ysr/rules";
import { Button, Sheet, Text, toast } from "@ysr/ui";
import Crown from "lucide-react-native/icons/crown";
import Eye from "lucide-react-native/icons/eye";
import Pencil from "lucide-react-native/icons/pencil";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { formatInstant } from "../common/dates";
import { useConfirmed } from "../common/useConfirmed";
import { useTeamCall } from "./useTeamCall";

interface MemberSheetProps {
  member: Member;
  onClose: () => void;
}

/** What the owner can do about another member. */
export function MemberSheet({ member, onClose }: MemberSheetProps): ReactNode {
  const { userId, displayName: name, joinedAt } = member;
  const { timeZone } = useTeam();
  const call = useTeamCall();
  const isViewer = member.role === "viewer";
  const step = isViewer ? "promote" : "demote";
  const switching = useConfirmed();
  const handing = useConfirmed();
  const removing = useConfirmed();

  async function switchRole(): Promise<void> {
    const question = {
      title: t(`team.members.${step}Title`, { name }),
      message: t(`team.members.${step}Message`),
      confirmLabel: t("team.members.switch"),
    };
    if (await switching.run(question, () => call(changeRole, userId, isViewer ? "member" : "viewer")))
      onClose();
  }

  async function handOver(): Promise<void> {
    const question = {
      title: t("team.members.handOverTitle", { name }),
      message: t("team.members.handOverMessage"),
      confirmLabel: t("team.members.handOverConfirm"),
    };
    if (await handing.run(question, () => call(handOverTeam, userId))) onClose();
  }

  async function remove(): Promise<void> {
    const question = {
      title: t("team.members.removeTitle", { name }),
      message: t("team.members.removeMessage"),
      confirmLabel: t("common.remove"),
      destructive: true,
    };
    if (!(await removing.run(question, () => call(removeMember, userId)))) return;
    onClose();
    toast(t(`team.members.removed.${isViewer ? "viewer" : "member"}`, { name }));
  }

  return (
    <Sheet open title={name} onClose={onClose}>
      <Text color="muted">{t("team.members.joined", { when: formatInstant(joinedAt, timeZone) })}</Text>
      <Button
        icon={isViewer ? Pencil : Eye}
        variant="secondary"
        loading={switching.busy}
        onPress={switchRole}
      >
        {t(`team.members.${step}`)}
      </Button>
      <Button icon={Crown} variant="secondary" loading={handing.busy} onPress={handOver}>
        {t("team.members.handOver")}
      </Button>
      <Button icon={UserMinus} variant="danger" loading={removing.busy} onPress={remove}>
        {t("team.members.remove")}
      </Button>
    </Sheet>
  );
}
