import { toWallTime } from "@ysr/rules";
import type { Cell, Sheet } from "@ysr/rules/import";
import { type ParameterValue, parseICS, type VEvent } from "node-ical";
import { BadFile } from "./fault";

function textOf(value: ParameterValue | undefined): string {
  return typeof value === "object" ? value.val : (value ?? "");
}

/** node-ical puts a day alone, and a time with no zone, in the process's zone. The reader runs in the team's. */
function rowOf(event: VEvent, timeZone: string): Cell[] {
  const { day, time } =
    event.start instanceof Date ? toWallTime(event.start.getTime(), timeZone) : { day: "?", time: "" };
  const [venue = "", ...address] = textOf(event.location).split(/[,\n]/);
  return [
    event.rrule ? "Repeats" : day,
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
    return Object.values(parseICS(text)).filter((part) => part?.type === "VEVENT");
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
