export interface TableColumn<Item> {
  key: string;
  /** The visible heading, often an abbreviation. */
  title: string;
  /** The heading in full, for screen readers. */
  label?: string;
  /** 44 by default. The first column takes the room that is left, and this is its least. */
  width?: number;
  render: (item: Item) => string | number;
  look?: { fontSize?: number; numberOfLines?: number };
  /** Makes the column sortable. */
  compare?: (a: Item, b: Item) => number;
  /** Makes the cell a button; not for tables whose rows are pressable. */
  action?: (item: Item) => { label: string; onPress: () => void } | undefined;
}

export interface TableSort {
  key: string;
  descending: boolean;
}

export function columnWidth(column: { width?: number }, index: number): number {
  return column.width ?? (index === 0 ? 96 : 44);
}

type CellLayout = { flexGrow: number; width: number; paddingLeft: number };

export function cellLayout(column: { width?: number }, index: number, fontScale: number): CellLayout {
  const first = index === 0;
  return {
    flexGrow: first ? 1 : 0,
    width: Math.round(columnWidth(column, index) * fontScale),
    paddingLeft: first ? 13 : 0,
  };
}
