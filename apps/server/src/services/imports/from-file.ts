import { inputLimits } from "@ysr/rules";
import { excerpt, type PlannedRecord } from "@ysr/rules/import";
import { type Choices, importLimits, type ImportSummary } from "@ysr/rules/import/contract";
import * as z from "zod";
import { beyondFreePlan, invalid, parse, Refusal, tooLarge } from "../../errors";
import { parseJson } from "../../middleware/body";
import type { Parts } from "../../parts";
import type { TeamCaller } from "../write-path";
import { readFile } from "./reading";
import { saveImport } from "./save";

export interface Upload {
  file: Blob;
  fileName: string;
  choices: Choices;
}

const choiceSchema = z
  .union([z.string().max(10 * inputLimits.name), z.number(), z.boolean()])
  .transform(String);
const formSchema = z.object({
  choices: z.record(
    z.string(),
    choiceSchema.nullable().transform((value) => value ?? ""),
  ),
});

/** `file` may be text, which is how pasted cells are sent. */
export function readUpload(form: FormData | undefined): Upload {
  const [sent, choices] = [form?.get("file"), form?.get("choices") ?? "{}"];
  if (!sent) throw invalid({ file: "required" });
  const file = typeof sent === "string" ? new Blob([sent]) : sent;
  if (file.size > importLimits.bytes) throw tooLarge("A file", importLimits.bytes);
  const name = form?.get("name") ?? (typeof sent === "string" ? "" : sent.name);
  return {
    file,
    fileName: excerpt(
      String(name ?? "")
        .replaceAll("\0", "")
        .toWellFormed(),
    ),
    ...parse(formSchema, { choices: typeof choices === "string" ? parseJson(choices || "{}") : undefined }),
  };
}

/** The preview, as JSON. */
export async function previewFile(parts: Parts, teamId: string, { file, choices }: Upload): Promise<string> {
  const { lines } = await readFile(parts, teamId, file, { choices, withRecords: false });
  return lines.join("");
}

export function importFile(
  parts: Parts,
  caller: TeamCaller,
  { file, fileName, choices }: Upload,
): Promise<ImportSummary> {
  return saveImport(parts, caller, fileName, async () => {
    const { questions, pastLimits, lines } = await readFile(parts, caller.teamId, file, {
      choices,
      withRecords: true,
    });
    if (questions.length > 0) {
      const message = `Answer the preview's questions first: ${questions.map(({ key }) => key).join(", ")}`;
      throw new Refusal(400, { error: { code: "import_question", message } });
    }
    if (pastLimits[0] && choices.fit !== "yes") throw beyondFreePlan(pastLimits[0]);
    return {
      length: lines.length,
      slice: (start, end) => lines.slice(start, end).map((line): PlannedRecord => JSON.parse(line)),
    };
  });
}
