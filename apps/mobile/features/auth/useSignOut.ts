import { useClient } from "@ysr/client";
import { confirm } from "@ysr/ui";
import { t } from "@/locales";
import { toastError } from "../common/errors";

/** Signing out wipes the device, so it asks first when the device holds something that the server lacks. */
export function useSignOut(): () => Promise<void> {
  const client = useClient();
  return async () => {
    const count = client.account?.unsentWrites().length ?? 0;
    const losesTeam = (await client.account?.hasLostTeam()) ?? false;
    const question = {
      title: t(losesTeam ? "sync.lost.signOutTitle" : "auth.unsentTitle"),
      message: losesTeam ? t("sync.lost.signOut") : t("auth.unsent", { count }),
      confirmLabel: t("auth.signOut"),
      destructive: true,
    };
    const isSafe = count === 0 && !losesTeam;
    if (isSafe || (await confirm(question))) await client.signOut().catch(toastError);
  };
}
