import type { ReactNode } from "react";
import { type Glyph, Icon } from "../display/Icon";
import { Spinner } from "../display/Spinner";
import { Text } from "../display/Text";
import type { ColorName } from "../theme/palette";
import { Tappable, type TappableProps } from "./Tappable";

export type ButtonVariant = "primary" | "secondary" | "outline" | "ghost" | "danger";

const looks: Record<ButtonVariant, { fill: ColorName | "transparent"; text: ColorName }> = {
  primary: { fill: "accent", text: "on-accent" },
  secondary: { fill: "accent-tint", text: "accent-text" },
  outline: { fill: "transparent", text: "color" },
  ghost: { fill: "transparent", text: "accent-text" },
  danger: { fill: "danger-tint", text: "danger" },
};

export interface ButtonProps extends Omit<TappableProps, "children"> {
  children: string;
  variant?: ButtonVariant;
  icon?: Glyph;
  loading?: boolean;
  compact?: boolean;
}

export function Button({
  children,
  variant = "primary",
  icon,
  loading = false,
  compact = false,
  disabled = false,
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const { fill, text } = looks[variant];
  return (
    <Tappable
      aria-label={children}
      aria-busy={loading}
      aria-disabled={disabled || loading}
      disabled={disabled}
      onPress={loading ? undefined : onPress}
      flexDirection="row"
      alignItems="center"
      gap="sm"
      maxWidth="100%"
      minHeight={compact ? 44 : 48}
      paddingHorizontal={compact ? "md" : "lg"}
      paddingVertical="sm"
      borderRadius="md"
      borderWidth={variant === "outline" ? 1 : 0}
      borderColor="outline"
      backgroundColor={fill}
      {...props}
    >
      {loading ? <Spinner color={text} /> : icon && <Icon icon={icon} size={18} color={text} />}
      <Text variant={compact ? "label" : "strong"} color={text} textAlign="center" flexShrink={1}>
        {children}
      </Text>
    </Tappable>
  );
}
