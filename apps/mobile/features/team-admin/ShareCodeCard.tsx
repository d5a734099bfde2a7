import { renewShareCode, useClient, useTeam } from "@ysr/client";
import { Button, Card, FieldRow, Heading, Text, toast } from "@ysr/ui";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { canShareText, shareText } from "@/platform/share-text";
import { toastError } from "../common/errors";
import { useConfirmed } from "../common/useConfirmed";
import { useIsOwner } from "../common/useIsOwner";
import { useTeamCall } from "./useTeamCall";

async function copy(text: string, done: string): Promise<void> {
  if (await setStringAsync(text)) toast(done);
  else toast(t("team.code.copyFailed"), { tone: "danger" });
}

export function ShareCodeCard(): ReactNode {
  const team = useTeam();
  const { name } = team;
  const shareCode = team.shareCode ?? team.viewerCode ?? "";
  const { serverUrl } = useClient().platform;
  const isOwner = useIsOwner();
  const call = useTeamCall();
  const renewing = useConfirmed();

  function renew(): Promise<boolean> {
    const question = {
      title: t("team.code.renewTitle"),
      message: t("team.code.renewMessage"),
      confirmLabel: t("team.code.renewConfirm"),
      cancelLabel: t("team.code.keep"),
    };
    return renewing.run(question, () => call(renewShareCode));
  }

  function share(): Promise<void> {
    // The code comes last, which is where "Join with code" looks when the whole invitation is pasted.
    const invitation = `${t("team.code.invitation", { name, address: serverUrl })} ${shareCode}`;
    return canShareText ? shareText(invitation) : copy(invitation, t("team.code.invitationCopied"));
  }

  return (
    <Card gap="md">
      <Heading variant="label" color="muted" textAlign="center">
        {t("teams.code")}
      </Heading>
      <Text
        variant="display"
        textAlign="center"
        letterSpacing={6}
        userSelect="text"
        maxFontSizeMultiplier={1.3}
      >
        {shareCode}
      </Text>
      <Text variant="note" color="muted" textAlign="center">
        {t("team.code.hint")}
      </Text>
      <FieldRow least={110}>
        <Button
          icon={Copy}
          variant="secondary"
          onPress={() => copy(shareCode, t("team.code.copied")).catch(toastError)}
        >
          {t("team.code.copy")}
        </Button>
        <Button icon={Share} onPress={() => share().catch(toastError)}>
          {t("team.code.share")}
        </Button>
      </FieldRow>
      {isOwner && (
        <Button icon={RefreshCw} variant="ghost" compact loading={renewing.busy} onPress={renew}>
          {t("team.code.renew")}
        </Button>
      )}
    </Card>
  );
}
