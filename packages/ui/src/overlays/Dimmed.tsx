import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native";
import { Column } from "../layout/stacks";

/** Dims the page behind its content, and keeps the content above the keyboard. */
export function Dimmed({
  onPressOutside,
  children,
}: {
  onPressOutside: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <Column position="absolute" inset={0} backgroundColor="scrim" aria-hidden onPress={onPressOutside} />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </>
  );
}
