import { type Problem, readNumber } from "@ysr/rules";
import { Stepper, TextField } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";

interface NumberProps<Value> {
  label: string;
  value: Value;
  problem: Problem | undefined;
  onChange: (value: Value) => void;
}

interface Typed {
  label: string;
  value: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

/** Shows the text as it was typed for as long as it means the value. */
function useTyped<Value extends number | null>(
  { label, value, problem, onChange }: NumberProps<Value>,
  read: (text: string) => Value,
): Typed {
  const [typed, setTyped] = useState<string>();
  const plain = value === null || Number.isNaN(value) ? "" : String(value);
  return {
    label,
    value: typed !== undefined && Object.is(read(typed), value) ? typed : plain,
    error: problem && t(`problems.${problem}`),
    onChange(text) {
      setTyped(text);
      onChange(read(text));
    },
  };
}

export function CountStepper(props: NumberProps<number>): ReactNode {
  return <Stepper {...useTyped(props, (text) => readNumber(text) ?? 0)} />;
}

export function MinuteField(props: NumberProps<number | null> & { placeholder?: string }): ReactNode {
  const typed = useTyped(props, readNumber);
  return <TextField {...typed} inputMode="numeric" selectTextOnFocus placeholder={props.placeholder} />;
}
