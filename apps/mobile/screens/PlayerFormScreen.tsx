import { zodResolver } from "@hookform/resolvers/zod";
import { useRecord } from "@ysr/client";
import { type Player, type PlayerFields, positions, readNumber } from "@ysr/rules";
import { Notice, Screen, toast } from "@ysr/ui";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { t } from "@/locales";
import { newId } from "@/platform/ids";
import { FormSegments, FormText } from "@/features/common/fields";
import { goBack } from "@/features/common/navigation";
import { SaveButtons } from "@/features/common/SaveButtons";
import { useDraft } from "@/features/common/useDraft";
import { useLeaveGuard } from "@/features/common/useLeaveGuard";
import { useSubmit } from "@/features/common/useSubmit";
import { ProfileFields } from "@/features/profile/ProfileFields";
import { playerFormSchema, untouchedProfile, useProfileEdits } from "@/features/profile/useProfileEdits";
import { DraftNotice } from "@/features/record-status/DraftNotice";
import { useRoster } from "@/features/roster/useRoster";

interface PlayerFormProps {
  id: string;
  /** The player as the form opened; left out for a new one. */
  from: Player | undefined;
  onAnother: () => void;
  /** Opens the form afresh on the player as they are now. */
  onStartAgain: () => void;
}

function valuesOf(player: Player | undefined): Omit<PlayerFields, "number"> & { number: string } {
  return {
    name: player?.name ?? "",
    number: String(player?.number ?? ""),
    position: player ? player.position : "MF",
    archived: player?.archived ?? false,
  };
}

function PlayerForm({ id, from, onAnother, onStartAgain }: PlayerFormProps): ReactNode {
  const current = useRecord("player", id) ?? undefined;
  const isDeleted = !current && from !== undefined;
  const form = useForm({
    resolver: zodResolver(playerFormSchema),
    defaultValues: { ...valuesOf(from), ...untouchedProfile },
  });
  const { control } = form;
  const profile = useProfileEdits(id, control, from ? `/player/${id}/edit` : "/player/new");
  const draft = useDraft(`player/${from?.id ?? "new"}`, form, {
    saved: valuesOf(current ?? from),
    about: { player: from },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty || profile.dirty, draft.clear);
  const leave = (): void => goBack(from ? `/player/${from.id}` : "/players");

  const save = useSubmit(form, async (to) => {
    const target = isDeleted ? { id: newId() } : { id, from, isReviewed: true };
    await profile.saveWith({ kind: "player", to, ...target });
    draft.clear();
    allowLeaving();
    if (isDeleted) router.dismissTo("/players");
    else leave();
  });
  const saveAndAdd = useSubmit(form, async (to) => {
    await profile.saveWith({ kind: "player", id, to });
    draft.clear();
    toast(t("players.form.added", { name: to.name }), { tone: "success" });
    onAnother();
  });
  const busy = save.busy || saveAndAdd.busy || profile.face.busy;

  const number = readNumber(useWatch({ control, name: "number" }));
  const wearer = useRoster().find((other) => number !== null && other.number === number && other.id !== id);

  return (
    <Screen
      title={t(from ? "players.edit" : "players.form.new")}
      onBack={leave}
      footer={
        <SaveButtons
          failure={save.failure ?? saveAndAdd.failure}
          busy={busy}
          isBlank={!form.formState.isDirty}
          onSave={save.submit}
          onSaveAndAdd={from ? undefined : saveAndAdd.submit}
        />
      }
    >
      {isDeleted && <Notice tone="warning">{t("players.form.deleted")}</Notice>}
      <DraftNotice kind="player" draft={draft} saved={current} onDiscarded={onStartAgain} />
      <FormText
        control={control}
        name="name"
        label={t("players.form.name")}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!from}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("number")}
      />
      <FormText
        control={control}
        name="number"
        label={t("players.form.number")}
        hint={t("players.form.numberHint")}
        inputMode="numeric"
      />
      {wearer && (
        <Notice tone="warning">{t("players.form.numberTaken", { name: wearer.name, number })}</Notice>
      )}
      <FormSegments
        control={control}
        name="position"
        label={t("players.form.position")}
        options={positions.map((value) => ({ value, label: value }))}
      />
      <ProfileFields profile={profile} />
    </Screen>
  );
}

export function PlayerFormScreen({ player }: { player?: Player }): ReactNode {
  const [from, setFrom] = useState(player);
  const [id, setId] = useState(() => from?.id ?? newId());
  return (
    <PlayerForm
      key={from?.updatedAt ?? id}
      id={id}
      from={from}
      onAnother={() => setId(newId())}
      onStartAgain={() => setFrom(player)}
    />
  );
}
