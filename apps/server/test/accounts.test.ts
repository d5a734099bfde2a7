import { describe, expect, test } from "bun:test";
import { socketCloseCodes } from "@ysr/rules";
import { createResetLink } from "../src";
import {
  clientOf,
  countOf,
  keyed,
  newTeam,
  readySocket,
  signInAgain,
  signUp,
  times,
  uuid,
} from "./support/client";
import { days, installation, serverForFile } from "./support/server";

const server = serverForFile();
const guest = clientOf(server);
const statusOf = async (api) => (await api.send("GET", "/account")).status;
const registration = () => ({ email: `${uuid()}@example.test`, password: uuid(), displayName: "Coach" });

describe("signing in", () => {
  test("email ignores case and spaces, and a wrong password has its own code", async () => {
    const { login, id } = await signUp(server);
    const { user } = await guest.ok("POST", "/auth/login", {
      ...login,
      email: ` ${login.email.toUpperCase()} `,
    });
    expect(user).toEqual({ id, email: login.email, displayName: "Coach", hasPassword: true });
    for (const wrong of [{ password: "x" }, { email: "nobody@example.test" }]) {
      expect(await guest.send("POST", "/auth/login", { ...login, ...wrong })).toMatchObject({
        status: 401,
        error: { code: "wrong_credentials" },
      });
    }
  });

  test("an email registers once, also concurrently, and a repeat needs the password", async () => {
    const body = registration();
    const answers = await times(3, () => guest.send("POST", "/auth/register", body));
    expect([countOf(answers, 201), countOf(answers, 409)]).toEqual([1, 2]);

    const [second, key] = [registration(), keyed()];
    const { user } = await guest.ok("POST", "/auth/register", second, key);
    expect((await guest.ok("POST", "/auth/register", second, key)).user).toEqual(user);
    expect((await guest.send("POST", "/auth/register", { ...second, password: uuid() }, key)).status).toBe(
      401,
    );
  });

  test("a sign-up that was cut off does not hold its email", async () => {
    const body = registration();
    const at = "2020-01-01T00:00:00.000Z";
    const user = {
      id: uuid(),
      name: "Half",
      email: body.email,
      emailVerified: 0,
      createdAt: at,
      updatedAt: at,
    };
    await server.parts.db.insertInto("users").values(user).execute();
    expect((await guest.send("POST", "/auth/register", body)).status).toBe(201);
  });

  test("what the database holds signs nobody in", async () => {
    const { id, login } = await signUp(server);
    const rowOf = (table) =>
      server.parts.db.selectFrom(table).selectAll().where("userId", "=", id).executeTakeFirst();
    expect(await statusOf(clientOf(server, (await rowOf("sessions")).token))).toBe(401);
    expect((await rowOf("accounts")).password).not.toContain(login.password);
  });

  test("a session lasts 90 days from its last use", async () => {
    const active = await signUp(server);
    const idle = await signInAgain(server, active);
    server.skipMs += days(89);
    expect(await statusOf(active)).toBe(200);
    server.skipMs += days(2);
    expect([await statusOf(active), await statusOf(idle)]).toEqual([200, 401]);
  });
});

