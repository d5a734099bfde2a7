import type { ReactNode } from "react";

export interface TableColumn<Item> {
  key: string;
  /** The visible heading, often an abbreviation. */
  title: string;
  /** The heading in full, for screen readers. */
  label?: string;
  /** 44 by default. The first column takes the room that is left, and this is its least. */
  width?: number;
  render: (item: Item) => ReactNode;
  /** Makes the column sortable. */
  compare?: (a: Item, b: Item) => number;
  /** Makes each cell a button; not for tables whose rows are pressable. */
  onPress?: (item: Item) => void;
  pressLabel?: (item: Item) => string;
}

export interface TableSort {
  key: string;
  descending: boolean;
}

export function columnWidth(column: { width?: number }, index: number): number {
  return column.width ?? (index === 0 ? 96 : 44);
}

type CellLayout = { flexGrow: number; width: number; paddingLeft: number; alignItems: "stretch" };

export function cellLayout(column: { width?: number }, index: number, fontScale: number): CellLayout {
  const first = index === 0;
  return {
    flexGrow: first ? 1 : 0,
    width: columnWidth(column, index) * fontScale,
    paddingLeft: first ? 13 : 0,
    alignItems: "stretch",
  };
}
