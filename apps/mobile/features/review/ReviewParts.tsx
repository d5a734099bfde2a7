import type { LoggedMatch } from "@ysr/rules";
import { Card, Column, Heading, List, ListRow, Row, Section, StatTile, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useIsCramped } from "../common/room";
import { outcomeTones } from "../results/words";
import type { ShowMatches } from "../results/useMatchesSheet";
import type { Chapter, Line, Tile } from "./chapters";

interface ReviewHeadProps {
  name: string;
  about: string;
  tiles: readonly Tile[];
}

export function ReviewHead({ name, about, tiles }: ReviewHeadProps): ReactNode {
  const tileWidth = useWindowDimensions().fontScale > 1 ? "50%" : "33%";
  return (
    <Card variant="navy" paddingHorizontal="sm">
      <Column gap={2} paddingHorizontal="sm">
        <Heading variant="title" color="on-navy" textAlign="center">
          {name}
        </Heading>
        <Text variant="small" color="on-navy-muted" textAlign="center">
          {about}
        </Text>
      </Column>
      <Row flexWrap="wrap" justifyContent="center" alignItems="flex-start">
        {tiles.map((tile) => (
          <Row key={tile.label} width={tileWidth}>
            <StatTile onNavy {...tile} />
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const LONGEST_FIGURE = 4;
const atTheRight = { maxWidth: "45%", textAlign: "right" } as const;

function LineRow({ line, show }: { line: Line; show: ShowMatches }): ReactNode {
  const { label, value, note, outcome, matches } = line;
  function pick(all: readonly LoggedMatch[]): LoggedMatch[] {
    const ids = new Set(matches?.map(({ match }) => match.id));
    return all.filter(({ match }) => ids.has(match.id));
  }
  const isBelow = useIsCramped() && (value?.length ?? 0) > LONGEST_FIGURE;
  const text = value && (
    <Text
      variant="strong"
      color={outcome ? outcomeTones[outcome] : isBelow ? "muted" : "color"}
      {...(!isBelow && atTheRight)}
    >
      {value}
    </Text>
  );
  return (
    <ListRow
      title={label}
      subtitle={note}
      trailing={!isBelow && text}
      onPress={matches && (() => show(label, pick))}
    >
      {isBelow && text}
    </ListRow>
  );
}

export function Chapters({ chapters, show }: { chapters: readonly Chapter[]; show: ShowMatches }): ReactNode {
  return chapters.map(({ title, lines }) => (
    <Section key={title} title={title}>
      <List>
        {lines.map((line, place) => (
          <LineRow key={place} line={line} show={show} />
        ))}
      </List>
    </Section>
  ));
}
