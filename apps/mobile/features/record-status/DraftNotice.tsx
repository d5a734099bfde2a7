import type { Fields, Kind } from "@ysr/rules";
import { Button, Notice } from "@ysr/ui";
import { type ReactNode, useSyncExternalStore } from "react";
import { t } from "@/locales";
import type { Draft } from "../common/useDraft";
import { useRecordWords } from "./useRecordWords";

interface DraftNoticeProps<K extends Kind> {
  kind: K;
  draft: Draft;
  /** The record as the team has it now. */
  saved: Fields[K] | undefined;
  /** Lets a form that opened on an older version start again from `saved`. */
  onDiscarded?: (() => void) | undefined;
}

/** Says that typed input is back, and shows what it would replace of a teammate's later save. */
export function DraftNotice<K extends Kind>({
  kind,
  draft,
  saved,
  onDiscarded,
}: DraftNoticeProps<K>): ReactNode {
  const words = useRecordWords();
  const newer = useSyncExternalStore(draft.subscribe, () => {
    // The match form has a day where the match has a kick-off.
    const fields = draft.overtaken().map((field) => (field === "day" ? "startsAt" : field));
    return saved ? words.linesOf(kind, saved, fields).join("\n") : "";
  });
  function discard(): void {
    draft.discard();
    onDiscarded?.();
  }
  const button = (
    <Button variant="outline" compact backgroundColor="background" onPress={discard}>
      {t("common.discardDraft")}
    </Button>
  );
  if (newer === "") return draft.restored && <Notice actions={button}>{t("common.draftRestored")}</Notice>;
  return (
    <Notice tone="warning" title={draft.restored ? t("common.draftRestored") : undefined} actions={button}>
      {`${t("common.draftOvertaken")}\n${newer}`}
    </Notice>
  );
}
