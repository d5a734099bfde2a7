import * as z from "zod";
import type { Call } from "../middleware/context";
import type { DevicePosition } from "../services/teams/lost";
import { readQuery, wholeNumber } from "./query";

const positionSchema = z.object({
  epoch: z.string().optional(),
  since: wholeNumber.default(0),
  seenRevision: wholeNumber.optional(),
  seenAt: z.iso.datetime({ precision: 3 }).optional(),
});

/** How far the caller says that it has followed the change feed. */
export function readPosition(c: Call): DevicePosition {
  return readQuery(c, positionSchema);
}
