import { fireEvent, screen } from "@testing-library/react-native";
import { matchSchema } from "@ysr/rules";
import { matchResolver } from "@/features/match-form/reading";
import { followingValues, valuesOf } from "@/features/match-form/values";
import { aRecord, openApp, press } from "./support/app";

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const edit = (match, options = {}) => openApp(`/match/${match.id}/edit`, { records: [match], ...options });

async function saved(app) {
  await press("Save");
  await screen.findByRole("button", { name: "Edit match" });
  return app.queued().map((write) => write.changes);
}

const final = {
  competition: "City Cup",
  round: "Final",
  placing: "Runners-up",
  homeOrAway: "away",
  format: "quarters",
  etMinutes: 5,
};

test.each([final, { hasTime: false }, { status: "postponed" }, { status: "walkoverLoss" }])(
  "a form that is opened on %j and saved changes nothing",
  (fields) => {
    const match = aRecord("match", fields);
    const { values } = matchResolver("Asia/Tokyo", match)(valuesOf(match, "Asia/Tokyo"));
    expect(values).toEqual(matchSchema.parse(match));
  },
);

test("the next game keeps the competition, and not what belongs to one match", () => {
  expect(followingValues(aRecord("match", final), "UTC")).toMatchObject({
    competition: "City Cup",
    round: "",
    placing: "",
    homeOrAway: null,
    time: "11:30",
  });
});

test("a kick-off that is not known is never shown as a time, nor passed on as one", () => {
  const match = aRecord("match", { hasTime: false });
  const values = valuesOf(match, "UTC");
  expect(followingValues(match, "UTC")).toMatchObject({ day: "2026-05-10", time: "", hasTime: false });
  const resolve = matchResolver("UTC", match);
  expect(resolve({ ...values, hasTime: true }).errors).toMatchObject({ time: { message: "required" } });
  expect(resolve({ ...values, day: "" }).errors).toMatchObject({ day: { message: "dateInvalid" } });
  expect(resolve({ ...values, day: "2026-06-01" }).values.startsAt).toBe("2026-06-01T12:00:00.000Z");
});

test("competitions are suggested in their most used spelling, once they are asked for", async () => {
  const records = ["City Cup", "city cup", "City Cup", "Spring League"].map((competition) =>
    aRecord("match", { competition }),
  );
  const app = await openApp("/match/new", { records });
  await press("Red FC", "checkbox");
  expect(screen.queryByLabelText("Competition")).toBeNull();
  await press("Add a cup or league");
  await type("Competition", "ｃｉｔ");
  expect(screen.queryByRole("checkbox", { name: "Spring League" })).toBeNull();
  await press("City Cup", "checkbox");
  expect(await saved(app)).toMatchObject([{ competition: "City Cup", round: null }]);
});

test("a walkover in place of a saved score asks first", async () => {
  const app = await edit(aRecord("match", { goalsFor: 3, goalsAgainst: 1 }));
  await press("Clear score");
  await press("Not played");
  await press("Walkover win", "radio");
  await press("Save");
  await sees("• The result: Won 3–1");
  expect(app.queued()).toEqual([]);
});

test("a practice without a result can be called off, and is offered no walkover", async () => {
  const app = await edit(aRecord("match", { type: "practice", recordResult: false }));
  await press("Not played");
  expect(screen.queryByRole("radio", { name: "Walkover win" })).toBeNull();
  await press("Cancelled", "radio");
  expect(await saved(app)).toMatchObject([{ status: "cancelled", recordResult: false }]);
});

test("two matches whose kick-offs are not known are no twins", async () => {
  const [match, other] = [aRecord("match", { hasTime: false }), aRecord("match", { hasTime: false })];
  await edit(match, { records: [match, other] });
  await screen.findByLabelText("Opponent");
  expect(screen.queryByText(/already has this kick-off time/)).toBeNull();
});

test("a draft from 0.1.0 shows its score and time in a match that was called off since", async () => {
  const match = aRecord("match", { status: "cancelled", hasTime: false, competition: "City Cup" });
  const draft = { recordResult: true, goalsFor: "2", goalsAgainst: "1", day: "2026-05-10", time: "14:00" };
  const app = await edit(match, { drafts: { [`match/${match.id}`]: draft } });
  expect(await screen.findByLabelText("Our goals")).toHaveDisplayValue("2");
  const [changes] = await saved(app);
  expect(changes).toMatchObject({ status: null, goalsFor: 2, hasTime: true });
  expect(changes).not.toHaveProperty("competition");
});
