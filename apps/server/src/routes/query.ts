import * as z from "zod";
import { parse } from "../errors";
import type { Call } from "../middleware/context";

export const wholeNumber = z.coerce.number().int().min(0);

/** An empty parameter counts as left out. */
export function readQuery<Output>(c: Call, schema: z.ZodType<Output>): Output {
  return parse(
    schema,
    Object.fromEntries(Object.entries(c.req.query()).filter(([, value]) => value?.trim())),
  );
}
