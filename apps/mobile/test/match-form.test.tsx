import { fireEvent, screen } from "@testing-library/react-native";
import { matchResolver } from "@/features/match-form/reading";
import { followingValues, valuesOf } from "@/features/match-form/values";
import { aRecord, aTeam, openApp, press } from "./support/app";

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

test("scores start empty, and the first plus gives 1–0", async () => {
  const app = await openApp("/match/new", { records: [aRecord("match", { type: "subOfficial" })] });
  await press("Red FC", "checkbox");
  expect(screen.getByLabelText("Our goals")).toHaveDisplayValue("");
  await press("Increase Our goals");
  await sees("Won 1–0");
  expect(screen.queryByRole("switch", { name: "Penalty shoot-out" })).toBeNull();
  await press("Save");
  await screen.findByRole("button", { name: "Edit match" });
  expect(app.queued()).toMatchObject([
    { changes: { type: "subOfficial", opponent: "Red FC", goalsFor: 1, goalsAgainst: 0 } },
  ]);
});

test("bad input is named beside its field, saves nothing, and clears once fixed", async () => {
  const app = await openApp("/match/new");
  await type("Our goals", "2");
  await press("Save");
  await sees("Fill this in");
  await type("Opponent", "Kita");
  await press("Save");
  await sees("Enter both scores");
  expect(app.queued()).toEqual([]);
  await press("Clear score");
  await sees("No result");
  expect(screen.queryByText("Enter both scores")).toBeNull();
});

test("an edit sends only what changed, and keeps the kick-off's seconds", async () => {
  const match = aRecord("match", { startsAt: "2026-05-10T10:00:30.000Z", memo: "Windy" });
  const app = await openApp(`/match/${match.id}/edit`, { records: [match] });
  await type("Opponent", " Kita ");
  await press("Save");
  await screen.findByRole("button", { name: "Edit match" });
  expect(app.queued().map((write) => write.changes)).toEqual([{ opponent: "Kita" }]);
});

test("the draft of an edit keeps a whole score, and none of the fields that were left alone", async () => {
  const match = aRecord("match", { goalsFor: 2, goalsAgainst: 1 });
  const { client } = await openApp(`/match/${match.id}/edit`, { records: [match] });
  await press("Increase Our goals");
  const draft = client.account.state.getState().selected.drafts.get(`match/${match.id}`);
  expect(draft).toMatchObject({ goalsFor: "3", goalsAgainst: "1", hasPk: false });
  expect(draft).not.toHaveProperty("opponent");
});

test("turning the result off asks first, and leaving practice turns it back on", async () => {
  const match = aRecord("match", { type: "practice", goalsFor: 3, goalsAgainst: 1 });
  const app = await openApp(`/match/${match.id}/edit`, { records: [match] });
  await press("Record result", "switch");
  await press("Save");
  await sees("• The result: Won 3–1");
  await press("Keep editing");
  expect(app.queued()).toEqual([]);
  await press("Official", "radio");
  expect(await screen.findByLabelText("Our goals")).toHaveDisplayValue("3");
});

test("extra time after an unlevel score gets a hint, and a shoot-out needs a winner", async () => {
  const match = aRecord("match", { goalsFor: 1, goalsAgainst: 0 });
  await openApp(`/match/${match.id}/edit`, { records: [match] });
  await press("Extra time", "switch");
  await sees(/regulation score is not level/);
  await press("Increase Their goals in extra time");
  await sees("Total with extra time: 1–1");
  await press("Penalty shoot-out", "switch");
  await press("Decrease Our penalties");
  await press("Save");
  await sees("A shoot-out needs a winner");
});

test("the same opponent warns only at the same kick-off time", async () => {
  const match = aRecord("match", { opponent: "Kita" });
  const later = aRecord("match", { opponent: "Nishi", startsAt: "2026-05-10T11:00:00.000Z" });
  await openApp(`/match/${match.id}/edit`, { records: [match, later, aRecord("match")] });
  await type("Opponent", "Nishi");
  expect(screen.queryByText(/already has this kick-off time/)).toBeNull();
  await type("Opponent", "ｒｅｄ  fc");
  await sees(/Red FC already has this kick-off time/);
});

test("minutes that are read-only on the free plan are never cut", async () => {
  const [match, player] = [aRecord("match"), aRecord("player")];
  const periods = [{ start: "sub", onMin: 18 }, { start: "none" }];
  const stat = aRecord("stat", {
    id: `${match.id}:${player.id}`,
    matchId: match.id,
    playerId: player.id,
    periods,
  });
  const app = await openApp(`/match/${match.id}/edit`, { records: [match, player, stat] });
  await type("Minutes per period", "15");
  await press("Save");
  await sees(/read-only without the family plan/);
  expect(app.queued()).toEqual([]);
});

test("the kick-off is entered in the team's zone, which the form names", async () => {
  const team = aTeam("free", { timeZone: "Pacific/Chatham" });
  await openApp("/match/new", { team });
  await sees("Times are in Pacific/Chatham");
  const values = valuesOf(aRecord("match"), "UTC");
  expect(matchResolver("Asia/Tokyo")(values).values.startsAt).toBe("2026-05-10T01:00:00.000Z");
});

test.each([
  [{ day: "" }, { day: { message: "dateInvalid" } }],
  [{ day: "0026-05-10" }, { day: { message: "yearRange" } }],
  [{ day: "9999-12-31" }, { day: { message: "yearRange" } }],
  [{ time: "" }, { time: { message: "required" } }],
])("the kick-off %j is refused at its own field", (typed, errors) => {
  const values = { ...valuesOf(aRecord("match"), "UTC"), ...typed };
  expect(matchResolver("Asia/Tokyo")(values).errors).toMatchObject(errors);
});

test("another match late at night starts after midnight", () => {
  const late = aRecord("match", { startsAt: "2026-05-10T23:30:00.000Z" });
  expect(followingValues(late, "UTC")).toMatchObject({ day: "2026-05-11", time: "00:20", opponent: "" });
});
