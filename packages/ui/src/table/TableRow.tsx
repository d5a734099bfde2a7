import { isWeb } from "@tamagui/core";
import type { ReactNode } from "react";
import { Tappable } from "../controls/Tappable";
import { Text } from "../display/Text";
import { Column, Row } from "../layout/stacks";
import { cellLayout, type TableColumn } from "./columns";

interface TableRowProps<Item> {
  item: Item;
  columns: readonly TableColumn<Item>[];
  fontScale: number;
  sortedBy?: string;
  total?: boolean;
  onPress?: (item: Item) => void;
}

export function TableRow<Item>({
  item,
  columns,
  fontScale,
  sortedBy,
  total = false,
  onPress,
}: TableRowProps<Item>): ReactNode {
  const pressRow = onPress && ((): void => onPress(item));

  function cell(column: TableColumn<Item>, first: boolean): ReactNode {
    const value = column.render(item);
    const pressCell = total ? undefined : column.onPress;
    const content =
      typeof value === "string" || typeof value === "number" ? (
        <Text
          variant={first || total || column.key === sortedBy ? "label" : "small"}
          tabular={!first}
          color={pressCell ? "accent-text" : "color"}
          textAlign={first ? "left" : "center"}
          paddingVertical="xs"
        >
          {value}
        </Text>
      ) : (
        value
      );
    if (pressCell) {
      return (
        <Tappable minWidth={0} aria-label={column.pressLabel?.(item)} onPress={() => pressCell(item)}>
          {content}
        </Tappable>
      );
    }
    // Gives the keyboard and screen readers a way to press the row. On the web its click bubbles up to the row.
    if (first && pressRow)
      return (
        <Tappable aria-label={column.pressLabel?.(item)} onPress={isWeb ? undefined : pressRow}>
          {content}
        </Tappable>
      );
    return content;
  }

  return (
    <Row
      role="row"
      minHeight={46}
      paddingRight="xs"
      borderTopWidth={1}
      borderColor="border"
      backgroundColor={total ? "track" : pressRow ? "transparent press:track" : undefined}
      onPress={pressRow}
    >
      {columns.map((column, index) => (
        <Column key={column.key} role="cell" {...cellLayout(column, index, fontScale)}>
          {cell(column, index === 0)}
        </Column>
      ))}
    </Row>
  );
}
