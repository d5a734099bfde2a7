import type { SyncMark } from "@ysr/client";
import { Badge } from "@ysr/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { t } from "@/locales";

/** Nothing for a record that the server has. */
export function SyncBadge({ mark }: { mark: SyncMark | undefined }): ReactNode {
  if (!mark) return null;
  const isRefused = mark === "refused";
  return (
    <Badge tone={isRefused ? "danger" : "neutral"} icon={isRefused ? CircleAlert : CloudUpload}>
      {t(`sync.${mark}`)}
    </Badge>
  );
}
