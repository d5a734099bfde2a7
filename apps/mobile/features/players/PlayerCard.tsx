import type { Player } from "@ysr/rules";
import { Card, Column, Row, Tappable, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { UploadBadge } from "../photos/PhotoTile";
import { usePhotos } from "../photos/usePhotos";
import { usePhotoViewer } from "../photos/usePhotoViewer";
import { PlayerAvatar } from "../roster/PlayerAvatar";
import { MyChildToggle } from "./MyChildToggle";
import { LatestOnVideo } from "./page/LatestOnVideo";

const LONG_NAME = 20;

export function PlayerCard({ player }: { player: Player }): ReactNode {
  const faces = usePhotos(player.id).slice(-1);
  const [face] = faces;
  const label = t("profile.face.title");
  const { view, viewer } = usePhotoViewer(faces, () => label);
  const avatar = <PlayerAvatar player={player} size={face ? 88 : 64} tone="navy" />;
  return (
    <Card variant="navy" padding={0} gap={0} overflow="hidden">
      <Row gap="lg" padding="lg">
        {face ? (
          <Tappable aria-label={`${label} ${player.number ?? ""}`.trim()} onPress={() => view(face.id)}>
            {avatar}
          </Tappable>
        ) : (
          avatar
        )}
        <Row flex={1} justifyContent="space-between" gap="sm" flexWrap="wrap">
          <Column alignItems="flex-start" maxWidth="100%">
            <Text
              role="heading"
              aria-level={2}
              variant={player.name.length > LONG_NAME ? "heading" : "title"}
              color="on-navy"
              maxWidth="100%"
            >
              {player.name}
            </Text>
            {player.position && (
              <Text variant="small" color="on-navy-muted">
                {t(`players.positions.${player.position}`)}
              </Text>
            )}
            {face && <UploadBadge photo={face} label={label} />}
          </Column>
          <MyChildToggle player={player} />
        </Row>
      </Row>
      <LatestOnVideo playerId={player.id} />
      {viewer}
    </Card>
  );
}
