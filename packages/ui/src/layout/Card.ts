import { styled } from "@tamagui/core";
import { TappableFrame } from "../controls/Tappable";
import { flattened } from "../theme/flattened";
import { Frame } from "./stacks";

const frame = {
  gap: "md",
  padding: "lg",
  borderRadius: "md",
  borderWidth: 1,
  borderColor: "border",
  backgroundColor: "surface",
} as const;

const variants = {
  variant: {
    outline: { backgroundColor: "transparent" },
    /** Text on it takes the colours "on-navy" and "on-navy-muted". */
    navy: {
      backgroundColor: "navy",
      borderWidth: 0,
      borderRadius: "lg",
      boxShadow: "0 2px 6px rgba(20,30,50,0.18)",
    },
  },
} as const;

export const Card = flattened(styled(Frame, { ...frame, variants }));

export const PressableCard = flattened(
  styled(TappableFrame, {
    ...frame,
    scale: "press:0.98",
    opacity: "1 press:0.92",
    variants,
  }),
);
