import { isProblem } from "@ysr/rules";
import {
  DateField,
  type DateFieldProps,
  SegmentedControl,
  type SegmentsProps,
  Select,
  type SelectProps,
  Stepper,
  type StepperProps,
  SwitchRow,
  type SwitchRowProps,
  TextField,
  type TextFieldProps,
  TimeField,
} from "@ysr/ui";
import type { ReactNode } from "react";
import {
  type Control,
  type FieldError,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  useController,
} from "react-hook-form";
import { t } from "@/locales";

/** Schemas report a problem's key. An error set with the type "worded" is shown as it is. */
function problemText(error: Partial<FieldError> | undefined): string | undefined {
  if (!error) return undefined;
  const { message = "", type } = error;
  if (isProblem(message)) return t(`problems.${message}`);
  return type === "worded" ? message : t("problems.invalid");
}

interface Binding<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  /** Runs after the user has changed the value. */
  onChanged?: (value: FieldPathValue<Values, Name>) => void;
}

type Unbound<Props> = Omit<Props, "value" | "onChange">;

interface Bound<Value> {
  value: Value;
  onChange: (value: unknown) => void;
  error: string | undefined;
}

function useBinding<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
  onChanged: ((value: FieldPathValue<Values, Name>) => void) | undefined,
): [Bound<FieldPathValue<Values, Name>>, { ref: RefCallBack; onBlur: () => void }] {
  const { field, fieldState } = useController({ control, name });
  function onChange(value: unknown): void {
    field.onChange(value);
    onChanged?.(value as FieldPathValue<Values, Name>);
  }
  return [
    { value: field.value, onChange, error: problemText(fieldState.error) },
    { ref: field.ref, onBlur: field.onBlur },
  ];
}

export function FormText<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  onChanged,
  ...props
}: Binding<Values, Name, Output> & Unbound<TextFieldProps>): ReactNode {
  const [bound, input] = useBinding(control, name, onChanged);
  return <TextField {...bound} {...input} value={String(bound.value ?? "")} {...props} />;
}

export function FormStepper<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  onChanged,
  ...props
}: Binding<Values, Name, Output> & Unbound<StepperProps>): ReactNode {
  const [bound, input] = useBinding(control, name, onChanged);
  return <Stepper {...bound} {...input} value={String(bound.value ?? "")} {...props} />;
}

export function FormSelect<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  onChanged,
  ...props
}: Binding<Values, Name, Output> & Unbound<SelectProps<FieldPathValue<Values, Name>>>): ReactNode {
  const [bound] = useBinding(control, name, onChanged);
  return <Select {...bound} {...props} />;
}

export function FormSegments<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  onChanged,
  ...props
}: Binding<Values, Name, Output> & Unbound<SegmentsProps<FieldPathValue<Values, Name>>>): ReactNode {
  const [bound] = useBinding(control, name, onChanged);
  return <SegmentedControl {...bound} {...props} />;
}

export function FormSwitch<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  onChanged,
  ...props
}: Binding<Values, Name, Output> & Unbound<SwitchRowProps>): ReactNode {
  const [bound] = useBinding(control, name, onChanged);
  return <SwitchRow {...bound} value={Boolean(bound.value)} {...props} />;
}

export function FormDate<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  onChanged,
  ...props
}: Binding<Values, Name, Output> & Unbound<DateFieldProps>): ReactNode {
  const [bound] = useBinding(control, name, onChanged);
  return <DateField {...bound} value={bound.value ?? ""} {...props} />;
}

export function FormTime<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  onChanged,
  ...props
}: Binding<Values, Name, Output> & Unbound<DateFieldProps>): ReactNode {
  const [bound] = useBinding(control, name, onChanged);
  return <TimeField {...bound} value={bound.value ?? ""} {...props} />;
}
