import { fireEvent, screen } from "@testing-library/react-native";
import { aRecord, aTeam, openApp, press, refusal, user } from "./support/app";

async function signIn() {
  await fireEvent.changeText(await screen.findByLabelText("Email"), " Parent@Example.com ");
  await fireEvent.changeText(screen.getByLabelText("Password"), "a long password");
  await press("Sign in");
}

test("signing in leads through Team select to the tabs", async () => {
  const login = jest.fn(() => [200, { token: "token", user }]);
  const app = await openApp("/", { signedIn: false, answers: { "POST /auth/login": login } });
  await signIn();
  await press(/Blue U10/);
  expect(await screen.findByRole("tab", { name: "Matches" })).toBeSelected();
  expect(app.pathname()).toBe("/");
  expect(JSON.parse(login.mock.calls[0][0].data).email).toBe("parent@example.com");
});

test("with no signal, signing in says so and keeps what was typed", async () => {
  await openApp("/", { signedIn: false });
  await signIn();
  expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("a long password");
});

test("a stored session opens its team's records", async () => {
  const match = aRecord("match", { goalsFor: 2, goalsAgainst: 1 });
  const app = await openApp("/", { team: aTeam("family"), records: [match] });
  await press("Team", "tab");
  expect(app.pathname()).toBe("/team");
  expect(app.client.account.state.getState().selected.copy.table("match").view().get(match.id)).toMatchObject(
    { goalsFor: 2 },
  );
});

test("a session that the server has ended returns to Sign-in", async () => {
  await openApp("/teams", { answers: { "GET /teams": refusal(401, "signed_out") } });
  expect(await screen.findByText("Your session has ended. Sign in again.")).toBeOnTheScreen();
});
