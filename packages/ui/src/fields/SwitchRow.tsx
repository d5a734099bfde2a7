import type { ReactNode } from "react";
import { Tappable } from "../controls/Tappable";
import { Text } from "../display/Text";
import { Column, Row } from "../layout/stacks";
import { Field, type FieldProps } from "./Field";

export interface SwitchRowProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so a thumb cannot miss it. */
export function SwitchRow({ label, hint, error, disabled, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <Field label={label} hideLabel error={error}>
      <Tappable
        role="switch"
        aria-label={label}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        flexDirection="row"
        alignItems="center"
        gap="md"
        borderRadius="md"
      >
        <Column flex={1} gap={2}>
          <Text variant="strong">{label}</Text>
          {hint ? (
            <Text variant="note" color="muted">
              {hint}
            </Text>
          ) : null}
        </Column>
        <Row
          width={50}
          padding={3}
          borderRadius="full"
          justifyContent={value ? "flex-end" : "flex-start"}
          backgroundColor={value ? "accent" : "outline"}
        >
          <Column width={24} height={24} borderRadius="full" backgroundColor="on-navy" />
        </Row>
      </Tappable>
    </Field>
  );
}
