import { useAccount, useRecord, useTeam, useWrites } from "@ysr/client";
import { requestExport } from "@ysr/client/exports";
import { Button, ErrorCard, List, ListRow, Notice, Screen, Section, SwitchRow, Text } from "@ysr/ui";
import { useMutation } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Download from "lucide-react-native/icons/download";
import { type ReactNode, useState } from "react";
import { addScreenTexts, language, t } from "@/locales";
import { exportTexts as en } from "@/locales/en/export";
import { exportTexts as ja } from "@/locales/ja/export";
import { saveFromServer } from "@/platform/save-from-server";
import { errorMessage } from "@/features/common/errors";
import { goBack } from "@/features/common/navigation";

addScreenTexts("export", { en, ja });

const teamParts = ["matches", "stats", "players", "links", "venues"] as const;
const childParts = ["childMatches", "childStats", "childProfile"] as const;

/** The whole team's record or, with `playerId` in the address, one child's. */
export function ExportScreen(): ReactNode {
  const { playerId } = useLocalSearchParams<{ playerId?: string }>();
  const { api } = useAccount();
  const team = useTeam();
  const player = useRecord("player", playerId);
  const hasUnsent = useWrites().length > 0;
  const [photos, setPhotos] = useState(true);
  const {
    mutate,
    isPending,
    error,
    data: fileName,
  } = useMutation({
    async mutationFn() {
      const ticket = await requestExport(api, team.id, { playerId, photos, language });
      await saveFromServer(ticket.url);
      return ticket.fileName;
    },
  });

  const isGone = Boolean(playerId) && !player;
  const footer = !isGone && (
    <>
      {error && <ErrorCard message={errorMessage(error)} />}
      {fileName && (
        <Text role="status" variant="small" color="muted" textAlign="center">
          {t("export.started", { fileName })}
        </Text>
      )}
      <Button icon={Download} loading={isPending} onPress={() => mutate()}>
        {t("export.download")}
      </Button>
    </>
  );
  return (
    <Screen
      title={t(playerId ? "common.exportChild" : "common.exportTeam")}
      subtitle={player?.name ?? team.name}
      onBack={() => goBack(player ? `/player/${player.id}` : "/team")}
      footer={footer}
    >
      {isGone ? (
        <ErrorCard message={t("common.errors.notFound")} />
      ) : (
        <>
          <Text>{player ? t("export.child", { name: player.name }) : t("export.team")}</Text>
          {hasUnsent && <Notice tone="warning">{t("export.unsent")}</Notice>}
          <SwitchRow
            label={t(player ? "export.facePhoto" : "export.photos")}
            hint={player ? undefined : t("export.photosHint")}
            value={photos}
            onChange={setPhotos}
          />
          <Section title={t("export.holds")}>
            <List>
              {(player ? childParts : teamParts).map((part) => (
                <ListRow key={part} icon={Check} title={t(`export.parts.${part}`)} />
              ))}
            </List>
          </Section>
          {player && <Notice>{t("export.childPrivacy")}</Notice>}
        </>
      )}
    </Screen>
  );
}
