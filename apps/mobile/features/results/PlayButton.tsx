import { useRecordsUnder } from "@ysr/client";
import { formatVideoTime, type LiveTime, type Moment, videoSpotOf } from "@ysr/rules";
import { Chip, IconButton, toast } from "@ysr/ui";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { play } from "./play";

interface PlayButtonProps {
  /** A goal's taps, or a highlight's one moment. */
  taps: readonly Moment[];
  time: LiveTime | null;
  /** Says which moment it is to a screen reader: "12′ Goal, Sora". */
  name: string;
}

/** Opens the video at a goal or a highlight. Draws nothing when no link shows it. */
export function PlayButton({ taps, time, name }: PlayButtonProps): ReactNode {
  const spot = videoSpotOf(taps, time, useRecordsUnder("video", taps[0]?.matchId ?? ""));
  if (!spot) return null;
  if (spot.startsThere) {
    return (
      <IconButton
        variant="accent"
        marginVertical="xs"
        icon={Play}
        label={t("videos.watch", { name })}
        onPress={() => play(spot.url)}
      />
    );
  }
  // The time stays on the button, because a toast is gone by the time the video has opened.
  const at = formatVideoTime(spot.seconds);
  return (
    <Chip
      icon={Play}
      marginVertical="xs"
      aria-label={t("videos.watchAt", { name, time: at })}
      onPress={() => {
        toast(t("videos.goTo", { time: at }));
        play(spot.url);
      }}
    >
      {at}
    </Chip>
  );
}
