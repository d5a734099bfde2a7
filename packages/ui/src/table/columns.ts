import { figureWidth } from "../display/figureWidth";

export interface TableColumn<Item> {
  key: string;
  /** The visible heading, often an abbreviation. */
  title: string;
  /** The heading in full, for screen readers. */
  label?: string;
  /** The least that its heading needs, 44 by default. It grows with its figures; the first takes what is left. */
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

export interface CellLayout {
  flexGrow: number;
  width: number | "100%";
  paddingLeft: number;
}

const FIGURE_SIZE = 14;
const LEAST_GAP = 9;
const MOST_SPARE = 20;

/** The width that each column needs for its heading and its longest figure. */
export function neededWidths<Item>(columns: readonly TableColumn<Item>[], rows: readonly Item[]): number[] {
  return columns.map(({ width, render }, index) =>
    index === 0
      ? (width ?? 96)
      : rows.reduce(
          (most, row) => Math.max(most, figureWidth(render(row), FIGURE_SIZE) + LEAST_GAP),
          width ?? 44,
        ),
  );
}

/** One line if the columns fit the room. If not, the name takes a line of its own above the figures. */
export function cellLayouts(needed: readonly number[], room: number, fontScale: number): CellLayout[] {
  const widths = needed.map((width) => Math.ceil(width * fontScale));
  const spare = widths.reduce((left, width) => left - width, room);
  const isStacked = spare < 0;
  const share = isStacked ? 0 : Math.min(Math.floor(spare / (widths.length + 1)), MOST_SPARE);
  return widths.map((width, index) =>
    index === 0
      ? { flexGrow: 1, width: isStacked ? "100%" : width, paddingLeft: 13 }
      : { flexGrow: Number(isStacked), width: width + share, paddingLeft: 0 },
  );
}
