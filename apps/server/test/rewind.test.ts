import { expect, setDefaultTimeout, test } from "bun:test";
import { clientOf, newTeam, readySocket, times } from "./support/client";
import { installation } from "./support/server";

setDefaultTimeout(60_000);

test("a device that is ahead renews the epoch of its own team only, once", async () => {
  await using site = await installation();
  const server = await site.start();
  const [team, other] = await times(2, () => newTeam(server));
  const { epoch, latest } = await team.changes();
  const ask = async (query) => (await team.api.get(`${team.at}/changes?${query}`)).epoch;
  expect([await ask(`epoch=${epoch}&since=${latest}`), await ask("since=99")]).toEqual([epoch, epoch]);

  const renewed = await ask(`epoch=${epoch}&since=${latest + 1}`);
  expect(renewed).not.toBe(epoch);
  expect(await ask(`epoch=${epoch}&since=${latest + 1}`)).toBe(renewed);
  expect((await readySocket(server, team.id, team.api.token)).ready.epoch).toBe(renewed);
  expect((await other.changes()).epoch).toBe(epoch);
  expect((await team.api.send("GET", `${team.at}/changes?seenAt=yesterday`)).status).toBe(400);
});

test("a restart is no rewind, but a start without a revision that a device had seen is", async () => {
  await using site = await installation();
  const first = await site.start();
  const team = await newTeam(first);
  const { updatedAt } = await team.add("matches");
  const { epoch, latest } = await team.changes();
  await first.stop();
  await (await site.start()).stop();
  const api = clientOf(await site.start(), team.api.token);
  const later = await api.ok("POST", `${team.at}/venues`, { name: "After the start" });
  const ask = async (revision, at) =>
    (
      await api.get(
        `${team.at}/changes?epoch=${epoch}&since=${revision}&seenRevision=${revision}&seenAt=${at}`,
      )
    ).epoch;
  expect([await ask(latest, updatedAt), await ask(latest + 1, later.updatedAt)]).toEqual([epoch, epoch]);
  expect(await ask(latest + 1, updatedAt)).not.toBe(epoch);
});
