import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { Button } from "../controls/Button";
import { Tappable } from "../controls/Tappable";
import { Icon } from "../display/Icon";
import { Text } from "../display/Text";
import { Column } from "../layout/stacks";
import { Sheet } from "../overlays/Sheet";
import { useLabels } from "../theme/context";
import { FilterPill } from "./FilterPill";
import { PickerButton } from "./PickerButton";
import type { ChoiceProps, Option } from "./SegmentedControl";
import { SearchField } from "./TextField";

const SEARCH_ABOVE = 12;
const PAGE_SIZE = 30;

const fold = (text: string): string => text.normalize("NFKC").toLowerCase().replaceAll(/\s+/g, " ").trim();

function OptionRow({
  option,
  checked,
  onPress,
}: {
  option: Option<unknown>;
  checked: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Tappable
      role="radio"
      aria-checked={checked}
      aria-label={option.label}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap="sm"
      minHeight={48}
      paddingHorizontal="md"
      paddingVertical="sm"
      borderRadius="md"
      backgroundColor={checked ? "accent-tint" : "transparent press:track"}
    >
      <Column flex={1}>
        <Text variant={checked ? "strong" : "body"} color={checked ? "accent-text" : "color"}>
          {option.label}
        </Text>
        {option.description ? (
          <Text variant="note" color="muted">
            {option.description}
          </Text>
        ) : null}
      </Column>
      {checked && <Icon icon={Check} color="accent-text" />}
    </Tappable>
  );
}

function OptionSheet<Value>({
  label,
  value,
  options,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactNode {
  const labels = useLabels();
  const [query, setQuery] = useState("");
  const [shown, setShown] = useState(PAGE_SIZE);
  const wanted = fold(query);
  const found = wanted ? options.filter((option) => fold(option.label).includes(wanted)) : options;
  const search = options.length > SEARCH_ABOVE && (
    <SearchField label={labels.search} value={query} onChange={setQuery} />
  );
  return (
    <Sheet open title={label} onClose={onClose} toolbar={search}>
      <Column role="radiogroup" aria-label={label}>
        {found.slice(0, shown).map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            checked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Column>
      {found.length === 0 && (
        <Text color="muted" textAlign="center">
          {labels.noOptions}
        </Text>
      )}
      {found.length > shown && (
        <Button variant="ghost" onPress={() => setShown(shown + PAGE_SIZE)}>
          {labels.showMore}
        </Button>
      )}
    </Sheet>
  );
}

export interface SelectProps<Value> extends ChoiceProps<Value> {
  placeholder?: string;
  /** A filter as small as its text, which is the label until the value is other than `undefined`. */
  pill?: boolean;
}

export function Select<Value>({
  value,
  options,
  onChange,
  pill = false,
  ...button
}: SelectProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label;
  const onPress = (): void => setOpen(true);
  return (
    <>
      {pill ? (
        <FilterPill label={button.label} text={text} isOn={value !== undefined} onPress={onPress} />
      ) : (
        <PickerButton {...button} text={text} icon={ChevronDown} onPress={onPress} />
      )}
      {open && (
        <OptionSheet label={button.label} {...{ value, options, onChange }} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
