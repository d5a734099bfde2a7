import { Chip, Field, type Glyph, Row } from "@ysr/ui";
import type { ReactNode } from "react";

interface ChipChoiceProps {
  label: string;
  error?: string | undefined;
  value: string;
  options: readonly { value: string; label: string; icon?: Glyph | undefined }[];
  onChange: (value: string) => void;
}

/** One of many short options, all in sight. */
export function ChipChoice({ label, error, value, options, onChange }: ChipChoiceProps): ReactNode {
  return (
    <Field label={label} error={error}>
      <Row role="radiogroup" aria-label={label} gap="sm" flexWrap="wrap">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          >
            {option.label}
          </Chip>
        ))}
      </Row>
    </Field>
  );
}
