import { ErrorCard, Screen } from "@ysr/ui";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { AppProviders } from "./AppProviders";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  // A browser remembers a screen that failed to download until the page is loaded again.
  const onRetry = process.env.EXPO_OS === "web" ? (): void => location.reload() : retry;
  return (
    <AppProviders>
      <Screen title={t("common.appName")} subtitle={error.message}>
        <ErrorCard message={t("common.errors.unexpected")} onRetry={onRetry} />
      </Screen>
    </AppProviders>
  );
}
