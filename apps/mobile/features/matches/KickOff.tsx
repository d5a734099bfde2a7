import { useCanEdit, useLiveLog } from "@ysr/client";
import { isPlayableToday, type LoggedMatch } from "@ysr/rules";
import { Button, type ButtonProps } from "@ysr/ui";
import { router } from "expo-router";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { useNow } from "../common/useNow";

/** Opens the live screen. Nothing for a viewer, on another day, or once the match has begun. */
export function KickOff({
  entry,
  ...look
}: { entry: LoggedMatch } & Omit<ButtonProps, "children">): ReactNode {
  const { match } = entry;
  const now = useNow();
  const { phase } = useLiveLog(match);
  if (!useCanEdit() || phase !== "before" || !isPlayableToday(entry, now)) return null;
  return (
    <Button
      icon={Play}
      aria-label={t("live.kickOffAgainst", { opponent: match.opponent })}
      onPress={() => router.push(`/match/${match.id}/live`)}
      {...look}
    >
      {t("live.kickOff")}
    </Button>
  );
}
