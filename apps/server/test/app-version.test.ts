import { expect, test } from "bun:test";
import { appVersion } from "@ysr/rules";
import manifest from "../../../package.json";
import { signUp } from "./support/client";
import { serverForFile } from "./support/server";

const server = serverForFile({ oldestApp: "0.10.0" });

test("the version that the app sends is the package's", () => {
  expect(appVersion).toBe(manifest.version);
});

test("an app older than the server names is told to update, and can still sign out", async () => {
  const api = await signUp(server);
  const statusOf = async (version, method = "GET", path = "/teams") =>
    (await api.send(method, path, undefined, version ? { "app-version": version } : {})).status;
  expect(await api.get("/app-version")).toEqual({ oldest: "0.10.0" });
  expect(
    await Promise.all(["0.9.9", "0.10.0", "1.0.0", undefined].map((version) => statusOf(version))),
  ).toEqual([426, 200, 200, 200]);
  expect(await statusOf("0.9.9", "POST", "/auth/logout")).toBe(204);
});
