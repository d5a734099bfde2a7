import { type ReactNode, useId, useState } from "react";
import { fontFamily, TOUCH_SIZE } from "../theme/config";
import { useColors } from "../theme/context";
import { boxState, Field, InputBox } from "./Field";
import type { WallClockFieldProps } from "./wallClock";

const plain = {
  flex: 1,
  minWidth: 0,
  height: TOUCH_SIZE,
  padding: "0 8px 0 13px",
  border: 0,
  background: "none",
  fontFamily,
  fontSize: 16,
  fontWeight: 500,
};

export function WallClockField({
  mode,
  value,
  onChange,
  optional,
  ...field
}: WallClockFieldProps): ReactNode {
  const { color } = useColors();
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...field} messageId={messageId}>
      <InputBox {...boxState(field.error, focused)}>
        <input
          type={mode}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          aria-describedby={field.error || field.hint ? messageId : undefined}
          aria-required={!optional}
          // Without a last date, browsers take six digits for the year.
          max={mode === "date" ? "9999-12-31" : undefined}
          disabled={field.disabled}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...plain, color }}
        />
      </InputBox>
    </Field>
  );
}
