import { useMatchLog } from "@ysr/client";
import { opponentNames, searchKey } from "@ysr/rules";
import { Chip, Column, Row } from "@ysr/ui";
import { type ReactNode, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { t } from "@/locales";
import { FormText } from "../../common/fields";
import { type MatchForm, setValues } from "./values";

const SUGGESTIONS = 5;

const looseKey = (name: string): string => searchKey(name).replaceAll(" ", "");

export function OpponentField({ form }: { form: MatchForm }): ReactNode {
  const log = useMatchLog();
  const typed = useWatch({ control: form.control, name: "opponent" });
  const known = useMemo(
    () => [...opponentNames(log).values()].map((name) => ({ name, key: looseKey(name) })),
    [log],
  );
  // The chips stay in place once one is chosen, so that the score does not move from under the thumb.
  const isRecent = known.slice(0, SUGGESTIONS).some(({ name }) => name === typed);
  const wanted = isRecent ? "" : looseKey(typed);
  const suggestions = known.filter(({ key }) => key.includes(wanted)).slice(0, SUGGESTIONS);

  function choose(opponent: string): void {
    setValues(form, { opponent });
    Keyboard.dismiss();
  }
  return (
    <Column gap="sm">
      <FormText
        control={form.control}
        name="opponent"
        label={t("matches.form.opponent")}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      {suggestions.length > 0 && (
        <Row gap="sm" flexWrap="wrap">
          {suggestions.map(({ name }) => (
            <Chip key={name} selected={name === typed} onPress={() => choose(name)}>
              {name}
            </Chip>
          ))}
        </Row>
      )}
    </Column>
  );
}
