import { useCanEdit } from "@ysr/client";
import { awaitsScore, type LoggedMatch } from "@ysr/rules";
import { Button, type ButtonProps } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { opens } from "../common/navigation";
import { useNow } from "../common/useNow";
import { useLiveState } from "../results/live";

/** Whether to offer `EnterScore`: from the match's day on, unless its log is still open, and never to a viewer. */
export function useAsksForScore(entry: LoggedMatch): boolean {
  const now = useNow();
  const isBegun = useLiveState(entry.match) !== null;
  return useCanEdit() && !isBegun && awaitsScore(entry, now);
}

export function EnterScore({
  entry: { match },
  ...look
}: { entry: LoggedMatch } & Omit<ButtonProps, "children">): ReactNode {
  return (
    <Button
      variant="secondary"
      compact
      aria-label={t("matches.enterScoreAgainst", { opponent: match.opponent })}
      onPress={opens(`/match/${match.id}/edit`)}
      {...look}
    >
      {t("matches.enterScore")}
    </Button>
  );
}
