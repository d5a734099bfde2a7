import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ComponentRef, type ReactNode, type Ref, useId, useState } from "react";
import type { TextInput, TextInputProps } from "react-native";
import { IconButton } from "../controls/IconButton";
import { type Glyph, Icon } from "../display/Icon";
import { Text } from "../display/Text";
import { Column } from "../layout/stacks";
import { useColors, useLabels } from "../theme/context";
import { boxState, Field, type FieldProps, InputBox, inputStyle } from "./Field";
import { Input } from "./Input";

export type InputRef = Ref<ComponentRef<typeof TextInput>>;

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, "onChange" | "onChangeText" | "style" | keyof FieldProps> {
  value: string;
  onChange: (text: string) => void;
  password?: boolean;
  /** Shows "used / limit" in code points. Longer text is marked, never cut. */
  counter?: number;
  icon?: Glyph;
  trailing?: ReactNode;
  ref?: InputRef;
}

const multilineStyle = { minHeight: 112, paddingVertical: 11, textAlignVertical: "top" } as const;

function Counter({ text, limit }: { text: string; limit: number }): ReactNode {
  const used = Array.from(text).length;
  return (
    <Text variant="caption" tabular color={used > limit ? "danger" : "muted"}>{`${used} / ${limit}`}</Text>
  );
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  disabled,
  onChange,
  password,
  counter,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const labels = useLabels();
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const aside = counter === undefined ? null : <Counter text={input.value} limit={counter} />;
  return (
    <Field {...{ label, hideLabel, hint, error, messageId, aside }}>
      <InputBox {...boxState(error, focused)} backgroundColor={disabled ? "track" : "background"}>
        {icon && (
          <Column marginLeft="md" marginRight={-4}>
            <Icon icon={icon} size={18} />
          </Column>
        )}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? messageId : undefined}
          readOnly={disabled}
          placeholderTextColor={colors.muted}
          secureTextEntry={password && !revealed}
          {...(password && { autoCapitalize: "none", autoCorrect: false })}
          // A box that scrolls by itself keeps the screen from following the caret on iOS.
          {...(input.multiline && { scrollEnabled: false })}
          style={[inputStyle(colors), input.multiline && multilineStyle]}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {password && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={revealed ? labels.hidePassword : labels.showPassword}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </InputBox>
    </Field>
  );
}

export function SearchField(props: TextFieldProps): ReactNode {
  const labels = useLabels();
  const clear = props.value !== "" && (
    <IconButton icon={X} label={labels.clear} onPress={() => props.onChange("")} />
  );
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={clear}
      {...props}
    />
  );
}
