import { type ReactNode, useLayoutEffect } from "react";
import { View, type ViewStyle } from "react-native";
import { create } from "zustand";

const DOUBLE_TAP_MS = 250;
const cover: ViewStyle = { position: "absolute", inset: 0, zIndex: 30 };

const useRaised = create(() => false);
let lowering: ReturnType<typeof setTimeout> | undefined;

function raise(): void {
  clearTimeout(lowering);
  useRaised.setState(true);
  lowering = setTimeout(() => useRaised.setState(false), DOUBLE_TAP_MS);
}

/** Raises the shields as the caller appears, and again as it goes. */
export function useTapShield(): void {
  useLayoutEffect(() => {
    raise();
    return raise;
  }, []);
}

/** Takes the second half of a double tap, which would otherwise press whatever has come under the finger. */
export function TapShield(): ReactNode {
  return <View collapsable={false} style={[cover, { display: useRaised() ? "flex" : "none" }]} />;
}
