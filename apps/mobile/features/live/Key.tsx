import { type ColorName, type Glyph, Icon, Tappable, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { press, type Spot } from "./press";

const looks = {
  blue: { fill: "accent", text: "on-accent", edge: "accent" },
  dark: { fill: "color", text: "background", edge: "color" },
  plain: { fill: "background", text: "color", edge: "outline" },
} satisfies Record<string, Record<string, ColorName>>;

interface KeyProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof looks;
  icon?: Glyph;
  /** The label is then only read aloud. */
  iconOnly?: boolean;
  grows?: boolean;
  /** A key of the strip, unless it says otherwise. */
  spot?: Spot;
  size?: 14 | 16 | 20;
}

/** A button of the live screen: solid colours for sunlight, a buzz, and no bounce. */
export function Key({
  label,
  onPress,
  look = "plain",
  icon,
  iconOnly = false,
  grows = false,
  spot = { row: "strip" },
  size = 14,
}: KeyProps): ReactNode {
  const { fill, text, edge } = looks[look];
  return (
    <Tappable
      aria-label={label}
      onPress={() => press(spot, onPress)}
      {...(grows && { flex: 1 })}
      flexDirection="row"
      alignItems="center"
      gap={6}
      paddingHorizontal={grows ? "xs" : 10}
      borderRadius={spot.row === "main" ? "lg" : "md"}
      borderWidth={1.5}
      borderColor={edge}
      backgroundColor={fill}
    >
      {icon && <Icon icon={icon} size={size + 4} color={text} />}
      {!iconOnly && (
        <Text
          fontSize={size}
          lineHeight={1.15}
          fontWeight="700"
          color={text}
          textAlign="center"
          flexShrink={1}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
      )}
    </Tappable>
  );
}
