import { zodResolver } from "@hookform/resolvers/zod";
import { makeRecoveryCode, useAccount } from "@ysr/client";
import { recoveryCodeRequestSchema } from "@ysr/rules";
import { Button, Notice, Sheet, Text, toast } from "@ysr/ui";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { t } from "@/locales";
import { showWorded, toastError } from "../common/errors";
import { FormText } from "../common/fields";
import { FormSheet } from "../common/FormSheet";
import { useRepeatable } from "../common/useRepeatable";
import { useSubmit } from "../common/useSubmit";
import { currentPasswordInput } from "./new-password";
import { useRecoveryStatus, useRefreshRecoveryStatus } from "./useRecoveryStatus";

function MadeCode({ code, onClose }: { code: string; onClose: () => void }): ReactNode {
  async function copy(): Promise<void> {
    if (await setStringAsync(code)) toast(t("account.recovery.copied"));
    else toast(t("account.recovery.copyFailed"), { tone: "danger" });
  }
  const done = <Button onPress={onClose}>{t("account.recovery.kept")}</Button>;
  return (
    <Sheet open title={t("account.recovery.title")} onClose={onClose} footer={done}>
      <Text variant="figure" textAlign="center" userSelect="text">
        {code}
      </Text>
      <Button icon={Copy} variant="secondary" onPress={() => copy().catch(toastError)}>
        {t("account.recovery.copy")}
      </Button>
      <Text variant="small">{t("account.recovery.keep")}</Text>
    </Sheet>
  );
}

export function RecoveryCodeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { api } = useAccount();
  const status = useRecoveryStatus();
  const refresh = useRefreshRecoveryStatus();
  const repeatable = useRepeatable();
  const [code, setCode] = useState<string>();
  const form = useForm({
    resolver: zodResolver(recoveryCodeRequestSchema),
    defaultValues: { currentPassword: "" },
  });
  const submission = useSubmit(
    form,
    async ({ currentPassword }) => {
      setCode(await repeatable(currentPassword, (key) => makeRecoveryCode(api, currentPassword, key)));
      void refresh();
    },
    ({ code: refusal }) =>
      refusal === "wrong_password" && showWorded(form, "currentPassword", t("account.password.wrong")),
  );
  if (code) return <MadeCode code={code} onClose={onClose} />;
  return (
    <FormSheet
      title={t("account.recovery.title")}
      submitLabel={t("account.recovery.make")}
      submission={submission}
      dirty={false}
      onClose={onClose}
    >
      <Text variant="small">{t("account.recovery.why")}</Text>
      {status?.hasCode && (
        <Notice tone="warning">
          {t(submission.failure ? "account.recovery.mayBeReplaced" : "account.recovery.replaces")}
        </Notice>
      )}
      <FormText
        control={form.control}
        name="currentPassword"
        {...currentPasswordInput()}
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
