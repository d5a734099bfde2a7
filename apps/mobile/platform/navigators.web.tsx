// The router's own navigators hide a screen with `inert` or `display: none`. Either makes the browser work out
// every style in it again, and a FlashList whose rows have no height draws every row that it has.
import { sameValue } from "@ysr/rules";
import {
  createStandardRouterNavigator,
  extendRouterActions,
  type NavigatorContentProps,
  StackRouter,
  TabRouter,
} from "expo-router";
import { Activity, type ReactNode, useLayoutEffect, useRef } from "react";
import { useEarlyHref } from "./draw-early.web";
import type { ScreenStackProps, ScreenTabsProps } from "./navigators";

const pile = { position: "relative", flex: 1, minHeight: 0 } as const;
const fill = { position: "absolute", inset: 0, display: "flex", flexDirection: "column" } as const;

/** A covered screen keeps its layout and scroll position, out of reach of the keyboard and screen readers. */
function ScreenFrame({ covered, children }: { covered: boolean; children: ReactNode }): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    // With the focus left inside, the browser works out the styles of the whole hidden screen.
    if (covered) frame.current?.querySelector<HTMLElement>(":focus")?.blur();
  }, [covered]);
  useLayoutEffect(() => {
    // Measuring lays out a screen that was drawn covered, so that showing it needs only paint.
    if (frame.current?.hasAttribute("data-covered")) frame.current.firstElementChild?.getBoundingClientRect();
  }, []);
  return (
    <div
      ref={frame}
      data-covered={covered ? "" : undefined}
      style={{
        ...fill,
        contain: "strict",
        contentVisibility: covered ? "hidden" : "visible",
        zIndex: covered ? 0 : 1,
      }}
    >
      {children}
    </div>
  );
}

/** Routes past the open one were prefetched. Their effects wait until they are opened. */
function StackContent({ state, descriptors }: NavigatorContentProps<object>): ReactNode {
  const early = useEarlyHref();
  return (
    <div style={pile}>
      {state.routes.map(
        ({ key, href }, index) =>
          (index <= state.index || href === early) && (
            <ScreenFrame key={key} covered={index !== state.index}>
              <Activity mode={index > state.index ? "hidden" : "visible"}>
                {descriptors[key]?.render()}
              </Activity>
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

export function ScreenStack({ screenLayout }: ScreenStackProps): ReactNode {
  return <Stack screenLayout={screenLayout} />;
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
