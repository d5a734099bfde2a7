import type { LiveLog } from "@ysr/rules";
import { type ColorName, Row, Tappable, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { press, type Spot } from "./press";
import { minutesToday } from "./useBench";
import type { Child } from "./useSquad";
import { useTick } from "./useTick";

const looks = {
  on: { fill: "success-tint", edge: "success", text: "color" },
  off: { fill: "surface", edge: "outline", text: "color" },
  chosen: { fill: "accent", edge: "accent", text: "on-accent" },
} satisfies Record<string, Record<string, ColorName>>;

const line = { lineHeight: 1.2, maxFontSizeMultiplier: 1.2 } as const;

function Minutes({ child, log }: { child: Child; log: LiveLog }): ReactNode {
  return `${useTick((now) => minutesToday(child, log, now))}′`;
}

interface ChildTileProps {
  child: Child;
  log: LiveLog;
  look: keyof typeof looks;
  isChecked: boolean;
  isRoomy: boolean;
  /** Shown in place of the minutes. */
  mark?: string | undefined;
  spot: Spot;
  onPress: () => void;
}

export function ChildTile({
  child,
  log,
  look,
  isChecked,
  isRoomy,
  mark,
  spot,
  onPress,
}: ChildTileProps): ReactNode {
  const { fill, edge, text } = looks[look];
  const edgeWidth = look === "off" ? 1 : 2;
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => press(spot, onPress)}
      flex={1}
      gap={isRoomy ? "xs" : 0}
      paddingHorizontal={(isRoomy ? 8 : 6) - edgeWidth}
      borderRadius="md"
      borderWidth={edgeWidth}
      borderColor={edge}
      backgroundColor={fill}
    >
      <Row justifyContent="space-between" alignItems="baseline">
        <Text {...line} fontSize={isRoomy ? 23 : 16} fontWeight="700" color={text}>
          {child.player.number}
        </Text>
        <Text {...line} fontSize={isRoomy ? 14 : 13} fontWeight="600" color={text} tabular>
          {mark ?? <Minutes child={child} log={log} />}
        </Text>
      </Row>
      <Text
        {...line}
        fontSize={isRoomy ? 14 : 13}
        fontWeight="700"
        color={text}
        textAlign="left"
        numberOfLines={1}
      >
        {child.shortName}
      </Text>
    </Tappable>
  );
}
