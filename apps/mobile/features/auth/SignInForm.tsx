import { zodResolver } from "@hookform/resolvers/zod";
import { useClient } from "@ysr/client";
import { signInSchema } from "@ysr/rules";
import { Button } from "@ysr/ui";
import { type ReactNode, useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { t } from "@/locales";
import { showWorded } from "../common/errors";
import { FormText } from "../common/fields";
import { useSubmit } from "../common/useSubmit";
import { type CredentialsFormProps, emailInput, typedEmail } from "./credentials";

export function SignInForm({ submitLabel, autoFocus, onSignedIn }: CredentialsFormProps): ReactNode {
  const client = useClient();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: "", password: "" } });
  const email = useWatch({ control: form.control, name: "email" });
  useEffect(() => {
    typedEmail.current = email;
    return () => void (typedEmail.current = "");
  }, [email]);
  const { submit, busy, failure } = useSubmit(
    form,
    (credentials) => client.signIn(credentials).then(onSignedIn),
    ({ status }) => status === 401 && showWorded(form, "password", t("auth.wrongCredentials")),
  );
  return (
    <>
      <FormText
        control={form.control}
        name="email"
        label={t("auth.email")}
        autoFocus={autoFocus}
        {...emailInput}
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormText
        control={form.control}
        name="password"
        label={t("auth.password")}
        password
        autoComplete="current-password"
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
