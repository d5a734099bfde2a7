import { useEditor, useMatchLog, useTable } from "@ysr/client";
import { nextWithoutLineUp } from "@ysr/rules";
import { Button, Row, Text, toast } from "@ysr/ui";
import { router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { useStore } from "zustand";
import { t } from "@/locales";
import { toastError } from "../common/errors";
import { goBack } from "../common/navigation";
import { useLeaveGuard } from "../common/useLeaveGuard";
import { confirmLosses } from "../match-form/losses";
import { GoalTally } from "../roster/GoalTally";
import type { PeriodProps } from "./useLineUp";
import { useRefusal } from "./useRefusal";
import { namesOf } from "./words";

export function SaveBar({ lineUp, players }: Omit<PeriodProps, "index">): ReactNode {
  const { match } = lineUp;
  const editor = useEditor();
  const log = useMatchLog();
  const { under } = useTable("stat");
  const next = useMemo(() => nextWithoutLineUp(log, match.id, under), [log, match.id, under]);
  const [busy, setBusy] = useState(false);
  const dirty = useStore(lineUp.edits, (edits) => Object.keys(edits).length > 0);
  const entered = useStore(lineUp.edits, (edits) =>
    lineUp.rowsOf(players, edits).reduce((sum, { goals }) => sum + (goals || 0), 0),
  );
  const overtaken = useStore(lineUp.edits, (edits) =>
    namesOf(
      players,
      Object.keys(edits).filter((id) => lineUp.overtaken(id, edits)),
    ),
  );
  const allowLeaving = useLeaveGuard(dirty, lineUp.clear);
  const { refuse } = useRefusal();

  async function save(leave: () => void): Promise<void> {
    const faulty = lineUp
      .rowsOf(players)
      .filter((row) => Object.keys(lineUp.problemsOf(row)).length > 0)
      .map((row) => row.playerId);
    if (faulty.length > 0) {
      toast(t("lineUp.fixFirst", { names: namesOf(players, faulty) }), { tone: "danger" });
      lineUp.opened.setState(Object.fromEntries(faulty.map((id) => [id, true])));
      return refuse();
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
      leave();
    } catch (error) {
      toastError(error);
      setBusy(false);
    }
  }

  return (
    <>
      {overtaken ? (
        <Text variant="note" color="warning">
          {t("lineUp.overtaken", { names: overtaken })}
        </Text>
      ) : null}
      <GoalTally match={match} entered={entered} />
      <Row gap="sm" alignItems="stretch">
        {next && (
          <Button
            variant="secondary"
            compact
            flexShrink={1}
            // The second half of a double tap lands on the next game's untouched editor.
            disabled={busy || !dirty}
            onPress={() => save(() => router.replace(`/match/${next.match.id}/stats`))}
          >
            {t("lineUp.saveAndNext")}
          </Button>
        )}
        <Button
          flexGrow={1}
          minWidth={96}
          loading={busy}
          onPress={() => save(() => goBack(`/match/${match.id}`))}
        >
          {t("common.save")}
        </Button>
      </Row>
    </>
  );
}
