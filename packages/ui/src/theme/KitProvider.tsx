import { TamaguiProvider } from "@tamagui/core";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column } from "../layout/stacks";
import { Prompts } from "../overlays/Prompts";
import { TapShield } from "../overlays/TapShield";
import { config } from "./config";
import { type KitLabels, LabelsContext, PaletteContext, WindowInsetsContext } from "./context";
import { palettes } from "./palette";
import "./web.css";

export function KitProvider({ labels, children }: { labels: KitLabels; children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const insets = useSafeAreaInsets();
  return (
    <TamaguiProvider config={config} defaultTheme={scheme}>
      <PaletteContext value={palettes[scheme]}>
        <LabelsContext value={labels}>
          <WindowInsetsContext value={insets}>
            <Column flex={1} backgroundColor="background">
              <TapShield>
                <Prompts />
                {children}
              </TapShield>
            </Column>
          </WindowInsetsContext>
        </LabelsContext>
      </PaletteContext>
    </TamaguiProvider>
  );
}
