export interface MemoPart {
  text: string;
  /** Null for plain words. */
  seconds: number | null;
}

// A whole run is taken and then judged, so that "12:345" holds no time.
const digitRun = /([0-9０-９]+(?:[:：][0-9０-９]+)*)/;
const clock = /^(?:(\d{1,2}):([0-5]\d)|(\d{1,3})):([0-5]\d)$/;

function readClock(text: string): number | null {
  const found = clock.exec(text.normalize("NFKC"));
  if (!found) return null;
  const [, hours = 0, minutesPastHour, minutes = minutesPastHour, seconds] = found;
  return 3600 * Number(hours) + 60 * Number(minutes) + Number(seconds);
}

/** Cuts text into words and times such as "12:34" and "1:02:03". The parts add up to the text. */
export function splitAtTimes(text: string): MemoPart[] {
  const parts: MemoPart[] = [];
  for (const piece of text.split(digitRun).filter(Boolean)) {
    const seconds = readClock(piece);
    const last = parts.at(-1);
    if (seconds === null && last?.seconds === null) last.text += piece;
    else parts.push({ text: piece, seconds });
  }
  return parts;
}

const twoDigits = (value: number): string => String(value).padStart(2, "0");

/** As a player shows it: "1:30", "1:02:03". */
export function formatVideoTime(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}
