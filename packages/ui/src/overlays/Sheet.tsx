import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../controls/IconButton";
import { Heading } from "../display/Text";
import { ScrollArea } from "../layout/ScrollArea";
import { Column, Row } from "../layout/stacks";
import { COLUMN_WIDTH } from "../theme/config";
import { useLabels } from "../theme/context";
import { Dimmed } from "./Dimmed";
import { FullScreen } from "./FullScreen";
import type { OverlayProps } from "./ModalFrame";

interface SheetProps extends OverlayProps {
  open: boolean;
  /** Stays above the scrolling content. */
  toolbar?: ReactNode;
  /** Stays below it: the main action. */
  footer?: ReactNode;
}

function SheetPanel({ title, onClose, toolbar, footer, children }: Omit<SheetProps, "open">): ReactNode {
  const labels = useLabels();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Column
      flex={1}
      justifyContent="flex-end"
      alignItems="center"
      pointerEvents="box-none"
      paddingTop={top + 44}
    >
      <Column
        width="100%"
        maxWidth={COLUMN_WIDTH}
        flexShrink={1}
        paddingBottom={bottom}
        borderTopLeftRadius="lg"
        borderTopRightRadius="lg"
        borderTopWidth={1}
        borderColor="border"
        backgroundColor="background"
      >
        <Row gap="sm" paddingLeft="lg" paddingRight="sm" paddingVertical="sm">
          <Heading flex={1} minWidth={0}>
            {title}
          </Heading>
          <IconButton icon={X} label={labels.close} onPress={onClose} />
        </Row>
        {toolbar ? (
          <Column paddingHorizontal="lg" paddingBottom="sm">
            {toolbar}
          </Column>
        ) : null}
        <ScrollArea>
          <Column gap="lg" padding="lg" paddingTop="xs">
            {children}
          </Column>
        </ScrollArea>
        {footer ? (
          <Column
            gap="sm"
            paddingHorizontal="lg"
            paddingVertical="md"
            borderTopWidth={1}
            borderColor="border"
          >
            {footer}
          </Column>
        ) : null}
      </Column>
    </Column>
  );
}

export function Sheet({ open, ...panel }: SheetProps): ReactNode {
  if (!open) return null;
  return (
    <FullScreen title={panel.title} onClose={panel.onClose}>
      <Dimmed onPressOutside={panel.onClose}>
        <SheetPanel {...panel} />
      </Dimmed>
    </FullScreen>
  );
}
