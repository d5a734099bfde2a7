import { fieldsAfter, useTable, useTeam, type Write } from "@ysr/client";
import { type Fields, type Kind, minutesPlayed, resultOf } from "@ysr/rules";
import { t } from "@/locales";
import { formatDay, formatInstant } from "../common/dates";
import { resultInWords, typeName } from "../results/words";
import { fieldLabels, isShown, kindLabels, type ShownField } from "./labels";

interface FieldValue {
  name: ShownField;
  field: string;
  value: string;
}

interface RecordWords {
  /** What a person would call the record. */
  subjectOf: (fields: Fields[Kind]) => string;
  /** The result's many fields come as one, under `goalsFor`. */
  valuesOf: (fields: Fields[Kind], names: readonly string[]) => FieldValue[];
  /** The same as "Opponent: Red FC". */
  linesOf: (fields: Fields[Kind], names: readonly string[]) => string[];
  /** "Match edited · Red FC" */
  titleOf: (write: Write) => string;
  changesOf: (write: Write) => string[];
}

function plainValue(value: unknown): string {
  if (typeof value === "boolean") return t(value ? "sync.yes" : "sync.no");
  return typeof value === "number" || typeof value === "string" ? String(value) : "";
}

/** `deletedMatch` gives the length of a match that the team no longer has. */
export function useRecordWords(deletedMatch?: Fields["match"]): RecordWords {
  const { timeZone } = useTeam();
  const matches = useTable("match");
  const players = useTable("player");
  const venues = useTable("venue");

  function valueOf(fields: Fields[Kind], name: ShownField): string {
    if ("opponent" in fields) {
      const result = name === "goalsFor" && resultOf(fields);
      if (result) return resultInWords(result);
      if (name === "type") return typeName(fields.type);
      if (name === "format") return t(`matches.form.formats.${fields.format}`);
      if (name === "startsAt") return formatInstant(fields.startsAt, timeZone);
      if (name === "venueId") return venues.get(fields.venueId ?? "")?.name ?? "";
    }
    if ("periods" in fields && name === "periods") {
      const match = matches.get(fields.matchId) ?? deletedMatch;
      return match ? t("players.minutes", { minutes: minutesPlayed(fields.periods, match) }) : "";
    }
    if (name === "fromDate" || name === "toDate") {
      const day = "club" in fields && fields[name];
      return day ? formatDay(day, "medium") : "";
    }
    return plainValue(Reflect.get(fields, name));
  }

  function valuesOf(fields: Fields[Kind], names: readonly string[]): FieldValue[] {
    return names.filter(isShown).map((name) => ({
      name,
      field: t(fieldLabels[name]),
      value: valueOf(fields, name) || t("sync.empty"),
    }));
  }

  function linesOf(fields: Fields[Kind], names: readonly string[]): string[] {
    return valuesOf(fields, names).map(({ field, value }) => t("sync.kept", { field, value }));
  }

  function subjectOf(fields: Fields[Kind]): string {
    if ("opponent" in fields) return fields.opponent;
    if ("name" in fields) return fields.name;
    const player = "playerId" in fields && players.lastSeen(fields.playerId ?? "")?.name;
    const opponent = "matchId" in fields && matches.get(fields.matchId ?? "")?.opponent;
    return [player, opponent].filter(Boolean).join(" · ");
  }

  function titleOf(write: Write): string {
    const action = t(`sync.actions.${write.action}`, { kind: t(kindLabels[write.kind]) });
    return [action, subjectOf(fieldsAfter(write))].filter(Boolean).join(" · ");
  }

  const changesOf = (write: Write): string[] => linesOf(fieldsAfter(write), Object.keys(write.changes));
  return { subjectOf, valuesOf, linesOf, titleOf, changesOf };
}
