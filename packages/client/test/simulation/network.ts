import { carry, noAnswer, settle } from "../support/device";

/** Lets every device go as far as it can without the network. */
export function quiet() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A real socket whose messages reach the device only when the schedule says so. */
class HeldSocket extends EventTarget {
  held = [];

  constructor(url) {
    super();
    this.url = url;
  }

  async open(serverUrl) {
    this.real = new WebSocket(serverUrl.replace("http", "ws") + new URL(this.url).pathname);
    this.real.addEventListener("message", ({ data }) => {
      this.held.push(data);
      if (["ready", "pong"].includes(JSON.parse(data).type)) this.answered();
    });
    this.real.addEventListener("close", () => this.answered?.());
    await new Promise((resolve) => this.real.addEventListener("open", resolve));
    await this.exchange(() => this.dispatchEvent(new Event("open")));
  }

  exchange(ask) {
    return new Promise((resolve) => {
      this.answered = resolve;
      ask();
    });
  }

  /** A ping goes first, so that what has arrived by its answer does not depend on timing. */
  async deliver(serverUrl, loses) {
    if (!this.real) await this.open(serverUrl);
    else await this.exchange(() => this.real.send('{"type":"ping"}'));
    for (const data of this.held.splice(0))
      if (!loses()) this.dispatchEvent(new MessageEvent("message", { data }));
  }

  send(data) {
    if (data.includes("token")) this.real.send(data);
  }

  close() {
    this.isClosed = true;
    this.real?.close();
  }

  drop() {
    this.close();
    this.dispatchEvent(new Event("close"));
  }
}

/** Holds every request and answer until the schedule delivers, repeats or drops it. */
export class Network {
  requests = [];
  answers = [];
  sockets = [];

  constructor({ server, random, onServed, withoutIdempotency }) {
    Object.assign(this, { server, random, onServed, withoutIdempotency });
  }

  adapter = (config) =>
    new Promise((resolve, reject) => this.requests.push({ config, resolve, reject })).then(settle);

  openSocket = (url) => {
    const socket = new HeldSocket(url);
    this.sockets.push(socket);
    return socket;
  };

  get isIdle() {
    return this.requests.length + this.answers.length === 0;
  }

  /** Moves one thing, in any order. `faultRate` 0 is a network that only reorders. */
  async step(faultRate) {
    const { random } = this;
    if (this.isIdle) return;
    const fails = () => random.chance(faultRate);
    const isAnswer = random.below(this.requests.length + this.answers.length) < this.answers.length;
    const { config, resolve, reject, response } = random.take(isAnswer ? this.answers : this.requests);
    if (fails()) {
      reject(noAnswer(config));
      // The device has given up on it, but it may still get there.
      if (!isAnswer && random.chance(0.5)) this.repeat(config);
    } else if (isAnswer) resolve(response);
    else {
      if (fails()) this.repeat(config);
      this.answers.push({ config, resolve, reject, response: await this.serve(config) });
    }
    await quiet();
  }

  async stepSocket(faultRate) {
    const open = this.sockets.filter((socket) => !socket.isClosed);
    if (open.length === 0) return;
    const socket = this.random.pick(open);
    if (this.random.chance(faultRate)) socket.drop();
    else await socket.deliver(this.server.url, () => this.random.chance(faultRate));
    await quiet();
  }

  dropSockets() {
    for (const socket of this.sockets.splice(0)) if (!socket.isClosed) socket.drop();
  }

  repeat(config) {
    this.requests.push({ config, resolve() {}, reject() {} });
  }

  async serve(config) {
    const key = config.headers.get("Idempotency-Key");
    const headers = config.headers.concat(this.withoutIdempotency ? { "Idempotency-Key": null } : {});
    const response = await carry(this.server.url, { ...config, headers });
    if (key && response.status < 300) this.onServed(key, config);
    return response;
  }
}
