import { useCanEdit, useHasLoadedUnder, useMatchLog } from "@ysr/client";
import type { LoggedMatch } from "@ysr/rules";
import { Loading } from "@ysr/ui";
import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { Finished } from "@/features/live/Finished";
import { FullTimeSheet } from "@/features/live/FullTimeSheet";
import { Touchline } from "@/features/live/Touchline";
import { useRecording } from "@/features/live/useRecording";
import { useDayGames } from "@/features/matches/day/useDayGames";
import { MatchGone } from "@/features/matches/MatchGone";
import { Corrections } from "@/features/timeline/Corrections";
import { TimelineSheet } from "@/features/timeline/TimelineSheet";

function LiveMatch({ entry }: { entry: LoggedMatch }): ReactNode {
  const live = useRecording(entry);
  const [sheet, setSheet] = useState<"review" | "timeline">();
  const review = (): void => setSheet("review");
  const close = (): void => setSheet(undefined);
  return (
    <Corrections match={entry.match}>
      {live.phase === "finished" ? (
        <Finished entry={entry} log={live.log} onFullTime={review} />
      ) : (
        <Touchline live={live} onFullTime={review} onTimeline={() => setSheet("timeline")} />
      )}
      {sheet === "review" && <FullTimeSheet match={entry.match} onClose={close} />}
      {sheet === "timeline" && <TimelineSheet match={entry.match} onClose={close} />}
    </Corrections>
  );
}

export function LiveScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const matches = useMatchLog();
  const entry = useMemo(() => matches.find(({ match }) => match.id === id), [matches, id]);
  const isLoaded = useHasLoadedUnder(useDayGames(entry?.day ?? "").map(({ match }) => match.id));
  const canEdit = useCanEdit();
  if (!entry) return <MatchGone id={id} />;
  if (!canEdit) return <Redirect href={`/match/${id}`} />;
  return isLoaded ? <LiveMatch key={id} entry={entry} /> : <Loading />;
}
