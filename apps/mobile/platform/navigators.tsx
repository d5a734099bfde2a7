import { Stack } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement, ReactNode } from "react";

export interface ScreenStackProps {
  /** Wraps each screen. */
  screenLayout: (screen: { route: { name: string }; children: ReactElement }) => ReactElement;
}

export interface ScreenTabsProps extends ScreenStackProps {
  names: readonly string[];
  bar: (active: string | undefined, open: (name: string) => void) => ReactNode;
}

const screenOptions = { headerShown: false };

export function ScreenStack({ screenLayout }: ScreenStackProps): ReactNode {
  return <Stack screenOptions={screenOptions} screenLayout={screenLayout} />;
}

export function ScreenTabs({ names, bar, screenLayout }: ScreenTabsProps): ReactNode {
  return (
    <Tabs
      screenOptions={screenOptions}
      screenLayout={screenLayout}
      tabBar={({ state, navigateToTab }) =>
        bar(state.routes[state.index]?.name, (name) =>
          navigateToTab(state.routes.find((route) => route.name === name)?.key ?? name),
        )
      }
    >
      {names.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
