import { Column, useColors } from "@ysr/ui";
import type { ReactNode } from "react";
import { BarChart } from "react-native-gifted-charts";
import type { Bar, Series } from "./BarChart";

const WIDEST_BAR = 56;

export interface BarsProps {
  series: readonly Series[];
  bars: readonly Bar[];
  /** The width of a bar and its gap. */
  slot: number;
  height: number;
  highest: number;
}

/** The only importer of the chart library, which is loaded when a chart is first drawn. */
export function Bars({ series, bars, slot, height, highest }: BarsProps): ReactNode {
  const colors = useColors();
  const barWidth = Math.min(WIDEST_BAR, slot * 0.66);
  const stackData = bars.map(({ values }) => ({
    stacks: series.map(({ color }, index) => ({ value: values[index] ?? 0, color: colors[color] })),
  }));
  return (
    <Column marginLeft={(slot - barWidth) / 2}>
      <BarChart
        stackData={stackData}
        width={slot * (bars.length - 1) + barWidth}
        height={height}
        maxValue={highest}
        noOfSections={1}
        barWidth={barWidth}
        spacing={slot - barWidth}
        initialSpacing={0}
        endSpacing={0}
        yAxisExtraHeight={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisColor={colors.outline}
        hideYAxisText
        hideRules
        disablePress
        disableScroll
      />
    </Column>
  );
}
