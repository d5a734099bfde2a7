import { inputLimits } from "@ysr/rules";
import type { TextFieldProps } from "@ysr/ui";
import { t } from "@/locales";

export function newPasswordInput(): Omit<TextFieldProps, "value" | "onChange"> {
  return {
    label: t("account.password.new"),
    hint: t("auth.passwordHint", { count: inputLimits.passwordMin }),
    password: true,
    autoComplete: "new-password",
    enterKeyHint: "go",
  };
}

export function currentPasswordInput(): Omit<TextFieldProps, "value" | "onChange"> {
  return {
    label: t("account.password.current"),
    password: true,
    autoFocus: true,
    autoComplete: "current-password",
  };
}
