import { type GetProps, styled, View } from "@tamagui/core";
import "../theme/config";
import { flattened } from "../theme/flattened";

/** What `styled` builds on; screens use the flattened parts. */
export const Frame = styled(View, { position: "relative" });

export const Column = flattened(Frame);

export const Row = flattened(styled(Frame, { flexDirection: "row", alignItems: "center" }));

export const Divider = flattened(
  styled(View, { height: 1, alignSelf: "stretch", backgroundColor: "border" }),
);

export type StackProps = GetProps<typeof Frame>;
