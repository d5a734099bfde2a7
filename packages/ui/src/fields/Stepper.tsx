import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useId, useState } from "react";
import { IconButton } from "../controls/IconButton";
import { boldFont } from "../theme/config";
import { useColors, useLabels } from "../theme/context";
import { boxState, Field, type FieldProps, InputBox, inputStyle } from "./Field";
import { Input } from "./Input";
import type { InputRef } from "./TextField";

export interface StepperProps extends FieldProps {
  /** As typed: it may be empty, or not a number at all. */
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  /** Runs after a press of plus or minus, and not after typing. */
  onStep?: () => void;
  min?: number;
  max?: number;
  step?: number;
  size?: "large" | "compact";
  /** The accessible name, where the visible label is not enough. */
  "aria-label"?: string;
  placeholder?: string;
  ref?: InputRef;
}

/** From empty, minus gives the least value and plus one step above zero. */
export function Stepper({
  value,
  onChange,
  onBlur,
  onStep,
  min = 0,
  max = 99,
  step = 1,
  size = "compact",
  placeholder,
  "aria-label": ariaLabel,
  ref,
  ...field
}: StepperProps): ReactNode {
  const colors = useColors();
  const labels = useLabels();
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  const name = ariaLabel ?? field.label;
  const large = size === "large";
  const current = Number.parseInt(value.normalize("NFKC"), 10);
  function move(by: number): void {
    onChange(String(Math.min(max, Math.max(min, (current || 0) + by))));
    onStep?.();
  }
  const button = { borderRadius: 8, alignSelf: "stretch" } as const;
  return (
    <Field {...field} messageId={messageId}>
      <InputBox {...boxState(field.error, focused)} minWidth={122}>
        <IconButton
          {...button}
          variant="filled"
          icon={Minus}
          label={labels.decrease(name)}
          disabled={field.disabled || current <= min}
          onPress={() => move(-step)}
        />
        <Input
          ref={ref}
          aria-label={name}
          aria-invalid={Boolean(field.error)}
          aria-describedby={field.error || field.hint ? messageId : undefined}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          readOnly={field.disabled}
          inputMode="numeric"
          selectTextOnFocus
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={1.2}
          style={[
            inputStyle(colors),
            {
              ...boldFont,
              width: 0,
              paddingHorizontal: 0,
              textAlign: "center",
              fontSize: large ? 30 : 18,
              minHeight: large ? 62 : 44,
            },
          ]}
        />
        <IconButton
          {...button}
          variant="accent"
          icon={Plus}
          label={labels.increase(name)}
          disabled={field.disabled || current >= max}
          onPress={() => move(step)}
        />
      </InputBox>
    </Field>
  );
}
