import { socketCloseCodes } from "@ysr/rules";
import type { ServerWebSocket, WebSocketHandler } from "bun";
import * as z from "zod";
import { parseJson } from "../middleware/body";
import type { Parts } from "../parts";
import { findSession } from "../services/accounts/sessions";
import { type Listener, Room } from "./room";

export interface SocketState {
  teamId: string;
  listener?: Listener;
  deadline?: Timer;
  /** Messages that arrive meanwhile are dropped, so a client cannot pile up work. */
  isAnswering?: boolean;
}

type Socket = ServerWebSocket<SocketState>;

const goingAwayCode = 1001;
const helloSchema = z.object({ token: z.string() });
const pingSchema = z.object({ type: z.literal("ping") });

/** Every socket of this process, in a room for each team. */
export class Sockets {
  private readonly open = new Set<Socket>();
  private readonly rooms = new Map<string, Room>();

  constructor(private readonly parts: Parts) {
    parts.events
      .on("teamWritten", (teamId, changes) => void this.rooms.get(teamId)?.announce(changes))
      .on("sessionsEnded", (userId) => this.checkSessions(userId));
  }

  readonly handler: WebSocketHandler<SocketState> = {
    maxPayloadLength: 1024,
    // A reader this far behind is dropped, and catches up from the feed.
    backpressureLimit: 1024 * 1024,
    closeOnBackpressureLimit: true,
    open: (socket) => {
      this.open.add(socket);
      this.expectWithin(socket, this.parts.settings.socketTokenMs);
    },
    message: async (socket, text) => {
      if (socket.data.isAnswering) return;
      socket.data.isAnswering = true;
      await this.answer(socket, parseJson(text.toString())).catch((err: unknown) => {
        this.parts.log.error({ err }, "Could not answer a socket");
        socket.terminate();
      });
      socket.data.isAnswering = false;
    },
    close: (socket) => {
      const { teamId, listener, deadline } = socket.data;
      const room = this.rooms.get(teamId);
      clearTimeout(deadline);
      this.open.delete(socket);
      if (listener) room?.listeners.delete(listener);
      if (room?.listeners.size === 0) this.rooms.delete(teamId);
    },
  };

  /** After a write on another process. Without a team, after any number of them may have gone unheard. */
  catchUp(teamId?: string): void {
    const rooms = teamId === undefined ? this.rooms.values() : [this.rooms.get(teamId)];
    for (const room of rooms) void room?.announce([]);
  }

  checkSessions(userId?: string): void {
    for (const room of this.rooms.values()) void room.checkSessions(userId);
  }

  closeAll(): void {
    for (const socket of this.open) socket.close(goingAwayCode);
  }

  private expectWithin(socket: Socket, ms: number): void {
    clearTimeout(socket.data.deadline);
    socket.data.deadline = setTimeout(() => socket.terminate(), ms);
  }

  private async answer(socket: Socket, message: unknown): Promise<void> {
    const { data } = socket;
    if (data.listener && !pingSchema.safeParse(message).success) return;
    data.listener ??= await this.identify(socket, message);
    if (!data.listener) return socket.close(socketCloseCodes.signedOut);
    if (!this.open.has(socket)) return;
    this.expectWithin(socket, this.parts.settings.socketSilenceMs);
    const room = this.rooms.get(data.teamId) ?? new Room(this.parts, data.teamId);
    this.rooms.set(data.teamId, room);
    room.listeners.add(data.listener);
    await room.greet(data.listener);
  }

  private async identify(socket: Socket, message: unknown): Promise<Listener | undefined> {
    const token = helloSchema.safeParse(message).data?.token ?? "";
    const session = await findSession(this.parts, token);
    return session && { socket, token, userId: session.userId };
  }
}
