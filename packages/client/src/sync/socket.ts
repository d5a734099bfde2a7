import type { SocketMessage } from "@ysr/rules";
import type { Platform } from "../platform";
import { backoffMs } from "./turns";

const heartbeatMs = 15_000;
const answerWithinMs = 5_000;

export interface SocketListener {
  onMessage(message: SocketMessage): void;
  onDropped(): void;
}

/** Keeps one socket to a team open. Phones report a dead one late or never, so it pings and times the answer. */
export class TeamSocket {
  isLive = false;
  private socket: WebSocket | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;

  constructor(
    private readonly platform: Platform,
    private readonly teamId: string,
    private readonly token: string,
    private readonly listener: SocketListener,
  ) {}

  /** Connects now if it is down, and checks now if it seems up. */
  wake(): void {
    if (this.isLive) this.ping();
    else if (!this.socket) this.connect();
  }

  close(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    this.socket = undefined;
    this.isLive = false;
    socket?.close();
  }

  private connect(): void {
    const url = `${this.platform.serverUrl.replace(/^http/, "ws")}/api/teams/${this.teamId}/events`;
    const socket = this.platform.openSocket?.(url) ?? new WebSocket(url);
    this.socket = socket;
    this.after(heartbeatMs, () => this.drop());
    socket.addEventListener("open", () => socket.send(JSON.stringify({ token: this.token })));
    socket.addEventListener("close", () => {
      if (this.socket === socket) this.drop();
    });
    socket.addEventListener("message", ({ data }: MessageEvent<string>) => {
      if (this.socket === socket) this.receive(JSON.parse(data) as SocketMessage);
    });
  }

  private receive(message: SocketMessage): void {
    if (message.type === "ready" || message.type === "pong") {
      this.isLive = true;
      this.failures = 0;
      this.after(heartbeatMs, () => this.ping());
    }
    this.listener.onMessage(message);
  }

  private ping(): void {
    this.socket?.send(JSON.stringify({ type: "ping" }));
    this.after(answerWithinMs, () => this.drop());
  }

  private drop(): void {
    this.close();
    this.failures += 1;
    this.after(backoffMs(this.failures), () => this.connect());
    this.listener.onDropped();
  }

  private after(ms: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, ms);
  }
}
