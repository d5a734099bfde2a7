import { fieldsAfter, isTo, useEditor, useTable, useWrites } from "@ysr/client";
import { fitPeriods, isAppearance, type Player, type StatFields, statId } from "@ysr/rules";
import { Button, Card, Notice, Select } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { t } from "@/locales";
import { toastError } from "../common/errors";
import { useRecordWords } from "../record-status/useRecordWords";
import { playerLabel } from "../roster/useRoster";
import type { LineUp } from "./useLineUp";

interface DeletedPlayersProps {
  lineUp: LineUp;
  players: readonly Player[];
}

function Entries({ lineUp, players, row }: DeletedPlayersProps & { row: StatFields }): ReactNode {
  const editor = useEditor();
  const words = useRecordWords();
  const deleted = useTable("player").lastSeen(row.playerId);
  const [busy, setBusy] = useState(false);
  const withoutEntries = players.filter(({ id }) => !isAppearance(lineUp.rowOf(id)));

  async function giveTo(playerId: string): Promise<void> {
    lineUp.update([{ ...row, playerId, periods: fitPeriods(row.periods, lineUp.match) }]);
    lineUp.forget(row.playerId);
    await editor.discard(editor.refusedSaves("stat", statId(row)));
  }

  function addAgain(player: Player): void {
    setBusy(true);
    editor
      .save({ kind: "player", to: player })
      .then(giveTo)
      .catch(toastError)
      .finally(() => setBusy(false));
  }

  return (
    <Card>
      <Notice tone="warning" title={t("lineUp.deleted", { name: deleted?.name ?? t("lineUp.aPlayer") })}>
        {words.linesOf("stat", row, ["goals", "assists", "blocks", "periods"]).join("\n")}
      </Notice>
      <Select
        label={t("lineUp.giveTo")}
        placeholder={t("lineUp.pickPlayer")}
        options={withoutEntries.map((player) => ({ value: player.id, label: playerLabel(player) }))}
        value={null}
        onChange={(id: string | null) => id && void giveTo(id).catch(toastError)}
      />
      {deleted && (
        <Button variant="secondary" compact loading={busy} onPress={() => addAgain(deleted)}>
          {t("lineUp.addAgain", { name: deleted.name })}
        </Button>
      )}
    </Card>
  );
}

/** Entries, typed or refused, for players whom someone has deleted since. */
export function DeletedPlayers({ lineUp, players }: DeletedPlayersProps): ReactNode {
  const known = useTable("player");
  const edits = useStore(lineUp.edits);
  const refused = useWrites().flatMap((write) =>
    isTo("stat", write) && write.refusal ? [fieldsAfter(write)] : [],
  );
  const typed = Object.keys(edits).map((playerId) => lineUp.rowOf(playerId, edits));
  const rows = [...refused, ...typed].filter(
    (row) => row.matchId === lineUp.match.id && !known.get(row.playerId),
  );
  const latest = new Map(rows.map((row) => [row.playerId, row]));
  return [...latest].map(([id, row]) => <Entries key={id} {...{ lineUp, players, row }} />);
}
