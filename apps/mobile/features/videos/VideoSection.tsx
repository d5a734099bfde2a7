import { useCanEdit, useLiveLog, useLogEditor, useRecordsUnder } from "@ysr/client";
import { inputLimits, inVideoOrder, type Match, scenesOf } from "@ysr/rules";
import { Button, Section } from "@ysr/ui";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, use, useState } from "react";
import { t } from "@/locales";
import { PinSheet } from "./PinSheet";
import type { PinRequest } from "./usePinForm";
import { VideoCard } from "./VideoCard";
import { OpenVideoSheet } from "./VideoSheetHost";

export function VideoSection({ match }: { match: Match }): ReactNode {
  const videos = inVideoOrder(useRecordsUnder("video", match.id));
  const scenes = scenesOf(match, useLiveLog(match));
  const openSheet = use(OpenVideoSheet);
  const canEdit = useCanEdit();
  const canPin = useLogEditor(match.id).isReady && canEdit;
  // Held here and not in the card, so that what is typed outlasts the link's deletion.
  const [pinRequest, setPinRequest] = useState<PinRequest>();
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
        <VideoCard
          key={video.id}
          {...{ match, video, videos, scenes }}
          onEdit={() => openSheet({ video })}
          onPin={canPin ? (entry) => setPinRequest({ video, entry }) : undefined}
        />
      ))}
      {canPin && pinRequest && (
        <PinSheet match={match} {...pinRequest} onClose={() => setPinRequest(undefined)} />
      )}
    </Section>
  );
}
