import type { StaticConfig } from "@tamagui/core";
import type { FunctionComponent } from "react";

export type Styled<Props> = FunctionComponent<Props> & { staticConfig: StaticConfig };

/** On the web this remembers each look's CSS classes. A phone has no classes, and uses the component as it is. */
export function flattened<Props>(component: Styled<Props>): FunctionComponent<Props> {
  return component;
}
