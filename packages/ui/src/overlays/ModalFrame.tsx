import { type ReactNode, use, useEffect, useState } from "react";
import { Modal, View, type ViewStyle } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { WindowInsetsContext } from "../theme/context";
import { TapShield, useTapShield } from "./TapShield";

export interface OverlayProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

const cover: ViewStyle = { position: "absolute", inset: 0, zIndex: 20 };

/** The web's Modal gives the focus back by itself, except when a field inside took it on opening. */
function useFocusReturn(): void {
  const [opener] = useState(() => globalThis.document?.activeElement as HTMLElement | null | undefined);
  useEffect(
    () => () => {
      if (opener?.tagName === "BUTTON" && document.activeElement === document.body) opener.focus();
    },
    [opener],
  );
}

/** Covers the whole window; Escape and Android's back button close it. */
export function ModalFrame({ title, onClose, children }: OverlayProps): ReactNode {
  useFocusReturn();
  useTapShield();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <TapShield>
        <SafeAreaInsetsContext value={use(WindowInsetsContext)}>{children}</SafeAreaInsetsContext>
      </TapShield>
    </Modal>
  );
}

/** Covers its parent without presenting anything, and keeps VoiceOver inside. */
export function InlineFrame({ onClose, children }: OverlayProps): ReactNode {
  useTapShield();
  return (
    <View style={cover} accessibilityViewIsModal onAccessibilityEscape={onClose}>
      {children}
    </View>
  );
}
