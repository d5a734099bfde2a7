import type { Shelf } from "../storage/shelf";

// Smaller corrections gain nothing, and could reorder two quick taps.
const leastCorrectionMs = 1000;

/** What this device's taps at a live match carry: its id, and the time by the server's clock. */
export class Recorder {
  constructor(
    private readonly kept: Shelf<string | number>,
    private readonly newId: () => string,
  ) {}

  get phone(): string {
    return String(this.kept.get("phone"));
  }

  async load(): Promise<void> {
    await this.kept.load();
    // On a full device the id lasts until the app closes, and the team must still open.
    if (this.kept.get("phone") === undefined) this.kept.set("phone", this.newId()).catch(() => {});
  }

  /** Two phones that record one match must agree on the time, though one's own clock may be minutes out. */
  now(): number {
    return Date.now() + Number(this.kept.get("offset") ?? 0);
  }

  /** Takes the server's time from an answer to a request that left at `askedAt` by this device's clock. */
  async hear(serverTime: string | undefined, askedAt: number): Promise<void> {
    const tripMs = Date.now() - askedAt;
    const error = Date.parse(serverTime ?? "") + tripMs / 2 - this.now();
    // The server read its clock at some point of the trip, so only a larger error is surely one.
    if (Math.abs(error) > leastCorrectionMs + tripMs / 2) {
      await this.kept.set("offset", Math.round(this.now() + error - Date.now()));
    }
  }
}
