import { inputLimits } from "@ysr/rules";
import { bodyLimit } from "hono/body-limit";
import { refusal, tooLarge } from "../errors";
import type { Call } from "./context";

/** Undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The request's JSON object. No body is an empty one. */
export async function readJson(
  c: Call,
  maxSize: number = inputLimits.jsonBytes,
): Promise<Record<string, unknown>> {
  const limit = bodyLimit({
    maxSize,
    onError() {
      throw tooLarge("A request", maxSize);
    },
  });
  await limit(c, async () => {});
  const body = parseJson((await c.req.text()) || "{}");
  if (typeof body !== "object" || body === null || Array.isArray(body)) {
    throw refusal(400, "invalid_json", "The request's body must be a JSON object");
  }
  return body as Record<string, unknown>;
}
