import { zodResolver } from "@hookform/resolvers/zod";
import { useClient } from "@ysr/client";
import { inputLimits, registrationSchema } from "@ysr/rules";
import { Button } from "@ysr/ui";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { t } from "@/locales";
import { showWorded } from "../common/errors";
import { FormText } from "../common/fields";
import { useRepeatable } from "../common/useRepeatable";
import { useSubmit } from "../common/useSubmit";
import { type CredentialsFormProps, emailInput, typedEmail } from "./credentials";

export function RegisterForm({ submitLabel, autoFocus, onSignedIn }: CredentialsFormProps): ReactNode {
  const client = useClient();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { displayName: "", email: typedEmail.current, password: "" },
  });
  const { control } = form;
  const repeatable = useRepeatable();
  const { submit, busy, failure } = useSubmit(
    form,
    (registration) => repeatable(registration, (key) => client.register(registration, key)).then(onSignedIn),
    ({ code }) => code === "email_taken" && showWorded(form, "email", t("auth.emailTaken")),
  );
  return (
    <>
      <FormText
        control={control}
        name="displayName"
        label={t("auth.displayName")}
        hint={t("auth.displayNameHint")}
        autoFocus={autoFocus}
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
        {submitLabel}
      </Button>
    </>
  );
}
