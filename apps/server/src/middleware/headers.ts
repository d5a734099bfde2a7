import type { MiddlewareHandler } from "hono";
import { secureHeaders } from "hono/secure-headers";
import type { Parts } from "../parts";

/** Answers hold children's names, so no cache keeps them unless a route says otherwise. */
export function apiHeaders({ log }: Parts): MiddlewareHandler {
  return async (c, next) => {
    c.header("Cache-Control", "no-store");
    c.header("X-Content-Type-Options", "nosniff");
    await next();
    if (log.isLevelEnabled("debug"))
      log.debug({ method: c.req.method, path: c.req.path, status: c.res.status }, "Answered");
  };
}

const self = "'self'";
/** A photo is held as one of these between the picker and its upload. */
const onDevice = ["blob:", "data:"];

export const webHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: [self],
    // React Native's web build sets its styles inline.
    styleSrc: [self, "'unsafe-inline'"],
    imgSrc: [self, ...onDevice],
    connectSrc: [self, ...onDevice],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: [self],
    frameAncestors: ["'none'"],
  },
  xFrameOptions: "DENY",
  permissionsPolicy: { geolocation: [], microphone: [] },
  // The server also runs on plain http at home, where browsers report these two as errors.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  // Without subdomains, which may not be ours.
  strictTransportSecurity: "max-age=15552000",
});
