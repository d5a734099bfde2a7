import { zodResolver } from "@hookform/resolvers/zod";
import { useClient, useSession } from "@ysr/client";
import { signInSchema } from "@ysr/rules";
import { Button, Notice, Row, Screen, Text } from "@ysr/ui";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { t } from "@/locales";
import { showWorded } from "@/features/common/errors";
import { FormText } from "@/features/common/fields";
import { useSubmit } from "@/features/common/useSubmit";
import { OperatorLinks } from "@/features/plan/OperatorLinks";
import { AppleSignIn } from "@/features/auth/AppleSignIn";
import { emailInput } from "@/features/auth/credentials";
import { Welcome } from "@/features/auth/Welcome";

export function SignInScreen(): ReactNode {
  const client = useClient();
  const session = useSession();
  const [forgot, setForgot] = useState(false);
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: "", password: "" } });
  const { submit, busy, failure } = useSubmit(
    form,
    (credentials) => client.signIn(credentials),
    ({ status }) => status === 401 && showWorded(form, "password", t("auth.wrongCredentials")),
  );
  return (
    <Screen>
      <Welcome />
      {session.status === "signedOut" && session.expired && <Notice>{t("common.errors.signedOut")}</Notice>}
      {session.status === "signedOut" && session.deleted && <Notice>{t("account.delete.done")}</Notice>}
      <FormText
        control={form.control}
        name="email"
        label={t("auth.email")}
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
        {t("auth.signIn")}
      </Button>
      <AppleSignIn />
      <Row justifyContent="center" flexWrap="wrap">
        <Text variant="small" color="muted">
          {t("auth.newHere")}
        </Text>
        <Button variant="ghost" compact onPress={() => router.push("/register")}>
          {t("auth.register")}
        </Button>
      </Row>
      <Button variant="ghost" compact aria-expanded={forgot} onPress={() => setForgot(!forgot)}>
        {t("auth.forgot")}
      </Button>
      {forgot && <Notice>{t("auth.forgotHelp")}</Notice>}
      <OperatorLinks />
    </Screen>
  );
}
