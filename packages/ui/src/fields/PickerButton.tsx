import type { ReactNode } from "react";
import { Tappable } from "../controls/Tappable";
import { type Glyph, Icon } from "../display/Icon";
import { Text } from "../display/Text";
import { boxState, boxStyle, Field, type FieldProps } from "./Field";

interface PickerButtonProps extends FieldProps {
  text: string | undefined;
  placeholder?: string;
  icon: Glyph;
  onPress: () => void;
}

/** Looks like an input and opens a picker. It is named "label: chosen text". */
export function PickerButton({ text, placeholder, icon, onPress, ...field }: PickerButtonProps): ReactNode {
  const shown = text ?? placeholder;
  return (
    <Field {...field}>
      <Tappable
        {...boxStyle}
        aria-label={shown ? `${field.label}: ${shown}` : field.label}
        disabled={field.disabled}
        onPress={onPress}
        borderColor={boxState(field.error).borderColor}
        minHeight={field.hideLabel ? 44 : 46}
        gap={2}
        paddingLeft={field.hideLabel ? 10 : "md"}
        paddingRight={field.hideLabel ? 6 : 10}
      >
        <Text
          flex={1}
          numberOfLines={1}
          variant={field.hideLabel ? "label" : "body"}
          color={text === undefined ? "muted" : "color"}
        >
          {shown}
        </Text>
        <Icon icon={icon} size={18} />
      </Tappable>
    </Field>
  );
}
