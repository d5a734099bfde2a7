import { ApiError, StoreError } from "@ysr/client";
import { toast } from "@ysr/ui";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { t } from "@/locales";
import type { common } from "@/locales/en/common";
import { openPaywallFor } from "./paywall";

type Sentence = keyof typeof common.errors;

const byCode: Partial<Record<string, Sentence>> = {
  offline: "offline",
  timeout: "timeout",
  too_large: "tooLarge",
  read_only: "readOnly",
  team_full: "teamFull",
  too_many_teams: "tooManyTeams",
  photo_unreadable: "photoUnreadable",
  app_outdated: "appOutdated",
  server_outdated: "serverOutdated",
  storage_failed: "serverStorage",
  storage_full: "serverFull",
};

const byStatus: Partial<Record<number, Sentence>> = {
  401: "signedOut",
  402: "planLimit",
  403: "ownerOnly",
  404: "notFound",
  409: "stale",
  429: "tooMany",
};

/** Any failure as a sentence in the user's language. */
export function errorMessage(error: unknown): string {
  if (error instanceof StoreError)
    return t(error.reason === "full" ? "common.errors.deviceFull" : "common.errors.deviceFailed");
  if (!(error instanceof ApiError)) return t("common.errors.unexpected");
  const [problem] = Object.values(error.problems);
  if (problem) return t(`problems.${problem}`);
  return t(`common.errors.${byCode[error.code] ?? byStatus[error.status ?? 0] ?? "unexpected"}`);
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
