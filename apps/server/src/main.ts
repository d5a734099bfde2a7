import { runCommand } from "./commands";
import { readSettings } from "./settings";

try {
  await runCommand(readSettings(process.env), process.argv.slice(2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
