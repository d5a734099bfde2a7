import { expect, test } from "bun:test";
import ical from "node-ical";
import { newTeam } from "./support/client";
import { days, serverForFile } from "./support/server";

const server = serverForFile();
const inDays = (count, time = "01:00") =>
  `${new Date(Date.now() + days(count)).toISOString().slice(0, 10)}T${time}:00.000Z`;
const pathOf = async (api, team, body = {}) =>
  (await api.ok("POST", `/account/calendars/${team.id}`, body)).path;
const statusOf = async (path) => (await fetch(server.url + path)).status;

/** Read by another library than the one that wrote it. */
async function calendarAt(path) {
  const text = await (await fetch(server.url + path)).text();
  const events = Object.values(ical.sync.parseICS(text)).filter(({ type }) => type === "VEVENT");
  return { text, byId: Object.fromEntries(events.map((event) => [event.uid, event])) };
}

test("the calendar has fixtures, results and called-off matches, and nothing about children", async () => {
  const team = await newTeam(server, { paid: true, timeZone: "Asia/Tokyo" });
  const venue = await team.add("venues", { name: "River; Ground", address: "1 Quay, Dunlin" });
  const player = await team.add("players", { name: "Aoi" });
  const kicks = [{ side: "for", scored: true, playerId: player.id }];
  const shootOut = {
    goalsFor: 1,
    goalsAgainst: 1,
    hasPk: true,
    pkFor: 1,
    pkAgainst: 0,
    kicks,
    memo: "Aoi was brave",
  };
  const fixture = await team.add("matches", {
    startsAt: inDays(3),
    venueId: venue.id,
    competition: "City Cup",
    round: "Final",
  });
  const played = await team.add("matches", { startsAt: inDays(-3), ...shootOut });
  const allDay = await team.add("matches", {
    startsAt: inDays(9, "16:00"),
    hasTime: false,
    opponent: "青葉 END:VEVENT",
  });
  const postponed = await team.add("matches", { startsAt: inDays(5), status: "postponed" });
  await team.add("matches", { startsAt: inDays(-401) });
  await team.remove("matches", await team.add("matches", { startsAt: inDays(1) }));

  const path = await pathOf(team.api, team);
  const { text, byId } = await calendarAt(path);
  expect(Object.keys(byId)).toHaveLength(4);
  expect(byId[fixture.id]).toMatchObject({
    summary: "Blue U10 v Red FC",
    description: "City Cup · Final",
    location: "River; Ground, 1 Quay, Dunlin",
  });
  expect([byId[fixture.id].start.toISOString(), byId[fixture.id].end - byId[fixture.id].start]).toEqual([
    fixture.startsAt,
    45 * 60_000,
  ]);
  expect(byId[played.id].summary).toBe("Blue U10 1–1 Red FC (PK 1–0)");
  expect(byId[postponed.id].summary).toBe("Postponed: Blue U10 v Red FC");
  expect(byId[allDay.id]).toMatchObject({ datetype: "date", summary: "Blue U10 v 青葉 END:VEVENT" });
  expect(text).toContain(`DTSTART;VALUE=DATE:${inDays(10).slice(0, 10).replaceAll("-", "")}`);
  expect(text.replaceAll("\r\n ", "")).not.toContain("Aoi");
  expect((await calendarAt(`${path}&lang=ja`)).byId[postponed.id].summary).toStartWith("延期");
});

test("an address is one member's, can be replaced, and dies when they leave or the team is deleted", async () => {
  const team = await newTeam(server);
  const parent = await team.invite();
  const [owners, first] = [await pathOf(team.api, team), await pathOf(parent, team)];
  expect([first === owners, await pathOf(parent, team)]).toEqual([false, first]);
  const second = await pathOf(parent, team, { replace: true });
  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);

  await parent.ok("DELETE", `${team.at}/members/${parent.id}`);
  await parent.ok("POST", "/teams/join", { code: team.shareCode });
  expect([await statusOf(second), await statusOf(owners)]).toEqual([404, 200]);
  await team.api.ok("DELETE", team.at);
  expect(await statusOf(owners)).toBe(404);
});
