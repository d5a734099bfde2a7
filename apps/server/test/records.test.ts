import { describe, expect, test } from "bun:test";
import { countOf, keyed, newTeam, times, uuid } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile();
const shootOut = (playerId) => ({
  goalsFor: 1,
  goalsAgainst: 1,
  hasPk: true,
  pkFor: 1,
  pkAgainst: 0,
  kicks: [{ side: "for", scored: true, playerId }],
});

describe("matches", () => {
  test("a create, a read and the feed give the same record", async () => {
    const team = await newTeam(server);
    const match = await team.add("matches", {
      ...shootOut(null),
      opponent: "  南 FC ",
      memo: "⚽".repeat(2000),
    });
    expect(match).toMatchObject({
      opponent: "南 FC",
      recordResult: true,
      hasExtraTime: false,
      createdBy: team.api.id,
    });
    expect(await team.list(`matches/${match.id.toUpperCase()}`)).toEqual(match);
    expect((await team.changes()).changes.at(-1).record).toEqual(match);
  });

  test("the list is newest first and can be paged", async () => {
    const team = await newTeam(server);
    for (const day of [2, 3, 1])
      await team.add("matches", { opponent: `${day}`, startsAt: `2026-05-0${day}T10:00+09:00` });
    const page = async (query) =>
      (await team.list(`matches?${query}`)).map((match) => match.opponent).join("");
    expect(await Promise.all(["", "limit=2", "offset=1", "limit=1&offset=1"].map(page))).toEqual([
      "321",
      "32",
      "21",
      "2",
    ]);
    expect((await team.api.send("GET", `${team.at}/matches?limit=-1`)).status).toBe(400);
  });

  test.each([
    [{ goalsFor: 1 }, { goalsAgainst: "bothScores" }],
    [{ recordResult: false }, { recordResult: "resultRequired" }],
    [{ ...shootOut(null), goalsFor: 2 }, { pkFor: "shootOutNotLevel" }],
    [{ opponent: "a".repeat(101) }, { opponent: "nameTooLong" }],
    [{ memo: "a\0" }, { memo: "unreadableText" }],
    [{ startsAt: "2101-01-02T00:00:00Z" }, { startsAt: "yearRange" }],
    [{ id: "7" }, { id: "invalid" }],
    [{ venueId: "00000000-0000-4000-8000-000000000000" }, { venueId: "venueUnknown" }],
  ])("%j is refused by field and saves nothing", async (fields, problems) => {
    const team = await newTeam(server);
    const { status, error } = await team.tryAdd("matches", fields);
    expect([status, error.problems, Object.keys(error.fields)]).toEqual([
      400,
      problems,
      Object.keys(problems),
    ]);
    expect((await team.changes()).latest).toBe(1);
  });

  test("a body that is not a JSON object, or is past 1 MB, is refused", async () => {
    const { api, at, tryAdd } = await newTeam(server);
    for (const body of ["{", "[]", "null"])
      expect((await api.send("POST", `${at}/matches`, body)).status).toBe(400);
    const heavy = await tryAdd("matches", { memo: "a".repeat(1_100_000) });
    expect(heavy).toMatchObject({ status: 413, error: { message: "A request can be at most 1 MB" } });
    expect((await api.send("GET", `${at}/matches/%00`)).status).toBe(404);
  });

  test("an edit changes only the sent fields, none of the server's, and is checked as a whole", async () => {
    const team = await newTeam(server);
    const match = await team.add("matches", shootOut(null));
    const { body } = await team.edit("matches", match, {
      memo: "Windy",
      id: uuid(),
      teamId: uuid(),
      createdBy: null,
    });
    expect(body).toEqual({ ...match, memo: "Windy", updatedAt: body.updatedAt });
    expect((await team.edit("matches", body, { goalsFor: 2 })).error.problems).toEqual({
      pkFor: "shootOutNotLevel",
    });
  });

  test("leaving the practice type turns the result on", async () => {
    const team = await newTeam(server);
    const match = await team.add("matches", { type: "practice", recordResult: false });
    expect((await team.edit("matches", match, { type: "official" })).body.recordResult).toBe(true);
  });

  test("of concurrent edits one wins and the rest get the current record", async () => {
    const team = await newTeam(server);
    const match = await team.add("matches");
    const answers = await times(8, (index) => team.edit("matches", match, { memo: `${index}` }));
    const winner = answers.find(({ status }) => status === 200).body;
    expect(countOf(answers, 409)).toBe(7);
    for (const { body } of answers) expect(body.current ?? body).toEqual(winner);
    expect((await team.edit("matches", { id: match.id }, { memo: "No base" })).status).toBe(409);
  });

  test("updatedAt rises when the clock goes back", async () => {
    const team = await newTeam(server);
    const match = await team.add("matches");
    server.skipMs -= 60_000;
    expect((await team.edit("matches", match, {})).body.updatedAt > match.updatedAt).toBe(true);
  });
});

