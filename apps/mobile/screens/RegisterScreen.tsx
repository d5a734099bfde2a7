import { zodResolver } from "@hookform/resolvers/zod";
import { useClient } from "@ysr/client";
import { inputLimits, registrationSchema } from "@ysr/rules";
import { Button, Screen } from "@ysr/ui";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { t } from "@/locales";
import { showWorded } from "@/features/common/errors";
import { FormText } from "@/features/common/fields";
import { goBack } from "@/features/common/navigation";
import { useRepeatable } from "@/features/common/useRepeatable";
import { useSubmit } from "@/features/common/useSubmit";
import { emailInput } from "@/features/auth/credentials";

export function RegisterScreen(): ReactNode {
  const client = useClient();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { displayName: "", email: "", password: "" },
  });
  const { control } = form;
  const repeatable = useRepeatable();
  const { submit, busy, failure } = useSubmit(
    form,
    (registration) => repeatable(registration, (key) => client.register(registration, key)),
    ({ code }) => code === "email_taken" && showWorded(form, "email", t("auth.emailTaken")),
  );
  return (
    <Screen title={t("auth.register")} onBack={() => goBack("/sign-in")}>
      <FormText
        control={control}
        name="displayName"
        label={t("auth.displayName")}
        hint={t("auth.displayNameHint")}
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <FormText
        control={control}
        name="email"
        label={t("auth.email")}
        {...emailInput}
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormText
        control={control}
        name="password"
        label={t("auth.password")}
        hint={t("auth.passwordHint", { count: inputLimits.passwordMin })}
        password
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {failure}
      <Button loading={busy} onPress={submit}>
        {t("auth.register")}
      </Button>
    </Screen>
  );
}
