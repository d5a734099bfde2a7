import { useOpenTeam } from "@ysr/client";
import { useState } from "react";
import { toastError } from "./errors";

/** State that this device remembers for the account and the team, such as a screen's filters. */
export function usePreference<Value>(name: string, initial: Value): [Value, (value: Value) => void] {
  const { preferences } = useOpenTeam();
  const [value, setValue] = useState(() => (preferences.get(name) as Value | undefined) ?? initial);
  function change(next: Value): void {
    setValue(next);
    preferences.set(name, next).catch(toastError);
  }
  return [value, change];
}
