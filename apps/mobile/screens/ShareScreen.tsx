import { useMatchLog, useTable, useTeam } from "@ysr/client";
import {
  competitionRecords,
  filterLog,
  type LoggedMatch,
  type Photo,
  playerReview,
  type SeasonReview,
} from "@ysr/rules";
import { EmptyState, Loading, Screen } from "@ysr/ui";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { goBack } from "@/features/common/navigation";
import { useNow } from "@/features/common/useNow";
import { usePhotos } from "@/features/photos/usePhotos";
import { usePlayerTotals } from "@/features/players/totals/usePlayerTotals";
import { useScorers } from "@/features/results/useScorers";
import { useSeasonName } from "@/features/results/useSeasonName";
import { useReview } from "@/features/review/useReview";
import { useAllPlayers } from "@/features/roster/useRoster";
import { Composer } from "@/features/share/Composer";
import type { Poster } from "@/features/share/poster";
import {
  childPoster,
  competitionPoster,
  dayPoster,
  type Games,
  matchPoster,
  scorersText,
  teamPoster,
} from "@/features/share/posters";

function NoPoster({ isLoading }: { isLoading?: boolean }): ReactNode {
  return (
    <Screen title={t("share.title")} onBack={() => goBack()}>
      {isLoading ? <Loading /> : <EmptyState title={t("share.gone")} message={t("share.goneHint")} />}
    </Screen>
  );
}

/** The latest match's first. */
function usePhotosOf(oldestFirst: readonly LoggedMatch[]): Photo[] {
  const { under } = useTable("photo");
  return oldestFirst.flatMap(({ match }) => under(match.id)).reverse();
}

function ShareMatch({ entry }: { entry: LoggedMatch }): ReactNode {
  const { name } = useTeam();
  const scorers = useScorers(entry);
  const now = useNow();
  return (
    <Composer
      posterOf={(withNames) => matchPoster(name, entry, withNames ? scorers : "", now)}
      photos={usePhotos(entry.match.id)}
    />
  );
}

function ShareGames({
  log,
  posterOf,
}: {
  log: LoggedMatch[];
  posterOf: (games: Games) => Poster;
}): ReactNode {
  const games = [...log].reverse();
  const { name: team } = useTeam();
  const scorers = scorersText(usePlayerTotals(games) ?? [], useAllPlayers());
  const now = useNow();
  const photos = usePhotosOf(games);
  if (games.length === 0) return <NoPoster />;
  return (
    <Composer
      posterOf={(withNames) => posterOf({ team, games, now, scorers: withNames ? scorers : "" })}
      photos={photos}
    />
  );
}

function ShareCompetition({ competition, year }: { competition: string; year: number }): ReactNode {
  const log = useMatchLog();
  const season = useSeasonName()(year);
  const matches = filterLog(log, { competition, year });
  const [record] = competitionRecords(matches, log);
  if (!record) return <NoPoster />;
  return (
    <ShareGames
      log={matches}
      posterOf={(games) => competitionPoster(games, record.competition, season, record.placing)}
    />
  );
}

function ShareTeamReview({ review }: { review: SeasonReview }): ReactNode {
  const { name } = useTeam();
  const season = useSeasonName()(review.season);
  const players = useAllPlayers();
  const photos = usePhotosOf(review.results);
  if (review.record.played === 0) return <NoPoster />;
  return (
    <Composer
      posterOf={(withNames) => teamPoster(name, season, review, withNames ? players : [])}
      photos={photos}
    />
  );
}

function ShareChildReview({ review, playerId }: { review: SeasonReview; playerId: string }): ReactNode {
  const team = useTeam().name;
  const season = useSeasonName()(review.season);
  const player = useTable("player").get(playerId);
  const face = usePhotos(playerId).slice(-1);
  const { totals, ...own } = playerReview(review, playerId);
  if (!player || !totals) return <NoPoster />;
  return (
    <Composer
      posterOf={(withNames) =>
        childPoster(team, season, review, { ...own, totals, name: withNames ? player.name : undefined })
      }
      photos={face}
    />
  );
}

function ShareReview({ season, playerId }: { season: number; playerId: string | undefined }): ReactNode {
  const review = useReview(season);
  if (!review) return <NoPoster isLoading />;
  return playerId ? (
    <ShareChildReview review={review} playerId={playerId} />
  ) : (
    <ShareTeamReview review={review} />
  );
}

type Params = Partial<Record<"match" | "day" | "competition" | "season" | "player", string>>;

export function ShareScreen(): ReactNode {
  const { match, day, competition, season, player } = useLocalSearchParams<Params>();
  const log = useMatchLog();
  if (day)
    return (
      <ShareGames log={log.filter((game) => game.day === day)} posterOf={(games) => dayPoster(games, day)} />
    );
  if (competition) return <ShareCompetition competition={competition} year={Number(season)} />;
  if (season) return <ShareReview season={Number(season)} playerId={player} />;
  const entry = log.find((game) => game.match.id === match);
  return entry ? <ShareMatch entry={entry} /> : <NoPoster />;
}
