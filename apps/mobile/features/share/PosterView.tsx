import type { Outcome } from "@ysr/rules";
import type { ReactNode } from "react";
import { Text, type TextProps, type TextStyle, View } from "react-native";
import { t } from "@/locales";
import type { Chapter, Tile } from "../review/chapters";
import type { Poster } from "./poster";
import { INNER_WIDTH, onNight, onPaper, styles } from "./poster-style";

// Eight rows of marks. A longer season is told by its figures alone.
const MOST_MARKS = 120;

/** The picture has one size, whatever the device's text size. */
function Words(props: TextProps): ReactNode {
  return <Text allowFontScaling={false} {...props} />;
}

/** Smaller type for longer names, in which a full-width character counts twice. */
function sizeFor(names: readonly string[], largest: number): TextStyle {
  const length = Math.max(...names.map((name) => name.replace(/[\u2E80-\uFFEF]/g, "..").length));
  const fontSize = Math.round(Math.max(0.6, Math.min(1, Math.sqrt(16 / length))) * largest);
  return { fontSize, lineHeight: Math.round(1.25 * fontSize) };
}

function Sides({ sides }: { sides: NonNullable<Poster["sides"]> }): ReactNode {
  const size = sizeFor(
    sides.map(({ name }) => name),
    26,
  );
  return (
    <View style={styles.stack}>
      {sides.map(({ name, goals }, place) => (
        <View key={place}>
          {place > 0 && goals === undefined && <Words style={styles.subtitle}>{t("matchDay.versus")}</Words>}
          <View style={styles.side}>
            <Words style={[styles.title, styles.grow, size]}>{name}</Words>
            {goals !== undefined && <Words style={styles.goals}>{goals}</Words>}
          </View>
        </View>
      ))}
    </View>
  );
}

function Verdict({ verdict, placings = [] }: Pick<Poster, "verdict" | "placings">): ReactNode {
  if (!verdict && placings.length === 0) return null;
  const fill = verdict?.outcome ? { backgroundColor: onNight[verdict.outcome] } : styles.neutral;
  return (
    <View style={styles.verdict}>
      {verdict?.details.map((detail) => (
        <Words key={detail} style={styles.detail}>
          {detail}
        </Words>
      ))}
      <View style={styles.wrap}>
        {verdict && (
          <View style={[styles.pill, fill]}>
            <Words style={styles.pillText}>{verdict.text}</Words>
          </View>
        )}
        {placings.map((placing) => (
          <View key={placing} style={[styles.pill, styles.placing]}>
            <Words style={[styles.pillText, styles.placingText]}>{placing}</Words>
          </View>
        ))}
      </View>
    </View>
  );
}

function Tiles({ tiles }: { tiles: readonly Tile[] }): ReactNode {
  // Four share a row, and the last may be a long score.
  const minWidth = INNER_WIDTH / (tiles.length === 4 ? 4.5 : 3);
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, value }) => (
        <View key={label} style={{ minWidth, paddingRight: 8 }}>
          <Words style={styles.figure}>{value}</Words>
          <Words style={styles.figureLabel}>{label}</Words>
        </View>
      ))}
    </View>
  );
}

function Marks({ outcomes }: { outcomes: readonly Outcome[] }): ReactNode {
  return (
    <View style={styles.marks}>
      {outcomes.map((outcome, place) => (
        <View key={place} style={[styles.mark, { backgroundColor: onNight[outcome] }]}>
          <Words style={styles.markText}>{t(`matches.letters.${outcome}`)}</Words>
        </View>
      ))}
    </View>
  );
}

function ChapterView({ title, lines }: Chapter): ReactNode {
  return (
    <View>
      <Words style={styles.chapter}>{title}</Words>
      {lines.map(({ label, value, note, outcome }, place) => (
        <View key={place} style={styles.line}>
          <View style={styles.lineTop}>
            <Words style={styles.label}>{label}</Words>
            {value ? (
              <Words style={[styles.value, outcome && { color: onPaper[outcome] }]}>{value}</Words>
            ) : null}
          </View>
          {note ? <Words style={styles.note}>{note}</Words> : null}
        </View>
      ))}
    </View>
  );
}

export function PosterView({ poster, photo }: { poster: Poster; photo: ReactNode }): ReactNode {
  const { heading, title, subtitle, sides, tiles = [], outcomes = [], chapters } = poster;
  return (
    <View style={styles.poster}>
      {photo}
      <View style={styles.head}>
        <View style={styles.halfwayLine} />
        <View style={styles.centreCircle} />
        <View style={styles.centreSpot} />
        <View style={styles.stack}>
          <Words style={styles.heading}>{heading}</Words>
          {!sides && <Words style={[styles.title, sizeFor([title], 32)]}>{title}</Words>}
          {subtitle ? <Words style={styles.subtitle}>{subtitle}</Words> : null}
        </View>
        {sides && <Sides sides={sides} />}
        <Verdict verdict={poster.verdict} placings={poster.placings} />
        {tiles.length > 0 && <Tiles tiles={tiles} />}
        {outcomes.length > 1 && outcomes.length <= MOST_MARKS && <Marks outcomes={outcomes} />}
      </View>
      {chapters.length > 0 && (
        <View style={styles.body}>
          {chapters.map((chapter) => (
            <ChapterView key={chapter.title} {...chapter} />
          ))}
        </View>
      )}
      <View style={styles.foot}>
        <Words style={styles.madeWith}>{t("share.madeWith")}</Words>
      </View>
    </View>
  );
}
