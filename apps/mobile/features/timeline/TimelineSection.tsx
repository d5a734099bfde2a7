import { useLiveLog } from "@ysr/client";
import { type Match, scoreAgrees } from "@ysr/rules";
import { Section } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { Timeline } from "./Timeline";

/** Nothing for a match with no moments to tell. */
export function TimelineSection({ match }: { match: Match }): ReactNode {
  const log = useLiveLog(match);
  const wasTapped = log.periods.length > 0;
  if (!wasTapped && log.goals.length + log.highlights.length === 0) return null;
  const differs = wasTapped && match.goalsFor !== null && !scoreAgrees(log, match);
  return (
    <Section title={t("timeline.title")} description={differs ? t("timeline.otherScore") : undefined}>
      <Timeline match={match} />
    </Section>
  );
}
