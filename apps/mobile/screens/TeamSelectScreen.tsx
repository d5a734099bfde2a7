import { useAccountState, useUser } from "@ysr/client";
import { Button, IconButton, Screen } from "@ysr/ui";
import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Plus from "lucide-react-native/icons/plus";
import UserRound from "lucide-react-native/icons/user-round";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { useSignOut } from "@/features/auth/useSignOut";
import { goBack, startAt } from "@/features/common/navigation";
import { CreateTeamSheet } from "@/features/team-select/CreateTeamSheet";
import { JoinTeamSheet } from "@/features/team-select/JoinTeamSheet";
import { TeamList } from "@/features/team-select/TeamList";

export function TeamSelectScreen(): ReactNode {
  const user = useUser();
  const signOut = useSignOut();
  const { selected } = useAccountState();
  const [sheet, setSheet] = useState<"create" | "join" | null>(null);
  const close = (): void => setSheet(null);

  function enter(): void {
    close();
    startAt("/");
  }

  return (
    <Screen
      title={t("teams.title")}
      subtitle={user.email ?? user.displayName}
      onBack={selected ? () => goBack() : undefined}
      actions={
        <>
          <IconButton
            icon={UserRound}
            variant="filled"
            label={t("account.title")}
            onPress={() => router.push("/account")}
          />
          <IconButton icon={LogOut} variant="filled" label={t("auth.signOut")} onPress={signOut} />
        </>
      }
      footer={
        <>
          <Button icon={Plus} onPress={() => setSheet("create")}>
            {t("teams.create")}
          </Button>
          <Button icon={KeyRound} variant="secondary" onPress={() => setSheet("join")}>
            {t("teams.join")}
          </Button>
        </>
      }
    >
      <TeamList onEntered={enter} />
      {sheet === "create" && <CreateTeamSheet onClose={close} onEntered={enter} />}
      {sheet === "join" && <JoinTeamSheet onClose={close} onEntered={enter} />}
    </Screen>
  );
}
