import type { Fields, Kind } from "@ysr/rules";
import { Button, Notice } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import type { Draft } from "../common/useDraft";
import { useRecordWords } from "./useRecordWords";

/** Says that typed input is back, and shows what it would replace in the `saved` record. */
export function DraftNotice({ draft, saved }: { draft: Draft; saved: Fields[Kind] | undefined }): ReactNode {
  const words = useRecordWords();
  // The match form has a day where the match has a kick-off.
  const fields = draft.overtaken.map((field) => (field === "day" ? "startsAt" : field));
  const newer = saved ? words.linesOf(saved, fields) : [];
  const discard = (
    <Button variant="outline" compact backgroundColor="background" onPress={draft.discard}>
      {t("common.discardDraft")}
    </Button>
  );
  if (newer.length === 0) return <Notice actions={discard}>{t("common.draftRestored")}</Notice>;
  return (
    <Notice tone="warning" title={t("common.draftRestored")} actions={discard}>
      {[t("common.draftOvertaken"), ...newer].join("\n")}
    </Notice>
  );
}
