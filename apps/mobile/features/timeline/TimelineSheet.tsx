import type { Match } from "@ysr/rules";
import { Sheet } from "@ysr/ui";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { Corrections } from "./Corrections";
import { Timeline } from "./Timeline";

export function TimelineSheet({ match, onClose }: { match: Match; onClose: () => void }): ReactNode {
  // It steps aside for the Paywall.
  const isFocused = useIsFocused();
  return (
    <Sheet open={isFocused} title={t("timeline.title")} onClose={onClose}>
      {/* Inside, since iOS shows one sheet over another only if they are nested. */}
      <Corrections match={match}>
        <Timeline match={match} />
      </Corrections>
    </Sheet>
  );
}
