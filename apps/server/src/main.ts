import { runCommand } from "./commands";
import { readSettings } from "./settings";

try {
  await runCommand(readSettings(process.env), process.argv.slice(2));
  // Under `bun --watch` the process would otherwise outlive the signal that stopped the server.
  process.exit(0);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
