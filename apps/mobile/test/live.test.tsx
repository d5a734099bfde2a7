import { act, fireEvent, screen } from "@testing-library/react-native";
import { didNotPlay, statId } from "@ysr/rules";
import { useKeepAwake } from "expo-keep-awake";
import { useBench } from "@/features/live/useBench";
import { buzzForTap, buzzForTimeUp } from "@/platform/haptics";
import { aRecord, aTeam, openApp, press, user } from "./support/app";

jest.mock("@/platform/haptics");
jest.mock("expo-keep-awake", () => ({ ...jest.requireActual("expo-keep-awake"), useKeepAwake: jest.fn() }));
// The whole screen calls this hook each time it is drawn.
jest.mock("@/features/live/useBench", () => {
  const actual = jest.requireActual("@/features/live/useBench");
  return { ...actual, useBench: jest.fn(actual.useBench) };
});

const players = ["Aoi", "Ben", "Cara"].map((name, index) => aRecord("player", { name, number: index + 1 }));
const [aoi, ben] = players;
const today = (fields = {}) => aRecord("match", { startsAt: new Date().toISOString(), ...fields });
const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const child = (name) => screen.getByRole("checkbox", { name: new RegExp(name) });
const passes = (seconds) =>
  act(async () => {
    jest.setSystemTime(Date.now() + seconds * 1000 - 400);
    await jest.advanceTimersByTimeAsync(400);
  });

async function taps(...names) {
  for (const name of names) {
    const isChild = players.some((player) => player.name === name);
    await press(isChild ? new RegExp(name) : name, isChild ? "checkbox" : "button");
    await passes(0.4);
  }
}

async function openLive(match, records = [], team = aTeam("family")) {
  const app = await openApp(`/match/${match.id}/live`, { team, records: [...players, match, ...records] });
  await passes(1);
  return app;
}

function aRow(match, player, fields) {
  const row = { matchId: match.id, playerId: player.id, periods: [didNotPlay, didNotPlay], ...fields };
  return aRecord("stat", { id: statId(row), ...row });
}

test("a tick draws only the clock and the minutes, and the phone buzzes once when time is up", async () => {
  await openLive(today());
  await taps("Aoi", "Kick off");
  expect(buzzForTap).toHaveBeenCalled();
  jest.mocked(useBench).mockClear();
  await passes(12 * 60);
  await sees(/^12:0/);
  expect(child("Aoi")).toHaveTextContent(/12′/);
  expect(buzzForTimeUp).not.toHaveBeenCalled();
  await passes(8 * 60);
  await passes(60);
  await sees(/^Added time \+1:0/);
  expect(buzzForTimeUp).toHaveBeenCalledTimes(1);
  expect(useBench).not.toHaveBeenCalled();

  await taps("Pause");
  await passes(30 * 60);
  await sees(/^21:0/);
  await taps("Resume");
  await passes(20 * 60);
  await sees("Is this period over?");
  await taps("End it");
  await sees("First half over");
});

test("the last match's starters are one tap away, the screen stays on, and the recorder can carry on", async () => {
  const last = aRecord("match", { goalsFor: 1, goalsAgainst: 0 });
  await openLive(today(), [
    last,
    aRow(last, ben, { periods: [{ ...didNotPlay, start: "starter" }, didNotPlay] }),
  ]);
  expect(useKeepAwake).toHaveBeenCalled();
  await taps("Same starters as last match", "Kick off", "Back", "Carry on recording");
  await passes(3 * 60);
  expect(child("Ben")).toHaveTextContent(/3′/);
  expect(child("Aoi")).toHaveTextContent(/0′/);
});

test("starters can be named after the kick-off, and an unanswered goal stands", async () => {
  await openLive(today());
  await taps("Kick off");
  await passes(3 * 60);
  await taps("Aoi", "Ben", "Started", "Our goal");
  expect(child("Ben")).toHaveTextContent(/3′/);
  await sees("Who scored?");
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await sees("Our goal · 4′");
  await taps("Our goal", "Own goal");
  await sees("Our goal · Own goal · 4′");
  await sees("2–0");
});

