import { canonicalTimeZone, toWallTime } from "@ysr/rules";
import type { Cell, Sheet } from "@ysr/rules/import";
import { type ParameterValue, parseICS, type VEvent } from "node-ical";
import { BadFile } from "./fault";

function textOf(value: ParameterValue | undefined): string {
  return typeof value === "object" ? value.val : (value ?? "");
}

/** The offsets that node-ical reads: "+05:30", "GMT-4", "(UTC+09:00) Osaka". */
const offsetName = /^(?:utc|gmt)?\s*[+-]\d\d?(?::?\d\d)?$|^\(.*[+-]\d\d?:\d\d/i;

/** node-ical turns a name that it knows, or that the file defines, into a zone or an offset. It leaves any other. */
function isKnownZone(name: string): boolean {
  return offsetName.test(name) || canonicalTimeZone(name) !== null;
}

/** node-ical takes Outlook's names for the process's zone if the file does not define them. Renamed, they stay unknown. */
function withPlainZoneNames(text: string): string {
  return text
    .replace(/(?<=TZID[=:]"?)tzone:\/\/Microsoft\/Utc/gi, "UTC")
    .replace(
      /(?<=TZID[=:]"?)(?:tzone:\/\/Microsoft\/|Customized Time Zone|\(no TZ description\))/gi,
      "Outlook",
    );
}

/** node-ical puts a day alone, and a time with no zone, in the process's zone. The reader runs in the team's. */
function rowOf(event: VEvent, timeZone: string): Cell[] {
  const { day, time } =
    event.start instanceof Date ? toWallTime(event.start.getTime(), timeZone) : { day: "?", time: "" };
  const zone = event.start?.tz;
  const date: Cell = zone && !isKnownZone(zone) ? { day, time: null, isZoneUnknown: true } : day;
  const [venue = "", ...address] = textOf(event.location).split(/[,\n]/);
  return [
    event.rrule ? "Repeats" : date,
    event.datetype === "date" ? "" : time,
    textOf(event.summary),
    textOf(event.status) === "CANCELLED" ? "Cancelled" : "",
    venue,
    address.join(","),
    textOf(event.description),
  ];
}

function eventsIn(text: string): VEvent[] {
  try {
    return Object.values(parseICS(withPlainZoneNames(text))).filter((part) => part?.type === "VEVENT");
  } catch {
    throw new BadFile("file_damaged");
  }
}

/** The events as a table, so that they are read like any other. */
export function readCalendar(text: string, timeZone: string): Sheet {
  if (!/END:VCALENDAR/i.test(text)) throw new BadFile("file_damaged");
  const headings = ["Date", "Time", "Event", "Status", "Venue", "Address", "Description"];
  return { name: null, rows: [headings, ...eventsIn(text).map((event) => rowOf(event, timeZone))] };
}
