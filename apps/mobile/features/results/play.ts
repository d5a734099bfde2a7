import { toast } from "@ysr/ui";
import { t } from "@/locales";
import { openInPlayer } from "@/platform/video-player";

export function play(url: string, open: (url: string) => Promise<unknown> = openInPlayer): void {
  open(url).catch(() => toast(t("videos.cannotOpen"), { tone: "danger" }));
}
