import type { Photo } from "@ysr/rules";
import { Column, confirm, FullScreen, IconButton, Row, Text } from "@ysr/ui";
import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useRef } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";
import { t } from "@/locales";
import { IfCanEdit } from "../common/IfCanEdit";
import { toastError } from "../common/errors";
import { useDelete } from "../common/useDelete";
import { FullPhoto } from "./FullPhoto";
import { SendPhoto } from "./SendPhoto";
import { usePullToClose } from "./usePullToClose";

const stage = { flex: 1, overflow: "hidden", backgroundColor: "black" } as const;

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
  const gallery = useRef<GalleryRefType>(null);
  const pullToClose = usePullToClose(gallery, onClose);
  const shown = photos[index];

  function show(next: number): void {
    const photo = photos[next];
    if (photo) onShow(photo);
  }

  function step(by: number): void {
    gallery.current?.setIndex(index + by);
    show(index + by);
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t("photos.deleteTitle"),
      message: t("photos.deleteMessage"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (agreed && shown) deleteRecord("photo", shown, t("bin.deleted.photo")).catch(toastError);
  }

  return (
    <FullScreen title={t("photos.title")} onClose={onClose}>
      <StatusBar style="light" />
      <Column flex={1} position="relative">
        {/* The buttons stay outside, since a browser scrolls even a clipped box to show one. */}
        <GestureHandlerRootView style={stage}>
          <Gallery
            // It keeps its place by index, so it starts afresh when someone adds or deletes a photo.
            key={photos.map(({ id }) => id).join()}
            ref={gallery}
            data={[...photos]}
            keyExtractor={({ id }) => id}
            initialIndex={index}
            windowSize={3}
            gap={24}
            maxScale={4}
            tapOnEdgeToItem={false}
            onIndexChange={show}
            renderItem={(photo, place) => <FullPhoto photo={photo} label={labelAt(place)} />}
            {...pullToClose}
          />
        </GestureHandlerRootView>
        <Bar edge="top">
          <IconButton icon={X} label={t("common.close")} variant="filled" onPress={onClose} />
          <Column paddingHorizontal="md" paddingVertical="xs" borderRadius="full" backgroundColor="track">
            <Text aria-live="polite">{labelAt(index)}</Text>
          </Column>
          <IfCanEdit>
            <IconButton icon={Trash} label={t("photos.delete")} variant="filled" onPress={remove} />
          </IfCanEdit>
        </Bar>
        <Bar edge="bottom">
          {photos.length > 1 && (
            <IconButton
              icon={ChevronLeft}
              label={t("photos.previous")}
              variant="filled"
              disabled={index === 0}
              onPress={() => step(-1)}
            />
          )}
          <Column flex={1} alignItems="center" pointerEvents="box-none">
            {shown && <SendPhoto key={shown.id} photo={shown} place={index + 1} />}
          </Column>
          {photos.length > 1 && (
            <IconButton
              icon={ChevronRight}
              label={t("photos.next")}
              variant="filled"
              disabled={index === photos.length - 1}
              onPress={() => step(1)}
            />
          )}
        </Bar>
      </Column>
    </FullScreen>
  );
}
