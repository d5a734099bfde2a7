import { startServer } from "./server";
import { readSettings } from "./settings";

try {
  const server = await startServer(readSettings(process.env));
  const { log, settings } = server.parts;
  log.info({ url: server.url, billing: settings.billing }, `Listening on ${server.url}`);

  await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  await server.stop();
  log.info("Stopped");
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
