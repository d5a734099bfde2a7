import { type GetProps, styled, View } from "@tamagui/core";
import "../theme/config";

export const Column = styled(View, { position: "relative" });

export const Row = styled(Column, { flexDirection: "row", alignItems: "center" });

export const Divider = styled(View, { height: 1, alignSelf: "stretch", backgroundColor: "border" });

export type StackProps = GetProps<typeof Column>;
