import { zodResolver } from "@hookform/resolvers/zod";
import { useRecord } from "@ysr/client";
import { type Player, playerSchema, positions, readNumber } from "@ysr/rules";
import { Notice, Screen, toast } from "@ysr/ui";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { t } from "@/locales";
import { newId } from "@/platform/ids";
import { FormSegments, FormText } from "../common/fields";
import { goBack } from "../common/navigation";
import { SaveButtons } from "../common/SaveButtons";
import { useLeaveGuard } from "../common/useLeaveGuard";
import { useSubmit } from "../common/useSubmit";
import { ProfileFields } from "../profile/ProfileFields";
import { useProfileEdits } from "../profile/useProfileEdits";
import { useRoster } from "./useRoster";

interface PlayerFormProps {
  id: string;
  /** The player as the form opened; left out for a new one. */
  from: Player | undefined;
  onAnother: () => void;
}

function PlayerForm({ id, from, onAnother }: PlayerFormProps): ReactNode {
  const profile = useProfileEdits(id);
  const isDeleted = useRecord("player", id) === null && from !== undefined;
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
  const allowLeaving = useLeaveGuard(form.formState.isDirty || profile.dirty);
  const leave = (): void => goBack(from ? `/player/${from.id}` : "/players");

  const save = useSubmit(form, async (to) => {
    const target = isDeleted ? { id: newId() } : { id, from, isReviewed: true };
    if (!(await profile.saveWith({ kind: "player", to, ...target }))) return;
    allowLeaving();
    if (isDeleted) router.dismissTo("/players");
    else leave();
  });
  const saveAndAdd = useSubmit(form, async (to) => {
    if (!(await profile.saveWith({ kind: "player", id, to }))) return;
    toast(t("players.form.added", { name: to.name }), { tone: "success" });
    onAnother();
  });
  const busy = save.busy || saveAndAdd.busy;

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
  const [from] = useState(player);
  const [id, setId] = useState(() => from?.id ?? newId());
  return <PlayerForm key={id} id={id} from={from} onAnother={() => setId(newId())} />;
}
