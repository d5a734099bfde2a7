import { ClientProvider } from "@ysr/client";
import type { ReactNode } from "react";
import { AppProviders } from "@/features/shell/AppProviders";
import { RouteGate } from "@/features/shell/RouteGate";
import { useStartup } from "@/features/shell/useStartup";
import { SyncFrame } from "@/features/sync/SyncFrame";
import { ScreenStack } from "@/platform/navigators";

export { CrashScreen as ErrorBoundary } from "@/features/shell/CrashScreen";

export default function RootLayout(): ReactNode {
  const client = useStartup();
  if (!client) return null;
  return (
    <ClientProvider client={client}>
      <AppProviders>
        <SyncFrame>
          <ScreenStack
            screenLayout={({ route, children }) => <RouteGate route={route.name}>{children}</RouteGate>}
          />
        </SyncFrame>
      </AppProviders>
    </ClientProvider>
  );
}
