import { afterAll, afterEach, beforeAll, setDefaultTimeout } from "bun:test";
import { Device } from "./device";
import { startTestServer } from "./server";

export function newLogin(displayName) {
  return { email: `${crypto.randomUUID()}@example.test`, password: "a long password", displayName };
}

/** A real server for the file, and a way to get a coach's and a parent's phones in a new team. */
export function clubForFile() {
  setDefaultTimeout(30_000);
  const devices = [];
  const club = {
    async device(options) {
      const device = await new Device(club.server, options).start();
      devices.push(device);
      return device;
    },

    async signUp(name, options) {
      const device = await club.device(options);
      device.login = newLogin(name);
      await device.client.register(device.login);
      device.userId = device.account.session.user.id;
      return device;
    },

    async team({ plan = "family", ...options } = {}) {
      const [coach, parent] = await Promise.all([
        club.signUp("Coach", options),
        club.signUp("Parent", options),
      ]);
      const team = await coach.account.createTeam({ name: "Blue U10", seasonStartMonth: 4, timeZone: "UTC" });
      const bill = (action) =>
        coach.account.api("POST", `/teams/${team.id}/billing/local`, { action, productId: "monthly" });
      if (plan === "family") await bill("purchase");
      await parent.account.joinTeam(team.shareCode);
      const syncAll = async () => {
        for (const device of [coach, parent, coach]) await device.sync();
      };
      await syncAll();
      return {
        coach,
        parent,
        team,
        bill,
        syncAll,
        stored: (path) => coach.account.api("GET", `/teams/${team.id}/${path}`),
      };
    },
  };
  beforeAll(async () => (club.server = await startTestServer()));
  afterEach(() => devices.splice(0).forEach((device) => device.client.stop()));
  afterAll(() => club.server.stop());
  return club;
}
