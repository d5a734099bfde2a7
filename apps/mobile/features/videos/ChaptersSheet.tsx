import { useLiveLog, useTeam } from "@ysr/client";
import {
  chaptersIn,
  chaptersText,
  formatMinute,
  type Match,
  type Scene,
  scenesOf,
  type Video,
} from "@ysr/rules";
import { Button, Card, Notice, Sheet, SwitchRow, Text } from "@ysr/ui";
import Copy from "lucide-react-native/icons/copy";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { copy } from "../common/copy";
import { useNames } from "../timeline/words";
import { detailsOf, nameOfKickOff } from "./words";

interface ChaptersSheetProps {
  match: Match;
  video: Video;
  onClose: () => void;
}

/** Shows exactly what is copied. A description may be public, so children's names are off until asked for. */
export function ChaptersSheet({ match, video, onClose }: ChaptersSheetProps): ReactNode {
  const team = useTeam();
  const names = useNames();
  const scenes = scenesOf(match, useLiveLog(match));
  const [hasNames, setHasNames] = useState(false);

  function titleOf(scene: Scene): string {
    const kind =
      scene.type === "goal"
        ? t("videos.chapters.goal", { team: scene.side === "for" ? team.name : match.opponent })
        : t("timeline.highlight");
    const details = hasNames ? detailsOf(scene, names) : [];
    return [kind, scene.time && formatMinute(scene.time), ...details].filter(Boolean).join(" · ");
  }

  const chapters = chaptersIn(video, match, scenes, {
    period: (period) => nameOfKickOff(period, match),
    scene: titleOf,
  });
  const text = chaptersText(chapters, t("videos.chapters.opening"));
  const button = text && (
    <Button icon={Copy} onPress={() => copy(text, t("videos.chapters.copied"))}>
      {t("videos.chapters.copy")}
    </Button>
  );
  return (
    <Sheet open title={t("videos.chapters.title")} onClose={onClose} footer={button}>
      {text ? (
        <>
          <SwitchRow
            label={t("videos.chapters.names")}
            hint={t("videos.chapters.namesHint")}
            value={hasNames}
            onChange={setHasNames}
          />
          <Card padding="md">
            <Text variant="small" tabular userSelect="text" lineHeight={1.7}>
              {text}
            </Text>
          </Card>
        </>
      ) : (
        <Notice>{t("videos.chapters.tooFew")}</Notice>
      )}
    </Sheet>
  );
}
