import { type DestinationStream, type Logger, pino } from "pino";
import type { Settings } from "./settings";

/** A driver's error also carries the values of the failed row, which must stay out of the log. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return { name: error.name, code: Reflect.get(error, "code"), message: error.message, stack: error.stack };
}

export function createLog(level: Settings["logLevel"], destination: DestinationStream): Logger {
  return pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describeError },
    },
    destination,
  );
}