test("Full time names what it replaces, offers shorter periods, and is one save", async () => {
  const match = today();
  const starter = { ...didNotPlay, start: "starter" };
  const app = await openLive(match, [
    aRow(match, aoi, { periods: [starter, starter] }),
    aRow(match, ben, { goals: 2 }),
  ]);
  expect(child("Aoi")).toBeChecked();
  await taps("Kick off", "Our goal", "Aoi", "No assist");
  await passes(15 * 60);
  await taps("End half", "Aoi", "Cara", "Start second half");
  await passes(15 * 60);
  await taps("End half", "Full time");
  await press("Count periods as 15 min", "switch");
  await sees(/Aoi: minutes 40 → 15\s+Ben: goals 2 → 0/);
  const before = app.queued().length;
  await taps("Save the match");
  await sees("Saved to the team's record.");

  const saved = app.queued().slice(before);
  expect(saved.map(({ kind }) => kind)).toEqual(["match", "stat", "stat", "stat", "moment"]);
  expect(saved[0].changes).toMatchObject({ goalsFor: 1, goalsAgainst: 0, periodMinutes: 15 });
  expect(new Set(saved.map(({ save }) => save)).size).toBe(1);
});

test("on the free plan a practice is played without players and keeps having no result", async () => {
  const app = await openLive(today({ type: "practice", recordResult: false, format: "single" }), [], aTeam());
  await taps("Kick off", "Our goal", "Highlight");
  expect(screen.queryByRole("checkbox")).toBeNull();
  await taps("End period", "Full time", "Save the match");
  await sees("Saved to the team's record.");
  expect(new Set(app.queued().map(({ kind }) => kind))).toEqual(new Set(["moment"]));
});

test("a tap just after another phone's penalty asks whether it is the same kick", async () => {
  const match = today();
  const theirs = (secondsAgo, fields) =>
    aRecord("moment", {
      matchId: match.id,
      phone: "other",
      at: new Date(Date.now() - secondsAgo * 1000).toISOString(),
      ...fields,
    });
  await openLive(match, [
    theirs(600, { type: "start", period: 1 }),
    theirs(0, { type: "kick", side: "for", place: 1, scored: true }),
  ]);
  await taps("They scored");
  await sees("Same kick?");
  await sees("1–0");
  await taps("Another");
  await sees("1–1");
});

test("a viewer gets the match and no way to record it", async () => {
  const match = today();
  const members = [{ userId: user.id, role: "viewer", displayName: "Parent", joinedAt: match.createdAt }];
  const app = await openLive(match, [], aTeam("family", { members, ownerId: aoi.id }));
  await screen.findByRole("heading", { name: "Red FC" });
  expect(app.pathname()).toBe(`/match/${match.id}`);
  expect(screen.queryByRole("button", { name: /Kick off/ })).toBeNull();
});

test.each([
  ["Match detail", "", "family"],
  ["the live screen", "/live", "free"],
  ["the live screen's timeline sheet", "/live", "family"],
])("a correction on %s keeps its input when the match is finished", async (_, path, plan) => {
  const match = today();
  const moment = (fields) =>
    aRecord("moment", { matchId: match.id, phone: "other", at: match.startsAt, ...fields });
  const moments = [moment({ type: "start", period: 1 }), moment({ type: "goal", side: "against" })];
  const records = [...players, match, ...moments];
  const { client } = await openApp(`/match/${match.id}${path}`, { team: aTeam(plan), records });
  await passes(1);
  if (path && plan === "family") await taps("Timeline");
  await taps("Add a goal");
  await fireEvent.changeText(screen.getByLabelText(/^Minute/), "7");
  const { editor } = client.account.state.getState().selected;
  await act(() =>
    editor.save({ kind: "match", from: match, to: { ...match, goalsFor: 0, goalsAgainst: 1 } }),
  );
  await passes(1);
  expect(screen.queryByText(/^LIVE|^Our goal$/, { includeHiddenElements: true })).toBeNull();
  expect(screen.getByLabelText(/^Minute/)).toHaveDisplayValue("7");
});

test("a line that is removed under its sheet comes back without the sheet", async () => {
  const match = today();
  const tap = { matchId: match.id, phone: "other", at: match.startsAt };
  const goal = aRecord("moment", { ...tap, type: "goal", side: "against" });
  const { client } = await openLive(
    match,
    [aRecord("moment", { ...tap, type: "start", period: 1 }), goal],
    aTeam(),
  );
  await press(/Goal for Red FC/);
  await screen.findByLabelText(/^Minute/);
  const { editor } = client.account.state.getState().selected;
  await act(() => editor.remove("moment", goal));
  await passes(1);
  await act(() => editor.discard(client.account.unsentWrites()));
  await sees("Goal for Red FC");
  expect(screen.queryByLabelText(/^Minute/)).toBeNull();
});
