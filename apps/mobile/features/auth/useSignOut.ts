import { type Account, useClient } from "@ysr/client";
import { confirm } from "@ysr/ui";
import { t } from "@/locales";
import { toastError } from "../common/errors";

/** The worst of what only this device holds, if it holds any. */
async function lossInWords(account: Account): Promise<{ title: string; message: string } | undefined> {
  const count = account.unsentWrites().length;
  if (await account.hasLostTeam())
    return { title: t("sync.lost.signOutTitle"), message: t("sync.lost.signOut") };
  if (count > 0) return { title: t("auth.unsentTitle"), message: t("auth.unsent", { count }) };
  if (await account.hasDrafts()) return { title: t("auth.unsentTitle"), message: t("auth.unsaved") };
  return undefined;
}

/** Signing out wipes the device, so it asks first when the device holds something that the server lacks. */
export function useSignOut(): () => Promise<void> {
  const client = useClient();
  return async () => {
    const loss = client.account && (await lossInWords(client.account));
    if (!loss || (await confirm({ ...loss, confirmLabel: t("auth.signOut"), destructive: true })))
      await client.signOut().catch(toastError);
  };
}
