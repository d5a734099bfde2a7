import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { Tappable } from "../controls/Tappable";
import { Icon } from "../display/Icon";
import { Text } from "../display/Text";
import { TOUCH_SIZE } from "../theme/config";

interface FilterPillProps {
  label: string;
  /** What is chosen. */
  text: string | undefined;
  isOn: boolean;
  onPress: () => void;
}

/** Opens a filter's choices. It is named "label: chosen text". */
export function FilterPill({ label, text, isOn, onPress }: FilterPillProps): ReactNode {
  const color = isOn ? "accent-text" : "color";
  return (
    <Tappable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      flexGrow={1}
      flexDirection="row"
      alignItems="center"
      gap={2}
      maxWidth="100%"
      paddingLeft={10}
      paddingRight={6}
      borderRadius={TOUCH_SIZE / 2}
      borderWidth={1}
      borderColor={isOn ? "accent" : "border"}
      backgroundColor={isOn ? "accent-tint" : "surface"}
    >
      <Text variant="label" fontSize={13} color={color} flexShrink={1} numberOfLines={1}>
        {isOn ? text : label}
      </Text>
      <Icon icon={ChevronDown} size={16} color={color} />
    </Tappable>
  );
}
