/** What a team's dates depend on. */
export interface TeamCalendar {
  timeZone: string;
  seasonStartMonth: number;
}

/** What a clock on the wall shows in the team's zone: "2026-04-18" and "09:30". */
export interface WallTime {
  day: string;
  time: string;
}

export const dayMs = 86_400_000;
const weekMs = 7 * dayMs;

interface Zone {
  format: Intl.DateTimeFormat;
  offsetByWeek: Map<number, number>;
}

const zones = new Map<string, Zone>();

/** Zones that an old phone's table lacks, each with an older one that keeps the same time today. */
const olderZones: Partial<Record<string, string>> = {
  "Europe/Kyiv": "Europe/Kiev",
  "America/Nuuk": "America/Godthab",
  "America/Ciudad_Juarez": "America/Denver",
  "America/Coyhaique": "America/Punta_Arenas",
  "Asia/Qostanay": "Asia/Almaty",
  "Asia/Yangon": "Asia/Rangoon",
  "Pacific/Kanton": "Pacific/Enderbury",
};

function zoneNamed(timeZone: string): Zone {
  let zone = zones.get(timeZone);
  if (!zone) {
    const digits = "2-digit";
    const format = new Intl.DateTimeFormat("en-US", {
      // For a zone that it knows by no name, the device's own is the likeliest to agree.
      timeZone: [timeZone, olderZones[timeZone]].find((name) => name && knownAs(name)),
      hourCycle: "h23",
      year: "numeric",
      month: digits,
      day: digits,
      hour: digits,
      minute: digits,
      second: digits,
    });
    zone = { format, offsetByWeek: new Map() };
    zones.set(timeZone, zone);
  }
  return zone;
}

function knownAs(timeZone: string): string | null {
  try {
    return new Intl.DateTimeFormat("en-US", { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

/** The zone's name as the time-zone database spells it, or null when there is no such zone. */
export function canonicalTimeZone(typed: string): string | null {
  // Some engines take a bare offset as a zone, but a phone's does not.
  if (!/^[A-Za-z]/.test(typed)) return null;
  return knownAs(typed) ?? (Object.hasOwn(olderZones, typed) ? typed : null);
}

function measureOffset(zone: Zone, at: number): number {
  const parts = zone.format.format(at).match(/\d+/g) ?? [];
  const [month = 1, day, year = 0, hour = 0, minute, second] = parts.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - Math.floor(at / 1000) * 1000;
}

function offsetAtWeek(zone: Zone, week: number): number {
  const offset = zone.offsetByWeek.get(week) ?? measureOffset(zone, week * weekMs);
  zone.offsetByWeek.set(week, offset);
  return offset;
}

// Asking Intl is slow, so a week that starts and ends on one offset is taken to keep it.
function offsetAt(timeZone: string, at: number): number {
  const zone = zoneNamed(timeZone);
  const week = Math.floor(at / weekMs);
  const offset = offsetAtWeek(zone, week);
  return offset === offsetAtWeek(zone, week + 1) ? offset : measureOffset(zone, at);
}

export function toWallTime(instant: string | number, timeZone: string): WallTime {
  const at = typeof instant === "number" ? instant : Date.parse(instant);
  const shifted = new Date(at + offsetAt(timeZone, at)).toISOString();
  return { day: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/** A time that the clocks skip moves forward by the gap; one that they repeat is its first passing. */
export function toInstant({ day, time }: WallTime, timeZone: string): string {
  const wall = Date.parse(`${day}T${time}:00Z`);
  const before = offsetAt(timeZone, wall - dayMs);
  const after = offsetAt(timeZone, wall + dayMs);
  const fitting = [before, after].find((offset) => offsetAt(timeZone, wall - offset) === offset);
  return new Date(wall - (fitting ?? before)).toISOString();
}

/** A season is named by the year it starts in. */
export function seasonOfDay(day: string, seasonStartMonth: number): number {
  const year = Number(day.slice(0, 4));
  return Number(day.slice(5, 7)) >= seasonStartMonth ? year : year - 1;
}

export function seasonOf(instant: string | number, calendar: TeamCalendar): number {
  return seasonOfDay(toWallTime(instant, calendar.timeZone).day, calendar.seasonStartMonth);
}

/** The season's first instant, and the first instant of the next. */
export function seasonBounds(season: number, calendar: TeamCalendar): { from: string; until: string } {
  const month = String(calendar.seasonStartMonth).padStart(2, "0");
  const startOf = (year: number): string =>
    toInstant({ day: `${year}-${month}-01`, time: "00:00" }, calendar.timeZone);
  return { from: startOf(season), until: startOf(season + 1) };
}

export function seasonLabel(season: number, seasonStartMonth: number): string {
  return seasonStartMonth === 1 ? String(season) : `${season}/${String(season + 1).slice(-2)}`;
}
