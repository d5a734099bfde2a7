import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { aRecord, aTeam, openApp, press, refusal } from "./support/app";

const team = aTeam();
const feed = `GET /teams/${team.id}/changes`;
const records = [aRecord("match")];

async function openThenRestore(url, answerOfFeed, answers = {}) {
  const app = await openApp(url, { records, answers });
  await screen.findByText(url === "/" ? "Red FC" : "Members");
  app.answers[feed] = answerOfFeed;
  await act(() =>
    app.client.account.state
      .getState()
      .selected.sync()
      .catch(() => {}),
  );
  return app;
}

test("a team that the restored server lacks is kept, guarded at sign-out, and put back", async () => {
  const created = jest.fn(() => [201, team]);
  const { queued } = await openThenRestore("/team", refusal(404, "team_lost"), { "POST /teams": created });
  await press("Sign out");
  expect(await screen.findByText("Sign out and lose a team?")).toBeOnTheScreen();
  await press("Cancel");
  await press(/only on this device/);
  await press("Put the team back");
  await waitFor(() => expect(created).toHaveBeenCalledTimes(1));
  expect(JSON.parse(created.mock.calls[0][0].data)).toMatchObject({ id: team.id, name: "Blue U10" });
  expect(queued()).toMatchObject([{ action: "create", recordId: records[0].id }]);
});

test("records that a restore took away do not go unannounced", async () => {
  const changes = [{ type: "team.updated", revision: 1, record: team }];
  await openThenRestore("/", () => [
    200,
    structuredClone({ epoch: "second", revision: 1, latest: 1, changes }),
  ]);
  expect(await screen.findByText("The server was restored from a backup")).toBeOnTheScreen();
  await press("Got it");
  expect(screen.queryByText("The server was restored from a backup")).toBeNull();
});

test("a lost team leaves the device only after a question", async () => {
  const { client, answers } = await openThenRestore("/", refusal(404, "team_lost"));
  answers["GET /teams"] = [200, []];
  await press(/only on this device/);
  await press("Remove from this device");
  expect(await screen.findByText("Remove Blue U10 from this device?")).toBeOnTheScreen();
  expect(client.account.state.getState().selected).not.toBeNull();
  await press("Remove");
  expect(await screen.findByText("Create a team or enter a share code.")).toBeOnTheScreen();
});

test("joining a lost team again with its code ends the warning", async () => {
  const { answers } = await openThenRestore("/", refusal(404, "team_lost"));
  answers["POST /teams/join"] = () => {
    answers[feed] = [200, { epoch: "first", revision: 2, latest: 2, changes: [] }];
    return [200, team];
  };
  await press(/only on this device/);
  await press("Join with code");
  await fireEvent.changeText(await screen.findByLabelText("Share code"), "abc234");
  await press("Join");
  await waitFor(() => expect(screen.queryByText(/only on this device/)).toBeNull());
  expect(screen.queryByRole("button", { name: "Put the team back" })).toBeNull();
});
