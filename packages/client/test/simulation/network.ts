import { carry, noAnswer, settle } from "../support/device";
import { HeldSocket } from "./held-socket";
import { forgeries } from "./proxy";

/** Lets every device go as far as it can without the network. */
export function quiet() {
  return new Promise((resolve) => setImmediate(resolve));
}

const isRead = ({ config }) => config.method === "get";

/** Holds every request and answer until the schedule delivers, repeats, forges or drops it. */
export class Network {
  requests = [];
  answers = [];
  sockets = [];
  writesServed = 0;

  /** `onWrite` is awaited with the device, after each of its requests that may have changed the server. */
  constructor({ server, random, onWrite, hasProxy, pageLimit, deliver = carry }) {
    Object.assign(this, { server, random, onWrite, hasProxy, pageLimit, deliver });
  }

  adapterFor = (device) => (config) =>
    new Promise((resolve, reject) => {
      if (device.isOnline) this.requests.push({ device, config, resolve, reject });
      else reject(noAnswer(config));
    }).then(settle);

  openSocket = (url) => {
    const socket = new HeldSocket(url);
    this.sockets.push(socket);
    return socket;
  };

  get isIdle() {
    return this.requests.length + this.answers.length === 0;
  }

  carriesFileFrom(device) {
    return this.requests.some(
      (request) => request.device === device && request.config.data instanceof FormData,
    );
  }

  /** Moves one thing, in any order. `faultRate` 0 is a network that only reorders. */
  async step(faultRate) {
    const { random } = this;
    if (this.isIdle) return;
    const fails = () => random.chance(faultRate);
    const isAnswer = random.below(this.requests.length + this.answers.length) < this.answers.length;
    const call = random.take(isAnswer ? this.answers : this.requests);
    if (fails()) {
      call.reject(noAnswer(call.config));
      // The device has given up on it, but it may still get there.
      if (!isAnswer && random.chance(0.5)) this.repeat(call);
    } else if (isAnswer) call.resolve(call.response);
    else if (this.hasProxy && random.chance(faultRate)) {
      this.answers.push({ ...call, response: await random.pick(forgeries)(this.server.url, call.config) });
    } else {
      if (fails()) this.repeat(call);
      this.answers.push({ ...call, response: await this.serve(call) });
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

  /** The server is down for long: no request outlasts it, and only the answers to writes may still be on their way. */
  async outage() {
    this.dropSockets();
    const lost = [...this.requests.splice(0), ...this.answers.filter(isRead)];
    this.answers = this.answers.filter((answer) => !isRead(answer));
    for (const { config, reject } of lost) reject(noAnswer(config));
    await quiet();
  }

  repeat(call) {
    this.requests.push({ ...call, resolve() {}, reject() {} });
  }

  async serve(call) {
    const { config, device } = call;
    const isPaged = this.pageLimit && config.url.includes("/changes?");
    const sent = isPaged ? { ...config, url: `${config.url}&limit=${this.pageLimit}` } : config;
    const response = await this.deliver(this.server.url, sent);
    if (isRead(call)) return response;
    this.writesServed += 1;
    await this.onWrite(device);
    return response;
  }
}
