import type { LiveLog } from "@ysr/rules";
import { type ColorName, Row, Tappable, Text } from "@ysr/ui";
import { createContext, memo, type ReactNode, use } from "react";
import { useTick } from "../common/useTick";
import { press, type Spot } from "./press";
import { minutesToday } from "./useBench";
import type { Child } from "./useSquad";

const looks = {
  on: { fill: "success-tint", edge: "success", text: "color" },
  off: { fill: "surface", edge: "outline", text: "color" },
  chosen: { fill: "accent", edge: "accent", text: "on-accent" },
} satisfies Record<string, Record<string, ColorName>>;

const line = { lineHeight: 1.2, maxFontSizeMultiplier: 1.2 } as const;

/** Only the minutes read the log, so a tap draws no tile but those that it changes. */
export const LogContext = createContext<LiveLog | null>(null);

function Minutes({ child }: { child: Child }): ReactNode {
  const log = use(LogContext);
  return `${useTick((now) => (log ? minutesToday(child, log, now) : 0))}′`;
}

interface ChildTileProps extends Required<Spot> {
  child: Child;
  look: keyof typeof looks;
  isChecked: boolean;
  isRoomy: boolean;
  /** Shown in place of the minutes. */
  mark?: string | undefined;
  onTap: (playerId: string) => void;
}

export const ChildTile = memo(function ChildTile({
  child,
  look,
  isChecked,
  isRoomy,
  mark,
  row,
  place,
  onTap,
}: ChildTileProps): ReactNode {
  const { fill, edge, text } = looks[look];
  const edgeWidth = look === "off" ? 1 : 2;
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => press({ row, place }, () => onTap(child.player.id))}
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
          {mark ?? <Minutes child={child} />}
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
});
