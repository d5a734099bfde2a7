import { toWallTime } from "@ysr/rules";
import { locale } from "@/locales";

const styles = {
  /** Sat, Apr 18 */
  short: { weekday: "short", month: "short", day: "numeric" },
  /** Apr 18, 2026 */
  medium: { year: "numeric", month: "short", day: "numeric" },
  /** Sat, Apr 18, 2026 */
  long: { weekday: "short", year: "numeric", month: "short", day: "numeric" },
  /** Saturday, April 18, 2026 */
  full: { dateStyle: "full" },
  /** April 2026 */
  monthAndYear: { year: "numeric", month: "long" },
  month: { month: "long" },
  shortMonth: { month: "short" },
  weekday: { weekday: "short" },
  time: { hour: "numeric", minute: "2-digit" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof styles;

const formatters = new Map<Style, Intl.DateTimeFormat>();

// A wall time is already in the team's zone, so it is printed as if it were UTC.
function format(style: Style, wallTime: string): string {
  const formatter =
    formatters.get(style) ?? new Intl.DateTimeFormat(locale, { ...styles[style], timeZone: "UTC" });
  formatters.set(style, formatter);
  return formatter.format(Date.parse(`${wallTime}:00Z`));
}

/** A day, "2026-04-18", in the user's locale. */
export function formatDay(day: string, style: Exclude<Style, "time"> = "long"): string {
  return format(style, `${day}T12:00`);
}

/** A time of day, "09:30", in the user's locale. */
export function formatTime(time: string): string {
  return format("time", `2000-01-01T${time}`);
}

export function formatInstant(instant: string | number, timeZone: string): string {
  const { day, time } = toWallTime(instant, timeZone);
  return `${formatDay(day)} · ${formatTime(time)}`;
}

export function monthOptions(): { value: number; label: string }[] {
  return Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: formatDay(`2000-${String(index + 1).padStart(2, "0")}-01`, "month"),
  }));
}

let device: { offset: number; timeZone: string } | undefined;

/** Asking Intl is slow, so it is asked again only when the device's clock has moved to another offset. */
export function deviceTimeZone(): string {
  const offset = new Date().getTimezoneOffset();
  if (device?.offset !== offset)
    device = { offset, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone };
  return device.timeZone;
}
