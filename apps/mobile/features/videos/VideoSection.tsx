import { useRecordsUnder } from "@ysr/client";
import { inputLimits, inVideoOrder, type Video } from "@ysr/rules";
import { Button, Section } from "@ysr/ui";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { VideoCard } from "./VideoCard";
import { VideoSheet } from "./VideoSheet";

export function VideoSection({ matchId }: { matchId: string }): ReactNode {
  const videos = inVideoOrder(useRecordsUnder("video", matchId));
  const [sheet, setSheet] = useState<{ video?: Video }>();
  const isFull = videos.length >= inputLimits.videosPerMatch;
  const invitation = videos.length === 0 ? t("videos.empty") : undefined;
  const add = (
    <Button compact variant="ghost" icon={Plus} disabled={isFull} onPress={() => setSheet({})}>
      {t("videos.add")}
    </Button>
  );
  return (
    <Section
      title={t("videos.title")}
      description={isFull ? t("problems.tooManyLinks") : invitation}
      action={add}
    >
      {videos.map((video) => (
        <VideoCard key={video.id} video={video} videos={videos} onEdit={() => setSheet({ video })} />
      ))}
      {sheet && (
        <VideoSheet
          matchId={matchId}
          video={sheet.video}
          videos={videos}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Section>
  );
}
