import { randomInt } from "node:crypto";
import { shareCodeAlphabet, shareCodeLength } from "@ysr/rules";
import type { Db } from "../../database/tables";

export async function unusedShareCode(db: Db): Promise<string> {
  const letters = Array.from(
    { length: shareCodeLength },
    () => shareCodeAlphabet[randomInt(shareCodeAlphabet.length)],
  );
  const code = letters.join("");
  const holder = await db.selectFrom("teams").select("id").where("shareCode", "=", code).executeTakeFirst();
  return holder ? unusedShareCode(db) : code;
}
