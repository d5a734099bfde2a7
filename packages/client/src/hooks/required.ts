import { useState } from "react";

/**
 * A value that a screen is only ever shown with. After a sign-out or a removal the screen may draw once more
 * before the router takes it away, and then it gets the value that it opened with.
 */
export function useRequired<Value>(value: Value | undefined, what: string): Value {
  const [first] = useState(() => value);
  const present = value === undefined ? first : value;
  if (present === undefined) throw new Error(`This screen needs ${what}`);
  return present;
}
