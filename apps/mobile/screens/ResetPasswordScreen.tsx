import { zodResolver } from "@hookform/resolvers/zod";
import { resetPassword, useClient } from "@ysr/client";
import { passwordResetSchema } from "@ysr/rules";
import { Button, Notice, Screen, toast } from "@ysr/ui";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { t } from "@/locales";
import { FormText } from "@/features/common/fields";
import { startAt } from "@/features/common/navigation";
import { useSubmit } from "@/features/common/useSubmit";
import { newPasswordInput } from "@/features/account/new-password";

export function ResetPasswordScreen(): ReactNode {
  const { api } = useClient();
  const { token } = useLocalSearchParams<{ token?: string }>();
  const [spent, setSpent] = useState(false);
  const form = useForm({
    resolver: zodResolver(passwordResetSchema.omit({ token: true })),
    defaultValues: { newPassword: "" },
  });
  const { submit, busy, failure } = useSubmit(
    form,
    async ({ newPassword }) => {
      await resetPassword(api, { token, newPassword });
      toast(t("account.reset.done"));
      startAt("/sign-in");
    },
    ({ code }) => {
      const refused = code === "reset_link_invalid";
      setSpent(refused);
      return refused;
    },
  );
  return (
    <Screen title={t("account.reset.title")} onBack={() => startAt("/sign-in")}>
      {spent || !token ? (
        <Notice tone="warning">{t("account.reset.spent")}</Notice>
      ) : (
        <>
          <FormText
            control={form.control}
            name="newPassword"
            {...newPasswordInput()}
            onSubmitEditing={submit}
          />
          {failure}
          <Button loading={busy} onPress={submit}>
            {t("account.reset.submit")}
          </Button>
        </>
      )}
    </Screen>
  );
}
