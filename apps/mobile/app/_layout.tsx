import { ClientProvider } from "@ysr/client";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { AppProviders } from "@/features/shell/AppProviders";
import { RouteGate } from "@/features/shell/RouteGate";
import { useStartup } from "@/features/shell/useStartup";
import { SyncFrame } from "@/features/sync/SyncFrame";
import { stackOptions } from "@/platform/screen-frame";

export { CrashScreen as ErrorBoundary } from "@/features/shell/CrashScreen";

export default function RootLayout(): ReactNode {
  const client = useStartup();
  if (!client) return null;
  return (
    <ClientProvider client={client}>
      <AppProviders>
        <SyncFrame>
          <Stack
            screenOptions={stackOptions}
            screenLayout={({ route, children }) => <RouteGate route={route.name}>{children}</RouteGate>}
          />
        </SyncFrame>
      </AppProviders>
    </ClientProvider>
  );
}
