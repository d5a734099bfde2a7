import { Button, IconButton, Row } from "@ysr/ui";
import Camera from "lucide-react-native/icons/camera";
import ImagePlus from "lucide-react-native/icons/image-plus";
import type { ReactNode } from "react";
import { t } from "@/locales";
import type { PhotoAdder } from "./useAddPhotos";

export function AddPhotoButtons({ label, adder }: { label: string; adder: PhotoAdder }): ReactNode {
  const { add, busy, isFull } = adder;
  return (
    <Row gap="xs">
      <IconButton
        icon={Camera}
        label={t("photos.take")}
        variant="accent"
        disabled={isFull || busy}
        onPress={() => add("camera")}
      />
      <Button
        variant="ghost"
        compact
        icon={ImagePlus}
        loading={busy}
        disabled={isFull}
        onPress={() => add("library")}
      >
        {label}
      </Button>
    </Row>
  );
}
