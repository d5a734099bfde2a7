import { useLogEditor, usePlan, useRecordsUnder } from "@ysr/client";
import { formatVideoTime, type Match, parseVideoLink, pinning, pinOf, type Scene } from "@ysr/rules";
import { Button, Notice, Text } from "@ysr/ui";
import Pin from "lucide-react-native/icons/pin";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { toastError } from "../common/errors";
import { FormText } from "../common/fields";
import { FormSheet } from "../common/FormSheet";
import { playerLabel } from "../roster/useRoster";
import { useNames } from "../timeline/words";
import { ChipChoice } from "./ChipChoice";
import { timeAsRead, timeInput } from "./time-input";
import { lacksScorer, newHighlight, type PinRequest, usePinForm } from "./usePinForm";
import { sceneInWords, videoName } from "./words";

interface PinSheetProps extends PinRequest {
  match: Match;
  onClose: () => void;
}

function CurrentPin({
  scene,
  match,
  onClose,
}: {
  scene: Scene;
  match: Match;
  onClose: () => void;
}): ReactNode {
  const editor = useLogEditor(match.id);
  const videos = useRecordsUnder("video", match.id);
  const pin = pinOf(scene.taps, videos);
  if (!pin) return null;
  function unpin(): void {
    editor.edit(pinning(scene, { videoId: null, videoSeconds: null })).then(onClose, toastError);
  }
  const button = (
    <Button variant="outline" compact backgroundColor="background" onPress={unpin}>
      {t("videos.pin.remove")}
    </Button>
  );
  return (
    <Notice actions={button}>
      {t("videos.pin.current", { time: formatVideoTime(pin.seconds), name: videoName(pin.video, videos) })}
    </Notice>
  );
}

/** Says what happens at a time in a video: one of the match's goals or highlights, or a new highlight. */
export function PinSheet({ match, onClose, ...request }: PinSheetProps): ReactNode {
  const { form, submission, scenes, players } = usePinForm(match, request, onClose);
  const videos = useRecordsUnder("video", match.id);
  const isPaid = usePlan() === "family";
  const names = useNames();
  const { control, watch, setValue, formState } = form;
  const values = watch();
  const scene = scenes.find(({ key }) => key === values.sceneKey);
  const isNew = values.sceneKey === newHighlight;
  const nameField = isNew ? "playerId" : lacksScorer(scene) && "scorerId";

  function choose(key: string): void {
    setValue("sceneKey", key, { shouldValidate: true });
    const pin = pinOf(scenes.find((one) => one.key === key)?.taps ?? [], [request.video]);
    if (!request.entry && !formState.dirtyFields.time)
      setValue("time", pin ? formatVideoTime(pin.seconds) : "");
  }

  return (
    <FormSheet
      title={t("videos.pin.title", { name: videoName(request.video, videos) })}
      submitLabel={t("common.save")}
      dirty={Boolean(formState.dirtyFields.time || formState.dirtyFields.note)}
      {...{ submission, onClose }}
    >
      <FormText
        control={control}
        name="time"
        label={t("videos.pin.time")}
        hint={
          values.time ? timeAsRead(values.time, parseVideoLink(request.video.url)) : t("videos.pin.timeHint")
        }
        {...timeInput}
      />
      <ChipChoice
        label={t("videos.pin.what")}
        error={formState.errors.sceneKey?.message}
        value={values.sceneKey}
        onChange={choose}
        options={[
          ...scenes.map((one) => ({
            value: one.key,
            label: sceneInWords(one, names),
            icon: pinOf(one.taps, videos) ? Pin : undefined,
          })),
          { value: newHighlight, label: t("videos.pin.newHighlight"), icon: Plus },
        ]}
      />
      {scene && <CurrentPin {...{ scene, match, onClose }} />}
      {nameField && players.length > 0 && (
        <ChipChoice
          label={t(isNew ? "timeline.form.player" : "timeline.form.scorer")}
          value={values[nameField]}
          onChange={(id) => setValue(nameField, id)}
          options={[
            { value: "", label: t("videos.pin.nobody") },
            ...players.map((player) => ({ value: player.id, label: playerLabel(player) })),
          ]}
        />
      )}
      {isNew && <FormText control={control} name="note" label={t("timeline.form.note")} />}
      {nameField && !isPaid && (
        <Text variant="note" color="muted">
          {t("videos.pin.namesArePaid")}
        </Text>
      )}
    </FormSheet>
  );
}
