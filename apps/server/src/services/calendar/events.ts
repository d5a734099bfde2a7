import {
  dayMs,
  isCalledOff,
  type LoggedMatch,
  matchLogger,
  matchMinutes,
  periodCount,
  type Venue,
} from "@ysr/rules";
import ical, { type ICalEventData, ICalEventTransparency } from "ical-generator";
import { listRecords } from "../../database/records";
import { inSnapshot } from "../../database/tables";
import type { Parts } from "../../parts";
import { readTeamRow } from "../teams/read";

const daysBack = 400;
const mostEvents = 500;
const breakMinutes = 5;

const wordsByLanguage = {
  en: {
    versus: "v",
    extraTime: "after extra time",
    postponed: "Postponed",
    cancelled: "Cancelled",
    walkoverWin: "Walkover win",
    walkoverLoss: "Walkover loss",
    home: "Home",
    away: "Away",
  },
  ja: {
    versus: "vs",
    extraTime: "延長",
    postponed: "延期",
    cancelled: "中止",
    walkoverWin: "不戦勝",
    walkoverLoss: "不戦敗",
    home: "ホーム",
    away: "アウェイ",
  },
};

export type Language = keyof typeof wordsByLanguage;
type Words = (typeof wordsByLanguage)[Language];

/** A status goes into the title, since some calendars hide an event that is flagged as cancelled. */
function titleOf({ match, result }: LoggedMatch, teamName: string, words: Words): string {
  const fixture = `${teamName} ${words.versus} ${match.opponent}`;
  if (match.status) return `${words[match.status]}: ${fixture}`;
  if (!result) return fixture;
  const { goals, extraTime, shootOut } = result;
  const notes = [extraTime && words.extraTime, shootOut && `PK ${shootOut.for}–${shootOut.against}`].filter(
    Boolean,
  );
  const score = `${teamName} ${goals.for}–${goals.against} ${match.opponent}`;
  return notes.length > 0 ? `${score} (${notes.join(", ")})` : score;
}

function whenOf({ match, day }: LoggedMatch): Pick<ICalEventData, "start" | "end" | "allDay"> {
  // The library writes an all-day event's date as it is in UTC.
  const start = Date.parse(match.hasTime ? match.startsAt : day);
  const minutes = matchMinutes(match) + breakMinutes * (periodCount(match) - 1);
  return {
    start: new Date(start),
    end: new Date(start + (match.hasTime ? 60_000 * minutes : dayMs)),
    allDay: !match.hasTime,
  };
}

/** It leaves our server, so it holds no memo and nothing about players. */
function eventOf(
  entry: LoggedMatch,
  teamName: string,
  venue: Venue | undefined,
  words: Words,
): ICalEventData {
  const { match } = entry;
  const facts = [match.competition, match.round, match.homeOrAway && words[match.homeOrAway]];
  return {
    ...whenOf(entry),
    id: match.id,
    summary: titleOf(entry, teamName, words),
    description: facts.filter(Boolean).join(" · ") || null,
    location: venue ? [venue.name, venue.address].filter(Boolean).join(", ") : null,
    transparency: isCalledOff(match) ? ICalEventTransparency.TRANSPARENT : null,
    stamp: new Date(match.updatedAt),
    // It must rise with each change for a calendar to take the new version.
    sequence: Math.ceil((Date.parse(match.updatedAt) - Date.parse(match.createdAt)) / 1000),
  };
}

/** The team's fixtures and its last 400 days, as iCalendar text. */
export async function writeCalendar(
  { db, clock }: Parts,
  teamId: string,
  language: Language,
): Promise<string> {
  const [team, matches, venues] = await inSnapshot(db, async (snapshot) => [
    await readTeamRow(snapshot, teamId),
    await listRecords(snapshot, "match", { teamId }, { limit: mostEvents }),
    await listRecords(snapshot, "venue", { teamId }),
  ]);
  const venuesById = new Map(venues.map((venue) => [venue.id, venue]));
  const recent = matches.filter(({ startsAt }) => Date.parse(startsAt) > clock() - daysBack * dayMs);
  return ical({
    name: team.name,
    prodId: { company: "Youth Soccer Record", product: "Fixtures", language },
    ttl: 3600,
    events: matchLogger(team)(recent).map((entry) =>
      eventOf(entry, team.name, venuesById.get(entry.match.venueId ?? ""), wordsByLanguage[language]),
    ),
  }).toString();
}
