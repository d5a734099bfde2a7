import { Column, Heading, IconButton, Row, Screen, useTapShield } from "@ysr/ui";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import List from "lucide-react-native/icons/list";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { memo, type ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { t } from "@/locales";
import { useKeepAwake } from "@/platform/keep-awake";
import { goBack } from "../common/navigation";
import { KickMarks } from "../results/KickMarks";
import { Timeline } from "../timeline/Timeline";
import { Board } from "./Board";
import { LogContext } from "./ChildTile";
import { type KeysProps, MainKeys } from "./MainKeys";
import { press } from "./press";
import { SquadGrid } from "./SquadGrid";
import { Strip } from "./Strip";

// It follows the stored moments by itself, so a tap need not wait for it.
const OwnTimeline = memo(Timeline);

/** The screen while a match is recorded. Only a squad of more than 16 has to scroll. */
export function Touchline({ onTimeline, ...props }: KeysProps & { onTimeline: () => void }): ReactNode {
  const { live } = props;
  const { match, phase, log, squad } = live;
  const { width, height } = useWindowDimensions();
  const isRoomy = height >= 740 && width >= 360;
  const gap = isRoomy ? 10 : 5;
  const hasSquad = squad.children.length > 0;
  useKeepAwake();
  // A double tap on the way in must not start the clock.
  useTapShield();
  return (
    <Screen scroll={false}>
      <Row gap="xs" paddingRight="sm" paddingVertical={isRoomy ? "xs" : 0}>
        <IconButton icon={ArrowLeft} label={t("live.leave")} onPress={() => goBack(`/match/${match.id}`)} />
        <Heading
          level={1}
          variant="strong"
          fontWeight="700"
          flex={1}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {`${t("matchDay.versus")} ${match.opponent}`}
        </Heading>
        {(phase === "playing" || phase === "paused") && (
          <IconButton
            variant={phase === "paused" ? "accent" : "plain"}
            icon={phase === "paused" ? Play : Pause}
            label={t(phase === "paused" ? "live.taps.resume" : "live.taps.pause")}
            onPress={() => press({ row: "top" }, live.togglePause)}
          />
        )}
        {hasSquad && <IconButton icon={List} label={t("timeline.title")} onPress={onTimeline} />}
      </Row>
      <Column flex={1} gap={gap} paddingHorizontal={gap + 2} paddingBottom={gap + 2}>
        <Board live={live} size={isRoomy ? 60 : 42} />
        <ScrollView contentContainerStyle={{ flexGrow: 1, gap }}>
          {phase === "shootOut" && <KickMarks kicks={log.kicks} />}
          {hasSquad ? (
            <LogContext value={log}>
              <SquadGrid live={live} isRoomy={isRoomy} />
            </LogContext>
          ) : (
            <OwnTimeline match={match} />
          )}
        </ScrollView>
        <Row gap={gap} alignItems="stretch" minHeight={isRoomy ? 52 : 44}>
          <Strip {...props} />
        </Row>
        <Row gap={gap} alignItems="stretch" minHeight={isRoomy ? 80 : 56}>
          <MainKeys {...props} />
        </Row>
      </Column>
    </Screen>
  );
}
