import { type GetProps, isWeb, styled, Text as BaseText } from "@tamagui/core";
import type { ReactNode } from "react";
import "../theme/config";
import { flattened } from "../theme/flattened";

const StyledText = styled(BaseText, {
  fontFamily: "body",
  color: "color",
  fontSize: 16,
  fontWeight: "500",
  lineHeight: 1.35,
  variants: {
    variant: {
      display: { fontSize: 30, fontWeight: "700", lineHeight: 1.2 },
      title: { fontSize: 23, fontWeight: "700", lineHeight: 1.25 },
      figure: { fontSize: 20, fontWeight: "700", lineHeight: 1.25 },
      heading: { fontSize: 18, fontWeight: "700" },
      strong: { fontWeight: "600" },
      body: { fontWeight: "500" },
      label: { fontSize: 14, fontWeight: "600" },
      small: { fontSize: 14 },
      note: { fontSize: 13 },
      caption: { fontSize: 12 },
      tag: { fontSize: 12, fontWeight: "600" },
    },
    /** For a score, which a browser would break at its dash. */
    unbroken: {
      true: isWeb ? { whiteSpace: "nowrap" } : {},
    },
    tabular: {
      true: { fontVariant: ["tabular-nums"] },
    },
  } as const,
});

export const Text = flattened(StyledText);

export type TextProps = GetProps<typeof StyledText>;

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} variant="heading" {...props} />;
}
