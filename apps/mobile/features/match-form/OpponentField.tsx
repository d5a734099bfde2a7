import { useMatchLog } from "@ysr/client";
import { isAhead, opponentNames, searchKey } from "@ysr/rules";
import { Chip, Column, Row } from "@ysr/ui";
import { type ReactNode, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { t } from "@/locales";
import { FormText } from "../common/fields";
import { useNow } from "../common/useNow";
import { type MatchForm, setValues } from "./values";

const SUGGESTIONS = 5;

const looseKey = (name: string): string => searchKey(name).replaceAll(" ", "");

/** Those last played come first, so that a season of fixtures does not crowd them out. */
function useKnownOpponents(): { name: string; key: string }[] {
  const log = useMatchLog();
  const now = useNow();
  return useMemo(() => {
    const played = log.filter((entry) => !isAhead(entry, now));
    const names = opponentNames([...played, ...log.filter((entry) => isAhead(entry, now)).reverse()]);
    return [...names.values()].map((name) => ({ name, key: looseKey(name) }));
  }, [log, now]);
}

export function OpponentField({ form }: { form: MatchForm }): ReactNode {
  const typed = useWatch({ control: form.control, name: "opponent" });
  const known = useKnownOpponents();
  // The chips stay in place once one is chosen, so that the score does not move from under the thumb.
  const isRecent = known.slice(0, SUGGESTIONS).some(({ name }) => name === typed);
  const wanted = isRecent ? "" : looseKey(typed);
  const suggestions = known.filter(({ key }) => key.includes(wanted)).slice(0, SUGGESTIONS);
  const isSaved = typed !== "" && typed === form.formState.defaultValues?.opponent;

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
      {!isSaved && suggestions.length > 0 && (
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
