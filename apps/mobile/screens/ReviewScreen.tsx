import { useMatchLog, usePlan, useTable, useTeam } from "@ysr/client";
import { type Player, playerFigures, playerReview, type SeasonReview, seasonsIn } from "@ysr/rules";
import { Button, EmptyState, Loading, Row, Screen, Section, Select } from "@ysr/ui";
import { router, useLocalSearchParams } from "expo-router";
import Share2 from "lucide-react-native/icons/share-2";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { goBack } from "@/features/common/navigation";
import { openShare } from "@/features/common/ShareButton";
import { UpsellCard } from "@/features/plan/UpsellCard";
import { linesOf, TotalsTable } from "@/features/players/totals/TotalsTable";
import { type ShowMatches, useMatchesSheet } from "@/features/results/useMatchesSheet";
import { useSeasonName } from "@/features/results/useSeasonName";
import { playerChapters, playerTiles, teamChapters, teamTiles } from "@/features/review/chapters";
import { Chapters, ReviewHead } from "@/features/review/ReviewParts";
import { useReview } from "@/features/review/useReview";
import { useAllPlayers } from "@/features/roster/useRoster";

interface ReviewProps {
  review: SeasonReview;
  show: ShowMatches;
}

function TeamReview({ review, show }: ReviewProps): ReactNode {
  const { name } = useTeam();
  const season = useSeasonName()(review.season);
  const players = useAllPlayers();
  const lines = linesOf(players, review.players);
  if (review.record.played === 0)
    return (
      <EmptyState icon={Sparkles} title={t("share.review.empty")} message={t("share.review.emptyHint")} />
    );
  return (
    <>
      <ReviewHead name={name} about={season} tiles={teamTiles(review)} />
      <Chapters chapters={teamChapters(review, players)} show={show} />
      {lines.length > 0 && (
        <Section title={t("share.review.squad")}>
          <TotalsTable label={t("players.totals.title")} lines={lines} figures={playerFigures} />
        </Section>
      )}
    </>
  );
}

function ChildReview({ review, player, show }: ReviewProps & { player: Player | undefined }): ReactNode {
  const about = `${useTeam().name} · ${useSeasonName()(review.season)}`;
  if (!player) return <EmptyState title={t("problems.playerUnknown")} />;
  const own = playerReview(review, player.id);
  if (!own.totals) {
    const message = t("share.review.emptyPlayerHint");
    return <EmptyState icon={Sparkles} title={t("share.review.empty")} message={message} />;
  }
  return (
    <>
      <ReviewHead name={player.name} about={about} tiles={playerTiles(own.totals)} />
      <Chapters chapters={playerChapters(review, own)} show={show} />
    </>
  );
}

export function ReviewScreen(): ReactNode {
  const { season: asked, player } = useLocalSearchParams<{ season?: string; player?: string }>();
  const log = useMatchLog();
  const seasons = seasonsIn(log);
  const season = seasons.find((year) => String(year) === asked) ?? seasons[0] ?? 0;
  const review = useReview(season);
  const seasonName = useSeasonName();
  const child = useTable("player").get(player ?? "");
  const isPaid = usePlan() === "family";
  const { show, sheet } = useMatchesSheet(log);
  const hasFigures = review && (player ? playerReview(review, player).totals : review.record.played > 0);

  const share = hasFigures && (
    <Button icon={Share2} onPress={() => openShare(player ? { season, player } : { season })}>
      {t("share.review.share")}
    </Button>
  );
  return (
    <Screen title={t("share.review.title")} onBack={() => goBack("/stats")} footer={share}>
      {seasons.length > 1 && (
        <Row>
          <Select
            pill
            hideLabel
            label={t("matches.season")}
            value={season}
            options={seasons.map((value) => ({ value, label: seasonName(value) }))}
            onChange={(year) => router.setParams({ season: year })}
          />
        </Row>
      )}
      {!review && <Loading />}
      {review && player && <ChildReview review={review} player={child} show={show} />}
      {review && !player && <TeamReview review={review} show={show} />}
      {review && !isPaid && <UpsellCard limit="playerStats" />}
      {sheet}
    </Screen>
  );
}
