import type { FieldProps } from "./Field";

export interface DateFieldProps extends FieldProps {
  value: string;
  onChange: (value: string) => void;
  /** Offers a way to empty the field. */
  optional?: boolean;
}

export type WallClockMode = "date" | "time";

export type WallClockFieldProps = DateFieldProps & { mode: WallClockMode };

/** Pickers run in UTC, so that the device's zone and its clock changes never move a value. */
export function toPickerDate(mode: WallClockMode, value: string): Date {
  if (value) return new Date(mode === "date" ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
  const now = new Date();
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000);
}

export function fromPickerDate(mode: WallClockMode, date: Date): string {
  const iso = date.toISOString();
  return mode === "date" ? iso.slice(0, 10) : iso.slice(11, 16);
}
