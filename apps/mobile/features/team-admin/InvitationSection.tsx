import { renewInvitation, useCanEdit, useClient, useTeam } from "@ysr/client";
import { invitationLink, type InvitedRole, invitedRoles } from "@ysr/rules";
import { Button, Card, FieldRow, Heading, Notice, SegmentedControl, Text } from "@ysr/ui";
import Copy from "lucide-react-native/icons/copy";
import QrCode from "lucide-react-native/icons/qr-code";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share-2";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { canShareText, shareText } from "@/platform/share-text";
import { toastError } from "../common/errors";
import { useConfirmed } from "../common/useConfirmed";
import { useIsOwner } from "../common/useIsOwner";
import { copy } from "../common/copy";
import { QrSheet } from "./QrSheet";
import { useTeamCall } from "./useTeamCall";

function RenewButton({ invitedAs }: { invitedAs: InvitedRole }): ReactNode {
  const call = useTeamCall();
  const { run, busy } = useConfirmed();
  const question = {
    title: t("invitations.renewTitle"),
    message: t("invitations.renewMessage", { role: t(`invitations.roles.${invitedAs}`) }),
    confirmLabel: t("invitations.renewConfirm"),
    cancelLabel: t("invitations.keep"),
  };
  const renew = (): Promise<boolean> => run(question, () => call(renewInvitation, invitedAs));
  return (
    <Button icon={RefreshCw} variant="ghost" compact loading={busy} onPress={renew}>
      {t("invitations.renew")}
    </Button>
  );
}

function Invitation({ invitedAs }: { invitedAs: InvitedRole }): ReactNode {
  const team = useTeam();
  const { serverUrl } = useClient().platform;
  const [showsQr, setShowsQr] = useState(false);
  const [code, secret] =
    invitedAs === "member" ? [team.shareCode, team.shareSecret] : [team.viewerCode, team.viewerSecret];
  if (!code || !secret) return <Notice>{t("invitations.notYet")}</Notice>;
  const link = invitationLink(serverUrl, secret);
  const message = `${t("invitations.message", { name: team.name, link })} ${code}`;
  const share = (): Promise<void> =>
    canShareText ? shareText(message) : copy(message, t("invitations.messageCopied"));

  return (
    <>
      <Text
        variant="display"
        textAlign="center"
        letterSpacing={6}
        userSelect="text"
        maxFontSizeMultiplier={1.3}
      >
        {code}
      </Text>
      <Text variant="note" color="muted" textAlign="center">
        {t(`invitations.hints.${invitedAs}`)}
      </Text>
      <Button icon={Share} onPress={() => share().catch(toastError)}>
        {t("invitations.share")}
      </Button>
      <FieldRow least={140}>
        <Button icon={QrCode} variant="secondary" onPress={() => setShowsQr(true)}>
          {t("invitations.qr")}
        </Button>
        <Button icon={Copy} variant="secondary" onPress={() => copy(code, t("invitations.copied"))}>
          {t("invitations.copy")}
        </Button>
      </FieldRow>
      {showsQr && <QrSheet link={link} invitedAs={invitedAs} onClose={() => setShowsQr(false)} />}
    </>
  );
}

/** The team's two invitations. A viewer has only the one that lets others watch. */
export function InvitationSection(): ReactNode {
  const canEdit = useCanEdit();
  const isOwner = useIsOwner();
  const [chosen, setChosen] = useState<InvitedRole>("member");
  const invitedAs = canEdit ? chosen : "viewer";
  const options = invitedRoles.map((value) => ({ value, label: t(`invitations.roles.${value}`) }));
  return (
    <Card gap="md">
      {canEdit ? (
        <SegmentedControl
          label={t("invitations.title")}
          value={chosen}
          onChange={setChosen}
          options={options}
        />
      ) : (
        <Heading variant="label">{t("invitations.title")}</Heading>
      )}
      <Invitation invitedAs={invitedAs} />
      {isOwner && <RenewButton invitedAs={invitedAs} />}
    </Card>
  );
}
