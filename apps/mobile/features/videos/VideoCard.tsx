import { useEditor, useSyncMarks } from "@ysr/client";
import { moveVideo, parseVideoLink, type Video } from "@ysr/rules";
import { Avatar, Card, Column, confirm, IconButton, Row, Tappable, Text } from "@ysr/ui";
import AppWindow from "lucide-react-native/icons/app-window";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { IfCanEdit } from "../common/IfCanEdit";
import { openInApp } from "@/platform/video-player";
import { toastError } from "../common/errors";
import { useDelete } from "../common/useDelete";
import { SyncBadge } from "../record-status/SyncBadge";
import { play } from "./play";
import { TimedMemo } from "./TimedMemo";
import { linkInWords } from "./words";

interface VideoCardProps {
  video: Video;
  /** All of the match's links, in order. */
  videos: readonly Video[];
  onEdit: () => void;
}

function Actions({ video, videos, onEdit, name }: VideoCardProps & { name: string }): ReactNode {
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
      message: t("videos.deleteMessage"),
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
      <IconButton icon={Pencil} label={t("videos.editNamed", { name })} onPress={onEdit} />
      <IconButton icon={Trash} label={t("videos.deleteNamed", { name })} onPress={remove} />
    </>
  );
}

export function VideoCard({ video, videos, onEdit }: VideoCardProps): ReactNode {
  const mark = useSyncMarks().get(video.id);
  const link = parseVideoLink(video.url);
  const name = video.title ?? t("videos.untitled", { number: videos.indexOf(video) + 1 });
  const inApp = openInApp;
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
        </Column>
      </Tappable>
      {video.memo !== "" && <TimedMemo memo={video.memo} urlAt={link?.urlAt ?? null} />}
      <SyncBadge mark={mark} />
      <Row justifyContent="flex-end" flexWrap="wrap">
        {link && inApp && (
          <IconButton
            icon={AppWindow}
            label={t("videos.inApp", { name })}
            onPress={() => play(link.url, inApp)}
          />
        )}
        <IfCanEdit>
          <Actions {...{ video, videos, onEdit, name }} />
        </IfCanEdit>
      </Row>
    </Card>
  );
}
