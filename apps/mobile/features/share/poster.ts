import type { Outcome } from "@ysr/rules";
import { t } from "@/locales";
import type { Chapter, Line, Tile } from "../review/chapters";

// A longer list would make a picture that a phone cannot encode, and that nobody could read in a chat.
const MOST_LINES = 24;

/** All that leaves the app. The picture, the text and the file's name are made from this alone. */
export interface Poster {
  /** Small, above the title. */
  heading: string;
  title: string;
  subtitle: string;
  /** A match's teams, ours first, which the picture shows in place of the title. */
  sides?: { name: string; goals: number | undefined }[];
  verdict?: { text: string; outcome: Outcome | undefined; details: string[] };
  placings?: string[];
  tiles?: Tile[];
  /** Every result, oldest first. */
  outcomes?: Outcome[];
  chapters: Chapter[];
  fileName: string;
}

export function latestLines({ title, lines }: Chapter): Chapter {
  const total = lines.length - MOST_LINES;
  if (total <= 0) return { title, lines };
  return { title, lines: [{ label: t("share.earlier", { total }) }, ...lines.slice(total)] };
}

function lineText({ label, value, note }: Line): string {
  const text = value ? t("share.line", { label, value }) : label;
  return note ? t("share.noted", { text, note }) : text;
}

export function chatText(poster: Poster): string {
  const { heading, title, subtitle, verdict, placings = [], tiles = [], chapters } = poster;
  const opening = [
    `⚽ ${title}`,
    verdict && [verdict.text, ...verdict.details].join(" · "),
    heading,
    subtitle,
    ...placings.map((placing) => `🏅 ${placing}`),
    tiles.map(({ label, value }) => `${label} ${value}`).join(" · "),
  ];
  const rest = chapters.map((chapter) => [chapter.title, ...chapter.lines.map(lineText)]);
  return [opening, ...rest].map((lines) => lines.filter(Boolean).join("\n")).join("\n\n");
}
