import { zodResolver } from "@hookform/resolvers/zod";
import { useCanEdit, useEditor, useOpenTeam, useRecord } from "@ysr/client";
import { inputLimits, type Match, memoSchema } from "@ysr/rules";
import { Button, Card, Notice, Row, Section, Text } from "@ysr/ui";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { t } from "@/locales";
import { FormText } from "../common/fields";
import { useDraft } from "../common/useDraft";
import { confirmDiscard } from "../common/useLeaveGuard";
import { useSubmit } from "../common/useSubmit";
import { DraftNotice } from "../record-status/DraftNotice";

const formSchema = z.object({ memo: memoSchema });

const draftName = (match: Match): string => `memo/${match.id}`;

function SavedMemo({ memo }: { memo: string }): ReactNode {
  if (memo === "") return null;
  return (
    <Card>
      <Text>{memo}</Text>
    </Card>
  );
}

/** `from` is the match as it was when editing began. */
function MemoEditor({ from, onClose }: { from: Match; onClose: () => void }): ReactNode {
  const editor = useEditor();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { memo: from.memo } });
  const current = useRecord("match", from.id) ?? from;
  const draft = useDraft(draftName(from), form, { saved: { memo: current.memo }, about: { match: from } });

  function close(): void {
    draft.clear();
    onClose();
  }

  async function cancel(): Promise<void> {
    if (form.getValues("memo") === from.memo || (await confirmDiscard())) close();
  }

  const { submit, busy, failure } = useSubmit(form, async ({ memo }) => {
    await editor.save({ kind: "match", from, to: { ...from, memo } });
    close();
  });

  return (
    <Section title={t("videos.memo.title")}>
      <DraftNotice kind="match" draft={draft} saved={current} onDiscarded={onClose} />
      <FormText
        control={form.control}
        name="memo"
        label={t("videos.memo.label")}
        autoFocus={!draft.restored}
        multiline
        counter={inputLimits.memo}
      />
      {failure}
      <Row gap="sm" justifyContent="flex-end" flexWrap="wrap">
        <Button variant="secondary" onPress={cancel}>
          {t("common.cancel")}
        </Button>
        <Button loading={busy} onPress={submit}>
          {t("videos.memo.save")}
        </Button>
      </Row>
    </Section>
  );
}

/** The memo that was being typed when someone deleted its match. */
export function UnsavedMemo({ match }: { match: Match }): ReactNode {
  const { drafts } = useOpenTeam();
  const [open, setOpen] = useState(() => drafts.get(draftName(match)) !== undefined);
  if (!open) return null;
  return (
    <>
      <Notice tone="warning">{t("sync.deletedWhileOpen")}</Notice>
      <MemoEditor from={match} onClose={() => setOpen(false)} />
    </>
  );
}

export function MemoSection({ match }: { match: Match }): ReactNode {
  const { drafts } = useOpenTeam();
  const canEdit = useCanEdit();
  const [editing, setEditing] = useState(() =>
    canEdit && drafts.get(draftName(match)) !== undefined ? match : null,
  );
  if (editing) return <MemoEditor from={editing} onClose={() => setEditing(null)} />;
  const isEmpty = match.memo === "";
  if (isEmpty && !canEdit) return null;
  const edit = canEdit && (
    <Button compact variant="ghost" icon={isEmpty ? Plus : Pencil} onPress={() => setEditing(match)}>
      {t(isEmpty ? "videos.memo.add" : "videos.memo.edit")}
    </Button>
  );
  return (
    <Section
      title={t("videos.memo.title")}
      description={isEmpty ? t("videos.memo.empty") : undefined}
      action={edit}
    >
      <SavedMemo memo={match.memo} />
    </Section>
  );
}
