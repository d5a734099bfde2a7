import { useEditor } from "@ysr/client";
import type { Player } from "@ysr/rules";
import { Button, scrollToError, toast } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { t } from "@/locales";
import { toastError } from "../common/errors";
import { goBack } from "../common/navigation";
import { useLeaveGuard } from "../common/useLeaveGuard";
import { confirmLosses } from "../match-form/losses";
import { GoalTally } from "../roster/GoalTally";
import type { LineUp } from "./useLineUp";

export function SaveBar({ lineUp, players }: { lineUp: LineUp; players: readonly Player[] }): ReactNode {
  const editor = useEditor();
  const [busy, setBusy] = useState(false);
  const dirty = useStore(lineUp.edits, (edits) => Object.keys(edits).length > 0);
  const entered = useStore(lineUp.edits, (edits) =>
    players.reduce((sum, { id }) => sum + (lineUp.rowOf(id, edits).goals || 0), 0),
  );
  const allowLeaving = useLeaveGuard(dirty, lineUp.clear);

  async function save(): Promise<void> {
    const faulty = players.filter(({ id }) => Object.keys(lineUp.problemsOf(lineUp.rowOf(id))).length > 0);
    if (faulty.length > 0) {
      const names = faulty.map(({ name }) => name).join(", ");
      toast(t("lineUp.fixFirst", { names }), { tone: "danger" });
      return scrollToError();
    }
    const saves = lineUp.saves(({ id }) => editor.refusedSaves("stat", id).length > 0);
    const kept = saves.filter(({ to }) => players.some(({ id }) => id === to.playerId));
    const losses = players
      .filter(({ id }) => lineUp.isCut(id))
      .map(({ name }) => t("lineUp.noLongerFit", { name }));
    if (kept.length < saves.length) losses.push(t("lineUp.deletedLoss"));
    if (losses.length > 0 && !(await confirmLosses(losses))) return;
    setBusy(true);
    try {
      await editor.saveAll(kept);
      allowLeaving();
      lineUp.clear();
      goBack(`/match/${lineUp.match.id}`);
    } catch (error) {
      toastError(error);
      setBusy(false);
    }
  }

  return (
    <>
      <GoalTally match={lineUp.match} entered={entered} />
      <Button loading={busy} onPress={save}>
        {t("common.save")}
      </Button>
    </>
  );
}
