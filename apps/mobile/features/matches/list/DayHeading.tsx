import { useCanEdit } from "@ysr/client";
import type { LoggedMatch } from "@ysr/rules";
import { Icon, JoinedCard, Row, Tappable, Text } from "@ysr/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { opens } from "../../common/navigation";
import { NextGame } from "../day/NextGame";
import { dayInWords } from "../day/words";

interface DayHeadingProps {
  day: string;
  date: string;
  games: readonly LoggedMatch[];
}

/** The top of the card that one day's games share. */
export function DayHeading({ day, date, games }: DayHeadingProps): ReactNode {
  const canEdit = useCanEdit();
  return (
    <JoinedCard place="first">
      <Row flex={1} backgroundColor="track">
        <Tappable flex={1} paddingLeft={15} paddingVertical={6} onPress={opens(`/day/${day}`)}>
          <Row gap={2}>
            <Text variant="label" fontWeight="700" flexShrink={1}>
              {date}
            </Text>
            <Icon icon={ChevronRight} size={16} />
          </Row>
          <Text variant="tag" color="muted">
            {dayInWords(games)}
          </Text>
        </Tappable>
        {canEdit && (
          <NextGame day={day} variant="ghost" compact gap="xs" paddingHorizontal={11} maxWidth="50%" />
        )}
      </Row>
    </JoinedCard>
  );
}
