import { TamaguiProvider } from "@tamagui/core";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { Column } from "../layout/stacks";
import { Prompts } from "../overlays/Prompts";
import { config } from "./config";
import { type KitLabels, LabelsContext, PaletteContext } from "./context";
import { palettes } from "./palette";
import "./web.css";

export function KitProvider({ labels, children }: { labels: KitLabels; children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <TamaguiProvider config={config} defaultTheme={scheme}>
      <PaletteContext value={palettes[scheme]}>
        <LabelsContext value={labels}>
          <Column flex={1} backgroundColor="background">
            <Prompts />
            {children}
          </Column>
        </LabelsContext>
      </PaletteContext>
    </TamaguiProvider>
  );
}
