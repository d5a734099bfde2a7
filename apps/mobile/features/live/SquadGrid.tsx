import { Column, Row, Text } from "@ysr/ui";
import { type ReactNode, useCallback, useLayoutEffect, useRef } from "react";
import { t } from "@/locales";
import { ChildTile } from "./ChildTile";
import type { Recording } from "./useRecording";
import type { Child } from "./useSquad";

const COLUMNS = 4;

interface GridProps {
  live: Recording;
  isRoomy: boolean;
}

interface GroupProps extends GridProps {
  row: "pitch" | "bench";
  title: string;
  hint: "pick" | "taker" | "on" | "off" | "minutes" | "fewest";
  members: readonly Child[];
}

function Group({ live, isRoomy, row, title, hint, members }: GroupProps): ReactNode {
  const { log, phase, onPitch, chosen, prompt } = live;
  const asks = hint !== "minutes" && hint !== "fewest";
  // The tiles keep one function, or each tap would draw them all again.
  const tapChild = useRef(live.tapChild);
  useLayoutEffect(() => {
    tapChild.current = live.tapChild;
  });
  const onTap = useCallback((id: string) => tapChild.current(id), []);
  const gap = isRoomy ? 6 : 3;
  const lines = Math.ceil(members.length / COLUMNS);

  function tileAt(place: number): ReactNode {
    const child = members[place];
    if (!child) return <Column key={place} flex={1} paddingHorizontal={isRoomy ? 8 : 6} />;
    const { id } = child.player;
    const isOn = onPitch.includes(id);
    const isChosen = chosen.includes(id) || (prompt.for === "assist" && prompt.scorerId === id);
    const kicks = log.kicks.filter(({ playerId }) => playerId === id);
    return (
      <ChildTile
        key={place}
        {...{ child, isRoomy, row, place, onTap }}
        look={isChosen ? "chosen" : isOn ? "on" : "off"}
        isChecked={phase === "before" ? isOn : isChosen}
        mark={phase === "shootOut" ? kicks.map(({ scored }) => (scored ? "✓" : "✕")).join("") : undefined}
      />
    );
  }
  return (
    <Column
      role="group"
      aria-label={title}
      flexGrow={lines}
      maxHeight={24 + lines * (isRoomy ? 92 : 68)}
      gap={gap}
    >
      <Row gap="sm" justifyContent="space-between" paddingHorizontal={2}>
        <Text variant={isRoomy ? "label" : "tag"} fontWeight="700" maxFontSizeMultiplier={1.2}>
          {`${title} · ${phase === "before" ? onPitch.length : members.length}`}
        </Text>
        <Text
          variant="tag"
          color={asks ? "accent-text" : "muted"}
          flexShrink={1}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {t(`live.hints.${hint}`)}
        </Text>
      </Row>
      {Array.from({ length: lines }, (_, line) => (
        <Row key={line} flexGrow={1} alignItems="stretch" gap={gap}>
          {Array.from({ length: COLUMNS }, (__, column) => tileAt(line * COLUMNS + column))}
        </Row>
      ))}
    </Column>
  );
}

/** Who is on, and the bench with the fewest minutes today first. Before kick-off nobody moves while starters are picked. */
export function SquadGrid(props: GridProps): ReactNode {
  const { phase, squad, everyone, onPitch, chosen, kicker } = props.live;
  const playing = onPitch.flatMap((id) => squad.children.find(({ player }) => player.id === id) ?? []);

  if (phase === "before") {
    return <Group {...props} row="pitch" title={t("live.starters")} hint="pick" members={everyone} />;
  }
  if (phase === "shootOut") {
    const takers = playing.length > 0 ? playing : everyone;
    return (
      kicker === "for" && (
        <Group {...props} row="pitch" title={t("live.takers")} hint="taker" members={takers} />
      )
    );
  }
  const from = chosen[0] && (onPitch.includes(chosen[0]) ? "pitch" : "bench");
  const bench = everyone.filter((child) => !playing.includes(child));
  return (
    <>
      {playing.length > 0 && (
        <Group
          {...props}
          row="pitch"
          title={t("live.onPitch")}
          hint={from === "bench" ? "off" : "minutes"}
          members={playing}
        />
      )}
      {bench.length > 0 && (
        <Group
          {...props}
          row="bench"
          title={t("live.bench")}
          hint={from === "pitch" ? "on" : "fewest"}
          members={bench}
        />
      )}
    </>
  );
}
