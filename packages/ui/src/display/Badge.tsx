import type { ReactNode } from "react";
import { Row, type StackProps } from "../layout/stacks";
import { type Tone, tones } from "../theme/tones";
import { type Glyph, Icon } from "./Icon";
import { Text } from "./Text";

interface BadgeProps extends Omit<StackProps, "children"> {
  children: string;
  /** "navy" is for a badge on a navy card. */
  tone?: Tone;
  icon?: Glyph;
}

export function Badge({ children, tone = "neutral", icon, ...props }: BadgeProps): ReactNode {
  const { text, tint } = tones[tone];
  return (
    <Row
      gap="xs"
      justifyContent="center"
      minWidth={26}
      maxWidth="100%"
      paddingHorizontal={7}
      paddingVertical={3}
      borderRadius="sm"
      backgroundColor={tint}
      {...props}
    >
      {icon && <Icon icon={icon} size={13} color={text} />}
      <Text variant="tag" color={text} flexShrink={1}>
        {children}
      </Text>
    </Row>
  );
}

interface AvatarProps {
  /** An initial or a short number. */
  text?: string;
  icon?: Glyph;
  size?: number;
  tone?: Tone;
}

export function Avatar({ text, icon, size = 40, tone = "accent" }: AvatarProps): ReactNode {
  const { text: color, tint } = tones[tone];
  return (
    <Row width={size} height={size} justifyContent="center" borderRadius="full" backgroundColor={tint}>
      {icon ? (
        <Icon icon={icon} size={size / 2} color={color} />
      ) : (
        <Text fontSize={size * 0.4} fontWeight="700" color={color} maxFontSizeMultiplier={1.2}>
          {text}
        </Text>
      )}
    </Row>
  );
}
