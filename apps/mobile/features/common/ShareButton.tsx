import { IconButton } from "@ysr/ui";
import { router } from "expo-router";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { t } from "@/locales";

/** A season alone stands for the team's review. */
export type ShareSubject =
  | { match: string }
  | { day: string }
  | { season: number; competition: string }
  | { season: number; player?: string };

export function openShare(subject: ShareSubject): void {
  router.push({ pathname: "/share", params: subject });
}

/** `name` tells several buttons on one screen apart. */
export function ShareButton({ subject, name }: { subject: ShareSubject; name?: string }): ReactNode {
  const label = name ? t("share.named", { name }) : t("share.title");
  return <IconButton icon={Share2} label={label} onPress={() => openShare(subject)} />;
}
