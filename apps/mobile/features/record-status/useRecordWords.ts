import { fieldsAfter, useTable, useTeam, type Write } from "@ysr/client";
import type { FieldName, Fields, Kind } from "@ysr/rules";
import { t } from "@/locales";
import { type FieldWords, kindWords } from "./kind-words";
import type { Line, Lookups } from "./values";

/** One thing that reads differently in two versions of a record. */
export interface Difference<K extends Kind = Kind> {
  /** The result's many fields come as one, under `goalsFor`. */
  name: FieldName<K>;
  /** Which item, in a list whose items change one by one. */
  index: number | undefined;
  field: string;
  from: string;
  to: string;
}

interface RecordWords {
  /** What a person would call the record. */
  subjectOf: <K extends Kind>(kind: K, fields: Fields[K]) => string;
  /** "Opponent: Red FC" for each of these fields. */
  linesOf: <K extends Kind>(kind: K, fields: Fields[K], names: readonly string[]) => string[];
  differences: <K extends Kind>(kind: K, from: Fields[K], to: Fields[K]) => Difference<K>[];
  /** "Match edited · Red FC" */
  titleOf: (write: Write) => string;
  changesOf: (write: Write) => string[];
}

type Worded<K extends Kind> = FieldWords<K> & { name: FieldName<K> };

/** The fields with words of their own, in the table's order. With `names`, those that tell any of them. */
function wordedFields<K extends Kind>(kind: K, names?: readonly string[]): Worded<K>[] {
  const all = Object.entries<FieldWords<K> | string | null>(kindWords[kind].fields);
  const wanted = all.flatMap(([name, words]) => {
    if (names && !names.includes(name)) return [];
    return typeof words === "string" ? words : name;
  });
  return all.flatMap(([name, words]) =>
    words && typeof words !== "string" && wanted.includes(name)
      ? { ...words, name: name as FieldName<K> }
      : [],
  );
}

/** `deletedMatch` gives the length of a match that the team no longer has. */
export function useRecordWords(deletedMatch?: Fields["match"]): RecordWords {
  const lookups: Lookups = {
    timeZone: useTeam().timeZone,
    matches: useTable("match"),
    players: useTable("player"),
    venues: useTable("venue"),
    videos: useTable("video"),
    deletedMatch,
  };

  function textOf<K extends Kind>({ name, value }: Worded<K>, fields: Fields[K]): string {
    return String((value ? value(fields, lookups) : fields[name]) ?? "");
  }

  function lineOf<K extends Kind>(words: Worded<K>, fields: Fields[K]): Line {
    return { field: t(words.label), value: textOf(words, fields) || t("sync.empty") };
  }

  function linesOf<K extends Kind>(kind: K, fields: Fields[K], names: readonly string[]): string[] {
    return wordedFields(kind, names)
      .filter((words) => !words.isImplied?.(fields) && (!words.isQuiet || textOf(words, fields)))
      .map((words) => t("sync.kept", { ...lineOf(words, fields) }));
  }

  function differences<K extends Kind>(kind: K, from: Fields[K], to: Fields[K]): Difference<K>[] {
    return wordedFields(kind).flatMap((words) => {
      const { name, items } = words;
      const earlier = items?.(from, to) ?? [lineOf(words, from)];
      const later = items?.(to, from) ?? [lineOf(words, to)];
      return earlier.flatMap(({ field, value }, index) => {
        const now = later[index]?.value ?? value;
        return now === value ? [] : { name, index: items && index, field, from: value, to: now };
      });
    });
  }

  function subjectOf<K extends Kind>(kind: K, fields: Fields[K]): string {
    return kindWords[kind].subject(fields, lookups).filter(Boolean).join(" · ");
  }

  function titleOf(write: Write): string {
    const action = t(`sync.actions.${write.action}`, { kind: t(kindWords[write.kind].label) });
    return [action, subjectOf(write.kind, fieldsAfter(write))].filter(Boolean).join(" · ");
  }

  function changesOf(write: Write): string[] {
    // A new record carries all its fields, most of them empty.
    const told = Object.entries(write.changes).filter(
      ([, value]) => write.action !== "create" || (value !== null && value !== ""),
    );
    return linesOf(write.kind, fieldsAfter(write), Object.keys(Object.fromEntries(told)));
  }

  return { subjectOf, linesOf, differences, titleOf, changesOf };
}
