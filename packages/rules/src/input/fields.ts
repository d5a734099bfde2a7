import * as z from "zod";
import { inputLimits } from "./limits";
import type { Problem } from "./problems";
import { collapseSpaces, countCodePoints, plainText, readNumber } from "./text";

type TypedNumber = string | number | null | undefined;
type Field<Output, Input> = z.ZodType<Output, Input>;

/** Makes zod report one of our problems. */
export function say(problem: Problem): { error: Problem } {
  return { error: problem };
}

/** Reports a problem that involves several fields, at the field where it is best fixed. */
export type Report = (problem: Problem, ...path: (string | number)[]) => void;

export function reportTo(context: z.RefinementCtx): Report {
  return (message, ...path) => context.addIssue({ code: "custom", message, path });
}

// PostgreSQL refuses NUL, and a lone surrogate does not survive UTF-8.
function isStorable(text: string): boolean {
  return !text.includes("\0") && !/[\ud800-\udfff]/u.test(text);
}

function boundedText(tidy: (text: string) => string, max: number, tooLong: Problem): z.ZodString {
  return z
    .string(say("required"))
    .overwrite(tidy)
    .refine((text) => text.length <= 2 * max && countCodePoints(text) <= max, say(tooLong))
    .refine(isStorable, say("unreadableText"));
}

function orEmpty(field: z.ZodString): Field<string, string | null | undefined> {
  return field.nullish().transform((text) => text ?? "");
}

function orNull(field: z.ZodString): Field<string | null, string | null | undefined> {
  return field.nullish().transform((text) => text || null);
}

/** A line of nothing but invisible marks is empty. */
function tidyLine(text: string): string {
  return plainText(text).trim() === "" ? "" : collapseSpaces(text);
}

const line = boundedText(tidyLine, inputLimits.name, "nameTooLong");
const longLine = boundedText(tidyLine, inputLimits.address, "addressTooLong");

export const name = line.min(1, say("required"));
export const optionalName = orNull(line);
export const address = orEmpty(longLine);
export const optionalNote = orNull(longLine);
export const memo = orEmpty(
  boundedText((text) => text.replace(/\r\n?/g, "\n"), inputLimits.memo, "memoTooLong"),
);

/** The length is checked first: zod's own `max` reads every item, and reports the problems of each. */
export function list<Item extends z.ZodType>(
  item: Item,
  max: number,
  tooMany: Problem,
  notAList: Problem = "invalid",
): Field<z.output<Item>[], z.input<Item>[]> {
  return z
    .custom<z.input<Item>[]>((value) => !Array.isArray(value) || value.length <= max, say(tooMany))
    .pipe(z.array(item, say(notAList)));
}

export const flag = z
  .boolean(say("invalid"))
  .nullish()
  .transform((value) => value ?? false);

export const id = z.guid(say("invalid")).toLowerCase();
export const optionalId = id.nullish().transform((value) => value ?? null);

export function optionalChoice<const Choice extends string>(
  choices: readonly [Choice, ...Choice[]],
): Field<Choice | null, Choice | null | undefined> {
  return z
    .enum(choices, say("invalid"))
    .nullish()
    .transform((choice) => choice ?? null);
}

export function optionalDecimal(
  min: number,
  max: number,
  problem: Problem,
): Field<number | null, TypedNumber> {
  return z
    .union([z.number(), z.string()], say(problem))
    .nullish()
    .transform(readNumber)
    .refine((value) => value === null || (value >= min && value <= max), { ...say(problem), abort: true });
}

export function optionalInteger(
  min: number,
  max: number,
  problem: Problem,
): Field<number | null, TypedNumber> {
  return optionalDecimal(min, max, problem).refine((value) => value === null || Number.isInteger(value), {
    ...say(problem),
    abort: true,
  });
}

export function integer(min: number, max: number, problem: Problem): Field<number, TypedNumber> {
  return optionalInteger(min, max, problem).pipe(z.number(say("required")));
}

export const optionalCount = optionalInteger(0, inputLimits.score, "countRange");
export const videoSeconds = optionalInteger(0, inputLimits.videoSeconds, "invalid");
export const year = integer(inputLimits.firstYear, inputLimits.lastYear, "yearRange");

function isInYearRange(iso: string): boolean {
  const value = Number(iso.slice(0, 4));
  return value >= inputLimits.firstYear && value <= inputLimits.lastYear;
}

export const day = z.iso.date(say("dateInvalid")).refine(isInYearRange, say("yearRange"));
export const optionalDay = z
  .union([z.literal(""), day], say("dateInvalid"))
  .nullish()
  .transform((value) => value || null);

/** Any ISO time with a zone becomes UTC with milliseconds, so that text order is time order. */
export const instant = z
  .union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
    say("dateTimeInvalid"),
  )
  .transform((iso) => new Date(iso).toISOString())
  .refine(isInYearRange, say("yearRange"));
