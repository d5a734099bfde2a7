import { type GetProps, isWeb, styled } from "@tamagui/core";
import type { ReactNode } from "react";
import { Column } from "../layout/stacks";
import { TOUCH_SIZE } from "../theme/config";

/** The base of everything that can be pressed: a real button on the web, one accessible element on phones. */
export const TappableFrame = styled(Column, {
  render: "button",
  role: "button",
  ...(isWeb ? {} : { accessible: true }),
  minHeight: TOUCH_SIZE,
  minWidth: TOUCH_SIZE,
  justifyContent: "center",
  opacity: "1 press:0.7 disabled:0.45",
});

export type TappableProps = GetProps<typeof TappableFrame>;

export function Tappable(props: TappableProps): ReactNode {
  // Tamagui does not tell a phone's screen reader about `disabled`.
  return <TappableFrame aria-disabled={props.disabled} {...props} />;
}
