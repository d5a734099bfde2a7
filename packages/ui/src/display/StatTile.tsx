import { isWeb } from "@tamagui/core";
import type { ReactNode } from "react";
import { Tappable } from "../controls/Tappable";
import { Card } from "../layout/Card";
import { Column } from "../layout/stacks";
import type { ColorName } from "../theme/palette";
import { readAsOne } from "./screenReader";
import { Text } from "./Text";

interface StatTileProps {
  value: string | number;
  label: string;
  color?: ColorName;
  onNavy?: boolean;
  onPress?: () => void;
}

const tile = {
  flexGrow: 1,
  flexBasis: isWeb ? 0 : "auto",
  minWidth: isWeb ? "min-content" : 56,
  alignItems: "center",
  flexDirection: "column-reverse",
  justifyContent: "flex-end",
  gap: 2,
  paddingHorizontal: "xs",
  paddingVertical: "sm",
} as const;

/** Read as "label: value", which is also how tests find it. */
export function StatTile({ value, label, color, onNavy = false, onPress }: StatTileProps): ReactNode {
  const name = `${label}: ${value}`;
  const content = (
    <>
      <Text variant="caption" color={onNavy ? "on-navy-muted" : "muted"} textAlign="center" maxWidth="100%">
        {label}
      </Text>
      <Text
        variant="figure"
        tabular
        unbroken
        marginHorizontal={2}
        color={color ?? (onNavy ? "on-navy" : "color")}
      >
        {value}
      </Text>
    </>
  );
  return onPress ? (
    <Tappable {...tile} aria-label={name} onPress={onPress} borderRadius="md">
      {content}
    </Tappable>
  ) : (
    <Column {...tile} {...readAsOne} role="group" aria-label={name}>
      {content}
    </Column>
  );
}

/** Three or four StatTiles side by side. */
export function StatStrip({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card flexDirection="row" flexWrap="wrap" gap={0} padding={6}>
      {children}
    </Card>
  );
}
