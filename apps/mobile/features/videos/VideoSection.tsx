import { useCanEdit, useRecordsUnder } from "@ysr/client";
import { inputLimits, inVideoOrder } from "@ysr/rules";
import { Button, Section } from "@ysr/ui";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, use } from "react";
import { t } from "@/locales";
import { VideoCard } from "./VideoCard";
import { OpenVideoSheet } from "./VideoSheetHost";

export function VideoSection({ matchId }: { matchId: string }): ReactNode {
  const videos = inVideoOrder(useRecordsUnder("video", matchId));
  const openSheet = use(OpenVideoSheet);
  const canEdit = useCanEdit();
  if (videos.length === 0 && !canEdit) return null;
  const isFull = canEdit && videos.length >= inputLimits.videosPerMatch;
  const invitation = videos.length === 0 ? t("videos.empty") : undefined;
  const add = canEdit && (
    <Button compact variant="ghost" icon={Plus} disabled={isFull} onPress={() => openSheet({})}>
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
        <VideoCard key={video.id} video={video} videos={videos} onEdit={() => openSheet({ video })} />
      ))}
    </Section>
  );
}
