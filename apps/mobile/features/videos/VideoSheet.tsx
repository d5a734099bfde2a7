import { zodResolver } from "@hookform/resolvers/zod";
import { liveLogOf, useEditor, useRecord, useRecordsUnder, useTable } from "@ysr/client";
import {
  type EveryField,
  hasSeveralAddresses,
  inputLimits,
  inVideoOrder,
  kinds,
  parseVideoLink,
  type VideoFields,
  videoSchema,
} from "@ysr/rules";
import { Button, Column, Notice, Text } from "@ysr/ui";
import { getStringAsync } from "expo-clipboard";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";
import { t } from "@/locales";
import { canPaste } from "@/platform/clipboard";
import { showWorded } from "../common/errors";
import { FormText } from "../common/fields";
import { FormSheet } from "../common/FormSheet";
import { useDraft } from "../common/useDraft";
import { useSubmit } from "../common/useSubmit";
import { DraftNotice } from "../record-status/DraftNotice";
import { kickOffProblems, kickOffsIn, periodsToAsk, textsOf } from "./kick-offs";
import { KickOffFields, type LinkValues } from "./KickOffFields";
import { linkInWords } from "./words";

export type OpenedLink = VideoFields & { id: string };

interface VideoSheetProps {
  matchId: string;
  /** The link as it was when the sheet opened; left out for a new one. */
  video?: OpenedLink | undefined;
  onClose: () => void;
}

// The API has one message for every refused link; a person is told the cause.
const oneLink = z
  .string()
  .refine((text) => text.length > inputLimits.link || !hasSeveralAddresses(text), "severalLinks");
const formSchema = videoSchema
  .pick({ title: true, memo: true })
  .extend({ url: oneLink.pipe(videoSchema.shape.url), kickOffs: z.array(z.string()) });

function valuesOf(video: VideoFields | undefined): LinkValues {
  return {
    url: video?.url ?? "",
    title: video?.title ?? "",
    memo: video?.memo ?? "",
    kickOffs: textsOf(video?.kickOffs ?? []),
  };
}

export function VideoSheet({ matchId, video, onClose }: VideoSheetProps): ReactNode {
  const editor = useEditor();
  const matches = useTable("match");
  const current = useRecord("video", video?.id) ?? undefined;
  const [from] = useState(current);
  const deleted = !matches.get(matchId)
    ? t("sync.deletedWhileOpen")
    : video && !current && t("videos.deleted");
  const videos = inVideoOrder(useRecordsUnder("video", matchId));
  const others = videos.filter(({ id }) => id !== video?.id);
  const match = matches.lastSeen(matchId);
  const moments = useRecordsUnder("moment", matchId);
  const log = match && liveLogOf(match, moments);
  const periods = log ? periodsToAsk(match, log, video?.kickOffs ?? []) : [];

  function fieldsFrom(typed: z.output<typeof formSchema>): VideoFields {
    const sortOrder = video?.sortOrder ?? (videos.at(-1)?.sortOrder ?? -1) + 1;
    const kickOffs = kickOffsIn(typed.kickOffs, parseVideoLink(typed.url));
    return { ...typed, matchId, sortOrder, kickOffs } satisfies EveryField<"video">;
  }

  const form = useForm({
    resolver: zodResolver(
      formSchema.superRefine((typed, context) => {
        const problems = kinds.video.checkAmong?.(fieldsFrom(typed), others) ?? {};
        for (const [name, message] of Object.entries(problems))
          context.addIssue({ code: "custom", path: [name], message });
      }),
    ),
    defaultValues: valuesOf(video),
  });
  const { control } = form;
  const draft = useDraft(`video/${video?.id ?? matchId}`, form, {
    saved: current && valuesOf(current),
    about: { match, video },
  });
  const link = parseVideoLink(useWatch({ control, name: "url" }));

  function close(): void {
    draft.clear();
    onClose();
  }

  const submission = useSubmit(form, async (typed) => {
    const problems = kickOffProblems(typed.kickOffs, periods, link);
    for (const [slot, message] of problems) showWorded(form, `kickOffs.${slot}`, message);
    if (problems.length > 0) return;
    await editor.save({
      kind: "video",
      from: current && from,
      to: fieldsFrom(typed),
      isReviewed: true,
    });
    if (video && !current) await editor.discard(editor.refusedSaves("video", video.id));
    close();
  });

  async function paste(): Promise<void> {
    const text = await getStringAsync().catch(() => "");
    if (text === "") showWorded(form, "url", t("videos.nothingToPaste"));
    else form.setValue("url", parseVideoLink(text)?.url ?? text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      title={t(video ? "videos.edit" : "videos.add")}
      submitLabel={t("common.save")}
      submission={submission}
      dirty={form.formState.isDirty}
      onClose={close}
    >
      {deleted && <Notice tone="warning">{deleted}</Notice>}
      <DraftNotice
        kind="video"
        draft={draft}
        saved={current}
        onDiscarded={current === from ? undefined : onClose}
      />
      <Column gap="sm">
        <FormText
          control={control}
          name="url"
          label={t("videos.link")}
          hint={link ? linkInWords(link) : t("videos.sites")}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={submission.submit}
        />
        {form.formState.errors.url && !link && (
          <Text variant="note" color="muted">
            {t("videos.sites")}
          </Text>
        )}
        {canPaste && (
          <Button compact variant="secondary" icon={ClipboardPaste} alignSelf="flex-start" onPress={paste}>
            {t("videos.paste")}
          </Button>
        )}
      </Column>
      {log && <KickOffFields {...{ form, match, log, periods, link }} />}
      <FormText control={control} name="title" label={t("videos.linkTitle")} />
      <FormText
        control={control}
        name="memo"
        label={t("videos.linkMemo")}
        hint={t(link && !link.urlAt ? "videos.noTimesHint" : "videos.timesHint")}
        multiline
        counter={inputLimits.memo}
      />
    </FormSheet>
  );
}
