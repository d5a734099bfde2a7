import { AxiosError } from "axios";
import sharp from "sharp";
import { Client } from "../../src";
import { openSqliteStore } from "./sqlite";

export const fixture = {
  type: "official",
  opponent: "Red FC",
  startsAt: "2026-05-09T01:00:00.000Z",
  format: "halves",
  periodMinutes: 20,
};

export function noAnswer(config) {
  return new AxiosError("Network Error", "ERR_NETWORK", config);
}

/** Carries one of the client's requests to the real server, and gives back what axios expects. */
export async function carry(serverUrl, config) {
  const isForm = config.data instanceof FormData;
  const headers = new Headers(config.headers.toJSON());
  if (isForm) headers.delete("content-type");
  const reply = await fetch(`${serverUrl}/api${config.url}`, {
    method: config.method.toUpperCase(),
    headers,
    body: config.data,
  });
  return {
    status: reply.status,
    data: await reply.text(),
    headers: Object.fromEntries(reply.headers),
    config,
  };
}

export function settle(response) {
  if (response.status < 300) return response;
  throw new AxiosError("Refused", "ERR_BAD_REQUEST", response.config, null, response);
}

/** What a phone keeps when its app is closed. */
export function newHardware() {
  let secret = null;
  const files = new Map();
  const downloads = new Set();
  return {
    files,
    downloads,
    store: openSqliteStore(),
    secret: { read: async () => secret, write: async (value) => void (secret = value) },
    photoFiles: {
      attach: async (form, name) => form.append("photo", files.get(name), name),
      remove: async (name) => void files.delete(name),
      copyToDownloads: async (name, downloadName) => void (files.has(name) && downloads.add(downloadName)),
      removeDownloads: async (isUnwanted) =>
        [...downloads].filter(isUnwanted).forEach((name) => downloads.delete(name)),
    },
    newId: () => crypto.randomUUID(),
    onWake: () => () => {},
  };
}

/** A socket that never opens, as behind a proxy that blocks them. */
function blockedSocket() {
  return Object.assign(new EventTarget(), { send() {}, close() {} });
}

/** The real client on a phone whose network the test controls through `isOnline` and `intercept`. */
export class Device {
  isOnline = true;
  intercept = (_config, send) => send();
  requests = [];

  constructor(server, { hardware = newHardware(), sockets = false } = {}) {
    Object.assign(this, { server, hardware, sockets });
  }

  async start() {
    this.client?.stop();
    this.client = new Client({
      ...this.hardware,
      serverUrl: this.server.url,
      openSocket: this.sockets ? undefined : blockedSocket,
      adapter: async (config) => {
        if (!this.isOnline) throw noAnswer(config);
        this.requests.push(`${config.method} ${config.url}`);
        return settle(await this.intercept(config, () => carry(this.server.url, config)));
      },
    });
    await this.client.start();
    return this;
  }

  get account() {
    return this.client.account;
  }

  get team() {
    return this.account.state.getState().selected;
  }

  get writes() {
    return this.team.queue.writes;
  }

  view(kind) {
    return this.team.copy.table(kind).view();
  }

  sync() {
    return this.team.sync();
  }

  create(kind, fields, extra) {
    return this.team.editor.save({ kind, to: fields, ...extra });
  }

  edit(kind, id, changes, extra) {
    const from = this.view(kind).get(id);
    return this.team.editor.save({ kind, from, to: { ...from, ...changes }, ...extra });
  }

  remove(kind, id) {
    return this.team.editor.remove(kind, this.view(kind).get(id));
  }

  /** Whatever the device then holds came from its own store. */
  async restartOffline() {
    this.isOnline = false;
    await this.start();
    await this.sync().catch(() => {});
  }

  async reconnect() {
    this.isOnline = true;
    await this.sync();
  }
}

export async function until(condition) {
  while (!condition()) await Bun.sleep(5);
}

export async function addPhoto(device, matchId) {
  const jpeg = await sharp({ create: { width: 8, height: 6, channels: 3, background: "green" } })
    .jpeg()
    .toBuffer();
  const name = `${crypto.randomUUID()}.jpg`;
  device.hardware.files.set(name, new Blob([jpeg], { type: "image/jpeg" }));
  return device.create("photo", { matchId }, { file: { name, width: 8, height: 6 } });
}
