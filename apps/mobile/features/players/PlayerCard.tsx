import type { Player } from "@ysr/rules";
import { Card, Column, Tappable, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { UploadBadge } from "../photos/PhotoTile";
import { usePhotos } from "../photos/usePhotos";
import { usePhotoViewer } from "../photos/usePhotoViewer";
import { PlayerAvatar } from "../roster/PlayerAvatar";

export function PlayerCard({ player }: { player: Player }): ReactNode {
  const faces = usePhotos(player.id).slice(-1);
  const [face] = faces;
  const label = t("profile.face.title");
  const { view, viewer } = usePhotoViewer(faces, () => label);
  const avatar = <PlayerAvatar player={player} size={face ? 88 : 56} tone="navy" />;
  return (
    <Card variant="navy" alignItems="center" gap="sm">
      {face ? (
        <Tappable aria-label={`${label} ${player.number ?? ""}`.trim()} onPress={() => view(face.id)}>
          {avatar}
        </Tappable>
      ) : (
        avatar
      )}
      <Column alignItems="center" maxWidth="100%">
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          color="on-navy"
          maxWidth="100%"
          textAlign="center"
        >
          {player.name}
        </Text>
        <Text variant="small" color="on-navy-muted">
          {player.position && t(`players.positions.${player.position}`)}
        </Text>
        {face && <UploadBadge photo={face} label={label} />}
      </Column>
      {viewer}
    </Card>
  );
}
