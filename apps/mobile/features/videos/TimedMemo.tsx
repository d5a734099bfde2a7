import { type MemoPart, splitAtTimes, type VideoLink } from "@ysr/rules";
import { Chip, Column, Row, Text } from "@ysr/ui";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { play } from "./play";

type UrlAt = NonNullable<VideoLink["urlAt"]>;

function Part({ part: { text, seconds }, urlAt }: { part: MemoPart; urlAt: UrlAt }): ReactNode {
  if (seconds === null) {
    return (
      <Text variant="small" flexShrink={1}>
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

function Line({ line, urlAt }: { line: string; urlAt: UrlAt }): ReactNode {
  const parts = splitAtTimes(line).filter(({ text }) => text.trim() !== "");
  return (
    <Row columnGap="sm" rowGap="xs" minHeight={13} flexWrap={parts.length > 2 ? "wrap" : "nowrap"}>
      {parts.map((part, place) => (
        <Part key={`${place} ${part.text}`} part={part} urlAt={urlAt} />
      ))}
    </Row>
  );
}

/** A link's memo. Where the site takes a start time, each time in it is a button. */
export function TimedMemo({ memo, urlAt }: { memo: string; urlAt: VideoLink["urlAt"] }): ReactNode {
  if (!urlAt) return <Text variant="small">{memo}</Text>;
  return (
    <Column gap="sm" paddingTop="xs">
      {memo.split("\n").map((line, place) => (
        <Line key={`${place} ${line}`} line={line} urlAt={urlAt} />
      ))}
    </Column>
  );
}
