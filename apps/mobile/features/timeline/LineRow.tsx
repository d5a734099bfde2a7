import { isJoined, type LiveGoal, type Match, type TimelineLine } from "@ysr/rules";
import { Avatar, Badge, Column, type Glyph, readAsOne, Row, Tappable, Text, type Tone } from "@ysr/ui";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Check from "lucide-react-native/icons/check";
import Football from "lucide-react-native/icons/football";
import Pause from "lucide-react-native/icons/pause";
import Shield from "lucide-react-native/icons/shield";
import Star from "lucide-react-native/icons/star";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { forText, useIsCramped } from "../common/room";
import { scoreText } from "../results/words";
import { PlayButton } from "../results/PlayButton";
import { minuteOfLine, type Names, scorerName, textsOfLine } from "./words";

interface LineRowProps {
  line: TimelineLine;
  match: Match;
  names: Names;
  /** Left out for someone who cannot correct it. */
  onPress: (() => void) | undefined;
}

const icons = { goal: Football, change: ArrowLeftRight, block: Shield, highlight: Star, pause: Pause };

/** Null for a start or an end, which is drawn as a band. */
function markOf(line: TimelineLine): { icon: Glyph; tone: Tone } | null {
  if (line.type === "start" || line.type === "end") return null;
  if (line.type === "kick")
    return line.kick.scored ? { icon: Check, tone: "success" } : { icon: X, tone: "danger" };
  if (line.type === "goal")
    return { icon: icons.goal, tone: line.goal.side === "for" ? "success" : "danger" };
  return { icon: icons[line.type], tone: line.type === "highlight" ? "warning" : "neutral" };
}

function GoalBadges({ goal, names }: { goal: LiveGoal; names: Names }): ReactNode {
  const rivals = goal.rivals.map((rival) => scorerName(rival, names)).join(t("matchDay.separator"));
  if (!rivals && !isJoined(goal)) return null;
  return (
    <Row gap="xs" flexWrap="wrap" paddingTop={2}>
      {rivals ? <Badge tone="warning">{t("timeline.or", { names: rivals })}</Badge> : null}
      {isJoined(goal) && (
        <Badge>{t("timeline.joined", { phones: goal.taps.filter(({ at }) => at).length })}</Badge>
      )}
    </Row>
  );
}

const body = {
  flex: 1,
  flexDirection: "row",
  alignItems: "center",
  gap: "sm",
  minHeight: 44,
  paddingLeft: "md",
  paddingRight: "sm",
  paddingVertical: "sm",
} as const;

export function LineRow({ line, match, names, onPress }: LineRowProps): ReactNode {
  const mark = markOf(line);
  const [title, ...notes] = textsOfLine(line, match, names).filter(Boolean);
  const score = "score" in line && line.score;
  const isCramped = useIsCramped();
  const content = (
    <>
      {mark && (
        <Row flexDirection={isCramped ? "column" : "row"} columnGap="sm">
          <Text
            variant="label"
            color="muted"
            tabular
            unbroken
            minWidth={42}
            textAlign={isCramped ? "center" : "left"}
          >
            {minuteOfLine(line)}
          </Text>
          <Avatar size={isCramped ? 24 : 30} {...mark} />
        </Row>
      )}
      <Row flex={1} columnGap="sm" flexWrap="wrap">
        <Column flexGrow={1} flexShrink={1} flexBasis={forText(100)} gap={1}>
          <Text variant={line.type === "goal" ? "strong" : "label"} color={mark ? "color" : "muted"}>
            {title}
          </Text>
          {notes.map((note) => (
            <Text key={note} variant="note" color="muted">
              {note}
            </Text>
          ))}
          {line.type === "goal" && <GoalBadges goal={line.goal} names={names} />}
        </Column>
        {score ? (
          <Text
            variant={line.type === "goal" ? "heading" : "label"}
            color={mark ? "color" : "muted"}
            tabular
            unbroken
          >
            {scoreText(score)}
          </Text>
        ) : null}
      </Row>
    </>
  );
  return (
    <Row role="listitem" paddingRight={6} backgroundColor={mark ? "transparent" : "track"}>
      {onPress ? (
        <Tappable {...body} backgroundColor="transparent press:track" onPress={onPress}>
          {content}
        </Tappable>
      ) : (
        <Row {...body} {...readAsOne}>
          {content}
        </Row>
      )}
      {(line.type === "goal" || line.type === "highlight") && (
        <PlayButton taps={line.taps} time={line.time} name={`${minuteOfLine(line)} ${title}`.trim()} />
      )}
    </Row>
  );
}
