import { restoreFromBin } from "@ysr/client";
import { Button, toast } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { toastError } from "../common/errors";
import { useTeamCall } from "../team-admin/useTeamCall";

interface RestoreButtonProps {
  id: string;
  label: string;
  /** Called whatever the outcome, since a failure may mean that the entry has left the bin. */
  onTried: () => unknown;
}

export function RestoreButton({ id, label, onTried }: RestoreButtonProps): ReactNode {
  const call = useTeamCall();
  const [busy, setBusy] = useState(false);

  async function restore(): Promise<void> {
    setBusy(true);
    await call(restoreFromBin, id).then(() => toast(t("bin.restored")), toastError);
    await onTried();
    setBusy(false);
  }

  return (
    <Button variant="secondary" compact loading={busy} onPress={restore}>
      {label}
    </Button>
  );
}
