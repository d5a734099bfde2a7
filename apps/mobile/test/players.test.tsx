import { screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { statId } from "@ysr/rules";
import * as roster from "@/features/roster/useRoster";
import { aRecord, aTeam, openApp, press } from "./support/app";

const match = aRecord("match", { goalsFor: 2, goalsAgainst: 0 });
const aoi = aRecord("player", { name: "Aoi", number: 7 });
const ben = aRecord("player", { name: "Ben", number: 9 });
const ids = { matchId: match.id, playerId: aoi.id };
const stat = aRecord("stat", { ...ids, id: statId(ids), periods: [{ start: "starter" }, { start: "none" }] });
const records = [match, aoi, ben, stat];

const openEditor = () => openApp(`/match/${match.id}/stats`, { team: aTeam("family"), records });

test("a stepper tap redraws only its row, and only that figure is saved", async () => {
  const { queued } = await openEditor();
  await press(/Aoi.*20 min/);
  const drawn = jest.spyOn(roster, "playerLabel");
  await press("Increase Goals");
  expect(new Set(drawn.mock.calls.map(([player]) => player.name))).toEqual(new Set(["Aoi"]));
  expect(screen.getByText("Goals entered: 1 of 2")).toBeOnTheScreen();

  await press("Save");
  await waitFor(() => expect(queued().map(({ changes }) => changes)).toEqual([{ goals: 1 }]));
});

test("a substitution at an impossible minute is flagged and changes neither row", async () => {
  await openEditor();
  await press("Add a substitution");
  for (const [side, name] of [
    ["Going off", "7 Aoi"],
    ["Coming on", "9 Ben"],
  ]) {
    await userEvent.press(within(screen.getByLabelText(side)).getByRole("checkbox", { name }));
  }
  await userEvent.type(screen.getByLabelText("Minute"), "21");
  await press("Substitute");
  expect(screen.getByText("Enter a minute within the period")).toBeOnTheScreen();
  await press("Close");
  expect(screen.getByRole("button", { name: /Aoi.*20 min/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Ben.*Did not play/ })).toBeOnTheScreen();
});

test("the editor says so when it opens with an unsaved draft, and only then", async () => {
  await openEditor();
  await screen.findByText("Goals entered: 0 of 2");
  expect(screen.queryByText("Your unsaved entries are back.")).toBeNull();
  await screen.unmount();

  const drafts = { [`stats/${match.id}`]: { [ben.id]: { changes: { goals: 2 } } } };
  await openApp(`/match/${match.id}/stats`, { team: aTeam("family"), records, drafts });
  expect(await screen.findByText("Your unsaved entries are back.")).toBeOnTheScreen();
  expect(screen.getByText("Goals entered: 2 of 2")).toBeOnTheScreen();
});

test("after a downgrade a match's player stats show, and cannot be edited", async () => {
  await openApp(`/match/${match.id}`, { records });
  expect(within(await screen.findByLabelText("Player stats")).getByText("7 Aoi")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit stats" })).toBeNull();
});
