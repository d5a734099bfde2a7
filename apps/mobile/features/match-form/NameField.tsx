import { useMatchLog, useTeam } from "@ysr/client";
import { isAhead, type LoggedMatch, searchKey, toWallTime } from "@ysr/rules";
import { Chip, Column, Row, space } from "@ysr/ui";
import { type ReactNode, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { Dimensions, Keyboard, ScrollView } from "react-native";
import { FormText } from "../common/fields";
import { forText } from "../common/room";
import { useNow } from "../common/useNow";
import { type MatchForm, setValues } from "./values";

const SUGGESTIONS = 5;

const looseKey = (name: string): string => searchKey(name).replaceAll(" ", "");

/** The names in the team's log. Those last played come first, so that a season of fixtures does not crowd them out. */
export function useKnownNames(namesIn: (log: readonly LoggedMatch[]) => Map<string, string>): string[] {
  const log = useMatchLog();
  const now = useNow();
  const { timeZone } = useTeam();
  return useMemo(() => {
    const today = toWallTime(now, timeZone).day;
    const ahead = new Set(log.filter((entry) => entry.day >= today && isAhead(entry, now)));
    const played = log.filter((entry) => !ahead.has(entry));
    return [...namesIn(played.concat([...ahead].reverse())).values()];
  }, [log, now, timeZone, namesIn]);
}

/** On a small phone they keep to one line, so that the score stays in sight. The window's height would change with the keyboard. */
function Chips({ children }: { children: ReactNode }): ReactNode {
  const isRoomy = Dimensions.get("screen").height >= forText(740);
  return isRoomy ? (
    <Row gap="sm" flexWrap="wrap">
      {children}
    </Row>
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: space.sm }}
    >
      {children}
    </ScrollView>
  );
}

interface NameFieldProps {
  form: MatchForm;
  name: "opponent" | "competition" | "round" | "placing";
  label: string;
  hint?: string;
  /** What to suggest, the likeliest first. */
  known: readonly string[];
}

/** Free text, with the known names that fit it as chips below. */
export function NameField({ form, name, known, ...words }: NameFieldProps): ReactNode {
  const typed = useWatch({ control: form.control, name });
  const keys = useMemo(() => known.map(looseKey), [known]);
  // The chips stay in place once one is chosen, so that the score does not move from under the thumb.
  const wanted = known.slice(0, SUGGESTIONS).includes(typed) ? "" : looseKey(typed);
  const suggestions = known.filter((_, index) => keys[index]?.includes(wanted)).slice(0, SUGGESTIONS);
  const isSaved = typed !== "" && typed === form.formState.defaultValues?.[name];

  function choose(suggestion: string): void {
    setValues(form, { [name]: suggestion });
    Keyboard.dismiss();
  }
  return (
    <Column gap="sm">
      <FormText
        control={form.control}
        name={name}
        {...words}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      {!isSaved && suggestions.length > 0 && (
        <Chips>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} selected={suggestion === typed} onPress={() => choose(suggestion)}>
              {suggestion}
            </Chip>
          ))}
        </Chips>
      )}
    </Column>
  );
}
