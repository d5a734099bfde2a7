import {
  type ColorName,
  Card,
  Column,
  COLUMN_WIDTH,
  figureWidth,
  readAsOne,
  Row,
  space,
  Text,
} from "@ysr/ui";
import { Fragment, type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useBars } from "./useBars";

const PLOT_HEIGHT = 130;
const LABEL_WIDTH = 26;
const plot = { height: PLOT_HEIGHT + 42, pointerEvents: "none" } as const;

export interface Series {
  label: string;
  color: ColorName;
}

export interface Bar {
  /** Short, under the bar. */
  label: string;
  /** The label in full, for screen readers. */
  name?: string;
  /** One for each series, stacked from the bottom. */
  values: readonly number[];
}

interface BarChartProps {
  label: string;
  series: readonly Series[];
  /** They share the width, so a dozen is about the most that a phone shows well. */
  bars: readonly Bar[];
}

function inWords({ label, series, bars }: BarChartProps): string {
  const sentences = bars
    .filter((bar) => bar.values.some((value) => value > 0))
    .map((bar) => {
      const figures = series.map((one, index) => `${one.label} ${bar.values[index]}`);
      return `${bar.name ?? bar.label}: ${figures.join(", ")}`;
    });
  return [label, ...sentences].join(". ");
}

function Legend({ series }: Pick<BarChartProps, "series">): ReactNode {
  return (
    <Row columnGap="md" justifyContent="center" flexWrap="wrap">
      {series.map(({ label, color }) => (
        <Row key={label} gap="xs">
          <Column width={10} height={10} borderRadius={3} backgroundColor={color} />
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** Stacked bars, each under its total if that fits. A screen reader gets every figure in words. */
export function BarChart({ label, series, bars }: BarChartProps): ReactNode {
  // A guess that is right on most screens saves drawing the chart twice.
  const likelyWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * (space.lg + space.md + 1);
  const [width, setWidth] = useState(likelyWidth);
  const { Bars } = useBars();
  const slot = width / bars.length;
  const totals = bars.map((bar) => bar.values.reduce((sum, value) => sum + value, 0));
  const highest = Math.max(1, ...totals);
  const labelEvery = Math.ceil(LABEL_WIDTH / slot);
  const caption = {
    fontSize: 11,
    textAlign: "center",
    maxFontSizeMultiplier: 1.1,
    numberOfLines: 1,
  } as const;
  // Totals that touch would read as one number.
  const hasRoomForTotals = figureWidth(highest, caption.fontSize) + 3 <= slot;

  return (
    <Card role="img" {...readAsOne} aria-label={inWords({ label, series, bars })} padding="md" gap="sm">
      <View style={plot} testID="plot" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {slot > 0 && bars.length > 0 && (
          <>
            <Column position="absolute" top={18} width={width} height={PLOT_HEIGHT}>
              {Bars && <Bars {...{ series, bars, slot, highest }} height={PLOT_HEIGHT} />}
            </Column>
            {bars.map((bar, index) => {
              const total = totals[index] ?? 0;
              const column = { position: "absolute", left: (index - 0.5) * slot, width: 2 * slot } as const;
              return (
                <Fragment key={bar.name ?? bar.label}>
                  {/* Plain views, since each position would otherwise become a CSS rule of its own. */}
                  <View style={{ ...column, bottom: (total / highest) * PLOT_HEIGHT + 25 }}>
                    <Text {...caption} fontWeight="600">
                      {hasRoomForTotals && total > 0 ? total : ""}
                    </Text>
                  </View>
                  <View style={{ ...column, bottom: 0 }}>
                    <Text {...caption} color="muted" height={17}>
                      {index % labelEvery === 0 ? bar.label : ""}
                    </Text>
                  </View>
                </Fragment>
              );
            })}
          </>
        )}
      </View>
      {series.length > 1 && <Legend series={series} />}
    </Card>
  );
}
