import { zodResolver } from "@hookform/resolvers/zod";
import { changePassword, useAccount } from "@ysr/client";
import { passwordChangeSchema } from "@ysr/rules";
import { Notice, Text, toast } from "@ysr/ui";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { t } from "@/locales";
import { showWorded } from "../common/errors";
import { FormText } from "../common/fields";
import { FormSheet } from "../common/FormSheet";
import { useRepeatable } from "../common/useRepeatable";
import { useSubmit } from "../common/useSubmit";
import { currentPasswordInput, newPasswordInput } from "./new-password";
import { useRecoveryStatus, useRefreshRecoveryStatus } from "./useRecoveryStatus";

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { api } = useAccount();
  const repeatable = useRepeatable();
  const recovery = useRecoveryStatus();
  const refreshRecovery = useRefreshRecoveryStatus();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: "", newPassword: "" },
  });
  const submission = useSubmit(
    form,
    async (passwords) => {
      await repeatable(passwords, (key) => changePassword(api, passwords, key));
      void refreshRecovery();
      onClose();
      toast(t("account.password.changed"));
    },
    ({ code }) =>
      code === "wrong_password" && showWorded(form, "currentPassword", t("account.password.wrong")),
  );
  return (
    <FormSheet
      title={t("account.password.change")}
      submitLabel={t("common.save")}
      submission={submission}
      dirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="currentPassword"
        {...currentPasswordInput()}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <FormText
        control={form.control}
        name="newPassword"
        {...newPasswordInput()}
        onSubmitEditing={submission.submit}
      />
      <Text variant="note" color="muted">
        {t("account.password.endsSessions")}
      </Text>
      {recovery?.hasCode && <Notice tone="warning">{t("account.recovery.endsWithPassword")}</Notice>}
    </FormSheet>
  );
}
