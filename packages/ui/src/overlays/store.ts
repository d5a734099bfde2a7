import type { ReactNode } from "react";
import { AccessibilityInfo, Keyboard, Platform } from "react-native";
import { create } from "zustand";
import type { NoticeTone } from "../display/states";

export interface Question {
  title: string;
  message?: string;
  /** Shown under the message, such as a warning with a link. */
  detail?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ToastOptions {
  tone?: NoticeTone;
  action?: { label: string; onPress: () => void };
}

interface PromptState {
  questions: (Question & { answer: (yes: boolean) => void })[];
  toast: (ToastOptions & { message: string }) | null;
  /** The root and the open modals, the topmost last. */
  layers: string[];
}

export const usePrompts = create<PromptState>(() => ({ questions: [], toast: null, layers: [] }));

/** Asks in a dialog. Dismissing it counts as no. */
export function confirm(question: Question): Promise<boolean> {
  // A phone's keyboard would stay open over the answers. A browser closes it when the dialog takes the focus.
  if (Platform.OS !== "web") Keyboard.dismiss();
  return new Promise((resolve) => {
    const asked = {
      ...question,
      answer(yes: boolean): void {
        usePrompts.setState(({ questions }) => ({ questions: questions.filter((other) => other !== asked) }));
        resolve(yes);
      },
    };
    usePrompts.setState(({ questions }) => ({ questions: [...questions, asked] }));
  });
}

export function declineQuestions(): void {
  for (const question of usePrompts.getState().questions) question.answer(false);
}

/** A short message at the top of the screen; it replaces the one before. */
export function toast(message: string, options: ToastOptions = {}): void {
  usePrompts.setState({ toast: { message, ...options } });
  // An error notice announces itself.
  if (options.tone !== "danger") AccessibilityInfo.announceForAccessibility(message);
}
