import { type GetProps, isWeb, styled, View } from "@tamagui/core";
import "../theme/config";
import { flattened } from "../theme/flattened";

/**
 * What `styled` builds on. A browser pays for every positioned box, so there the parent of an absolute
 * child must say `position="relative"` itself.
 */
export const Frame = styled(View, isWeb ? {} : { position: "relative" });

export const Column = flattened(Frame);

export const Row = flattened(styled(Frame, { flexDirection: "row", alignItems: "center" }));

export const Divider = flattened(
  styled(View, { height: 1, alignSelf: "stretch", backgroundColor: "border" }),
);

export type StackProps = GetProps<typeof Frame>;
