import type { ReactNode } from "react";
import { Text } from "../display/Text";
import type { Option } from "../fields/SegmentedControl";
import { Row } from "../layout/stacks";
import { Tappable } from "./Tappable";

interface ViewTabsProps<Value> {
  label: string;
  value: Value;
  options: readonly Option<Value>[];
  onChange: (value: Value) => void;
}

/** Underlined choices of what a screen shows. They are radios, so that only the tab bar is read as tabs. */
export function ViewTabs<Value>({ label, value, options, onChange }: ViewTabsProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} alignItems="stretch" borderBottomWidth={1} borderColor="border">
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={checked}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            flex={1}
            marginBottom={-1}
            borderBottomWidth={3}
            borderColor={checked ? "accent" : "transparent"}
          >
            <Text variant="strong" color={checked ? "accent-text" : "muted"} textAlign="center">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}
