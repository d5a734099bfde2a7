import { type SyncMark, useCanEdit, useRecordsUnder } from "@ysr/client";
import { awaitsScore, type LoggedMatch } from "@ysr/rules";
import { Badge, Button, Column, Row, Text } from "@ysr/ui";
import { router } from "expo-router";
import StickyNote from "lucide-react-native/icons/sticky-note";
import Video from "lucide-react-native/icons/video";
import { memo, type ReactNode } from "react";
import { t } from "@/locales";
import { useNow } from "../../common/useNow";
import { SyncBadge } from "../../record-status/SyncBadge";
import { MatchCard } from "../../results/MatchCard";

interface MatchRowProps {
  entry: LoggedMatch;
  upcoming: boolean;
  mark: SyncMark | undefined;
  /** The text that a search found in this match. */
  found: string | null;
}

export const MatchRow = memo(function MatchRow({ entry, upcoming, mark, found }: MatchRowProps): ReactNode {
  const { match } = entry;
  const now = useNow();
  const videos = useRecordsUnder("video", match.id).length;
  const canEdit = useCanEdit();
  const hasMemo = match.memo.trim() !== "";
  return (
    <Column gap="xs" paddingBottom="md">
      <MatchCard entry={entry} shortDate={!upcoming}>
        {found ? (
          <Text variant="note" color="on-navy" numberOfLines={2} textAlign="left">
            {found}
          </Text>
        ) : null}
        {(videos > 0 || hasMemo || mark) && (
          <Row gap={6} flexWrap="wrap">
            {videos > 0 && (
              <Badge tone="navy" icon={Video}>
                {t("matches.list.videos", { count: videos })}
              </Badge>
            )}
            {hasMemo && (
              <Badge tone="navy" icon={StickyNote}>
                {t("matches.list.memo")}
              </Badge>
            )}
            <SyncBadge mark={mark} />
          </Row>
        )}
      </MatchCard>
      {canEdit && awaitsScore(entry, now) && (
        <Button
          variant="secondary"
          compact
          borderRadius="lg"
          aria-label={t("matches.enterScoreAgainst", { opponent: match.opponent })}
          onPress={() => router.push(`/match/${match.id}/edit`)}
        >
          {t("matches.enterScore")}
        </Button>
      )}
    </Column>
  );
});
