import { zodResolver } from "@hookform/resolvers/zod";
import { useAccount } from "@ysr/client";
import { joinSchema } from "@ysr/rules";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { t } from "@/locales";
import { showWorded } from "../common/errors";
import { FormText } from "../common/fields";
import { FormSheet } from "../common/FormSheet";
import { useSubmit } from "../common/useSubmit";
import type { TeamSheetProps } from "./CreateTeamSheet";

export function JoinTeamSheet({ onClose, onEntered }: TeamSheetProps): ReactNode {
  const account = useAccount();
  const form = useForm({ resolver: zodResolver(joinSchema), defaultValues: { code: "" } });
  const submission = useSubmit(
    form,
    ({ code }) => account.joinTeam(code).then(onEntered),
    ({ status }) => status === 404 && showWorded(form, "code", t("teams.codeNotFound")),
  );
  return (
    <FormSheet
      title={t("teams.join")}
      submitLabel={t("teams.joinSubmit")}
      submission={submission}
      dirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="code"
        label={t("teams.code")}
        hint={t("teams.codeHint")}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
