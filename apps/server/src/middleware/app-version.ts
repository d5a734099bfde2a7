import { isOlderVersion } from "@ysr/rules";
import type { MiddlewareHandler } from "hono";
import { refusal } from "../errors";
import type { Parts } from "../parts";

/** An app that is too old must still be able to say so, and to end its session. */
const openToAll = /^\/api\/(app-version|health|auth\/logout)$/;

/** Only the app names its version, so other programs are never turned away. */
export function requireRecentApp({ settings }: Parts): MiddlewareHandler {
  return (c, next) => {
    const version = c.req.header("app-version");
    if (version && isOlderVersion(version, settings.oldestApp) && !openToAll.test(c.req.path)) {
      throw refusal(426, "app_outdated", `Update the app to version ${settings.oldestApp} or later`);
    }
    return next();
  };
}
