import { type ColorName, Column, useColors } from "@ysr/ui";
import type { ReactNode } from "react";
import Svg, { Circle } from "react-native-svg";

const SIZE = 136;
const THICKNESS = 13;
const GAP = 2;
const circle = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - THICKNESS) / 2,
  strokeWidth: THICKNESS,
  fill: "none",
};
const circumference = 2 * Math.PI * circle.r;

export interface Share {
  value: number;
  color: ColorName;
}

/** Shares of a whole, clockwise from the top, around a figure. A screen reader gets only the figure. */
export function Ring({ shares, children }: { shares: readonly Share[]; children: ReactNode }): ReactNode {
  const colors = useColors();
  const drawn = shares.filter(({ value }) => value > 0);
  const lengthOf = (some: readonly Share[]): number =>
    (circumference * some.reduce((sum, { value }) => sum + value, 0)) /
    drawn.reduce((sum, { value }) => sum + value, 0);
  const gap = drawn.length > 1 ? GAP : 0;
  return (
    <Column position="relative" width={SIZE} height={SIZE} alignItems="center" justifyContent="center">
      <Column position="absolute" inset={0} rotate="-90deg" aria-hidden>
        <Svg width={SIZE} height={SIZE}>
          {drawn.length === 0 && <Circle {...circle} stroke={colors.border} />}
          {drawn.map((share, index) => (
            <Circle
              key={share.color}
              {...circle}
              stroke={colors[share.color]}
              strokeDasharray={[Math.max(1, lengthOf([share]) - gap), circumference]}
              strokeDashoffset={-lengthOf(drawn.slice(0, index))}
            />
          ))}
        </Svg>
      </Column>
      {children}
    </Column>
  );
}
