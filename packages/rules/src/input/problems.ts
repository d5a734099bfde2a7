import type { ZodError } from "zod";
import { inputLimits as limits } from "./limits";

/** What can be wrong with an input. Schemas report the key; the server and the app put it into words. */
export const problems = {
  required: "Fill this in",
  invalid: "This value is not valid",
  unreadableText: "Remove the characters that cannot be saved",
  nameTooLong: `Use at most ${limits.name} characters`,
  addressTooLong: `Use at most ${limits.address} characters`,
  memoTooLong: `Use at most ${limits.memo} characters`,
  emailInvalid: "Enter an email address such as name@example.com",
  passwordLength: `Use ${limits.passwordMin} to ${limits.passwordMax} characters`,
  codeFormat: "A share code has 6 letters and digits",
  monthRange: "Choose a month from 1 to 12",
  timeZoneUnknown: "Choose a time zone such as Asia/Tokyo",
  dateInvalid: "Enter a valid date",
  dateTimeInvalid: "Enter a valid date and time with its time zone",
  yearRange: `Enter a year from ${limits.firstYear} to ${limits.lastYear}`,
  endBeforeStart: "The end cannot be before the start",
  countRange: `Enter a whole number from 0 to ${limits.score}`,
  periodRange: `Enter a whole number from 1 to ${limits.periodMinutes}`,
  extraTimeRange: `Enter a whole number from 1 to ${limits.extraTimeMinutes}`,
  latitudeRange: "Enter a number from -90 to 90",
  longitudeRange: "Enter a number from -180 to 180",
  bothCoordinates: "Enter both coordinates, or neither",
  bothScores: "Enter both scores",
  resultRequired: "Only a practice match can go without a result",
  scoreWithoutResult: "A match without a result cannot have a score",
  scoreWithStatus: "A match that was not played cannot have a score",
  regulationFirst: "Enter the regulation score first",
  extraTimeOff: "Turn extra time on to enter its score",
  shootOutOff: "Turn the shoot-out on to enter its score",
  shootOutNotLevel: "A shoot-out needs level totals",
  shootOutLevel: "A shoot-out needs a winner",
  kicksMismatch: "The shoot-out score must equal the kicks scored",
  tooManyKicks: `A shoot-out can have at most ${limits.kicks} kicks`,
  periodCount: "Give one entry for each period of the match",
  minuteRange: "Enter a minute within the period",
  minuteOnRequired: "Enter the minute on",
  minuteOffRequired: "Enter the minute off",
  minuteUnexpected: "This minute does not fit how the period started or ended",
  offBeforeOn: "The minute off cannot be before the minute on",
  spellsOverlap: "A player can come back on only after going off",
  tooManySpells: `A player can come back on at most ${limits.returnsPerPeriod} times in a period`,
  cutsUnconfirmed: "Some players' minutes no longer fit this match. Confirm the cuts first",
  invalidLink: "Invalid link",
  severalLinks: "Invalid link: add one link at a time",
  linkTooLong: `A link can have at most ${limits.link} characters`,
  linkAlreadyAdded: "This link is already added",
  tooManyLinks: `A match can have at most ${limits.videosPerMatch} links`,
  tooManyPhotos: `A match can have at most ${limits.photosPerMatch} photos`,
  tooManyWrites: `Send at most ${limits.writesPerRequest} writes at once`,
  tooManyRows: `Save at most ${limits.statRows} players' stats at once`,
  tooManyMoments: `A match can have at most ${limits.momentsPerMatch} moments`,
  tooManyVenues: `A team can have at most ${limits.venues} venues`,
  venueUnknown: "This venue no longer exists",
  playerUnknown: "This player no longer exists",
} as const;

export type Problem = keyof typeof problems;

export function isProblem(text: string): text is Problem {
  return Object.hasOwn(problems, text);
}

/** The first problem of each field, keyed by its dotted path. */
export function problemsByField(error: ZodError): Record<string, Problem> {
  const entries = error.issues.map(({ path, message }): [string, Problem] => [
    path.join("."),
    isProblem(message) ? message : "invalid",
  ]);
  return Object.fromEntries(entries.reverse());
}
