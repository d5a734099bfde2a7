import { type SyncMark, useCanEdit, useRecordsUnder } from "@ysr/client";
import type { LoggedMatch } from "@ysr/rules";
import { type Glyph, Icon, type Place, Row, Text } from "@ysr/ui";
import StickyNote from "lucide-react-native/icons/sticky-note";
import Video from "lucide-react-native/icons/video";
import { memo, type ReactNode } from "react";
import { t } from "@/locales";
import { SyncBadge } from "../../record-status/SyncBadge";
import { useLiveState } from "../../results/live";
import { ResultRow } from "../../results/ResultRow";
import { EnterScore, useAsksForScore } from "../EnterScore";
import { JoinIn } from "../following";

interface MatchRowProps {
  entry: LoggedMatch;
  when: string;
  place: Place;
  mark: SyncMark | undefined;
  /** The text that a search found in this match. */
  found?: string | null;
}

const beside = { paddingHorizontal: 10, marginRight: "sm", maxWidth: "42%" } as const;

function Mark({ icon, label }: { icon: Glyph; label: string }): ReactNode {
  return (
    <Row role="img" aria-label={label}>
      <Icon icon={icon} size={15} />
    </Row>
  );
}

/** A result row with what the match holds, whether it has been sent, and a way to enter a missing score. */
export const MatchRow = memo(function MatchRow({
  entry,
  when,
  place,
  mark,
  found,
}: MatchRowProps): ReactNode {
  const { match } = entry;
  const asksForScore = useAsksForScore(entry);
  const isUnfinished = useLiveState(match) === "unfinished";
  const asksToFinish = useCanEdit() && isUnfinished;
  const videos = useRecordsUnder("video", match.id).length;
  const hasMemo = match.memo.trim() !== "";
  const marks = (videos > 0 || hasMemo || mark) && (
    <Row gap={6} marginLeft="auto" maxWidth="100%">
      {videos > 0 && <Mark icon={Video} label={t("matches.list.videos", { count: videos })} />}
      {hasMemo && <Mark icon={StickyNote} label={t("matches.list.memo")} />}
      <SyncBadge mark={mark} />
    </Row>
  );
  const action = asksToFinish ? (
    <JoinIn match={match} {...beside} />
  ) : (
    asksForScore && <EnterScore entry={entry} {...beside} />
  );
  return (
    <ResultRow {...{ entry, when, place, marks, action }}>
      {found ? (
        <Text variant="note" numberOfLines={2}>
          {found}
        </Text>
      ) : null}
    </ResultRow>
  );
});
