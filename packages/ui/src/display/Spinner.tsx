import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useColors, useLabels } from "../theme/context";
import type { ColorName } from "../theme/palette";

export function Spinner({
  color = "accent",
  large = false,
}: {
  color?: ColorName;
  large?: boolean;
}): ReactNode {
  return (
    <ActivityIndicator
      aria-label={useLabels().loading}
      size={large ? "large" : "small"}
      color={useColors()[color]}
    />
  );
}
