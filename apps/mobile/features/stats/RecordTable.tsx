import type { TeamRecord } from "@ysr/rules";
import { Table, type TableColumn, type TableSort } from "@ysr/ui";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { t } from "@/locales";
import { figureText } from "./figures";

const figures = ["played", "wins", "draws", "losses", "winRate", "goalDifference"] as const;

const DIGIT_WIDTH = 9;
const NAME_WIDTH = 96;
const PERCENT_SIGN = 4;
const SCREEN_MARGINS = 42;

interface RecordTableProps<Row> {
  label: string;
  /** The heading of the first column. */
  heading: string;
  rows: readonly Row[];
  nameOf: (row: Row) => string;
  onRowPress: (row: Row) => void;
  /** Makes the columns sortable. */
  initialSort?: TableSort;
}

/** A league table: one record a row. */
export function RecordTable<Row extends TeamRecord>({
  heading,
  nameOf,
  ...table
}: RecordTableProps<Row>): ReactNode {
  const textWidth = (figure: (typeof figures)[number]): number =>
    DIGIT_WIDTH * table.rows.reduce((most, row) => Math.max(most, figureText(row, figure).length), 2);
  const needed = figures.reduce(
    (sum, figure) => sum + textWidth(figure),
    NAME_WIDTH + PERCENT_SIGN + SCREEN_MARGINS,
  );
  const spare = useWindowDimensions().width - needed;
  const gap = Math.min(Math.max(spare / (figures.length + 2), 5), 28);
  const columns: TableColumn<Row>[] = [
    {
      key: "name",
      title: heading,
      width: NAME_WIDTH,
      render: nameOf,
      look: { fontSize: 13 },
      compare: table.initialSort && ((a, b) => nameOf(a).localeCompare(nameOf(b))),
    },
    ...figures.map((figure): TableColumn<Row> => ({
      key: figure,
      title: t(`stats.short.${figure}`),
      label: t(`stats.figures.${figure}`),
      width: textWidth(figure) + gap + (figure === "winRate" ? PERCENT_SIGN : 0),
      render: (row) => figureText(row, figure),
      compare: table.initialSort && ((a, b) => (a[figure] ?? 0) - (b[figure] ?? 0)),
    })),
  ];
  return <Table {...table} columns={columns} pageSize={12} />;
}
