import { screen } from "@testing-library/react-native";
import { signInAsync } from "expo-apple-authentication";
import { Platform } from "react-native";
import { openApp, press, refusal, user } from "./support/app";

// The button and the sheet are Apple's own views.
jest.mock("expo-apple-authentication", () => {
  const { Button } = require("react-native");
  return {
    ...jest.requireActual("expo-apple-authentication"),
    AppleAuthenticationButton: ({ onPress }) => <Button title="Sign in with Apple" onPress={onPress} />,
    formatFullName: ({ givenName }) => givenName ?? "",
    signInAsync: jest.fn(),
  };
});

const openSignIn = (answer) =>
  openApp("/", {
    signedIn: false,
    answers: { "POST /auth/apple/nonce": [200, { nonce: "once" }], "POST /auth/apple": answer },
  });

test("only iOS offers Apple's sign-in", async () => {
  await openSignIn();
  await screen.findByLabelText("Email");
  expect(screen.queryAllByRole("button", { name: "Sign in with Apple" })).toHaveLength(
    Platform.OS === "ios" ? 1 : 0,
  );
});

if (Platform.OS === "ios") {
  test("a cancel is silent, a refusal can be retried, and the name survives it", async () => {
    signInAsync
      .mockRejectedValueOnce(Object.assign(new Error("Cancelled"), { code: "ERR_REQUEST_CANCELED" }))
      .mockResolvedValueOnce({ identityToken: "first", fullName: { givenName: "Haru" } })
      .mockResolvedValueOnce({
        identityToken: "second",
        authorizationCode: "code",
        fullName: { givenName: null },
      });
    const server = jest
      .fn()
      .mockReturnValueOnce(refusal(401, "apple_token_invalid"))
      .mockReturnValueOnce([200, { token: "token", user }]);
    await openSignIn(server);

    await press("Sign in with Apple");
    await screen.findByRole("button", { name: "Sign in with Apple" });
    expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: "once" }));
    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();

    await press("Sign in with Apple");
    expect(await screen.findByText("Signing in with Apple did not work. Try again.")).toBeOnTheScreen();
    await press("Retry");
    expect(await screen.findByRole("button", { name: /Blue U10/ })).toBeOnTheScreen();
    expect(JSON.parse(server.mock.calls[1][0].data)).toEqual({
      identityToken: "second",
      authorizationCode: "code",
      displayName: "Haru",
    });
  });
}
