import { screen } from "@testing-library/react-native";
import { aTeam, openApp, press, user } from "./support/app";

test("a link names the team, keeps its button with no signal, and joins once there is one", async () => {
  const team = aTeam();
  const preview = [200, { teamName: team.name, role: "member" }];
  const app = await openApp(`/join#${team.shareSecret}`, {
    answers: { "POST /invitations/preview": preview },
  });
  expect(await screen.findByText("Join Blue U10")).toBeOnTheScreen();
  await press("Join");
  expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();

  const join = jest.fn(() => [200, team]);
  app.answers["POST /teams/join"] = join;
  await press("Join");
  expect(await screen.findByText("No matches yet")).toBeOnTheScreen();
  expect(JSON.parse(join.mock.calls[0][0].data)).toEqual({ code: team.shareSecret });
});

test("a viewer can show only the QR code that lets others watch", async () => {
  const members = [{ userId: user.id, role: "viewer", displayName: "Parent", joinedAt: aTeam().createdAt }];
  const team = aTeam("free", { ownerId: "someone", shareCode: null, shareSecret: null, members });
  await openApp("/team", { team });
  await press("QR code");
  expect(await screen.findByText(`http://127.0.0.1/join#${team.viewerSecret}`)).toBeOnTheScreen();
  expect(screen.queryByText("Can edit")).toBeNull();
});
