import { ApiError } from "@ysr/client";
import { toast } from "@ysr/ui";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { t } from "@/locales";
import { openPaywallFor } from "../plan/paywall";

const byStatus = {
  401: "signedOut",
  402: "planLimit",
  403: "ownerOnly",
  404: "notFound",
  409: "stale",
  413: "tooLarge",
  429: "tooMany",
} as const;

/** Any failure as a sentence in the user's language. */
export function errorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return t("common.errors.unexpected");
  if (error.status === null)
    return t(error.code === "timeout" ? "common.errors.timeout" : "common.errors.offline");
  const [problem] = Object.values(error.problems);
  if (problem) return t(`problems.${problem}`);
  const known: Partial<Record<number, (typeof byStatus)[keyof typeof byStatus]>> = byStatus;
  return t(`common.errors.${known[error.status] ?? "unexpected"}`);
}

export function toastError(error: unknown): void {
  if (!openPaywallFor(error)) toast(errorMessage(error), { tone: "danger" });
}

/** Puts the server's problems beside their fields. False when it named none of this form's. */
export function showProblems<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): boolean {
  const problems =
    error instanceof ApiError ? (Object.entries(error.problems) as [FieldPath<Values>, string][]) : [];
  const own = problems.filter(([path]) => form.getValues(path) !== undefined);
  for (const [path, message] of own) form.setError(path, { message }, { shouldFocus: true });
  return own.length > 0;
}

/** Puts a sentence beside a field. Returns true, as `useSubmit` expects of a refusal that is dealt with. */
export function showWorded<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  path: FieldPath<Values>,
  message: string,
): true {
  form.setError(path, { type: "worded", message }, { shouldFocus: true });
  return true;
}
