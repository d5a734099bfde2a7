import type { Photo } from "@ysr/rules";
import { Column, confirm, FullScreen, IconButton, Row, Text } from "@ysr/ui";
import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useRef } from "react";
import Gallery, { type GalleryRef } from "react-native-awesome-gallery";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/locales";
import { IfCanEdit } from "../common/IfCanEdit";
import { toastError } from "../common/errors";
import { useDelete } from "../common/useDelete";
import { FullPhoto } from "./FullPhoto";

export interface PhotoViewerProps {
  photos: readonly Photo[];
  index: number;
  labelAt: (index: number) => string;
  onShow: (photo: Photo) => void;
  onClose: () => void;
}

function Bar({ edge, children }: { edge: "top" | "bottom"; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Row
      position="absolute"
      left={insets.left}
      right={insets.right}
      {...{ [edge]: insets[edge] }}
      padding="md"
      justifyContent="space-between"
      pointerEvents="box-none"
    >
      {children}
    </Row>
  );
}

export function PhotoViewer({ photos, index, labelAt, onShow, onClose }: PhotoViewerProps): ReactNode {
  const deleteRecord = useDelete();
  const gallery = useRef<GalleryRef>(null);

  function show(next: number): void {
    const photo = photos[next];
    if (photo) onShow(photo);
  }

  function step(by: number): void {
    gallery.current?.setIndex(index + by, true);
    show(index + by);
  }

  async function remove(): Promise<void> {
    const photo = photos[index];
    const agreed = await confirm({
      title: t("photos.deleteTitle"),
      message: t("photos.deleteMessage"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (agreed && photo) deleteRecord("photo", photo, t("bin.deleted.photo")).catch(toastError);
  }

  return (
    <FullScreen title={t("photos.title")} onClose={onClose}>
      <StatusBar style="light" />
      <Column flex={1} position="relative">
        {/* The buttons stay outside, since a browser scrolls even a clipped box to show one. */}
        <Column flex={1} overflow="hidden">
          <Gallery
            // It keeps its place by index, so it starts afresh when someone adds or deletes a photo.
            key={photos.map(({ id }) => id).join()}
            ref={gallery}
            data={[...photos]}
            keyExtractor={({ id }) => id}
            initialIndex={index}
            numToRender={3}
            onIndexChange={show}
            onSwipeToClose={onClose}
            renderItem={(page) => (
              <FullPhoto photo={page.item} label={labelAt(page.index)} onSize={page.setImageDimensions} />
            )}
          />
        </Column>
        <Bar edge="top">
          <IconButton icon={X} label={t("common.close")} variant="filled" onPress={onClose} />
          <Column paddingHorizontal="md" paddingVertical="xs" borderRadius="full" backgroundColor="track">
            <Text aria-live="polite">{labelAt(index)}</Text>
          </Column>
          <IfCanEdit>
            <IconButton icon={Trash} label={t("photos.delete")} variant="filled" onPress={remove} />
          </IfCanEdit>
        </Bar>
        {photos.length > 1 ? (
          <Bar edge="bottom">
            <IconButton
              icon={ChevronLeft}
              label={t("photos.previous")}
              variant="filled"
              disabled={index === 0}
              onPress={() => step(-1)}
            />
            <IconButton
              icon={ChevronRight}
              label={t("photos.next")}
              variant="filled"
              disabled={index === photos.length - 1}
              onPress={() => step(1)}
            />
          </Bar>
        ) : null}
      </Column>
    </FullScreen>
  );
}
