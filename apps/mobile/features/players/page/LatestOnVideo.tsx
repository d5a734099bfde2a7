import { Column, Row, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { PlayButton } from "../../results/PlayButton";
import { useReel } from "./useReel";
import { matchInWords, timedDeedName } from "./words";

/** For the foot of the player's card, so that something can be watched without scrolling. */
export function LatestOnVideo({ playerId }: { playerId: string }): ReactNode {
  const [item] = useReel(playerId, 1, { onVideo: true });
  if (!item) return null;
  const title = `${t("players.reel.latest")} · ${timedDeedName(item)}`;
  return (
    <Row gap="md" paddingHorizontal="lg" paddingVertical={10} backgroundColor="navy-tint">
      <Column flex={1} gap={2}>
        <Text variant="label" color="on-navy" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="on-navy-muted" numberOfLines={2}>
          {matchInWords(item.entry)}
        </Text>
      </Column>
      <PlayButton taps={item.taps} time={item.time} name={title} />
    </Row>
  );
}
