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