describe("the account", () => {
  test("a new display name reaches the team's feed", async () => {
    const team = await newTeam(server);
    await team.api.ok("PATCH", "/account", { displayName: "Mika" });
    expect((await team.changes(1)).changes).toMatchObject([
      { record: { members: [{ displayName: "Mika" }] } },
    ]);
  });

  test("changing the password ends the other sessions and their sockets", async () => {
    const { api, id } = await newTeam(server);
    const other = await signInAgain(server, api);
    const socket = await readySocket(server, id, other.token);
    const [change, key] = [{ currentPassword: api.login.password, newPassword: uuid() }, keyed()];
    expect(
      (await api.send("POST", "/account/password", { ...change, currentPassword: "x" })).error.code,
    ).toBe("wrong_password");
    await api.ok("POST", "/account/password", change, key);
    await api.ok("POST", "/account/password", change, key);
    expect([await statusOf(api), await statusOf(other), await socket.closed]).toEqual([
      200,
      401,
      socketCloseCodes.signedOut,
    ]);
    expect((await guest.send("POST", "/auth/login", api.login)).status).toBe(401);
    await guest.ok("POST", "/auth/login", { ...api.login, password: change.newPassword });
  });

  test("only the newest reset link works, once, and it ends every session", async () => {
    const user = await signUp(server);
    const newLink = () => createResetLink(server.parts, user.login.email.toUpperCase());
    const reset = (link) =>
      guest.send("POST", "/auth/reset-password", {
        token: link.replace("/reset-password?token=", ""),
        newPassword: "a new password",
      });
    const [older, newer] = [await newLink(), await newLink()];
    expect((await reset(older)).error.code).toBe("reset_link_invalid");
    expect((await reset("\0")).error.code).toBe("reset_link_invalid");
    expect(countOf(await times(3, () => reset(newer)), 204)).toBe(1);
    expect(await statusOf(user)).toBe(401);
    await guest.ok("POST", "/auth/login", { ...user.login, password: "a new password" });
    expect(await createResetLink(server.parts, "nobody@example.test")).toBeUndefined();
  });

  test("deleting it hands over or deletes each owned team, all or nothing", async () => {
    const kept = await newTeam(server);
    const { api } = kept;
    const dropped = await newTeam(server, { owner: api });
    const heir = await kept.invite();
    await heir.ok("POST", "/teams/join", { code: dropped.shareCode });
    await kept.add("matches");
    const remove = (choice) =>
      api.send("DELETE", "/account", { teams: { [dropped.id]: { delete: true }, [kept.id]: choice } });

    for (const choice of [
      undefined,
      { handOverTo: api.id },
      { handOverTo: uuid() },
      { handOverTo: heir.id, delete: true },
    ]) {
      expect((await remove(choice)).status).toBe(400);
    }
    expect(await heir.get("/teams")).toHaveLength(2);
    expect((await remove({ handOverTo: heir.id })).status).toBe(204);
    expect(await statusOf(api)).toBe(401);
    expect(await heir.get("/teams")).toMatchObject([
      { id: kept.id, members: [{ userId: heir.id, role: "owner" }] },
    ]);
    expect(await heir.get(`${kept.at}/matches`)).toMatchObject([{ createdBy: null, updatedBy: null }]);
  });
});

describe("rate limits", () => {
  test("the 11th failed sign-in is refused, then the right password too, but not another account", async () => {
    const [{ login }, neighbour] = await times(2, () => signUp(server));
    const wrong = await times(12, (index) =>
      guest.send(
        "POST",
        "/auth/login",
        { ...login, password: "x" },
        { "x-forwarded-for": `10.0.0.${index}` },
      ),
    );
    expect([countOf(wrong, 401), countOf(wrong, 429)]).toEqual([10, 2]);
    const right = await guest.send("POST", "/auth/login", login);
    expect(right.error.message).toContain("10 wrong passwords in 15 minutes");
    expect(Number(right.headers.get("retry-after"))).toBeWithin(1, 901);
    expect(await statusOf(await signInAgain(server, neighbour))).toBe(200);
  });

  test("wrong codes count by account and by address, and right ones not at all", async () => {
    await using site = await installation();
    const strict = await site.start({ wrongCodesPerAccount: 2, wrongCodesPerAddress: 4 });
    const team = await newTeam(strict);
    const join = async (api, code) => (await api.send("POST", "/teams/join", { code })).status;
    const { shareCode: spent } = team;
    const { shareCode } = await team.api.ok("POST", `${team.at}/regenerate-code`);
    const club = await times(6, () => signUp(strict));
    expect(new Set(await Promise.all(club.map((api) => join(api, shareCode))))).toEqual(new Set([200]));

    const [first, second, third] = club;
    expect([await join(first, spent), await join(first, spent), await join(first, shareCode)]).toEqual([
      404, 404, 429,
    ]);
    expect([await join(second, spent), await join(second, spent), await join(third, spent)]).toEqual([
      404, 404, 429,
    ]);
  });

  test("behind a proxy, the address is the last one in the named header", async () => {
    await using site = await installation();
    const api = clientOf(await site.start({ registrations: 1, clientAddressHeader: "X-Forwarded-For" }));
    const from = async (chain) =>
      (await api.send("POST", "/auth/register", registration(), { "x-forwarded-for": chain })).status;
    expect([await from("10.0.0.1"), await from("10.0.0.9, 10.0.0.1"), await from("10.0.0.2")]).toEqual([
      201, 429, 201,
    ]);
  });
});
