import { screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { nativeStore } from "@/platform/store-billing";
import { aTeam, openApp, press } from "./support/app";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));
jest.mock("@/platform/store-billing", () => ({ nativeStore: jest.fn() }));

beforeEach(() => jest.mocked(nativeStore).mockReturnValue(null));

function paidThrough(source, renews = true) {
  const team = aTeam("family");
  return { ...team, entitlement: { ...team.entitlement, source, renews } };
}

test("opening a team reports the store's purchases, without asking the user to sign in to it", async () => {
  const team = aTeam();
  const getPurchases = jest.fn(async () => [{ id: "7", receipt: "paid late", teamId: team.id }]);
  const finish = jest.fn();
  const take = jest.fn(() => [200, team.entitlement]);
  jest.mocked(nativeStore).mockReturnValue({ store: "google", getPurchases, finish });
  await openApp("/", { answers: { [`POST /teams/${team.id}/billing/google`]: take } });
  await waitFor(() => expect(finish).toHaveBeenCalledWith("7"));
  expect(JSON.parse(take.mock.calls[0][0].data)).toEqual({ receipt: "paid late" });
  expect(getPurchases.mock.calls).toEqual([[false]]);
});

test.each([
  [
    "/team",
    "Delete team",
    "apple",
    "App Store subscriptions",
    "https://apps.apple.com/account/subscriptions",
  ],
  [
    "/account",
    "Delete account",
    "google",
    "Google Play subscriptions",
    "https://play.google.com/store/account/subscriptions",
  ],
])(
  "on %s, %s says that the subscription goes on, and links to the store",
  async (path, action, store, link, url) => {
    await openApp(path, { team: paidThrough(store) });
    await press(action);
    expect(await screen.findByText(/does not cancel the family plan of Blue U10/)).toBeOnTheScreen();
    await press(link, "link");
    expect(openURL).toHaveBeenLastCalledWith(url);
  },
);

test.each([
  ["cancelled", paidThrough("apple", false)],
  ["test", paidThrough("local")],
])("a %s subscription gets no such warning", async (_, team) => {
  await openApp("/team", { team });
  await press("Delete team");
  await screen.findByRole("button", { name: "Cancel" });
  expect(screen.queryByText(/does not cancel/)).toBeNull();
});

test.each(["/sign-in", "/account", "/paywall"])(
  "%s links to the pages that the operator has set",
  async (path) => {
    const links = { privacy: "https://club.example/privacy", support: "mailto:help@club.example" };
    const answers = { "GET /health": [200, { billing: "stores", stores: [], links }] };
    await openApp(path, { signedIn: path !== "/sign-in", answers });
    await press("Privacy policy", "link");
    expect(openURL).toHaveBeenLastCalledWith(links.privacy);
    expect(screen.queryByRole("link", { name: "Terms of use" })).toBeNull();

    jest.mocked(openURL).mockRejectedValueOnce(new Error("No mail app"));
    await press("Get help", "link");
    expect(await screen.findByText("This device could not open help@club.example")).toBeOnTheScreen();
  },
);
