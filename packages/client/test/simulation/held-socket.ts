/** A real socket whose messages reach the device only when the schedule says so. */
export class HeldSocket extends EventTarget {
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

  ping() {
    return this.exchange(() => this.real.send('{"type":"ping"}'));
  }

  /** A ping goes first, so that what has arrived by its answer does not depend on timing. */
  async deliver(serverUrl, loses) {
    if (!this.real) await this.open(serverUrl);
    else await this.ping();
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
