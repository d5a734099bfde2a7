import { zodResolver } from "@hookform/resolvers/zod";
import { useClient } from "@ysr/client";
import { recoverySchema } from "@ysr/rules";
import { Button, Notice, Screen, Text, toast } from "@ysr/ui";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { t } from "@/locales";
import { showWorded } from "@/features/common/errors";
import { FormText } from "@/features/common/fields";
import { goBack } from "@/features/common/navigation";
import { useRepeatable } from "@/features/common/useRepeatable";
import { useSubmit } from "@/features/common/useSubmit";
import { emailInput, typedEmail } from "@/features/auth/credentials";
import { newPasswordInput } from "@/features/account/new-password";

export function RecoverScreen(): ReactNode {
  const client = useClient();
  const repeatable = useRepeatable();
  const form = useForm({
    resolver: zodResolver(recoverySchema),
    defaultValues: { email: typedEmail.current, code: "", newPassword: "" },
  });
  const { control } = form;
  const { submit, busy, failure } = useSubmit(
    form,
    async (recovery) => {
      await repeatable(recovery, (key) => client.recover(recovery, key));
      toast(t("account.recovery.used"));
    },
    ({ code }) => code === "recovery_code_invalid" && showWorded(form, "code", t("account.recovery.wrong")),
  );
  return (
    <Screen title={t("account.reset.title")} onBack={() => goBack("/sign-in")}>
      <Notice>{t("auth.forgotHelp")}</Notice>
      <FormText
        control={control}
        name="email"
        label={t("auth.email")}
        {...emailInput}
        onSubmitEditing={() => form.setFocus("code")}
      />
      <FormText
        control={control}
        name="code"
        label={t("account.recovery.title")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <FormText control={control} name="newPassword" {...newPasswordInput()} onSubmitEditing={submit} />
      <Text variant="note" color="muted">
        {t("account.password.endsSessions")}
      </Text>
      {failure}
      <Button loading={busy} onPress={submit}>
        {t("account.reset.submit")}
      </Button>
    </Screen>
  );
}
