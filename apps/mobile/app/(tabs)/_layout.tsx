import { TabBar } from "@ysr/ui";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Shield from "lucide-react-native/icons/shield";
import Shirt from "lucide-react-native/icons/shirt";
import Trophy from "lucide-react-native/icons/trophy";
import { type ReactNode, useMemo } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useReturnToPicking } from "@/features/photos/interrupted";
import { useReportPurchases } from "@/features/plan/useReportPurchases";
import { Coverable } from "@/features/shell/Coverable";
import { DrawAhead } from "@/features/shell/DrawAhead";
import { t } from "@/locales";
import { ScreenTabs } from "@/platform/navigators";
import { openInNewBuild } from "@/platform/new-build";

function AboveTabBar({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  // The tab bar already clears the home bar, so the screens above it must not.
  const remaining = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={remaining}>
      <Coverable>{children}</Coverable>
    </SafeAreaInsetsContext>
  );
}

export default function TabsLayout(): ReactNode {
  useReportPurchases();
  useReturnToPicking();
  const tabs = [
    { key: "index", label: t("common.tabs.matches"), icon: Trophy },
    { key: "calendar", label: t("common.tabs.calendar"), icon: CalendarDays },
    { key: "stats", label: t("common.tabs.stats"), icon: ChartColumn },
    { key: "players", label: t("common.tabs.players"), icon: Shirt },
    { key: "team", label: t("common.tabs.team"), icon: Shield },
  ];
  return (
    <>
      <DrawAhead />
      <ScreenTabs
        names={tabs.map(({ key }) => key)}
        screenLayout={({ children }) => <AboveTabBar>{children}</AboveTabBar>}
        bar={(active, open) => (
          <TabBar
            tabs={tabs}
            active={active}
            onSelect={(name) => {
              open(name);
              openInNewBuild(name === "index" ? "/" : `/${name}`);
            }}
          />
        )}
      />
    </>
  );
}
