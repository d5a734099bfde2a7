import {
  getSplitStyles,
  getStyleStaticConfig,
  insertStyleRules,
  type StaticConfig,
  type TamaguiComponentState,
} from "@tamagui/core";
import {
  type ComponentType,
  createElement,
  type DOMAttributes,
  type MouseEventHandler,
  type ReactNode,
} from "react";
import type { PressHandler } from "../controls/Tappable";
import { config } from "./config";

type Props = Record<string, unknown>;
type Styled = ComponentType<Props> & { staticConfig: StaticConfig };

/** The combinations of style props met so far, as a tree of names and values. */
interface Looks {
  next: Map<unknown, Looks>;
  element?: { tag: string; attributes: Props };
}

/** Far more than the app has. Past it a prop is following the data, and the component starts afresh. */
const mostLooks = 2000;

const atRest: TamaguiComponentState = {
  hover: false,
  focus: false,
  focusVisible: false,
  focusWithin: false,
  press: false,
  pressIn: false,
  disabled: false,
  unmounted: false,
};

const isContent = (name: string): boolean =>
  name === "children" || name === "id" || name === "ref" || name.startsWith("aria-");

function branch(looks: Looks, key: unknown): Looks {
  let next = looks.next.get(key);
  if (!next) looks.next.set(key, (next = { next: new Map() }));
  return next;
}

/** Colours come out as CSS variables and presses as `:active`, so one answer serves every theme and state. */
function resolve(staticConfig: StaticConfig, props: Props): NonNullable<Looks["element"]> {
  const { defaultProps } = getStyleStaticConfig(staticConfig, config);
  const styles = Object.entries(props).filter(([name]) => !isContent(name) && name !== "onPress");
  const { render, ...look }: Props = { ...defaultProps, ...Object.fromEntries(styles) };
  const tag = typeof render === "string" ? render : staticConfig.isText ? "span" : "div";
  const options = { resolveValues: "auto", isAnimated: false } as const;
  const split = getSplitStyles(look, staticConfig, config.themes.light, "light", atRest, options);
  if (split) insertStyleRules(split.rulesToInsert);
  return { tag, attributes: { ...split?.viewProps } };
}

function pressing(onPress: PressHandler & MouseEventHandler): DOMAttributes<Element> {
  return {
    onPointerDown: onPress.prepare,
    onClick(event) {
      event.stopPropagation();
      onPress(event);
    },
  };
}

/**
 * Draws a plain element with the classes that Tamagui gave for the same style props before, since working
 * them out is most of the cost of a screen. A prop that is not a plain value, such as `onLayout`, gets the
 * full component. Tamagui does not document the functions used, so its version is pinned and a test compares the two.
 */
export function flattened(component: Styled): ComponentType<Props> {
  const known: Looks = { next: new Map() };
  let count = 0;
  return function Flattened(props: Props): ReactNode {
    let looks = known;
    const content: Props = {};
    for (const name in props) {
      const value = props[name];
      if (isContent(name)) content[name] = value;
      else if (name === "onPress") {
        if (value && !props.disabled) Object.assign(content, pressing(value as PressHandler));
      } else if (typeof value === "object" || typeof value === "function")
        return createElement(component, props);
      else looks = branch(branch(looks, name), value);
    }
    if (!looks.element && ++count > mostLooks) {
      known.next.clear();
      count = 0;
    }
    const { tag, attributes } = (looks.element ??= resolve(component.staticConfig, props));
    return createElement(tag, { ...attributes, ...content });
  };
}
