import { declineRecoveryCode, useAccount, useUser } from "@ysr/client";
import { Button, Notice } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { toastError } from "../common/errors";
import { useIsOwner } from "../common/useIsOwner";
import { RecoveryCodeSheet } from "./RecoveryCodeSheet";
import { useRecoveryStatus, useRefreshRecoveryStatus } from "./useRecoveryStatus";

function Offer(): ReactNode {
  const { api } = useAccount();
  const status = useRecoveryStatus();
  const refresh = useRefreshRecoveryStatus();
  const [isMaking, setIsMaking] = useState(false);
  const buttons = (
    <>
      <Button
        variant="ghost"
        compact
        onPress={() => declineRecoveryCode(api).then(refresh).catch(toastError)}
      >
        {t("account.recovery.decline")}
      </Button>
      <Button compact onPress={() => setIsMaking(true)}>
        {t("account.recovery.make")}
      </Button>
    </>
  );
  return (
    <>
      {status && !status.hasCode && !status.wasDeclined && (
        <Notice title={t("account.recovery.offerTitle")} actions={buttons}>
          {t("account.recovery.offer")}
        </Notice>
      )}
      {isMaking && <RecoveryCodeSheet onClose={() => setIsMaking(false)} />}
    </>
  );
}

/** Asks a team's owner to make a recovery code, until they have made or declined one on any device. */
export function RecoveryOffer(): ReactNode {
  const isOwner = useIsOwner();
  return useUser().hasPassword && isOwner && <Offer />;
}
