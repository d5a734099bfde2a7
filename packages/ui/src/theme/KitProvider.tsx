import { isWeb, TamaguiProvider } from "@tamagui/core";
import type { ReactNode } from "react";
import { SafeAreaProvider, useSafeAreaInsets } from "react-native-safe-area-context";
import { Column } from "../layout/stacks";
import { Prompts } from "../overlays/Prompts";
import { TapShield } from "../overlays/TapShield";
import { config } from "./config";
import { type KitLabels, LabelsContext, PaletteContext, WindowInsetsContext } from "./context";
import { palettes } from "./palette";
import { useIsDark } from "./useIsDark";
import "./web.css";

interface KitProps {
  labels: KitLabels;
  children: ReactNode;
}

function Themed({ labels, children }: KitProps): ReactNode {
  const scheme = useIsDark() ? "dark" : "light";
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

/** The router gives the web no insets, so there the library's own provider reads them from CSS. */
export function KitProvider(props: KitProps): ReactNode {
  const themed = <Themed {...props} />;
  return isWeb ? <SafeAreaProvider>{themed}</SafeAreaProvider> : themed;
}
