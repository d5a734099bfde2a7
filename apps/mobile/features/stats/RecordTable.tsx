import type { TeamRecord } from "@ysr/rules";
import { Table, type TableColumn, type TableSort } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { figureText } from "./figures";

const figures = ["played", "wins", "draws", "losses", "winRate", "goalDifference"] as const;

interface RecordTableProps<Row> {
  label: string;
  /** The heading of the first column. */
  heading: string;
  rows: readonly Row[];
  nameOf: (row: Row) => string;
  /** What the names need. Without that room beside their figures, they go above them. */
  nameWidth?: number | undefined;
  onRowPress: (row: Row) => void;
  /** Makes the columns sortable. */
  initialSort?: TableSort;
}

/** A league table: one record a row. */
export function RecordTable<Row extends TeamRecord>({
  heading,
  nameOf,
  nameWidth,
  ...table
}: RecordTableProps<Row>): ReactNode {
  const columns: TableColumn<Row>[] = [
    {
      key: "name",
      title: heading,
      width: nameWidth,
      render: nameOf,
      look: { fontSize: 13 },
      compare: table.initialSort && ((a, b) => nameOf(a).localeCompare(nameOf(b))),
    },
    ...figures.map((figure): TableColumn<Row> => ({
      key: figure,
      title: t(`stats.short.${figure}`),
      label: t(`stats.figures.${figure}`),
      width: figure === "winRate" ? 44 : 24,
      render: (row) => figureText(row, figure),
      compare: table.initialSort && ((a, b) => (a[figure] ?? 0) - (b[figure] ?? 0)),
    })),
  ];
  return <Table {...table} columns={columns} pageSize={12} />;
}
