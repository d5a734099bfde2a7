import pLimit, { type LimitFunction } from "p-limit";
import { Refusal } from "../../errors";

const mostUploadsInHand = 32;

/** One picture can take over 200 MB to decode, so a process decodes one at a time. */
export const inDecodingTurn: LimitFunction = pLimit(1);

interface Lane {
  inHand: number;
  inTurn: LimitFunction;
}

const lanes = new Map<string, Lane>();

interface Place extends Disposable {
  inTurn: LimitFunction;
}

/**
 * A place in an account's own line of uploads. Only the first of each line waits for `inDecodingTurn`, so one
 * account's burst holds the others up by one picture at most.
 */
export function takePlace(userId: string): Place {
  const lane = lanes.get(userId) ?? { inHand: 0, inTurn: pLimit(1) };
  if (lane.inHand >= mostUploadsInHand) {
    const message = `The limit is ${mostUploadsInHand} photos at once. Try again later`;
    throw new Refusal(429, { error: { code: "rate_limited", message } }, { "Retry-After": "5" });
  }
  lanes.set(userId, lane);
  lane.inHand += 1;
  return {
    inTurn: lane.inTurn,
    [Symbol.dispose](): void {
      lane.inHand -= 1;
      if (lane.inHand === 0) lanes.delete(userId);
    },
  };
}
