import { openParts } from "../parts";
import { startServer } from "../server";
import { createResetLink } from "../services/accounts/password";
import type { Settings } from "../settings";
import { backUp, markRestored, restore } from "./backup";
import { moveToPostgres } from "./move-to-postgres";

interface Command {
  argument?: string;
  run: (settings: Settings, argument: string) => Promise<void>;
}

async function serve(settings: Settings): Promise<void> {
  const { url, parts, stop } = await startServer(settings);
  parts.log.info({ url, billing: settings.billing }, `Listening on ${url}`);
  await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  await stop();
  parts.log.info("Stopped");
}

async function printResetLink(settings: Settings, email: string): Promise<void> {
  const parts = await openParts(settings);
  const path = await createResetLink(parts, email).finally(parts.close);
  if (!path) throw new Error("No account has this email.");
  console.log(`Put the app's address before this path. It works once, within a day.\n${path}`);
}

const commands = new Map<string, Command>([
  ["serve", { run: serve }],
  ["backup", { argument: "FOLDER", run: backUp }],
  ["restore", { argument: "FOLDER", run: restore }],
  ["mark-restored", { run: markRestored }],
  ["move-to-postgres", { run: moveToPostgres }],
  ["reset-password", { argument: "EMAIL", run: printResetLink }],
]);

export async function runCommand(settings: Settings, [name = "serve", ...rest]: string[]): Promise<void> {
  const command = commands.get(name);
  if (command && rest.length === (command.argument ? 1 : 0)) return command.run(settings, rest[0] ?? "");
  const usage = [...commands].map(([known, { argument = "" }]) => `  ${known} ${argument}`);
  throw new Error(["Commands:", ...usage].join("\n"));
}
