import { useColors } from "@ysr/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Share } from "./Ring";

const bar = { flexDirection: "row", gap: 2, height: 6, borderRadius: 3, overflow: "hidden" } as const;

/** Shares of a whole as one thin line, beside text that gives the figures. */
export function ShareBar({ shares }: { shares: readonly Share[] }): ReactNode {
  const colors = useColors();
  return (
    <View style={bar}>
      {shares.map(
        ({ value, color }) =>
          value > 0 && <View key={color} style={{ flex: value, backgroundColor: colors[color] }} />,
      )}
    </View>
  );
}
