import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useAccount, useOpenTeam, usePlan } from "@ysr/client";
import { previewImport, runImport } from "@ysr/client/imports";
import type { Choices } from "@ysr/rules/import/contract";
import { Button, ErrorCard, Loading, Notice, Screen, Text, toast } from "@ysr/ui";
import { type ReactNode, useEffect, useId, useRef, useState } from "react";
import { t } from "@/locales";
import { startAt } from "../common/navigation";
import { openPaywallFor } from "../common/paywall";
import { useRepeatable } from "../common/useRepeatable";
import { Findings, Totals } from "./Findings";
import { Columns, OpenQuestion, SettledQuestion } from "./Questions";
import type { PickedSource } from "./SourcePicker";
import { isRunning, useImports } from "./useImports";
import { importError, isFaultOfFile, progressText, whatWasSaved, whatWillBeSaved } from "./words";

interface ImportButtonProps {
  source: PickedSource;
  choices: Choices;
  label: string;
  disabled: boolean;
}

function ImportButton({ source, choices, label, disabled }: ImportButtonProps): ReactNode {
  const { api } = useAccount();
  const team = useOpenTeam();
  const repeatable = useRepeatable();
  const [isSaving, setSaving] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const running = useImports(isSaving).data?.find(isRunning);
  const isShown = useRef(true);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  async function save(): Promise<void> {
    setSaving(true);
    setFailure(undefined);
    try {
      const saved = await repeatable(choices, (key) =>
        runImport({ api, teamId: team.id, key }, source, choices),
      );
      // The import is made. If the signal goes now, the next sync brings it.
      await team.sync().catch(() => {});
      const what = whatWasSaved(saved);
      toast(what ? t("import.done", { what }) : t("import.doneNothing"), { tone: "success" });
      if (isShown.current) startAt(saved.added.match || saved.filled ? "/" : "/players");
    } catch (error) {
      if (!isShown.current) toast(importError(error), { tone: "danger" });
      else if (!openPaywallFor(error)) setFailure(error);
    } finally {
      setSaving(false);
    }
  }

  return (
    <>
      {failure !== undefined && <ErrorCard message={importError(failure)} />}
      {isSaving && (
        <Text role="status" variant="small" color="muted" textAlign="center">
          {running ? progressText(running) : t("import.saving")}
        </Text>
      )}
      <Button loading={isSaving} disabled={disabled} onPress={save}>
        {label}
      </Button>
    </>
  );
}

export function Preview({ source, onBack }: { source: PickedSource; onBack: () => void }): ReactNode {
  const { api } = useAccount();
  const team = useOpenTeam();
  const [choices, setChoices] = useState<Choices>({});
  const { data, error, isFetching, refetch } = useQuery({
    // A purchase changes what fits, and what becomes of scorers.
    queryKey: ["import preview", team.id, useId(), usePlan(), choices],
    queryFn: () => previewImport(api, team.id, source, choices),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  const onChoose = (key: string, value: string): void => setChoices({ ...choices, [key]: value });
  const preview = error ? undefined : data;
  const [question] = preview?.questions ?? [];
  const what = preview ? whatWillBeSaved(preview) : "";
  const isPastLimit = preview !== undefined && preview.pastLimits.length > 0;

  const button = what !== "" && (
    <ImportButton
      source={source}
      choices={isPastLimit ? { ...choices, fit: "yes" } : choices}
      label={isPastLimit ? t("import.runWhatFits") : t("import.run", { what })}
      disabled={isFetching}
    />
  );
  return (
    <Screen
      title={t("common.import")}
      subtitle={source.name || t("import.pasted")}
      onBack={onBack}
      footer={button}
    >
      {isFetching && (!preview || question) && <Loading caption={t("import.reading")} />}
      {error && !isFetching && (
        <>
          <ErrorCard message={importError(error)} onRetry={isFaultOfFile(error) ? undefined : refetch} />
          <Button variant="secondary" onPress={onBack}>
            {t("import.another")}
          </Button>
        </>
      )}
      {preview && (
        <>
          {question && !isFetching && (
            <OpenQuestion key={question.key} question={question} onChoose={onChoose} />
          )}
          {!question && !what && !isPastLimit && <Notice>{t("import.nothingNew")}</Notice>}
          <Totals preview={preview} />
          {!question &&
            preview.settings.map((setting) => (
              <SettledQuestion key={setting.key} setting={setting} onChoose={onChoose} />
            ))}
          <Columns columns={preview.columns} isNeeded={question?.about === "columns"} onChoose={onChoose} />
          <Findings preview={preview} />
        </>
      )}
    </Screen>
  );
}
