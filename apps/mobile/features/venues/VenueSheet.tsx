import { zodResolver } from "@hookform/resolvers/zod";
import { useEditor, useTable } from "@ysr/client";
import { type EveryField, nameKey, readCoordinates, type Venue, venueSchema } from "@ysr/rules";
import { Button, confirm, FieldRow, Notice, Text } from "@ysr/ui";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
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

// A decimal keypad has no minus sign on iOS.
const coordinateInput = { keyboardType: "numbers-and-punctuation", autoCorrect: false } as const;

export function VenueSheet({ venue, onSaved, onClose }: VenueSheetProps): ReactNode {
  const editor = useEditor();
  const deleteRecord = useDelete();
  const [from] = useState(venue);
  const form = useForm({
    resolver: zodResolver(venueSchema),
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

  function splitPair(typed: unknown): void {
    const pair = readCoordinates(String(typed));
    if (!pair) return;
    for (const name of ["lat", "lng"] as const) form.setValue(name, pair[name], { shouldDirty: true });
    form.clearErrors(["lat", "lng"]);
    // Someone who types the pair by hand has more digits of the longitude to come.
    form.setFocus("lng");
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
