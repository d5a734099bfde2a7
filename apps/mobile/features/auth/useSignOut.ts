import { useClient } from "@ysr/client";
import { confirm } from "@ysr/ui";
import { t } from "@/locales";
import { toastError } from "../common/errors";

/** Signing out wipes the device, so it asks first when edits are still waiting to be sent. */
export function useSignOut(): () => Promise<void> {
  const client = useClient();
  return async () => {
    const count = client.account?.unsentWrites().length ?? 0;
    const question = {
      title: t("auth.unsentTitle"),
      message: t("auth.unsent", { count }),
      confirmLabel: t("auth.signOut"),
      destructive: true,
    };
    if (count === 0 || (await confirm(question))) await client.signOut().catch(toastError);
  };
}
