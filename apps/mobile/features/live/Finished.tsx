import type { LiveLog, LoggedMatch } from "@ysr/rules";
import { Button, Notice, Screen } from "@ysr/ui";
import { router } from "expo-router";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { goBack } from "../common/navigation";
import { NextGame } from "../matches/day/NextGame";
import { useDayGames } from "../matches/day/useDayGames";
import { statusName } from "../results/words";
import { FinalScore } from "./FinalScore";
import { LogSummary } from "./LogSummary";

interface FinishedProps {
  entry: LoggedMatch;
  log: LiveLog;
  onFullTime: () => void;
}

/** The saved result, and the way on to the day's next game. */
export function Finished({ entry: { match, day }, log, onFullTime }: FinishedProps): ReactNode {
  const games = useDayGames(day).map((game) => game.match);
  const next = games.slice(games.indexOf(match) + 1).find((game) => game.goalsFor === null && !game.status);
  const isConfirmed = log.confirmations.length > 0;
  const footer = (
    <>
      {next ? (
        <Button icon={Play} minHeight={56} onPress={() => router.replace(`/match/${next.id}/live`)}>
          {t("live.nextGame", { opponent: next.opponent })}
        </Button>
      ) : (
        <NextGame
          day={day}
          variant="secondary"
          onPress={() => router.replace(`/match/new?day=${day}&next=1`)}
        />
      )}
      <Button variant={next ? "outline" : "primary"} onPress={() => router.dismissTo(`/match/${match.id}`)}>
        {t("live.openMatch")}
      </Button>
    </>
  );
  const review = log.periods.length > 0 && (
    <Button variant="outline" compact backgroundColor="background" onPress={onFullTime}>
      {t("live.reviewLog")}
    </Button>
  );
  return (
    <Screen
      title={t("live.fullTime")}
      subtitle={match.opponent}
      onBack={() => goBack(`/match/${match.id}`)}
      footer={footer}
    >
      <FinalScore match={match} />
      {isConfirmed ? (
        <>
          <Notice tone="success">{t("live.saved")}</Notice>
          <LogSummary log={log} match={match} />
        </>
      ) : (
        <Notice actions={review}>{match.status ? statusName(match.status) : t("live.typed")}</Notice>
      )}
    </Screen>
  );
}
