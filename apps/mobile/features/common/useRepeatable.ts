import { sameValue } from "@ysr/rules";
import { useRef } from "react";
import { newId } from "@/platform/ids";

type Repeatable = <Answer>(input: unknown, call: (key: string) => Promise<Answer>) => Promise<Answer>;

/**
 * Gives a call its Idempotency-Key. Trying the same input again after a failure repeats the key, so a call that
 * worked and lost its answer is reported as done, and is not done twice.
 */
export function useRepeatable(): Repeatable {
  const failed = useRef<{ input: unknown; key: string }>(undefined);
  return async (input, call) => {
    const key = failed.current && sameValue(failed.current.input, input) ? failed.current.key : newId();
    failed.current = { input, key };
    const answer = await call(key);
    failed.current = undefined;
    return answer;
  };
}
