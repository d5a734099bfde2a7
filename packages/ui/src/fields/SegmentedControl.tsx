import type { ReactNode } from "react";
import { Tappable } from "../controls/Tappable";
import { Text } from "../display/Text";
import { Row } from "../layout/stacks";
import { Field, type FieldProps } from "./Field";

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line in a Select; the accessible name of an abbreviated segment. */
  description?: string;
}

export interface ChoiceProps<Value> extends FieldProps {
  value: Value;
  onChange: (value: Value) => void;
  options: readonly Option<Value>[];
}

export interface SegmentsProps<Value> extends ChoiceProps<Value> {
  /** Sets long labels in a grid, where one row would wrap unevenly. */
  columns?: number;
}

export function SegmentedControl<Value>({
  value,
  onChange,
  options,
  columns,
  ...field
}: SegmentsProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <Row
        role="radiogroup"
        aria-label={field.label}
        flexWrap="wrap"
        alignItems="stretch"
        borderRadius="md"
        backgroundColor="track"
      >
        {options.map((option) => {
          const checked = option.value === value;
          return (
            <Tappable
              key={String(option.value)}
              role="radio"
              aria-checked={checked}
              aria-label={option.description ?? option.label}
              disabled={field.disabled}
              onPress={() => onChange(option.value)}
              flexGrow={1}
              {...(columns && { flexBasis: `${100 / columns}%` })}
              maxWidth="100%"
              paddingHorizontal={5}
              borderWidth={1}
              borderColor={checked ? "outline" : "transparent"}
              borderRadius="md"
              backgroundColor={checked ? "raised" : "transparent"}
            >
              <Text variant="label" fontSize={13} color={checked ? "color" : "muted"} textAlign="center">
                {option.label}
              </Text>
            </Tappable>
          );
        })}
      </Row>
    </Field>
  );
}
