import type { ReactNode } from "react";
import { type Glyph, Icon } from "../display/Icon";
import { Text } from "../display/Text";
import { TOUCH_SIZE } from "../theme/config";
import { Tappable, type TappableProps } from "./Tappable";

interface ChipProps extends Omit<TappableProps, "children"> {
  children: string;
  selected?: boolean;
  icon?: Glyph;
}

/** A suggestion or a toggle. For a label that cannot be pressed, use Badge. */
export function Chip({ children, selected, icon, ...props }: ChipProps): ReactNode {
  const color = selected ? "accent-text" : "color";
  return (
    <Tappable
      aria-label={children}
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      flexDirection="row"
      alignItems="center"
      gap={6}
      maxWidth="100%"
      paddingHorizontal="md"
      paddingVertical={6}
      borderRadius={TOUCH_SIZE / 2}
      borderWidth={1}
      borderColor={selected ? "accent" : "border"}
      backgroundColor={selected ? "accent-tint" : "surface"}
      {...props}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="label" color={color} flexShrink={1}>
        {children}
      </Text>
    </Tappable>
  );
}
