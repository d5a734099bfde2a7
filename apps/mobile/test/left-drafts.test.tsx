import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { aRecord, aTeam, openApp, press } from "./support/app";

const match = aRecord("match");

test("a draft that does not name its deleted match shows its text, and can be discarded", async () => {
  const drafts = { [`memo/${match.id}`]: { memo: "Windy", typedOver: { memo: "" } } };
  const { client } = await openApp("/", { drafts });
  expect(await screen.findByText("Windy")).toBeOnTheScreen();
  await press("Discard");
  await screen.findByText("Discard your changes?");
  // A question is drawn before the screen that it covers.
  await userEvent.press(screen.getAllByRole("button", { name: "Discard" })[0]);
  await waitFor(() => expect(screen.queryByText("Windy")).toBeNull());
  expect(await client.account.hasDrafts()).toBe(false);
});

test("refused entries for a deleted player can be given to another", async () => {
  const [aoi, deleted] = [aRecord("player"), aRecord("player")];
  const team = aTeam("family");
  const app = await openApp("/sync", { team, records: [match, aoi] });
  const { editor, queue } = app.client.account.state.getState().selected;
  const periods = [{ start: "starter" }, { start: "none" }];
  await act(() =>
    editor.save({ kind: "stat", to: { matchId: match.id, playerId: deleted.id, goals: 2, periods } }),
  );
  const [write] = queue.writes;
  const why = { code: "invalid", message: "", problems: { playerId: "playerUnknown" }, limit: null };
  await act(() => queue.change({ remove: [write], add: [{ ...write, refusal: why }] }));

  await press("Fix");
  await press(/Give them to/);
  await press("Aoi", "radio");
  await press("Save");
  await waitFor(() =>
    expect(app.queued()).toMatchObject([{ seen: { playerId: aoi.id }, changes: { goals: 2, periods } }]),
  );
});
