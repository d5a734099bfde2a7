import { refusal } from "../errors";
import { type Call, idParam } from "../middleware/context";

/** Hands the connection to `Sockets`, which expects the token in the first message. */
export function openEvents(c: Call): Response {
  if (c.env.upgrade(c.req.raw, { data: { teamId: idParam(c, "teamId") } })) return new Response();
  throw refusal(426, "websocket_only", "Open this address as a WebSocket");
}
