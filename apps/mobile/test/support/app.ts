import { randomUUID } from "node:crypto";
import { screen, userEvent } from "@testing-library/react-native";
import { Client, type Platform } from "@ysr/client";
import { AxiosError } from "axios";
import { renderRouter } from "expo-router/testing-library";
import { devicePlatform } from "@/platform/device";
import { photoFiles } from "@/platform/photo-files";
import { memoryStore } from "./memory-store";
import { aTeam, user } from "./records";

export { aRecord, aTeam, user } from "./records";

/** Answers calls from a table such as `{ "POST /teams/join": [404, body] }`. Any other call finds no signal. */
function network(answers) {
  return async (config) => {
    const answer = answers[`${config.method.toUpperCase()} ${config.url.split("?")[0]}`];
    if (!answer) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    const [status, data] = typeof answer === "function" ? answer(config) : answer;
    const response = { status, data, config, statusText: "", headers: {} };
    if (status >= 400) throw new AxiosError("Refused", AxiosError.ERR_BAD_REQUEST, config, null, response);
    return response;
  };
}

function feed(team, records) {
  const all = [["team", team], ...records.map(({ kind, ...record }) => [kind, record])];
  const changes = all.map(([kind, record], index) => ({
    type: `${kind}.updated`,
    revision: index + 1,
    record,
  }));
  return (config) => {
    const since = Number(config.url.split("since=")[1]);
    return [200, { epoch: "first", revision: all.length, latest: all.length, changes: changes.slice(since) }];
  };
}

export const refusal = (status, code) => [status, { error: { code, message: code } }];

export const press = (name, role = "button") =>
  screen.findByRole(role, { name }).then((found) => userEvent.press(found));

/**
 * Renders the app's real routes on a real client whose team holds `records`. Writes find no signal unless
 * `answers` has them, so they show at once and stay in the queue, where `queued()` reads them.
 */
export async function openApp(
  url = "/",
  { team = aTeam(), records = [], answers = {}, drafts = {}, preferences = {}, signedIn = true } = {},
) {
  let secret = null;
  const table = {
    "GET /teams": [200, [team]],
    [`GET /teams/${team.id}/changes`]: feed(team, records),
    ...answers,
  };
  const platform: Platform = {
    serverUrl: "http://127.0.0.1",
    store: memoryStore(),
    secret: { read: async () => secret, write: async (value) => void (secret = value) },
    photoFiles,
    newId: randomUUID,
    onWake: () => () => {},
    openSocket: () => ({ addEventListener() {}, send() {}, close() {} }),
    adapter: network(table),
  };
  jest.mocked(devicePlatform).mockReturnValue(platform);
  const start = jest.spyOn(Client.prototype, "start");

  if (signedIn) {
    secret = JSON.stringify({ token: "test-token", user });
    const earlier = new Client(platform);
    await earlier.start();
    await earlier.account.selectTeam(team.id);
    const { selected } = earlier.account.state.getState();
    await selected.sync();
    for (const [name, draft] of Object.entries(drafts)) await selected.drafts.set(name, draft);
    for (const [name, value] of Object.entries(preferences)) await selected.preferences.set(name, value);
    earlier.stop();
  }

  const router = await renderRouter("./app", { initialUrl: url });
  const client: Client = start.mock.contexts.at(-1);
  return {
    client,
    answers: table,
    pathname: () => router.getPathname(),
    queued: () => client.account.unsentWrites(),
  };
}
