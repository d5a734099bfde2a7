import { Hono } from "hono";
import { cors } from "hono/cors";
import { notFound } from "./errors";
import { requireMembership, requireSession, requireTeamOfRecord } from "./middleware/access";
import { requireRecentApp } from "./middleware/app-version";
import type { AppEnv, Routes } from "./middleware/context";
import { answerFailure } from "./middleware/failures";
import { apiHeaders } from "./middleware/headers";
import type { Parts } from "./parts";
import { accountRoutes } from "./routes/account";
import { authRoutes } from "./routes/auth";
import { notificationRoutes, receiptRoutes } from "./routes/billing";
import { binRoutes } from "./routes/bin";
import { calendarRoutes } from "./routes/calendar";
import { openEvents } from "./routes/events";
import { exportFileRoutes, exportRoutes, workbookRoutes } from "./routes/exports";
import { healthRoutes } from "./routes/health";
import { importRoutes } from "./routes/imports";
import { matchRoutes } from "./routes/matches";
import { facePhotoRoutes, photoFileRoutes, photoRoutes } from "./routes/photos";
import { recordRoutes } from "./routes/records";
import { invitationRoutes, teamListRoutes, teamRoutes } from "./routes/teams";
import { webRoutes } from "./routes/web";
import { writeRoutes } from "./routes/writes";

/** A route is guarded by the middleware above it. */
function apiRoutes(parts: Parts): Routes {
  return new Hono<AppEnv>()
    .use(apiHeaders(parts), requireRecentApp(parts), requireSession(parts))
    .route("/health", healthRoutes(parts))
    .get("/app-version", (c) => c.json({ oldest: parts.settings.oldestApp }))
    .route("/billing", notificationRoutes(parts))
    .route("/auth", authRoutes(parts))
    .route("/account", accountRoutes(parts))
    .route("/", calendarRoutes(parts))
    .route("/photo-files", photoFileRoutes(parts))
    .route("/export-file", exportFileRoutes(parts))
    .route("/workbooks", workbookRoutes())
    .route("/invitations", invitationRoutes(parts))
    .route("/teams", teamListRoutes(parts))
    .get("/teams/:teamId/events", openEvents)

    .use("/teams/:teamId/*", requireMembership(parts))
    .route("/teams/:teamId", teamRoutes(parts))
    .route("/teams/:teamId", receiptRoutes(parts))
    .route("/teams/:teamId", recordRoutes(parts))
    .route("/teams/:teamId", writeRoutes(parts))
    .route("/teams/:teamId", binRoutes(parts))
    .route("/teams/:teamId", importRoutes(parts))
    .route("/teams/:teamId", exportRoutes(parts))
    .route("/teams/:teamId", facePhotoRoutes(parts))

    .use("/matches/:id/*", requireTeamOfRecord(parts))
    .route("/matches/:id", matchRoutes(parts))
    .route("/matches/:id", photoRoutes(parts, "match"))

    .use("/players/:id/*", requireTeamOfRecord(parts))
    .route("/players/:id", photoRoutes(parts, "player"))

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
