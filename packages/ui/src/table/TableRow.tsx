import { isWeb } from "@tamagui/core";
import type { ReactNode } from "react";
import { Tappable } from "../controls/Tappable";
import { Text } from "../display/Text";
import { Column, Row } from "../layout/stacks";
import type { CellLayout, TableColumn } from "./columns";

interface TableRowProps<Item> {
  item: Item;
  columns: readonly TableColumn<Item>[];
  layouts: readonly CellLayout[];
  sortedBy?: string;
  total?: boolean;
  onPress?: (item: Item) => void;
}

export function TableRow<Item>({
  item,
  columns,
  layouts,
  sortedBy,
  total = false,
  onPress,
}: TableRowProps<Item>): ReactNode {
  const pressRow = onPress && ((): void => onPress(item));

  function cell(column: TableColumn<Item>, index: number): ReactNode {
    const first = index === 0;
    const layout = layouts[index];
    const action = column.action?.(item);
    const look = {
      variant: first || total || action || column.key === sortedBy ? "label" : "small",
      tabular: !first,
      unbroken: !first,
      color: action ? "accent-text" : "color",
      textAlign: first ? "left" : "center",
      marginVertical: "xs",
      ...column.look,
    } as const;
    if (!action && !(first && pressRow)) {
      return (
        <Text key={column.key} role="cell" {...look} {...layout}>
          {column.render(item)}
        </Text>
      );
    }
    // The first cell lets the keyboard and screen readers press the row. On the web its click bubbles up to the row.
    const onCellPress = action?.onPress ?? (isWeb ? undefined : pressRow);
    return (
      <Column key={column.key} role="cell" {...layout}>
        <Tappable minWidth={0} aria-label={action?.label} onPress={onCellPress}>
          <Text {...look}>{column.render(item)}</Text>
        </Tappable>
      </Column>
    );
  }

  return (
    <Row
      role="row"
      flexWrap="wrap"
      minHeight={46}
      paddingRight="xs"
      paddingBottom={layouts[0]?.width === "100%" ? "xs" : 0}
      borderTopWidth={1}
      borderColor="border"
      backgroundColor={total ? "track" : pressRow ? "transparent press:track" : undefined}
      onPress={pressRow}
    >
      {columns.map(cell)}
    </Row>
  );
}
