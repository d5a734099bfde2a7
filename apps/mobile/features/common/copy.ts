import { toast } from "@ysr/ui";
import { setStringAsync } from "expo-clipboard";
import { t } from "@/locales";

/** Copies the text, and says `done` or that it failed. */
export async function copy(text: string, done: string): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) toast(done);
  else toast(t("invitations.copyFailed"), { tone: "danger" });
}
