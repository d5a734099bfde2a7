import { useTeam } from "@ysr/client";
import type { InvitedRole } from "@ysr/rules";
import { Badge, Button, Column, Sheet, Text } from "@ysr/ui";
import Link from "lucide-react-native/icons/link";
import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { encode } from "uqr";
import { t } from "@/locales";
import { copy } from "../common/copy";

const SIDE = 260;

/** Black on white in both themes, with the margin of four squares that scanners expect. */
function QrCode({ text }: { text: string }): ReactNode {
  const { size, data } = encode(text, { ecc: "M", border: 4 });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")));
  return (
    <Column role="img" aria-label={t("invitations.qr")} accessible>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="white" />
        <Path d={squares.join("")} fill="black" />
      </Svg>
    </Column>
  );
}

interface QrSheetProps {
  link: string;
  invitedAs: InvitedRole;
  onClose: () => void;
}

export function QrSheet({ link, invitedAs, onClose }: QrSheetProps): ReactNode {
  const { name } = useTeam();
  const footer = (
    <Button icon={Link} variant="secondary" onPress={() => copy(link, t("invitations.linkCopied"))}>
      {t("invitations.copyLink")}
    </Button>
  );
  return (
    <Sheet open title={t("invitations.qr")} footer={footer} onClose={onClose}>
      <Column gap="md" alignItems="center">
        <QrCode text={link} />
        <Badge tone="accent" alignSelf="center">
          {t(`invitations.roles.${invitedAs}`)}
        </Badge>
        <Text textAlign="center">{t("invitations.qrHint", { name })}</Text>
        <Text variant="note" color="muted" textAlign="center" maxWidth="100%" userSelect="text">
          {link}
        </Text>
      </Column>
    </Sheet>
  );
}
