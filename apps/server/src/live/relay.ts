import { sql } from "kysely";
import { Client } from "pg";
import type { Parts } from "../parts";
import type { Sockets } from "./sockets";

const channel = "team_events";
const reconnectMs = 1000;
const probeMs = 15_000;

/**
 * Tells the other processes on a PostgreSQL database which team or account to look at. It carries only ids:
 * the listener reads the rest from the database, so a lost notice is made up for by the next.
 */
export class Relay {
  private readonly origin = crypto.randomUUID();
  private client: Client | undefined;
  private timer: Timer | undefined;

  constructor(
    private readonly parts: Parts,
    private readonly sockets: Sockets,
  ) {
    parts.events
      .on("teamWritten", (teamId) => this.notify("team", teamId))
      .on("sessionsEnded", (userId) => this.notify("user", userId));
  }

  /** Never rejects: it tries again until it is stopped. */
  async listen(): Promise<void> {
    const client = new Client({
      connectionString: this.parts.settings.databaseUrl,
      application_name: "youth-soccer-record events",
      connectionTimeoutMillis: probeMs,
      query_timeout: probeMs,
    });
    const retry = (err: unknown): void => this.retry(client, err);
    this.client = client;
    client.on("error", retry).on("notification", ({ payload = "" }) => this.receive(payload));
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
    } catch (err) {
      return retry(err);
    }
    if (this.client !== client) return;
    // A connection that only listens would never notice that the network has dropped it.
    this.timer = setInterval(() => client.query("select 1").catch(retry), probeMs);
    this.sockets.catchUp();
    this.sockets.checkSessions();
  }

  async stop(): Promise<void> {
    const { client } = this;
    clearTimeout(this.timer);
    this.client = undefined;
    await client?.end();
  }

  private retry(failed: Client, err: unknown): void {
    if (this.client !== failed) return;
    this.parts.log.warn({ err }, "Lost the connection for events. Reconnecting");
    void this.stop();
    this.timer = setTimeout(() => void this.listen(), reconnectMs);
  }

  private notify(subject: "team" | "user", id: string): void {
    sql`select pg_notify(${channel}, ${`${this.origin} ${subject} ${id}`})`
      .execute(this.parts.db)
      .catch((err: unknown) => this.parts.log.warn({ err }, "Could not tell the other processes"));
  }

  private receive(payload: string): void {
    const [origin, subject, id] = payload.split(" ");
    if (origin === this.origin) return;
    if (subject === "team") this.sockets.catchUp(id);
    else this.sockets.checkSessions(id);
  }
}
