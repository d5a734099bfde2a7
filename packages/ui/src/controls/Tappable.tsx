import { type GetProps, styled } from "@tamagui/core";
import type { ReactNode } from "react";
import { readAsOne } from "../display/screenReader";
import { Frame } from "../layout/stacks";
import { TOUCH_SIZE } from "../theme/config";
import { flattened } from "../theme/flattened";

/** The base of everything that can be pressed: a real button on the web, one accessible element on phones. */
export const TappableFrame = styled(Frame, {
  render: "button",
  role: "button",
  ...readAsOne,
  minHeight: TOUCH_SIZE,
  minWidth: TOUCH_SIZE,
  justifyContent: "center",
  opacity: "1 press:0.7 disabled:0.45",
});

const FlatTappable = flattened(TappableFrame);

/** An `onPress` whose work can begin early. The web calls `prepare` as the finger comes down. */
export type PressHandler = (() => void) & { prepare?: () => void };

export type TappableProps = GetProps<typeof TappableFrame>;

export function Tappable(props: TappableProps): ReactNode {
  // Tamagui does not tell a phone's screen reader about `disabled`.
  return <FlatTappable aria-disabled={props.disabled} {...props} />;
}
