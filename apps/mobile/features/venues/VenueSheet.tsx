import { zodResolver } from "@hookform/resolvers/zod";
import { useEditor, useTable } from "@ysr/client";
import { type EveryField, nameKey, readCoordinates, type Venue, venueSchema } from "@ysr/rules";
import { Button, confirm, FieldRow, Notice, Text } from "@ysr/ui";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useRef, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";
import { t } from "@/locales";
import { toastError } from "../common/errors";
import { FormText } from "../common/fields";
import { FormSheet } from "../common/FormSheet";
import { useDelete } from "../common/useDelete";
import { useDraft } from "../common/useDraft";
import { useSubmit } from "../common/useSubmit";
import { DraftNotice } from "../record-status/DraftNotice";

interface VenueSheetProps {
  /** Left out for a new venue. */
  venue?: Venue | undefined;
  /** The caller closes the sheet. */
  onSaved: (id: string) => void;
  onClose: () => void;
}

const formSchema = z.preprocess((typed: z.input<typeof venueSchema>) => {
  const pair = readCoordinates(String(typed.lat)) ?? readCoordinates(String(typed.lng));
  return { ...typed, ...pair };
}, venueSchema);

// A decimal keypad has no minus sign on iOS.
const coordinateInput = { keyboardType: "numbers-and-punctuation", autoCorrect: false } as const;

export function VenueSheet({ venue, onSaved, onClose }: VenueSheetProps): ReactNode {
  const editor = useEditor();
  const deleteRecord = useDelete();
  const [from] = useState(venue);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: from?.name ?? "",
      address: from?.address ?? "",
      lat: String(from?.lat ?? ""),
      lng: String(from?.lng ?? ""),
      placeId: from?.placeId ?? null,
    } satisfies EveryField<"venue">,
  });
  const draft = useDraft(`venue/${from?.id ?? "new"}`, form, { groups: [["lat", "lng"]] });
  const submission = useSubmit(form, async (to) => {
    const id = await editor.save({ kind: "venue", from, to, isReviewed: true });
    draft.clear();
    onSaved(id);
  });
  const field = { control: form.control, onSubmitEditing: submission.submit };

  const key = nameKey(useWatch({ control: form.control, name: "name" }));
  const namesake = useTable("venue")
    .all()
    .find(({ id, name }) => id !== from?.id && nameKey(name) === key);

  const lastTyped = useRef("");

  /** A pasted pair is split at once. One typed key by key has more digits to come, and is split by the save. */
  function splitPair(value: unknown): void {
    const typed = String(value);
    const isPasted = Math.abs(typed.length - lastTyped.current.length) > 1;
    lastTyped.current = typed;
    const pair = isPasted && readCoordinates(typed);
    if (!pair) return;
    for (const name of ["lat", "lng"] as const) form.setValue(name, pair[name], { shouldDirty: true });
    form.clearErrors(["lat", "lng"]);
  }

  function close(): void {
    draft.clear();
    onClose();
  }

  async function remove(saved: Venue): Promise<void> {
    const agreed = await confirm({
      title: t("venues.deleteTitle", { name: saved.name }),
      message: t("venues.deleteMessage"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (agreed) await deleteRecord("venue", saved, t("bin.deleted.venue")).then(close, toastError);
  }

  return (
    <FormSheet
      title={t(from ? "venues.edit" : "venues.new")}
      submitLabel={t("venues.save")}
      submission={submission}
      dirty={form.formState.isDirty}
      onClose={close}
    >
      {draft.restored && <DraftNotice kind="venue" draft={draft} saved={from} />}
      <FormText {...field} name="name" label={t("venues.name")} autoFocus={!from} />
      {namesake && !submission.busy && (
        <Notice tone="warning">{t("venues.nameTaken", { name: namesake.name })}</Notice>
      )}
      <FormText {...field} name="address" label={t("venues.address")} hint={t("venues.addressHint")} />
      <FieldRow least={120}>
        <FormText
          {...field}
          {...coordinateInput}
          onChanged={splitPair}
          name="lat"
          label={t("venues.latitude")}
        />
        <FormText
          {...field}
          {...coordinateInput}
          onChanged={splitPair}
          name="lng"
          label={t("venues.longitude")}
        />
      </FieldRow>
      <Text variant="note" color="muted">
        {t("venues.coordinatesHint")}
      </Text>
      {from && (
        <Button icon={Trash} variant="danger" compact alignSelf="flex-start" onPress={() => remove(from)}>
          {t("venues.delete")}
        </Button>
      )}
    </FormSheet>
  );
}
