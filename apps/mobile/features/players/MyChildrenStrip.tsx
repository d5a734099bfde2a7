import { useTeam } from "@ysr/client";
import { type Player, type PlayerTotals, seasonOf } from "@ysr/rules";
import { Column, Icon, space, Tappable, Text } from "@ysr/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { ScrollView, type ViewStyle } from "react-native";
import { t } from "@/locales";
import { opens } from "../common/navigation";
import { useNow } from "../common/useNow";
import { PlayerAvatar } from "../roster/PlayerAvatar";
import { useSeasonTotals } from "./totals/usePlayerTotals";
import { useMyChildren } from "./useMyChildren";

const line: ViewStyle = { flexGrow: 1, gap: space.sm };

/** "5 goals this season", or the matches played for a child without a goal. */
function seasonInWords(totals: PlayerTotals | undefined, hasRoom: boolean): string {
  if (!totals) return t("players.mine.mark");
  const figure =
    totals.goals > 0
      ? t("players.counted.goals", { count: totals.goals })
      : t("players.page.appearances", { count: totals.appearances });
  return hasRoom ? t("players.mine.thisSeason", { figure }) : figure;
}

function Children({ players }: { players: readonly Player[] }): ReactNode {
  const totals = useSeasonTotals(seasonOf(useNow(), useTeam()));
  const isAlone = players.length === 1;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={line}>
      {players.map((player) => (
        <Tappable
          key={player.id}
          flexDirection="row"
          flexGrow={1}
          width={138}
          alignItems="center"
          gap={10}
          paddingLeft={6}
          paddingRight={10}
          borderRadius="md"
          borderWidth={1}
          borderColor="border"
          backgroundColor="surface press:track"
          onPress={opens(`/player/${player.id}`)}
        >
          <PlayerAvatar player={player} size={32} tone="accent" />
          <Column flex={1}>
            <Text variant="label" numberOfLines={1}>
              {player.name}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {seasonInWords(
                totals?.find(({ playerId }) => playerId === player.id),
                isAlone,
              )}
            </Text>
          </Column>
          {isAlone && <Icon icon={ChevronRight} size={18} />}
        </Tappable>
      ))}
    </ScrollView>
  );
}

/** For the first screen. It is one line high however many children there are, to leave room for the results. */
export function MyChildrenStrip(): ReactNode {
  const players = useMyChildren();
  return players.length > 0 && <Children players={players} />;
}
