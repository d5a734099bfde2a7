import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { type Glyph, Icon } from "../display/Icon";
import type { ColorName } from "../theme/palette";
import { Tappable, type TappableProps } from "./Tappable";

const looks = {
  plain: { fill: "transparent", text: "color" },
  filled: { fill: "track", text: "color" },
  accent: { fill: "accent-tint", text: "accent-text" },
  danger: { fill: "danger-tint", text: "danger" },
  navy: { fill: "navy-tint", text: "on-navy" },
} satisfies Record<string, { fill: ColorName | "transparent"; text: ColorName }>;

export interface IconButtonProps extends Omit<TappableProps, "children"> {
  icon: Glyph;
  label: string;
  variant?: keyof typeof looks;
}

export function IconButton({ icon, label, variant = "plain", ...props }: IconButtonProps): ReactNode {
  const { fill, text } = looks[variant];
  return (
    <Tappable aria-label={label} alignItems="center" borderRadius="full" backgroundColor={fill} {...props}>
      <Icon icon={icon} color={text} />
    </Tappable>
  );
}

interface FabProps {
  label: string;
  onPress: () => void;
  icon?: Glyph;
}

/** Goes in a Screen's `fab`. */
export function Fab({ label, onPress, icon = Plus }: FabProps): ReactNode {
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      position="absolute"
      right="lg"
      bottom="lg"
      width={56}
      height={56}
      alignItems="center"
      borderRadius="full"
      backgroundColor="accent"
      boxShadow="0 4px 12px rgba(0,0,0,0.3)"
    >
      <Icon icon={icon} size={26} color="on-accent" />
    </Tappable>
  );
}
