import { type ColorName, Card, Column, COLUMN_WIDTH, figureWidth, Row, space, Tappable, Text } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useBars } from "./useBars";

const PLOT_HEIGHT = 130;
const LABEL_WIDTH = 26;
/** The width of a bar and its gap from which its name is written in full. */
const FULL_NAME_WIDTH = 62;
const plot = { height: PLOT_HEIGHT + 42, flexDirection: "row" } as const;
const caption = { fontSize: 11, textAlign: "center", maxFontSizeMultiplier: 1.1, numberOfLines: 1 } as const;

/** Bars share the width, so a phone shows no more than this well. */
export const MOST_BARS = 12;

export interface Series {
  label: string;
  color: ColorName;
}

export interface Bar {
  name: string;
  /** Under a bar too narrow for its name. */
  shortName: string;
  /** One for each series, stacked from the bottom. */
  values: readonly number[];
  onPress: () => void;
}

interface BarChartProps {
  label: string;
  series: readonly Series[];
  bars: readonly Bar[];
}

function inWords({ name, values }: Bar, series: readonly Series[]): string {
  return `${name}: ${series.map(({ label }, index) => `${label} ${values[index]}`).join(", ")}`;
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

/** Stacked bars, each under its total if that fits. Each is a button, named by its figures. */
export function BarChart({ label, series, bars }: BarChartProps): ReactNode {
  // A guess that is right on most screens saves drawing the chart twice.
  const likelyWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * (space.lg + space.md + 1);
  const [width, setWidth] = useState(likelyWidth);
  const { Bars } = useBars();
  const slot = width / bars.length;
  const totals = bars.map((bar) => bar.values.reduce((sum, value) => sum + value, 0));
  const highest = Math.max(1, ...totals);
  const labelEvery = Math.ceil(LABEL_WIDTH / slot);
  // Totals that touch would read as one number.
  const hasRoomForTotals = figureWidth(highest, caption.fontSize) + 3 <= slot;

  return (
    <Card role="group" aria-label={label} padding="md" gap="sm">
      <View
        style={plot}
        testID="plot"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <Column
          position="absolute"
          top={18}
          left={0}
          right={0}
          height={PLOT_HEIGHT}
          pointerEvents="none"
          aria-hidden
        >
          {Bars && bars.length > 0 && <Bars {...{ series, bars, slot, highest }} height={PLOT_HEIGHT} />}
        </Column>
        {bars.map((bar, index) => {
          const total = totals[index] ?? 0;
          const spread = {
            position: "absolute",
            left: -slot / 2,
            width: 2 * slot,
            pointerEvents: "none",
          } as const;
          const name = slot >= FULL_NAME_WIDTH ? bar.name : bar.shortName;
          return (
            <Column key={bar.name} position="relative" flex={1} minWidth={0}>
              {/* Plain views, since each position would otherwise become a CSS rule of its own. */}
              <View aria-hidden style={{ ...spread, bottom: (total / highest) * PLOT_HEIGHT + 25 }}>
                <Text {...caption} fontWeight="600">
                  {hasRoomForTotals && total > 0 ? total : ""}
                </Text>
              </View>
              <View aria-hidden style={{ ...spread, bottom: 0 }}>
                <Text {...caption} color="muted" height={17}>
                  {index % labelEvery === 0 ? name : ""}
                </Text>
              </View>
              {total > 0 && (
                <Tappable
                  aria-label={inWords(bar, series)}
                  flex={1}
                  minWidth={0}
                  borderRadius="sm"
                  opacity={0.2}
                  backgroundColor="transparent press:color"
                  onPress={bar.onPress}
                />
              )}
            </Column>
          );
        })}
      </View>
      {series.length > 1 && <Legend series={series} />}
    </Card>
  );
}
