import { inputLimits } from "@ysr/rules";
import { bodyLimit } from "hono/body-limit";
import { refusal } from "../errors";
import type { Call } from "./context";

const megabyte = 1024 * 1024;

function tooLarge(what: string, bytes: number): never {
  throw refusal(413, "too_large", `${what} can be at most ${bytes / megabyte} MB`);
}

const limitJson = bodyLimit({
  maxSize: inputLimits.jsonBytes,
  onError: () => tooLarge("A request", inputLimits.jsonBytes),
});

/** Undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The request's JSON object. No body is an empty one. */
export async function readJson(c: Call): Promise<Record<string, unknown>> {
  await limitJson(c, async () => {});
  const body = parseJson((await c.req.text()) || "{}");
  if (typeof body !== "object" || body === null || Array.isArray(body)) {
    throw refusal(400, "invalid_json", "The request's body must be a JSON object");
  }
  return body as Record<string, unknown>;
}

const formOverheadBytes = 64 * 1024;
const photoTooLarge = (): never => tooLarge("A photo", inputLimits.photoBytes);
const limitForm = bodyLimit({ maxSize: inputLimits.photoBytes + formOverheadBytes, onError: photoTooLarge });

/** A body that is not a form is an empty one. */
export async function readPhotoForm(c: Call): Promise<{ id?: unknown; photo?: unknown }> {
  await limitForm(c, async () => {});
  const form = await c.req.raw.formData().catch(() => undefined);
  const photo = form?.get("photo");
  if (photo instanceof Blob && photo.size > inputLimits.photoBytes) photoTooLarge();
  return { id: form?.get("id"), photo };
}
