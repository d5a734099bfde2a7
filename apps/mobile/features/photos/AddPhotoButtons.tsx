import { Button, IconButton, Row } from "@ysr/ui";
import Camera from "lucide-react-native/icons/camera";
import ImagePlus from "lucide-react-native/icons/image-plus";
import type { ReactNode } from "react";
import { t } from "@/locales";
import type { PhotoSource } from "./picker";

interface AddPhotoButtonsProps {
  label: string;
  onAdd: (source: PhotoSource) => void;
  busy?: boolean;
  isFull?: boolean;
}

export function AddPhotoButtons({ label, onAdd, busy, isFull }: AddPhotoButtonsProps): ReactNode {
  return (
    <Row gap="xs">
      <IconButton
        icon={Camera}
        label={t("photos.take")}
        variant="accent"
        disabled={isFull || busy}
        onPress={() => onAdd("camera")}
      />
      <Button
        variant="ghost"
        compact
        icon={ImagePlus}
        loading={busy}
        disabled={isFull}
        onPress={() => onAdd("library")}
      >
        {label}
      </Button>
    </Row>
  );
}
