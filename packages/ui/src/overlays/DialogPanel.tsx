import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Heading } from "../display/Text";
import { Column, Row } from "../layout/stacks";

interface DialogPanelProps {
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
