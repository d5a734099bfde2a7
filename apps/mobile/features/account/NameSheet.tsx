import { zodResolver } from "@hookform/resolvers/zod";
import { renameAccount, useAccount, useClient, useUser } from "@ysr/client";
import { displayNameSchema } from "@ysr/rules";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { t } from "@/locales";
import { FormText } from "../common/fields";
import { FormSheet } from "../common/FormSheet";
import { useSubmit } from "../common/useSubmit";

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const client = useClient();
  const { api, session } = useAccount();
  const { displayName } = useUser();
  const form = useForm({ resolver: zodResolver(displayNameSchema), defaultValues: { displayName } });
  const submission = useSubmit(form, async (fields) => {
    await client.adopt({ token: session.token, user: await renameAccount(api, fields.displayName) });
    onClose();
  });
  return (
    <FormSheet
      title={t("account.rename")}
      submitLabel={t("common.save")}
      submission={submission}
      dirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="displayName"
        label={t("auth.displayName")}
        hint={t("auth.displayNameHint")}
        autoFocus
        autoComplete="name"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
