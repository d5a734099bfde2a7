import { ApiError } from "@ysr/client";
import { ErrorCard, scrollToError } from "@ysr/ui";
import { type ReactNode, useEffect, useRef, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { openPaywallFor } from "./paywall";
import { errorMessage, showProblems } from "./errors";

export interface Submission {
  submit: () => void;
  busy: boolean;
  /** A card with Retry, for a failure that belongs to no field. */
  failure: ReactNode;
}

/** Validates, runs `action` once however often it is pressed, and shows why it failed. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  action: (values: Output) => Promise<unknown>,
  /** Returns true when it has dealt with the refusal itself. */
  onRefused?: (error: ApiError) => boolean,
): Submission {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [message, setMessage] = useState<string>();
  const [tries, setTries] = useState(0);
  // In an effect, since the errors must be drawn before they can be found.
  useEffect(() => {
    if (tries > 0) scrollToError();
  }, [tries]);

  async function submit(): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setMessage(undefined);
    try {
      await form.handleSubmit(action)();
    } catch (error) {
      if (openPaywallFor(error)) return;
      const shown = (error instanceof ApiError && onRefused?.(error)) || showProblems(form, error);
      if (!shown) setMessage(errorMessage(error));
    } finally {
      running.current = false;
      setBusy(false);
      setTries((count) => count + 1);
    }
  }

  return {
    submit,
    busy,
    failure: message === undefined ? null : <ErrorCard message={message} onRetry={submit} />,
  };
}
