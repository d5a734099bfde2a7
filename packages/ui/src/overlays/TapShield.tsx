import { type ReactNode, useLayoutEffect } from "react";
import { type GestureResponderEvent, View, type ViewStyle } from "react-native";
import { create } from "zustand";

const DOUBLE_TAP_MS = 250;
const THUMB = 72;
const fill: ViewStyle = { flex: 1 };
const cover: ViewStyle = { position: "absolute", width: THUMB, height: THUMB, zIndex: 30 };

type Spot = { left: number; top: number } | null;

const useShielded = create<{ spot: Spot }>(() => ({ spot: null }));
let touched: Spot = null;
let lowering: ReturnType<typeof setTimeout> | undefined;

function noteTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): false {
  touched = { left: pageX - THUMB / 2, top: pageY - THUMB / 2 };
  return false;
}

function raise(): void {
  clearTimeout(lowering);
  useShielded.setState({ spot: touched });
  lowering = setTimeout(() => useShielded.setState({ spot: null }), DOUBLE_TAP_MS);
}

/** Raises the shields as the caller appears, and again as it goes. */
export function useTapShield(): void {
  useLayoutEffect(() => {
    raise();
    return raise;
  }, []);
}

function Cover(): ReactNode {
  const { spot } = useShielded();
  return <View collapsable={false} style={[cover, spot ?? { display: "none" }]} />;
}

/**
 * Takes the second half of a double tap, which would otherwise press whatever has come under the finger.
 * It covers only the place of the last touch, so a quick tap anywhere else goes through. It must fill the window.
 */
export function TapShield({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={fill} onStartShouldSetResponderCapture={noteTouch}>
      {children}
      <Cover />
    </View>
  );
}
