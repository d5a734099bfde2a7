import type { LoggedMatch } from "@ysr/rules";
import { List, ListRow } from "@ysr/ui";
import Calendar from "lucide-react-native/icons/calendar";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { opens } from "../../common/navigation";
import { lengthText } from "../../results/words";
import { useDayGames } from "../day/useDayGames";
import { dayInWords } from "../day/words";

/** What the scoreboard leaves out. */
export function MatchFacts({ entry: { match, day } }: { entry: LoggedMatch }): ReactNode {
  const games = useDayGames(day);
  const extraTime = match.etMinutes ? t("matchDay.extraTimeHalves", { minutes: match.etMinutes }) : undefined;
  return (
    <List>
      {games.length > 1 && (
        <ListRow
          icon={Calendar}
          title={t("matchDay.wholeDay")}
          subtitle={dayInWords(games)}
          onPress={opens(`/day/${day}`)}
        />
      )}
      <ListRow icon={Timer} title={lengthText(match)} subtitle={extraTime} />
    </List>
  );
}
