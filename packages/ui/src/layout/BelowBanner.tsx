import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { BannerHeightContext } from "../theme/context";
import { Column } from "./stacks";

/** Moves screens down by the height of a banner, which clears the status bar in their place. */
export function BelowBanner({ banner, children }: { banner: ReactNode; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const remaining = useMemo(() => (height > 0 ? { ...insets, top: 0 } : insets), [height, insets]);
  return (
    <Column flex={1}>
      <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{banner}</View>
      <BannerHeightContext value={height}>
        <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
      </BannerHeightContext>
    </Column>
  );
}
