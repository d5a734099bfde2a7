import { useEditor, useSyncMarks } from "@ysr/client";
import {
  formatVideoTime,
  type Match,
  type MemoEntry,
  moveVideo,
  parseVideoLink,
  pinOf,
  type Scene,
  type Video,
  videoSpotOf,
} from "@ysr/rules";
import { Avatar, Button, Card, Column, confirm, IconButton, Row, Tappable, Text } from "@ysr/ui";
import AppWindow from "lucide-react-native/icons/app-window";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Pencil from "lucide-react-native/icons/pencil";
import Pin from "lucide-react-native/icons/pin";
import Play from "lucide-react-native/icons/play";
import Timer from "lucide-react-native/icons/timer";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { IfCanEdit } from "../common/IfCanEdit";
import { openInApp } from "@/platform/video-player";
import { toastError } from "../common/errors";
import { useDelete } from "../common/useDelete";
import { SyncBadge } from "../record-status/SyncBadge";
import { ChaptersSheet } from "./ChaptersSheet";
import { play } from "../results/play";
import { TimedMemo } from "./TimedMemo";
import { kickOffsInWords, linkInWords, videoName } from "./words";

interface VideoCardProps {
  match: Match;
  video: Video;
  /** All of the match's links, in order. */
  videos: readonly Video[];
  scenes: readonly Scene[];
  onEdit: () => void;
  /** Left out for someone who cannot pin. */
  onPin: ((entry?: MemoEntry) => void) | undefined;
}

interface ActionsProps extends VideoCardProps {
  name: string;
  pinCount: number;
}

function Actions({ video, videos, onEdit, onPin, name, pinCount }: ActionsProps): ReactNode {
  const editor = useEditor();
  const deleteRecord = useDelete();
  const index = videos.indexOf(video);

  function move(step: -1 | 1): void {
    const edits = moveVideo(videos, index, step);
    editor.saveAll(edits.map(({ from, to }) => ({ kind: "video", from, to }))).catch(toastError);
  }

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t("videos.deleteTitle", { name }),
      message: t(
        pinCount + video.kickOffs.length > 0 ? "videos.deleteMessageWithMarks" : "videos.deleteMessage",
      ),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (sure) await deleteRecord("video", video, t("bin.deleted.video")).catch(toastError);
  }

  return (
    <>
      {videos.length > 1 && (
        <>
          <IconButton
            icon={ArrowUp}
            label={t("videos.up", { name })}
            disabled={index === 0}
            onPress={() => move(-1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t("videos.down", { name })}
            disabled={index === videos.length - 1}
            onPress={() => move(1)}
          />
        </>
      )}
      <IconButton
        icon={Pin}
        label={t("videos.pin.title", { name })}
        disabled={!onPin}
        onPress={() => onPin?.()}
      />
      <IconButton icon={Pencil} label={t("videos.editNamed", { name })} onPress={onEdit} />
      <IconButton icon={Trash} label={t("videos.deleteNamed", { name })} onPress={remove} />
    </>
  );
}

export function VideoCard(props: VideoCardProps): ReactNode {
  const { match, video, videos, scenes, onEdit, onPin } = props;
  const mark = useSyncMarks().get(video.id);
  const [showsChapters, setShowsChapters] = useState(false);
  const link = parseVideoLink(video.url);
  const name = videoName(video, videos);
  const inApp = openInApp;
  const pins = scenes.flatMap(({ taps }) => pinOf(taps, [video])?.seconds ?? []);
  const marks = [
    kickOffsInWords(video, match),
    pins.length > 0 && t("videos.pin.count", { count: pins.length }),
  ]
    .filter(Boolean)
    .join(" · ");
  const needsKickOff =
    marks === "" && scenes.some(({ taps, time }) => time && !videoSpotOf(taps, time, videos));

  function pinButton(entry: MemoEntry, seconds: number): ReactNode {
    const isPinned = pins.includes(seconds);
    const label = t(isPinned ? "videos.pin.editAt" : "videos.pin.at", { time: formatVideoTime(seconds) });
    return (
      onPin && (
        <IconButton
          icon={Pin}
          variant={isPinned ? "accent" : "plain"}
          label={label}
          onPress={() => onPin(entry)}
        />
      )
    );
  }

  return (
    <Card gap="sm" padding="md" paddingBottom="xs">
      <Tappable
        flexDirection="row"
        alignItems="center"
        gap="md"
        disabled={!link}
        onPress={() => link && play(link.url)}
      >
        <Avatar icon={Play} size={44} />
        <Column flex={1}>
          <Text variant="strong" textAlign="left">
            {name}
          </Text>
          <Text variant="note" color="muted" textAlign="left">
            {link ? linkInWords(link) : t("problems.invalidLink")}
          </Text>
          {marks !== "" && (
            <Text variant="note" color="muted" textAlign="left">
              {marks}
            </Text>
          )}
        </Column>
      </Tappable>
      {needsKickOff && (
        <IfCanEdit>
          <Button compact variant="secondary" icon={Timer} onPress={onEdit}>
            {t("videos.kickOff.set")}
          </Button>
        </IfCanEdit>
      )}
      {video.memo !== "" && <TimedMemo memo={video.memo} urlAt={link?.urlAt ?? null} action={pinButton} />}
      {mark && (
        <Row>
          <SyncBadge mark={mark} />
        </Row>
      )}
      <Row justifyContent="flex-end" flexWrap="wrap">
        {marks !== "" && link?.site === "youtube" && link.urlAt && (
          <Button
            compact
            variant="ghost"
            paddingHorizontal={0}
            marginRight="auto"
            onPress={() => setShowsChapters(true)}
          >
            {t("videos.chapters.title")}
          </Button>
        )}
        <Row flexWrap="wrap" flexShrink={1} justifyContent="flex-end">
          {link && inApp && (
            <IconButton
              icon={AppWindow}
              label={t("videos.inApp", { name })}
              onPress={() => play(link.url, inApp)}
            />
          )}
          <IfCanEdit>
            <Actions {...props} name={name} pinCount={pins.length} />
          </IfCanEdit>
        </Row>
      </Row>
      {showsChapters && <ChaptersSheet {...{ match, video }} onClose={() => setShowsChapters(false)} />}
    </Card>
  );
}
