import { useAccount, useOpenTeam, useTeam, useUser } from "@ysr/client";
import { undoImport } from "@ysr/client/imports";
import { isOwnerOrAuthor, toWallTime } from "@ysr/rules";
import { importLimits, type ImportSummary, type KeptRecord } from "@ysr/rules/import/contract";
import { Button, confirm, ErrorCard, ListRow, Section, toast } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { formatDay, formatInstant } from "../common/dates";
import { PagedList } from "./PagedList";
import { isRunning, useImports } from "./useImports";
import { importError, progressText, whatWasSaved } from "./words";

export function RecentImports(): ReactNode {
  const { api } = useAccount();
  const user = useUser();
  const team = useOpenTeam();
  const { timeZone, ownerId } = useTeam();
  const [undoing, setUndoing] = useState<string>();
  const [kept, setKept] = useState<KeptRecord[]>([]);
  const { data: imports = [], error, refetch } = useImports(undoing !== undefined);

  async function undo({ id }: ImportSummary): Promise<void> {
    const question = {
      title: t("import.undoTitle"),
      message: t("import.undoMessage"),
      confirmLabel: t("import.undoConfirm"),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    setUndoing(id);
    try {
      setKept((await undoImport(api, team.id, id)).kept);
      await team.sync().catch(() => {});
      toast(t("import.undone"));
    } catch (failure) {
      toast(importError(failure), { tone: "danger" });
    }
    await refetch();
    setUndoing(undefined);
  }

  function rowOf(summary: ImportSummary): ReactNode {
    const name = summary.fileName || t("import.pasted");
    const state = isRunning(summary) ? progressText(summary) : whatWasSaved(summary);
    const button = (
      <Button
        variant="ghost"
        compact
        aria-label={t("import.undoNamed", { name })}
        loading={undoing === summary.id}
        disabled={undoing !== undefined}
        onPress={() => undo(summary)}
      >
        {t("import.undo")}
      </Button>
    );
    return (
      <ListRow
        key={summary.id}
        title={name}
        subtitle={`${state} · ${formatInstant(summary.createdAt, timeZone)}`}
        actions={isOwnerOrAuthor({ ownerId }, summary.createdBy, user.id) && button}
      />
    );
  }

  return (
    <>
      {error && <ErrorCard message={importError(error)} onRetry={refetch} />}
      {kept.length > 0 && (
        <Section title={t("import.kept")}>
          <PagedList items={kept}>
            {({ id, name, startsAt }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={startsAt && formatDay(toWallTime(startsAt, timeZone).day)}
              />
            )}
          </PagedList>
        </Section>
      )}
      {imports.length > 0 && (
        <Section
          title={t("import.recent")}
          description={t("import.recentHint", { days: importLimits.undoDays })}
        >
          <PagedList items={imports}>{rowOf}</PagedList>
        </Section>
      )}
    </>
  );
}
