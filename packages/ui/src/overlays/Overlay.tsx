import { type ReactNode, useEffect, useState } from "react";
import { KeyboardAvoidingView, Modal, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Heading } from "../display/Text";
import { Column, Row } from "../layout/stacks";

export interface OverlayProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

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

/** A modal over a dimmed page; Escape, Android's back button and a tap outside close it. */
export function Overlay({ title, onClose, children }: OverlayProps): ReactNode {
  useFocusReturn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Column position="absolute" inset={0} backgroundColor="scrim" aria-hidden onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

export interface DialogPanelProps {
  title: string;
  children?: ReactNode;
  /** Buttons at the bottom right, the main one last. */
  actions: ReactNode;
}

export function DialogPanel({ title, children, actions }: DialogPanelProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Column
      flex={1}
      justifyContent="center"
      alignItems="center"
      pointerEvents="box-none"
      padding="lg"
      marginTop={top}
      marginBottom={bottom}
    >
      <Column
        width="100%"
        maxWidth={440}
        flexShrink={1}
        borderRadius="lg"
        borderWidth={1}
        borderColor="border"
        backgroundColor="background"
      >
        <ScrollView keyboardShouldPersistTaps="handled">
          <Column gap="md" padding="xl">
            <Heading>{title}</Heading>
            {children}
            <Row gap="sm" justifyContent="flex-end" flexWrap="wrap" paddingTop="sm">
              {actions}
            </Row>
          </Column>
        </ScrollView>
      </Column>
    </Column>
  );
}
