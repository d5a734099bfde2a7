import { useUser } from "@ysr/client";
import { List, ListRow, Screen } from "@ysr/ui";
import KeyRound from "lucide-react-native/icons/key-round";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Trash from "lucide-react-native/icons/trash";
import UserRound from "lucide-react-native/icons/user-round";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { goBack } from "@/features/common/navigation";
import { OperatorLinks } from "@/features/plan/OperatorLinks";
import { DeleteAccountSheet } from "@/features/account/DeleteAccountSheet";
import { NameSheet } from "@/features/account/NameSheet";
import { PasswordSheet } from "@/features/account/PasswordSheet";
import { RecoveryCodeSheet } from "@/features/account/RecoveryCodeSheet";
import { useRecoveryStatus } from "@/features/account/useRecoveryStatus";

export function AccountScreen(): ReactNode {
  const user = useUser();
  const recovery = useRecoveryStatus();
  const [sheet, setSheet] = useState<"name" | "password" | "recovery" | "delete" | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Screen title={t("account.title")} subtitle={user.email ?? undefined} onBack={() => goBack("/team")}>
      <List>
        <ListRow
          icon={UserRound}
          title={t("auth.displayName")}
          subtitle={user.displayName}
          onPress={() => setSheet("name")}
        />
        {user.hasPassword && (
          <ListRow
            icon={KeyRound}
            title={t("account.password.change")}
            onPress={() => setSheet("password")}
          />
        )}
        {user.hasPassword && (
          <ListRow
            icon={LifeBuoy}
            title={t("account.recovery.title")}
            subtitle={recovery && t(recovery.hasCode ? "account.recovery.has" : "account.recovery.none")}
            onPress={() => setSheet("recovery")}
          />
        )}
      </List>
      <List>
        <ListRow icon={Trash} title={t("account.delete.title")} danger onPress={() => setSheet("delete")} />
      </List>
      <OperatorLinks />
      {sheet === "name" && <NameSheet onClose={close} />}
      {sheet === "password" && <PasswordSheet onClose={close} />}
      {sheet === "recovery" && <RecoveryCodeSheet onClose={close} />}
      {sheet === "delete" && <DeleteAccountSheet onClose={close} />}
    </Screen>
  );
}
