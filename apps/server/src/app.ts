import { Hono } from "hono";
import { cors } from "hono/cors";
import { notFound } from "./errors";
import { requireMembership, requireSession, requireTeamOfRecord } from "./middleware/access";
import type { AppEnv, Routes } from "./middleware/context";
import { answerFailure } from "./middleware/failures";
import type { Parts } from "./parts";
import { authRoutes } from "./routes/auth";
import { matchRoutes } from "./routes/matches";
import { recordRoutes } from "./routes/records";
import { teamListRoutes, teamRoutes } from "./routes/teams";
import { webRoutes } from "./routes/web";

/** A route is guarded by the middleware above it. */
function apiRoutes(parts: Parts): Routes {
  return new Hono<AppEnv>()
    .use(requireSession(parts))
    .get("/health", (c) => c.json({ status: "ok", billing: parts.settings.billing }))
    .route("/auth", authRoutes(parts))
    .route("/teams", teamListRoutes(parts))

    .use("/teams/:teamId/*", requireMembership(parts))
    .route("/teams/:teamId", teamRoutes(parts))
    .route("/teams/:teamId", recordRoutes(parts))

    .use("/matches/:id/*", requireTeamOfRecord(parts))
    .route("/matches/:id", matchRoutes(parts))

    .all("*", () => {
      throw notFound();
    });
}

export function createApp(parts: Parts): Routes {
  const { corsOrigins } = parts.settings;
  const app = new Hono<AppEnv>().onError(answerFailure(parts));
  if (corsOrigins.length > 0)
    app.use("/api/*", cors({ origin: corsOrigins, exposeHeaders: ["Retry-After"] }));
  return app.route("/api", apiRoutes(parts)).route("/", webRoutes(parts.settings));
}
