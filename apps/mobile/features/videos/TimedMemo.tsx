import { type MemoEntry, memoEntries, type MemoPart, type VideoLink } from "@ysr/rules";
import { Chip, Column, Row, Text } from "@ysr/ui";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { play } from "../results/play";

interface TimedMemoProps {
  memo: string;
  urlAt: VideoLink["urlAt"];
  /** Draws a button at the end of each time's row. */
  action: (entry: MemoEntry, seconds: number) => ReactNode;
}

function Part({ part: { text, seconds }, urlAt }: { part: MemoPart; urlAt: VideoLink["urlAt"] }): ReactNode {
  if (seconds === null || !urlAt) {
    return (
      <Text variant={seconds === null ? "small" : "label"} flexShrink={seconds === null ? 1 : 0}>
        {text.trim()}
      </Text>
    );
  }
  return (
    <Chip
      icon={Play}
      borderColor="outline"
      backgroundColor="background"
      aria-label={t("videos.playFrom", { time: text })}
      onPress={() => play(urlAt(seconds))}
    >
      {text}
    </Chip>
  );
}

/** A link's memo, with a row for each time. Where the site takes a start time, the time is a button. */
export function TimedMemo({ memo, urlAt, action }: TimedMemoProps): ReactNode {
  return (
    <Column gap="sm" paddingTop="xs">
      {memoEntries(memo).map((entry, row) => (
        <Row key={`${row} ${entry.seconds}`} minHeight={13}>
          <Row flex={1} columnGap="sm" rowGap="xs" flexWrap={entry.parts.length > 2 ? "wrap" : "nowrap"}>
            {entry.parts.map((part, place) => (
              <Part key={`${place} ${part.text}`} part={part} urlAt={urlAt} />
            ))}
          </Row>
          {entry.seconds !== null && action(entry, entry.seconds)}
        </Row>
      ))}
    </Column>
  );
}
