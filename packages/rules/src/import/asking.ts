import { nameKey } from "../input/text";
import type { Choices, Question, Setting } from "./contract";

/** Collects the questions that reading a file raises, and gives the answers that the user has made. */
export class Asking {
  private readonly open = new Map<string, Question>();
  private readonly settled = new Map<string, Setting>();

  constructor(readonly choices: Choices) {}

  get questions(): Question[] {
    return [...this.open.values()];
  }

  get settings(): Setting[] {
    return [...this.settled.values()];
  }

  /** The user's answer, or else `usual`. With neither, the question stays open. */
  ask<Value extends string>(
    question: Omit<Question, "key" | "options"> & {
      key?: string;
      options: { value: Value; reads?: string | undefined }[];
    },
    usual?: Value,
  ): Value | undefined {
    const { key = question.about, options } = question;
    const chosen = nameKey(this.choices[key] ?? "");
    const answer = options.find(({ value }) => nameKey(value) === chosen)?.value ?? usual;
    if (answer === undefined && !this.open.has(key)) this.open.set(key, { ...question, key });
    if (answer !== undefined && !this.settled.has(key)) this.settled.set(key, { ...question, key, answer });
    return answer;
  }
}

export function optionsOf<Value extends string>(values: readonly Value[]): { value: Value }[] {
  return values.map((value) => ({ value }));
}
