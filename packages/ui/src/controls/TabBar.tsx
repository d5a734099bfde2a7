import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { type Glyph, Icon } from "../display/Icon";
import { Text } from "../display/Text";
import { Column, Row } from "../layout/stacks";
import { COLUMN_WIDTH } from "../theme/config";
import { Tappable } from "./Tappable";

interface TabBarProps<Key extends string> {
  tabs: readonly { key: Key; label: string; icon: Glyph }[];
  active: string | undefined;
  onSelect: (key: Key) => void;
}

export function TabBar<Key extends string>({ tabs, active, onSelect }: TabBarProps<Key>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Column borderTopWidth={1} borderColor="border" backgroundColor="background" paddingBottom={bottom}>
      <Row role="tablist" width="100%" maxWidth={COLUMN_WIDTH} alignSelf="center">
        {tabs.map(({ key, label, icon }) => {
          const selected = key === active;
          const color = selected ? "accent-text" : "muted";
          return (
            <Tappable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              onPress={() => onSelect(key)}
              flex={1}
              minHeight={60}
              alignItems="center"
              gap={2}
            >
              <Column
                paddingHorizontal={15}
                paddingVertical={3}
                borderRadius="full"
                backgroundColor={selected ? "accent-tint" : "transparent"}
              >
                <Icon icon={icon} size={22} color={color} />
              </Column>
              <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </Row>
    </Column>
  );
}
