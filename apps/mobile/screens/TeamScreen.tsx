import { useCanEdit, useTeam, useUser } from "@ysr/client";
import { IconButton, List, ListRow, Notice, Screen } from "@ysr/ui";
import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Download from "lucide-react-native/icons/download";
import LogOut from "lucide-react-native/icons/log-out";
import Settings from "lucide-react-native/icons/settings";
import Trash from "lucide-react-native/icons/trash";
import UserRound from "lucide-react-native/icons/user-round";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { useSignOut } from "@/features/auth/useSignOut";
import { ImportRow } from "@/features/common/ImportRow";
import { PlanSection } from "@/features/plan/PlanSection";
import { VenueSection } from "@/features/venues/VenueSection";
import { InvitationSection } from "@/features/team-admin/InvitationSection";
import { LeaveTeamButton } from "@/features/team-admin/LeaveTeamButton";
import { MemberSection } from "@/features/team-admin/MemberSection";
import { TeamSettingsSheet } from "@/features/team-admin/TeamSettingsSheet";
import { RecoveryOffer } from "@/features/account/RecoveryOffer";

export function TeamScreen(): ReactNode {
  const { name } = useTeam();
  const user = useUser();
  const canEdit = useCanEdit();
  const signOut = useSignOut();
  const [editing, setEditing] = useState(false);
  return (
    <Screen
      title={t("team.title")}
      subtitle={name}
      actions={
        canEdit && (
          <IconButton
            icon={Settings}
            variant="filled"
            label={t("team.settings.title")}
            onPress={() => setEditing(true)}
          />
        )
      }
    >
      {!canEdit && <Notice>{t("common.errors.readOnly")}</Notice>}
      <InvitationSection />
      <RecoveryOffer />
      <MemberSection />
      <VenueSection />
      <PlanSection />
      <List>
        {canEdit && <ImportRow />}
        {canEdit && (
          <ListRow icon={Download} title={t("common.exportTeam")} onPress={() => router.push("/export")} />
        )}
        <ListRow icon={Trash} title={t("bin.title")} onPress={() => router.push("/bin")} />
        <ListRow icon={ArrowLeftRight} title={t("team.switch")} onPress={() => router.push("/teams")} />
        <ListRow
          icon={UserRound}
          title={t("account.title")}
          subtitle={user.email ?? user.displayName}
          onPress={() => router.push("/account")}
        />
        <ListRow icon={LogOut} title={t("auth.signOut")} onPress={signOut} />
      </List>
      <LeaveTeamButton />
      {editing && <TeamSettingsSheet onClose={() => setEditing(false)} />}
    </Screen>
  );
}