describe("ids and repeats", () => {
  test("an id in use is never overwritten, shown to another team, or revived", async () => {
    const [team, other] = await times(2, () => newTeam(server));
    const match = await team.add("matches", { id: uuid() });
    const again = { id: match.id, opponent: "Other" };
    expect(await team.tryAdd("matches", again)).toMatchObject({ status: 409, body: { current: match } });
    for (const { status, body } of [
      await other.tryAdd("matches", again),
      await team.tryAdd("venues", again),
    ]) {
      expect([status, body.current]).toEqual([409, undefined]);
    }
    await team.remove("matches", match);
    expect((await team.tryAdd("matches", again)).error.code).toBe("not_found");
    expect((await team.edit("matches", match, {})).error.code).toBe("not_found");
  });

  test("a repeat changes nothing and answers the record as it now stands", async () => {
    const team = await newTeam(server);
    const [create, edit, remove] = [keyed(), keyed(), keyed()];
    const created = await times(5, () => team.tryAdd("matches", {}, create));
    const [match, ...others] = await team.list("matches");
    expect([countOf(created, 201), others]).toEqual([5, []]);

    const { body: first } = await team.edit("matches", match, { memo: "First" }, edit);
    const { body: second } = await team.edit("matches", first, { memo: "Second" });
    const { latest } = await team.changes();
    expect((await team.edit("matches", match, { memo: "First" }, edit)).body).toEqual(second);
    expect((await team.tryAdd("matches", { opponent: "" }, create)).body).toEqual(second);
    expect((await team.changes()).latest).toBe(latest);

    await team.remove("matches", match, remove);
    expect((await team.remove("matches", match, remove)).status).toBe(204);
    expect((await team.tryAdd("matches", {}, create)).status).toBe(204);
  });

  test("a key is kept only on success and only for its account", async () => {
    const team = await newTeam(server);
    const key = keyed();
    const match = await team.add("matches");
    expect((await team.edit("matches", { ...match, updatedAt: "old" }, { memo: "Mine" }, key)).status).toBe(
      409,
    );
    expect((await team.edit("matches", match, { memo: "Mine" }, key)).body.memo).toBe("Mine");
    const member = await team.invite();
    expect((await member.ok("POST", `${team.at}/venues`, { name: "Theirs" }, key)).name).toBe("Theirs");
  });

  test("a repeat succeeds after its match is deleted", async () => {
    const team = await newTeam(server, { paid: true });
    const [match, player] = [await team.add("matches"), await team.add("players")];
    const [link, stats] = [keyed(), keyed()];
    const send = async () => [
      (await team.api.send("POST", `/matches/${match.id}/videos`, { url: "https://vimeo.com/1" }, link))
        .status,
      (await team.putStats(match, [{ playerId: player.id, goals: 1 }], stats)).status,
    ];
    expect(await send()).toEqual([201, 200]);
    await team.remove("matches", match);
    expect(await send()).toEqual([204, 204]);
    expect((await team.putStats(match, [])).error.code).toBe("not_found");
  });

  test("a phone can replay 1,000 queued edits", async () => {
    const team = await newTeam(server);
    let match = await team.add("matches");
    for (let edit = 1; edit <= 1000; edit += 1)
      match = (await team.edit("matches", match, { memo: `${edit}` }, keyed())).body;
    expect(match.memo).toBe("1000");
  });
});

