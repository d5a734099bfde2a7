import { zodResolver } from "@hookform/resolvers/zod";
import { useEditor, useMatchLog } from "@ysr/client";
import { filterLog, nameKey, nameSchema, searchKey } from "@ysr/rules";
import { Chip, confirm, Row, toast } from "@ysr/ui";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";
import { t } from "@/locales";
import { FormSelect, FormText } from "../common/fields";
import { FormSheet } from "../common/FormSheet";
import { useSubmit } from "../common/useSubmit";

const SUGGESTIONS = 5;

const renameSchema = z.object({ opponent: nameSchema, name: nameSchema });

interface RenameOpponentSheetProps {
  names: ReadonlyMap<string, string>;
  /** The opponent to start from. */
  initial: string | undefined;
  onRenamed: (opponent: string, name: string) => void;
  onClose: () => void;
}

export function RenameOpponentSheet({
  names,
  initial,
  onRenamed,
  onClose,
}: RenameOpponentSheetProps): ReactNode {
  const log = useMatchLog();
  const editor = useEditor();
  const form = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { opponent: names.get(nameKey(initial ?? "")) ?? "", name: "" },
  });

  const [chosen, typed] = useWatch({ control: form.control, name: ["opponent", "name"] });
  const wanted = searchKey(typed);
  const others = [...names.values()].filter((name) => name !== chosen && searchKey(name).includes(wanted));

  function mayMerge(opponent: string, name: string): Promise<boolean> {
    return confirm({
      title: t("stats.rename.mergeTitle", { name }),
      message: t("stats.rename.mergeMessage", { opponent, name }),
      confirmLabel: t("stats.rename.merge"),
    });
  }

  const submission = useSubmit(form, async ({ opponent, name: given }) => {
    // The opponent that is merged into keeps its own spelling.
    const other = nameKey(given) === nameKey(opponent) ? undefined : names.get(nameKey(given));
    if (other && !(await mayMerge(opponent, other))) return;
    const name = other ?? given;
    const matches = filterLog(log, { opponent });
    await editor.saveAll(
      matches.map(({ match }) => ({ kind: "match", from: match, to: { ...match, opponent: name } })),
    );
    onRenamed(opponent, name);
    onClose();
    toast(t("stats.rename.done", { count: matches.length }));
  });

  return (
    <FormSheet
      title={t("stats.rename.title")}
      submitLabel={t("stats.rename.open")}
      submission={submission}
      dirty={form.formState.dirtyFields.name === true}
      onClose={onClose}
    >
      <FormSelect
        control={form.control}
        name="opponent"
        label={t("stats.opponent")}
        options={Array.from(names.values(), (name) => ({ value: name, label: name }))}
      />
      <FormText
        control={form.control}
        name="name"
        label={t("stats.rename.name")}
        hint={t("stats.rename.hint")}
        autoCorrect={false}
        onSubmitEditing={submission.submit}
      />
      <Row gap="sm" flexWrap="wrap">
        {others.slice(0, chosen ? SUGGESTIONS : 0).map((name) => (
          <Chip
            key={name}
            selected={name === typed}
            onPress={() => form.setValue("name", name, { shouldDirty: true, shouldValidate: true })}
          >
            {name}
          </Chip>
        ))}
      </Row>
    </FormSheet>
  );
}
