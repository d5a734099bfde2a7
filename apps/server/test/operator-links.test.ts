import { expect, test } from "bun:test";
import { readSettings } from "../src/settings";
import { clientOf } from "./support/client";
import { serverForFile } from "./support/server";

const { links } = readSettings({
  PRIVACY_URL: " https://club.example/privacy ",
  SUPPORT_CONTACT: "help@club.example",
});
const server = serverForFile({ links });

test("anyone can read the links that the operator has set", async () => {
  expect((await clientOf(server).get("/health")).links).toEqual({
    privacy: "https://club.example/privacy",
    support: "mailto:help@club.example",
  });
});

test.each(["PRIVACY_URL", "TERMS_URL", "SUPPORT_CONTACT"])(
  "%s must be an address that is safe to open",
  (name) => {
    expect(() => readSettings({ [name]: "javascript:alert(1)" })).toThrow(name);
  },
);
