import { useTeam } from "@ysr/client";
import { matchTypes, seasonLabel } from "@ysr/rules";
import { type Column, meanings, type Question, type Setting } from "@ysr/rules/import/contract";
import { Button, ListRow, type Option, Section, Select, Text } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { formatDay } from "../common/dates";
import { typeName } from "../results/words";
import { PagedList } from "./PagedList";
import { answerName } from "./words";

export type OnChoose = (key: string, value: string) => void;

function wording({ about, example = "" }: Question): string {
  const text = t(`import.questions.${about}`, { example });
  return about === "season" && example ? `${example}: ${text}` : text;
}

function useOptions({ about, options }: Question): Option<string>[] {
  const { seasonStartMonth } = useTeam();
  return options.map(({ value, reads }) => {
    const type = matchTypes.find((one) => one === value);
    if (about === "ourTeam") return { value, label: value };
    if (about === "season") return { value, label: seasonLabel(Number(value), seasonStartMonth) };
    if (type) return { value, label: typeName(type) };
    if (!reads) return { value, label: answerName(value) };
    return { value, label: about === "encoding" ? reads : formatDay(reads), description: answerName(value) };
  });
}

/** Answered with one tap. */
export function OpenQuestion({ question, onChoose }: { question: Question; onChoose: OnChoose }): ReactNode {
  const options = useOptions(question);
  return (
    <Section
      title={wording(question)}
      description={question.about === "columns" ? t("import.columnsNeeded") : undefined}
    >
      <PagedList items={options}>
        {({ value, label, description }) => (
          <ListRow
            key={value}
            title={label}
            subtitle={description}
            onPress={() => onChoose(question.key, value)}
          />
        )}
      </PagedList>
    </Section>
  );
}

export function SettledQuestion({ setting, onChoose }: { setting: Setting; onChoose: OnChoose }): ReactNode {
  const options = useOptions(setting);
  return (
    <Select
      label={wording(setting)}
      value={setting.answer}
      options={options}
      onChange={(value) => onChoose(setting.key, value)}
    />
  );
}

interface ColumnsProps {
  columns: readonly Column[];
  isNeeded: boolean;
  onChoose: OnChoose;
}

export function Columns({ columns, isNeeded, onChoose }: ColumnsProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  // It stays open after the answer that makes it no longer needed, since more columns may need one.
  if (isNeeded && !isOpen) setOpen(true);
  if (columns.length === 0) return null;
  const nameOf = ({ key, heading }: Column): string =>
    heading || t("import.column", { number: key.split(".").at(-1) });
  if (!isOpen) {
    const ignored = new Set(
      columns.filter(({ meaning, example }) => meaning === "ignored" && example).map(nameOf),
    );
    return (
      <>
        {ignored.size > 0 && (
          <Text variant="small" color="muted" numberOfLines={4}>
            {t("import.ignored", { columns: [...ignored].join(t("import.separator")) })}
          </Text>
        )}
        <Button variant="ghost" onPress={() => setOpen(true)}>
          {t("import.showColumns")}
        </Button>
      </>
    );
  }
  const options = meanings.map((value) => ({ value, label: t(`import.meanings.${value}`) }));
  const hasSheets = new Set(columns.map(({ sheet }) => sheet)).size > 1;
  return (
    <Section title={t("import.columns")}>
      {columns.map((column) => (
        <Select
          key={column.key}
          label={hasSheets ? `${column.sheet} · ${nameOf(column)}` : nameOf(column)}
          hint={column.example}
          value={column.meaning}
          options={options}
          onChange={(value) => onChoose(column.key, value)}
        />
      ))}
    </Section>
  );
}
