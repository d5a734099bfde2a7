import { isWeb, styled } from "@tamagui/core";
import type { ReactNode } from "react";
import type { TextStyle } from "react-native";
import { useAlert } from "../display/screenReader";
import { Text } from "../display/Text";
import { ErrorAnchor } from "../layout/ScrollArea";
import { Column, Frame, Row } from "../layout/stacks";
import { fontFamily, TOUCH_SIZE } from "../theme/config";
import { flattened } from "../theme/flattened";
import type { ColorName, Palette } from "../theme/palette";

export interface FieldProps {
  /** Also the control's accessible name. */
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

interface FrameProps extends FieldProps {
  messageId?: string;
  aside?: ReactNode;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hideLabel, hint, error, messageId, aside, children }: FrameProps): ReactNode {
  useAlert(error);
  return (
    <Column gap={6} position="relative">
      {error ? <ErrorAnchor /> : null}
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error || hint || aside ? (
        <Row gap="sm" alignItems="flex-start">
          <Text
            key={error ? "error" : "hint"}
            id={messageId}
            role={error ? "alert" : undefined}
            variant="note"
            color={error ? "danger" : "muted"}
            flex={1}
          >
            {error || hint}
          </Text>
          {aside}
        </Row>
      ) : null}
    </Column>
  );
}

export const boxStyle = {
  flexDirection: "row",
  alignItems: "center",
  minHeight: TOUCH_SIZE,
  borderWidth: 1,
  borderRadius: "md",
  backgroundColor: "background",
} as const;

export const InputBox = flattened(styled(Frame, boxStyle));

export function boxState(
  error: string | undefined,
  focused = false,
): { borderColor: ColorName; outlineWidth: number; outlineStyle: "solid"; outlineColor: ColorName } {
  const color = error ? "danger" : focused ? "accent" : "outline";
  return { borderColor: color, outlineColor: color, outlineStyle: "solid", outlineWidth: focused ? 1 : 0 };
}

export function inputStyle(colors: Palette): TextStyle {
  return {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 13,
    paddingVertical: 0,
    fontFamily,
    fontSize: 16,
    fontWeight: isWeb ? "500" : undefined,
    color: colors.color,
  };
}
