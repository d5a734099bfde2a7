import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactNode, useMemo, useState } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { Button } from "../controls/Button";
import { Tappable } from "../controls/Tappable";
import { Icon } from "../display/Icon";
import { readAsOne } from "../display/screenReader";
import { Text } from "../display/Text";
import { Card } from "../layout/Card";
import { Column, Divider, Row } from "../layout/stacks";
import { useLabels } from "../theme/context";
import { cellLayout, columnWidth, type TableColumn, type TableSort } from "./columns";
import { TableRow } from "./TableRow";

interface HeadingCellProps {
  column: Pick<TableColumn<never>, "key" | "title" | "label" | "width" | "compare">;
  index: number;
  fontScale: number;
  sort: TableSort | undefined;
  onSort: (sort: TableSort) => void;
}

function HeadingCell({ column, index, fontScale, sort, onSort }: HeadingCellProps): ReactNode {
  const sorted = sort?.key === column.key ? sort : undefined;
  const name = column.label ?? column.title;
  const title = (
    <Text variant="tag" color={sorted ? "accent-text" : "muted"} textAlign={index === 0 ? "left" : "center"}>
      {column.title}
    </Text>
  );
  // Names start from A; figures start from the highest.
  const next = { key: column.key, descending: sorted ? !sorted.descending : index > 0 };
  return (
    <Column
      role="columnheader"
      aria-label={name}
      aria-sort={sorted && (sorted.descending ? "descending" : "ascending")}
      {...(!column.compare && readAsOne)}
      {...cellLayout(column, index, fontScale)}
    >
      {column.compare ? (
        <Tappable
          aria-label={name}
          minWidth={0}
          position="relative"
          alignItems={index === 0 ? "flex-start" : "center"}
          onPress={() => onSort(next)}
        >
          {title}
          {sorted && (
            <Column position="absolute" bottom={2}>
              <Icon icon={sorted.descending ? ChevronDown : ChevronUp} size={12} color="accent-text" />
            </Column>
          )}
        </Tappable>
      ) : (
        title
      )}
    </Column>
  );
}

interface TableProps<Item> {
  label: string;
  columns: readonly TableColumn<Item>[];
  rows: readonly Item[];
  /** A last row that is never sorted. */
  total?: Item;
  initialSort?: TableSort;
  onRowPress?: (item: Item) => void;
  /** Rows shown before "Show more". */
  pageSize?: number;
}

/** Scrolls sideways when its columns need more room than the screen has (278 on the narrowest phone). */
export function Table<Item>({
  label,
  columns,
  rows,
  total,
  initialSort,
  onRowPress,
  pageSize = 25,
}: TableProps<Item>): ReactNode {
  const labels = useLabels();
  const { fontScale } = useWindowDimensions();
  const [sort, setSort] = useState(initialSort);
  const [pages, setPages] = useState(1);
  const sorted = useMemo(() => {
    const compare = columns.find((column) => column.key === sort?.key)?.compare;
    return compare ? [...rows].sort((a, b) => (sort?.descending ? compare(b, a) : compare(a, b))) : rows;
  }, [columns, rows, sort]);
  const leastWidth = columns.reduce((sum, column, index) => sum + columnWidth(column, index) * fontScale, 4);
  const shared = { columns, fontScale, sortedBy: sort?.key };

  return (
    <Card padding={0} gap={0} overflow="hidden">
      <ScrollView horizontal contentContainerStyle={{ flexGrow: 1 }}>
        <Column role="table" aria-label={label} width={Math.round(leastWidth)} flexGrow={1}>
          <Row role="row" minHeight={44} paddingRight="xs">
            {columns.map((column, index) => (
              <HeadingCell
                key={column.key}
                column={column}
                index={index}
                fontScale={fontScale}
                sort={sort}
                onSort={setSort}
              />
            ))}
          </Row>
          {/* Keyed by place, so that a new filter or order changes the text and keeps the rows. */}
          {sorted.slice(0, pages * pageSize).map((item, place) => (
            <TableRow key={place} item={item} onPress={onRowPress} {...shared} />
          ))}
          {total !== undefined && <TableRow item={total} total {...shared} />}
        </Column>
      </ScrollView>
      {sorted.length > pages * pageSize && (
        <>
          <Divider />
          <Button variant="ghost" compact onPress={() => setPages(pages + 1)}>
            {labels.showMore}
          </Button>
        </>
      )}
    </Card>
  );
}
