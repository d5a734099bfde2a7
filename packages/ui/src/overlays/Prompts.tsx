import { type ReactNode, useEffect, useId } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../controls/Button";
import { Notice } from "../display/states";
import { Text } from "../display/Text";
import { Column } from "../layout/stacks";
import { useLabels } from "../theme/context";
import { DialogPanel } from "./DialogPanel";
import { Dimmed } from "./Dimmed";
import { InlineFrame, ModalFrame } from "./ModalFrame";
import { usePrompts } from "./store";

const TOAST_MS = 3500;
const TOAST_WITH_ACTION_MS = 8000;
/** The height of the sync bar and a header together. */
const HEADER_CLEARANCE = 108;

// iOS presents and dismisses one modal at a time, and an answer often closes the sheet under its question.
const QuestionFrame = Platform.OS === "ios" ? InlineFrame : ModalFrame;

const dismissToast = (): void => usePrompts.setState({ toast: null });

function Toast(): ReactNode {
  const shown = usePrompts((state) => state.toast);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(dismissToast, shown.action ? TOAST_WITH_ACTION_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  if (!shown) return null;

  const { message, tone = "success", action } = shown;
  const button = action && (
    <Button
      variant="outline"
      compact
      backgroundColor="background"
      onPress={() => {
        dismissToast();
        action.onPress();
      }}
    >
      {action.label}
    </Button>
  );
  // A toast with nothing to press lets taps through to the header under it. One with a button lies below it.
  return (
    <Column
      position="absolute"
      top={top + (action ? HEADER_CLEARANCE : 10)}
      left="lg"
      right="lg"
      zIndex={10}
      alignItems="center"
      pointerEvents={action ? "box-none" : "none"}
    >
      <Column width="100%" maxWidth={440} borderRadius="md" boxShadow="0 4px 16px rgba(0,0,0,0.25)">
        <Notice tone={tone} actions={button}>
          {message}
        </Notice>
      </Column>
    </Column>
  );
}

function Confirmation(): ReactNode {
  const labels = useLabels();
  const question = usePrompts((state) => state.questions[0]);
  if (!question) return null;

  const { title, message, detail, confirmLabel, cancelLabel = labels.cancel, destructive, answer } = question;
  const decline = (): void => answer(false);
  const actions = (
    <>
      <Button variant="ghost" compact onPress={decline}>
        {cancelLabel}
      </Button>
      <Button variant={destructive ? "danger" : "primary"} compact onPress={() => answer(true)}>
        {confirmLabel}
      </Button>
    </>
  );
  return (
    <QuestionFrame title={title} onClose={decline}>
      <Dimmed onPressOutside={decline}>
        <DialogPanel title={title} actions={actions}>
          {message ? <Text color="muted">{message}</Text> : null}
          {detail}
        </DialogPanel>
      </Dimmed>
    </QuestionFrame>
  );
}

/** Shows questions and toasts. A modal covers the root, so each holds one too, and only the topmost speaks. */
export function Prompts(): ReactNode {
  const id = useId();
  const topmost = usePrompts((state) => state.layers.at(-1) === id);
  useEffect(() => {
    usePrompts.setState(({ layers }) => ({ layers: [...layers, id] }));
    return () => usePrompts.setState(({ layers }) => ({ layers: layers.filter((layer) => layer !== id) }));
  }, [id]);
  return (
    topmost && (
      <>
        <Toast />
        <Confirmation />
      </>
    )
  );
}
