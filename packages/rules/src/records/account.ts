import * as z from "zod";
import { list, name, say } from "../input/fields";
import { inputLimits } from "../input/limits";
import { plainText } from "../input/text";

export interface User {
  id: string;
  /** Null for an Apple account. */
  email: string | null;
  displayName: string;
  hasPassword: boolean;
}

export interface Session {
  token: string;
  user: User;
  /** Comes with a password sign-in. Sent with the next, it shows that this device has signed in before. */
  devicePass?: string;
}

export interface RecoveryStatus {
  hasCode: boolean;
  /** The user turned down the offer of a code, which is not made again until their password changes. */
  wasDeclined: boolean;
}

/** Crockford's base 32, which has no I, L or O to be mistaken for a digit. */
export const recoveryCodeAlphabet = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const recoveryCodeLength = 20;

const recoveryCode = z
  .string(say("required"))
  .max(inputLimits.name, { ...say("invalid"), abort: true })
  .overwrite((typed) =>
    typed
      .normalize("NFKC")
      .toUpperCase()
      .replace(/[^\dA-Z]/g, "")
      .replaceAll("O", "0")
      .replace(/[IL]/g, "1"),
  )
  .min(1, say("required"));

const email = z
  .string(say("required"))
  .max(2 * inputLimits.email, { ...say("emailInvalid"), abort: true })
  .overwrite(plainText)
  .trim()
  .toLowerCase()
  .min(1, say("required"))
  .pipe(z.email(say("emailInvalid")).max(inputLimits.email, say("emailInvalid")));

const typedPassword = z
  .string(say("required"))
  .min(1, say("required"))
  .max(inputLimits.passwordMax, say("passwordLength"));
const newPassword = typedPassword.min(inputLimits.passwordMin, say("passwordLength"));

export const signInSchema = z.object({ email, password: typedPassword });
export const devicePassesSchema = z.object({
  devicePasses: list(z.string(), inputLimits.devicePasses, "invalid").default([]),
});
export const registrationSchema = z.object({ email, password: newPassword, displayName: name });
export const appleSignInSchema = z.object({
  identityToken: z.string(say("required")),
  authorizationCode: z.string().nullish(),
  displayName: name,
});
export const displayNameSchema = z.object({ displayName: name });
export const passwordChangeSchema = z.object({ currentPassword: typedPassword, newPassword });
export const passwordResetSchema = z.object({ token: z.string(say("required")), newPassword });
export const recoveryCodeRequestSchema = z.object({ currentPassword: typedPassword });
export const recoverySchema = z.object({ email, code: recoveryCode, newPassword });

export type Recovery = z.output<typeof recoverySchema>;
export type SignIn = z.output<typeof signInSchema>;
export type Registration = z.output<typeof registrationSchema>;
