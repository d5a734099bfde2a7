import { type KitLabels, KitProvider, useColors } from "@ysr/ui";
import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useMemo } from "react";
import { t } from "@/locales";
import { hideSplash } from "@/platform/splash";

function kitLabels(): KitLabels {
  return {
    ...t("common", { returnObjects: true }),
    increase: (label) => t("common.increase", { label }),
    decrease: (label) => t("common.decrease", { label }),
  };
}

function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const labels = useMemo(() => kitLabels(), []);
  useEffect(() => hideSplash(), []);
  return (
    <KitProvider labels={labels}>
      <StatusBar style="auto" />
      <NavigationTheme>{children}</NavigationTheme>
    </KitProvider>
  );
}
