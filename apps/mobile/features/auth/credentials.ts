export const emailInput = {
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
  enterKeyHint: "next",
  submitBehavior: "submit",
} as const;

export interface CredentialsFormProps {
  submitLabel: string;
  autoFocus?: boolean;
  onSignedIn?: () => void;
}

/** What the sign-in form holds, for the forms that open from it. In the address it would stay in the browser's history. */
export const typedEmail = { current: "" };
