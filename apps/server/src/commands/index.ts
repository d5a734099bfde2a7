import { version } from "../../../../package.json";
import { startServer } from "../server";
import { createResetLink } from "../services/accounts/password";
import type { Settings } from "../settings";
import { backUp, markRestored, openExisting, restore } from "./backup";
import { moveToPostgres } from "./move-to-postgres";

interface Command {
  name: string;
  argument?: string;
  does: string;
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
  const parts = await openExisting(settings);
  const path = await createResetLink(parts, email).finally(parts.close);
  if (!path) throw new Error("No account has this email.");
  console.log(`Put the app's address before this path. It works once, within a day.\n${path}`);
}

const commands: Command[] = [
  { name: "serve", does: "Serves the API and the web app. This is the default.", run: serve },
  {
    name: "backup",
    argument: "FOLDER",
    does: "Copies the database and photos, also while serving.",
    run: backUp,
  },
  { name: "restore", argument: "FOLDER", does: "Fills an empty DATA_DIR from a backup.", run: restore },
  { name: "mark-restored", does: "Tells every device to sync afresh.", run: markRestored },
  { name: "move-to-postgres", does: "Copies the SQLite database to DATABASE_URL.", run: moveToPostgres },
  { name: "reset-password", argument: "EMAIL", does: "Prints a one-time link.", run: printResetLink },
];

const usage = [
  "Usage: youth-soccer-record [COMMAND]\n",
  ...commands.map(({ name, argument = "", does }) => `  ${name} ${argument}`.padEnd(25) + does),
  "\nSettings are environment variables: PORT (3000), HOST (127.0.0.1), DATA_DIR (./data), DATABASE_URL",
  "and the others in docs/server.md.",
].join("\n");

export async function runCommand(settings: Settings, args: string[]): Promise<void> {
  const [name = "serve", ...rest] = args;
  if (name === "help" || args.includes("--help") || args.includes("-h")) return console.log(usage);
  if (name === "--version") return console.log(version);
  const command = commands.find((known) => known.name === name);
  if (!command || rest.length !== (command.argument ? 1 : 0)) throw new Error(usage);
  return command.run(settings, rest[0] ?? "");
}