describe("deletions", () => {
  test("a deleted venue leaves its matches, and a match made offline still saves", async () => {
    const team = await newTeam(server);
    const [venue, taker] = [
      await team.add("venues", { lat: "35.6812345", lng: 139 }),
      await team.add("players"),
    ];
    expect((await team.list("venues"))[0].lat).toBe(35.6812345);
    const match = await team.add("matches", { venueId: venue.id });
    await team.remove("venues", venue);
    await team.remove("players", taker);
    expect((await team.edit("matches", match, {})).body.current.venueId).toBeNull();
    const late = await team.add("matches", { venueId: venue.id, ...shootOut(taker.id) });
    expect([late.venueId, late.kicks[0].playerId]).toEqual([null, null]);
  });

  test("another team's venue or player cannot be named", async () => {
    const [team, other] = await times(2, () => newTeam(server));
    expect((await team.tryAdd("matches", { venueId: (await other.add("venues")).id })).status).toBe(400);
    const { error } = await team.tryAdd("matches", shootOut((await other.add("players")).id));
    expect(error.problems).toEqual({ "kicks.0.playerId": "playerUnknown" });
  });

  test("a player with stats or kicks is archived and can be restored; any other goes with their history", async () => {
    const team = await newTeam(server, { paid: true });
    const [scorer, taker, unused] = await times(3, () => team.add("players"));
    await team.putStats(await team.add("matches", shootOut(taker.id)), [{ playerId: scorer.id, goals: 1 }]);
    await team.add("club-history", { playerId: unused.id });
    await team.add("training-centres", { playerId: unused.id });

    for (const player of [scorer, taker])
      expect((await team.remove("players", player)).body.archived).toBe(true);
    expect((await team.remove("players", unused)).status).toBe(204);
    expect([await team.list("club-history"), await team.list("training-centres")]).toEqual([[], []]);
    expect((await team.list("statistics")).players).toMatchObject([{ playerId: scorer.id, goals: 1 }]);
    const [archived] = await team.list("players");
    expect((await team.edit("players", archived, { archived: false })).body.archived).toBe(false);
  });
});

describe("videos", () => {
  async function linker() {
    const team = await newTeam(server);
    const match = await team.add("matches");
    return { team, link: (url) => team.api.send("POST", `/matches/${match.id}/videos`, { url }) };
  }

  test("a link is cleaned and goes last; the identical one and a non-video are refused", async () => {
    const { link } = await linker();
    expect((await link("Watch! https://youtu.be/abcdefghijk?si=x&t=90")).body).toMatchObject({
      url: "https://www.youtube.com/watch?v=abcdefghijk&t=90s",
      site: "youtube",
      startSeconds: 90,
      sortOrder: 0,
    });
    expect((await link("https://youtu.be/abcdefghijk")).body).toMatchObject({
      startSeconds: null,
      sortOrder: 1,
    });
    expect((await link("youtube.com/watch?v=abcdefghijk")).error.problems).toEqual({
      url: "linkAlreadyAdded",
    });
    expect(await link("https://example.test/")).toMatchObject({
      status: 400,
      error: { message: "Invalid link" },
    });
  });

  test("concurrent links stop at 10, stay editable, and never move to another match", async () => {
    const { team, link } = await linker();
    const answers = await times(13, (index) => link(`https://vimeo.com/${index}`));
    expect([countOf(answers, 201), countOf(answers, 400)]).toEqual([10, 3]);
    const [video] = await team.list("videos");
    const { body } = await team.edit("videos", video, {
      sortOrder: 2.5,
      matchId: (await team.add("matches")).id,
    });
    expect(body).toMatchObject({ sortOrder: 2.5, matchId: video.matchId });
  });
});
