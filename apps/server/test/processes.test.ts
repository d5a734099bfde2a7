import { describe, expect, setDefaultTimeout, test } from "bun:test";
import { socketCloseCodes } from "@ysr/rules";
import { clientOf, countOf, newTeam, readySocket, samples, times } from "./support/client";
import { onPostgres, postgresUrl } from "./support/database";
import { installation } from "./support/server";

setDefaultTimeout(60_000);

/** Two servers that share nothing but the database and the data folder. */
async function pair(site, options = {}) {
  const [here, there] = await times(2, () => site.start(options));
  const team = await newTeam(here);
  return { here, there, team, listen: ({ token }) => readySocket(there, team.id, token) };
}

// Only PostgreSQL serves several processes. `npm run test:postgres` runs these.
describe.if(postgresUrl !== undefined)("two servers on one PostgreSQL", () => {
  test("writes on both keep the limit and are heard in order", async () => {
    await using site = await installation();
    const { there, team, listen } = await pair(site);
    const socket = await listen(team.api);
    const apis = [team.api, clientOf(there, team.api.token)];
    const answers = await times(30, (index) =>
      apis[index % 2].send("POST", `${team.at}/players`, samples.players),
    );
    expect(countOf(answers, 201)).toBe(20);
    for (let step = 1; step <= 20; step += 1)
      expect((await socket.next()).revision).toBe(socket.ready.revision + step);
  });

  test("a removal and a sign-out close sockets on the other", async () => {
    await using site = await installation();
    const { team, listen } = await pair(site);
    const member = await team.invite();
    const [removed, signedOut] = [await listen(member), await listen(team.api)];
    await team.remove("members", member);
    await team.add("matches");
    await team.api.ok("POST", "/auth/logout");
    expect([await removed.closed, removed.unread]).toEqual([socketCloseCodes.notMember, []]);
    expect(await signedOut.closed).toBe(socketCloseCodes.signedOut);
  });

  test("what was written while the events' connection was down still arrives", async () => {
    await using site = await installation();
    const { team, listen } = await pair(site);
    const socket = await listen(team.api);
    const { rowCount } = await onPostgres(
      site.databaseUrl,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name like '% events'`,
    );
    expect(rowCount).toBe(2);
    for (const path of ["matches", "venues"]) {
      const record = await team.add(path);
      expect((await socket.next()).record).toEqual(record);
    }
  });

  test("rate limits are shared", async () => {
    await using site = await installation();
    const { here, there, team } = await pair(site, { failedSignIns: 1 });
    expect(
      (await clientOf(here).send("POST", "/auth/login", { ...team.api.login, password: "x" })).status,
    ).toBe(401);
    expect((await clientOf(there).send("POST", "/auth/login", team.api.login)).status).toBe(429);
  });
});
