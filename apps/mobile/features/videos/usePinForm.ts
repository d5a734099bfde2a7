import { zodResolver } from "@hookform/resolvers/zod";
import { useLiveLog, useLogEditor, usePlan, useRecordsUnder } from "@ysr/client";
import {
  formatVideoTime,
  inputLimits,
  type LogEdit,
  type Match,
  type MemoEntry,
  minuteOnVideo,
  momentSchema,
  parseVideoLink,
  type Pin,
  pinning,
  type Player,
  playerNamedIn,
  readSpot,
  type Scene,
  sceneAt,
  scenesOf,
  type Video,
} from "@ysr/rules";
import { toast } from "@ysr/ui";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import * as z from "zod";
import { t } from "@/locales";
import { showWorded } from "../common/errors";
import { type Submission, useSubmit } from "../common/useSubmit";
import { useAllPlayers } from "../roster/useRoster";

export const newHighlight = "new";

const schema = z.object({
  time: z.string(),
  sceneKey: z.string(),
  /** Empty for nobody. A highlight's child is kept apart from a goal's, because only a scorer changes figures. */
  playerId: z.string(),
  scorerId: z.string(),
  note: z.string(),
});
type Values = z.output<typeof schema>;

export interface PinRequest {
  video: Video;
  /** The memo's time that is being pinned, if one is. */
  entry?: MemoEntry | undefined;
}

interface PinForm {
  form: UseFormReturn<Values>;
  submission: Submission;
  scenes: Scene[];
  /** The children who can be named: none on the free plan. */
  players: readonly Player[];
}

export function lacksScorer(scene: Scene | undefined): boolean {
  return scene?.type === "goal" && scene.side === "for" && !scene.playerId && !scene.ownGoal;
}

export function usePinForm(match: Match, { video, entry }: PinRequest, onSaved: () => void): PinForm {
  const editor = useLogEditor(match.id);
  const log = useLiveLog(match);
  const rows = useRecordsUnder("stat", match.id);
  const isLinked = useRecordsUnder("video", match.id).some(({ id }) => id === video.id);
  const isPaid = usePlan() === "family";
  const players = useAllPlayers().filter(
    ({ id, archived }) => isPaid && (!archived || rows.some(({ playerId }) => playerId === id)),
  );
  const scenes = scenesOf(match, log);

  function firstValues(): Values {
    if (!entry || entry.seconds === null)
      return { time: "", sceneKey: "", playerId: "", scorerId: "", note: "" };
    const playerId = playerNamedIn(entry.words, players)?.id ?? "";
    const goalsIn = (all: typeof log.rows | typeof rows): number =>
      all.find((row) => row.playerId === playerId)?.goals ?? 0;
    return {
      time: formatVideoTime(entry.seconds),
      sceneKey: sceneAt(scenes, video, entry.seconds)?.key ?? newHighlight,
      playerId,
      // A name in a memo may be the passer's, so it is offered only to a child with a goal still to place.
      scorerId: goalsIn(rows) > goalsIn(log.rows) ? playerId : "",
      note: Array.from(entry.words).slice(0, inputLimits.name).join(""),
    };
  }

  const [defaultValues] = useState(firstValues);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  function editFor({ sceneKey, playerId, scorerId, note }: Values, pin: Pin): LogEdit | undefined {
    const scene = scenes.find(({ key }) => key === sceneKey);
    if (scene) return pinning(scene, scorerId && lacksScorer(scene) ? { ...pin, playerId: scorerId } : pin);
    if (sceneKey !== newHighlight) return undefined;
    const minute = pin.videoSeconds !== null && minuteOnVideo(video, pin.videoSeconds, match, log);
    return { add: [{ type: "highlight", playerId: playerId || null, note, ...minute, ...pin }] };
  }

  const submission = useSubmit(form, async (values) => {
    const spot = values.time.trim() === "" ? null : readSpot(values.time, parseVideoLink(video.url));
    if (!isLinked) return showWorded(form, "time", t("videos.pin.linkDeleted"));
    if (typeof spot === "string") return showWorded(form, "time", t(`videos.time.${spot}`));
    const edit = editFor(values, { videoId: video.id, videoSeconds: spot });
    if (!edit) return showWorded(form, "sceneKey", t("videos.pin.choose"));
    const [problem] = momentSchema.shape.note.safeParse(edit.add?.[0]?.note).error?.issues ?? [];
    if (problem) return form.setError("note", { message: problem.message }, { shouldFocus: true });
    await editor.edit(edit);
    onSaved();
    return toast(t("videos.pin.done"));
  });

  return { form, submission, scenes, players };
}
