// The router's own navigators hide a screen with `inert` or `display: none`. Either makes the browser work out
// every style in it again, and a FlashList whose rows have no height draws every row that it has.
import { sameValue } from "@ysr/rules";
import {
  createStandardRouterNavigator,
  extendRouterActions,
  type NavigatorContentProps,
  StackRouter,
  TabRouter,
  unstable_useIsNavigating,
} from "expo-router";
import { type ReactNode, useEffect } from "react";
import { create } from "zustand";
import { useEarlyHref } from "./draw-early.web";
import type { ScreenStackProps, ScreenTabsProps } from "./navigators";
import { ScreenFrame } from "./screen-frame.web";

const pile = { position: "relative", flex: 1, minHeight: 0 } as const;

/** Routes past the open one were prefetched. */
function StackContent({ state, descriptors }: NavigatorContentProps<object>): ReactNode {
  const early = useEarlyHref();
  return (
    <div style={pile}>
      {state.routes.map(
        ({ key, href }, index) =>
          (index <= state.index || href === early) && (
            <ScreenFrame key={key} covered={index !== state.index} isWaiting={index > state.index}>
              {descriptors[key]?.render()}
            </ScreenFrame>
          ),
      )}
    </div>
  );
}

type TabsContentProps = NavigatorContentProps<object, Record<string, never>, Pick<ScreenTabsProps, "bar">>;

function TabsContent({ state, descriptors, actions, bar }: TabsContentProps): ReactNode {
  return (
    <>
      <div style={pile}>
        {state.routes.map(({ key }, index) => (
          <ScreenFrame key={key} covered={index !== state.index}>
            {descriptors[key]?.render()}
          </ScreenFrame>
        ))}
      </div>
      {bar(state.routes[state.index]?.name, (name) => actions.navigate(name))}
    </>
  );
}

/** The router's own would open a prefetched route in place of any of its name, even for another match. */
const ExactStackRouter = extendRouterActions(StackRouter, (state, action, { baseRouter }) => {
  const routes = state.routes.filter(
    ({ name, params }, index) =>
      index <= state.index ||
      (action.type === "PUSH" && action.payload.name === name && sameValue(action.payload.params, params)),
  );
  return baseRouter.getStateForAction({ ...state, routes }, action);
});

const Stack = createStandardRouterNavigator(StackContent, ExactStackRouter);
const Tabs = createStandardRouterNavigator(TabsContent, TabRouter);

const useNudges = create(() => 0);

/**
 * The router carries out a navigation in an ordinary update, which the browser lets wait for a frame after a
 * tap. A store's update is drawn at once, and React takes the navigation along with it.
 */
function Hurry(): null {
  const isNavigating = unstable_useIsNavigating();
  useNudges();
  useEffect(() => {
    if (isNavigating) useNudges.setState((count) => count + 1);
  }, [isNavigating]);
  return null;
}

export function ScreenStack({ screenLayout }: ScreenStackProps): ReactNode {
  return (
    <>
      <Stack screenLayout={screenLayout} />
      <Hurry />
    </>
  );
}

export function ScreenTabs({ names, bar, screenLayout }: ScreenTabsProps): ReactNode {
  return (
    <Tabs bar={bar} screenLayout={screenLayout}>
      {names.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
