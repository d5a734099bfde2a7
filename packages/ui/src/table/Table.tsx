import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactNode, useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "../controls/Button";
import { Tappable } from "../controls/Tappable";
import { Icon } from "../display/Icon";
import { readAsOne } from "../display/screenReader";
import { Text } from "../display/Text";
import { Card } from "../layout/Card";
import { Column, Divider, Row } from "../layout/stacks";
import { COLUMN_WIDTH, space } from "../theme/config";
import { useLabels } from "../theme/context";
import { type CellLayout, cellLayouts, neededWidths, type TableColumn, type TableSort } from "./columns";
import { TableRow } from "./TableRow";

interface HeadingCellProps {
  column: Pick<TableColumn<never>, "key" | "title" | "label" | "compare">;
  index: number;
  layout: CellLayout | undefined;
  sort: TableSort | undefined;
  onSort: (sort: TableSort) => void;
}

function HeadingCell({ column, index, layout, sort, onSort }: HeadingCellProps): ReactNode {
  const sorted = sort?.key === column.key ? sort : undefined;
  const name = column.label ?? column.title;
  // Voice control goes by the word on screen, which a single letter is not.
  const spoken = column.title.length > 1 && column.title !== name ? `${name} (${column.title})` : name;
  const title = (
    <Text
      variant="tag"
      marginVertical="xs"
      color={sorted ? "accent-text" : "muted"}
      textAlign={index === 0 ? "left" : "center"}
    >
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
      {...layout}
    >
      {column.compare ? (
        <Tappable
          aria-label={spoken}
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

/** A name and its figures in each row. It never scrolls sideways, since a figure cut by the edge reads as another. */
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
  const { fontScale, width: windowWidth } = useWindowDimensions();
  // A guess that is right on most screens saves drawing the table twice.
  const [width, setWidth] = useState(Math.min(windowWidth, COLUMN_WIDTH) - 2 * (space.lg + 1));
  const [sort, setSort] = useState(initialSort);
  const [pages, setPages] = useState(1);
  const sorted = useMemo(() => {
    const compare = columns.find((column) => column.key === sort?.key)?.compare;
    return compare ? [...rows].sort((a, b) => (sort?.descending ? compare(b, a) : compare(a, b))) : rows;
  }, [columns, rows, sort]);
  const shown = sorted.slice(0, pages * pageSize);
  const needed = neededWidths(columns, total === undefined ? shown : [...shown, total]);
  const layouts = cellLayouts(needed, width - space.xs, fontScale);
  const shared = { columns, layouts, sortedBy: sort?.key };

  return (
    <Card padding={0} gap={0} overflow="hidden">
      {/* A hidden screen reports no width. */}
      <View onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width) || width)}>
        <Column role="table" aria-label={label}>
          <Row role="row" flexWrap="wrap" minHeight={44} paddingRight="xs">
            {columns.map((column, index) => (
              <HeadingCell
                key={column.key}
                column={column}
                index={index}
                layout={layouts[index]}
                sort={sort}
                onSort={setSort}
              />
            ))}
          </Row>
          {/* Keyed by place, so that a new filter or order changes the text and keeps the rows. */}
          {shown.map((item, place) => (
            <TableRow key={place} item={item} onPress={onRowPress} {...shared} />
          ))}
          {total !== undefined && <TableRow item={total} total {...shared} />}
        </Column>
      </View>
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
