import { serveStatic } from "@hono/bun";
import { Hono, type MiddlewareHandler } from "hono";
import type { AppEnv, Routes } from "../middleware/context";
import { webHeaders } from "../middleware/headers";
import type { Settings } from "../settings";

/** Expo puts a hash of the content into the name of every script, font and picture. */
const hashedName = /[.-][\da-f]{32}(@\dx)?\.\w+(\.(br|gz))?$/;

/** The built web app. A path with no file is one of the app's screens, unless it names a file. */
export function webRoutes({ webDir }: Settings): Routes {
  const files = (path?: string): MiddlewareHandler<AppEnv> =>
    serveStatic({
      root: webDir,
      path,
      precompressed: true,
      onFound: (file, c) =>
        c.header("Cache-Control", hashedName.test(file) ? "public, max-age=31536000, immutable" : "no-cache"),
    });

  return new Hono<AppEnv>()
    .use(webHeaders)
    .get("*", files())
    .get("*", async (c, next) => (/\.\w+$/.test(c.req.path) ? c.text("Not found", 404) : next()))
    .get("*", files("index.html"))
    .get("*", (c) => c.text("The web app has not been built. Run npm start to build and serve it.", 404));
}
