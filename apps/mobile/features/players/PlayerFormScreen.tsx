import { zodResolver } from "@hookform/resolvers/zod";
import { useEditor } from "@ysr/client";
import { type Player, playerSchema, positions, readNumber } from "@ysr/rules";
import { Button, Notice, Screen, toast } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { t } from "@/locales";
import { FormSegments, FormText } from "../common/fields";
import { goBack } from "../common/navigation";
import { useLeaveGuard } from "../common/useLeaveGuard";
import { useSubmit } from "../common/useSubmit";
import { useRoster } from "./useRoster";

export function PlayerFormScreen({ player }: { player?: Player }): ReactNode {
  const editor = useEditor();
  const [from] = useState(player);
  const form = useForm({
    resolver: zodResolver(playerSchema),
    defaultValues: {
      name: from?.name ?? "",
      number: String(from?.number ?? ""),
      position: from?.position ?? "MF",
      archived: from?.archived ?? false,
    },
  });
  const { control } = form;
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const leave = (): void => goBack(from ? `/player/${from.id}` : "/players");

  const save = useSubmit(form, async (to) => {
    await editor.save({ kind: "player", from, to });
    allowLeaving();
    leave();
  });
  const saveAndAdd = useSubmit(form, async (to) => {
    await editor.save({ kind: "player", to });
    toast(t("players.form.added", { name: to.name }), { tone: "success" });
    form.reset();
  });
  const busy = save.busy || saveAndAdd.busy;

  const number = readNumber(useWatch({ control, name: "number" }));
  const wearer = useRoster().find(
    (other) => number !== null && other.number === number && other.id !== from?.id,
  );

  return (
    <Screen
      title={t(from ? "players.edit" : "players.form.new")}
      onBack={leave}
      footer={
        <Button loading={busy} onPress={save.submit}>
          {t("common.save")}
        </Button>
      }
    >
      <FormText
        control={control}
        name="name"
        label={t("players.form.name")}
        autoCapitalize="words"
        autoFocus={!from}
      />
      <FormText
        control={control}
        name="number"
        label={t("players.form.number")}
        hint={t("players.form.numberHint")}
        inputMode="numeric"
      />
      {wearer && !busy && (
        <Notice tone="warning">{t("players.form.numberTaken", { name: wearer.name, number })}</Notice>
      )}
      <FormSegments
        control={control}
        name="position"
        label={t("players.form.position")}
        options={positions.map((value) => ({ value, label: value }))}
      />
      {save.failure ?? saveAndAdd.failure}
      {!from && (
        <Button variant="secondary" disabled={busy} onPress={saveAndAdd.submit}>
          {t("players.form.saveAndAdd")}
        </Button>
      )}
    </Screen>
  );
}
