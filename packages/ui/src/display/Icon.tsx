import { type ComponentType, memo, type ReactNode } from "react";
import { useColors } from "../theme/context";
import type { ColorName } from "../theme/palette";

/** The default export of any `lucide-react-native/icons/<name>`. */
export type Glyph = ComponentType<{ size?: number; color?: string; "aria-hidden"?: boolean }>;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({ icon: Shape, size = 20, color = "muted" }: IconProps): ReactNode {
  return <Shape size={size} color={useColors()[color]} aria-hidden />;
});
