import { afterAll, describe, expect, test } from "bun:test";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { planAt } from "@ysr/rules";
import { recheckGooglePurchases } from "../src/services/billing/google";
import { clientOf, newTeam, uuid } from "./support/client";
import { days, serverForFile } from "./support/server";
import { appStoreSigner, fakeGooglePlay, newRoot } from "./support/stores";

const root = await newRoot();
const sign = await appStoreSigner(root);
const play = fakeGooglePlay();
const folder = mkdtempSync(join(tmpdir(), "ysr-stores-"));
const files = { appleRootFile: join(folder, "root.cer"), googleAccountFile: join(folder, "account.json") };
writeFileSync(files.appleRootFile, Buffer.from(root.certificate.rawData));
writeFileSync(files.googleAccountFile, JSON.stringify(play.account));
const server = serverForFile({ billing: "stores", appId: "test.app", googlePlayUrl: play.url, ...files });
afterAll(async () => {
  await play.stop();
  rmSync(folder, { recursive: true });
});

const start = Date.now();
const day = (count) => start + days(count);
const iso = (count) => new Date(day(count)).toISOString();
const entitlement = async (team) => (await team.api.get(team.at)).entitlement;
const report = (team, store, receipt) => team.api.send("POST", `${team.at}/billing/${store}`, { receipt });

describe("the App Store", () => {
  const transactionFor = (team, more = {}) => ({
    originalTransactionId: team.id,
    bundleId: "test.app",
    environment: "Production",
    productId: "family.yearly",
    appAccountToken: team.id.toUpperCase(),
    purchaseDate: day(-9),
    expiresDate: day(7),
    ...more,
  });

  async function notify(signedDate, transaction, renewal = { autoRenewStatus: 1 }, signInner = sign) {
    const data = {
      signedTransactionInfo: await signInner(transaction),
      signedRenewalInfo: await sign(renewal),
    };
    const signedPayload = await sign({ notificationUUID: uuid(), signedDate, data });
    return (await clientOf(server).send("POST", "/billing/apple/notifications", { signedPayload })).status;
  }

  test("a trial, its renewal, grace and a refund, with notifications repeated and out of order", async () => {
    const team = await newTeam(server);
    const trial = transactionFor(team, { offerType: 1, offerDiscountType: "FREE_TRIAL" });
    expect((await report(team, "apple", await sign(trial))).body).toMatchObject({
      plan: "family",
      inTrial: true,
      expiresAt: iso(7),
    });

    const paid = transactionFor(team, { purchaseDate: day(-5), expiresDate: day(-1) });
    await notify(day(-3), paid, { autoRenewStatus: 1, gracePeriodExpiresDate: day(15) });
    await notify(day(-4), paid);
    await notify(day(-2), { ...trial, revocationDate: day(-2) });
    await report(team, "apple", await sign(paid));
    expect(await entitlement(team)).toMatchObject({ plan: "family", inTrial: false, expiresAt: iso(15) });

    const renewed = transactionFor(team, { purchaseDate: day(-1), expiresDate: day(364) });
    await notify(day(-1), renewed, { autoRenewStatus: 0 });
    const { latest } = await team.changes();
    expect(await notify(day(-1), renewed, { autoRenewStatus: 0 })).toBe(200);
    expect((await team.changes()).latest).toBe(latest);
    expect(await entitlement(team)).toMatchObject({ renews: false, expiresAt: iso(364) });

    await notify(day(0), { ...renewed, revocationDate: day(0) });
    expect((await report(team, "apple", await sign(renewed))).body.plan).toBe("free");
  });

  test("restoring an expired subscription grants nothing", async () => {
    const team = await newTeam(server);
    expect(
      (await report(team, "apple", await sign(transactionFor(team, { expiresDate: day(-1) })))).body.plan,
    ).toBe("free");
  });

  test("forged and foreign receipts are refused", async () => {
    const team = await newTeam(server);
    const real = transactionFor(team);
    const impostor = await appStoreSigner(await newRoot());
    const [header, , signature] = (await sign(real)).split(".");
    const spoiled = [{ isCa: false }, { leafOid: "1.2.3.4" }, { notAfter: new Date("2021-01-01") }];
    const receipts = [
      "not a receipt",
      await impostor(real),
      [header, (await sign({ ...real, expiresDate: day(999) })).split(".")[1], signature].join("."),
      ...(await Promise.all(spoiled.map(async (flaw) => (await appStoreSigner(root, flaw))(real)))),
      ...(await Promise.all(
        [{ bundleId: "other" }, { environment: "Xcode" }, { productId: "coins" }].map((more) =>
          sign({ ...real, ...more }),
        ),
      )),
    ];
    for (const receipt of receipts)
      expect((await report(team, "apple", receipt)).error?.code).toBe("receipt_invalid");
    expect(await notify(day(0), real, undefined, impostor)).toBe(400);
    expect((await entitlement(team)).plan).toBe("free");
  });

  test("one subscription pays for one team", async () => {
    const [first, second] = [await newTeam(server), await newTeam(server)];
    await report(first, "apple", await sign(transactionFor(first)));
    for (const transaction of [
      transactionFor(first),
      transactionFor(second, { originalTransactionId: first.id }),
    ]) {
      expect((await report(second, "apple", await sign(transaction))).error.code).toBe("purchase_other_team");
    }
    expect((await entitlement(second)).plan).toBe("free");
  });

  test.each(["receipt", "notification"])(
    "a later purchase moves to the team that its %s names",
    async (way) => {
      const [first, second] = [await newTeam(server), await newTeam(server)];
      const old = transactionFor(first);
      await report(first, "apple", await sign(old));
      const { latest } = await first.changes();

      const later = transactionFor(second, {
        originalTransactionId: first.id,
        purchaseDate: day(0),
        expiresDate: day(30),
      });
      if (way === "receipt") expect((await report(second, "apple", await sign(later))).status).toBe(200);
      else expect(await notify(day(0), later)).toBe(200);
      expect((await first.changes(latest)).changes).toMatchObject([
        { record: { entitlement: { plan: "free" } } },
      ]);

      // Late news of the old period is taken, so that Apple stops sending it, and moves nothing back.
      expect(await notify(day(1), old)).toBe(200);
      expect((await report(first, "apple", await sign(old))).error.code).toBe("purchase_other_team");
      expect((await entitlement(first)).plan).toBe("free");
      expect(await entitlement(second)).toMatchObject({ plan: "family", expiresAt: iso(30) });
    },
  );

  test("a sandbox purchase counts for a day however it renews, and leaves real ones alone", async () => {
    const [reviewer, customer] = [await newTeam(server), await newTeam(server)];
    await report(customer, "apple", await sign(transactionFor(customer)));
    const bought = transactionFor(reviewer, {
      environment: "Sandbox",
      originalTransactionId: customer.id,
      originalPurchaseDate: day(-100),
      purchaseDate: day(0),
      expiresDate: day(0.5),
    });
    expect((await report(reviewer, "apple", await sign(bought))).body).toMatchObject({
      plan: "family",
      expiresAt: iso(0.5),
    });
    for (const at of [0.5, 3]) {
      await notify(day(at), {
        ...bought,
        transactionReason: "RENEWAL",
        purchaseDate: day(at),
        expiresDate: day(365),
      });
      expect(await entitlement(reviewer)).toMatchObject({ expiresAt: iso(1), renews: false });
    }
    expect(await entitlement(customer)).toMatchObject({ plan: "family", expiresAt: iso(7) });
  });
});

describe("Google Play", () => {
  function subscribe(team, token, state, expiresIn, { item = {}, ...more } = {}) {
    play.subscriptions.set(token, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
      externalAccountIdentifiers: { obfuscatedExternalAccountId: team.id },
      lineItems: [{ productId: "family.yearly", expiryTime: iso(expiresIn), ...item }],
      ...more,
    });
    return token;
  }

  test.each([
    ["ACTIVE", "family"],
    ["IN_GRACE_PERIOD", "family"],
    ["CANCELED", "family"],
    ["PENDING", "free"],
    ["ON_HOLD", "free"],
    ["PAUSED", "free"],
    ["EXPIRED", "free"],
  ])("%s gives the %s plan, and is acknowledged only then", async (state, plan) => {
    const team = await newTeam(server);
    const token = subscribe(team, uuid(), state, 5);
    expect((await report(team, "google", token)).body.plan).toBe(plan);
    expect(play.subscriptions.get(token).acknowledgementState.endsWith("ACKNOWLEDGED")).toBe(
      plan === "family",
    );
  });

  test("an unknown token and another team's are refused, and a replaced one stops counting", async () => {
    const [team, other] = [await newTeam(server), await newTeam(server)];
    const old = subscribe(team, uuid(), "ACTIVE", 300);
    expect((await report(team, "google", "../made up")).error.code).toBe("receipt_invalid");
    expect((await report(other, "google", old)).error.code).toBe("purchase_other_team");
    await report(team, "google", old);
    const replacement = subscribe(team, uuid(), "ACTIVE", 30, { linkedPurchaseToken: old });
    expect((await report(team, "google", replacement)).body.expiresAt).toBe(iso(30));
  });

  test("a licence tester's purchase counts for a day", async () => {
    const team = await newTeam(server);
    const token = subscribe(team, uuid(), "ACTIVE", 300, { testPurchase: {}, startTime: iso(0) });
    expect((await report(team, "google", token)).body).toMatchObject({ plan: "family", expiresAt: iso(1) });
  });

  test("the server asks again, and so learns of a renewal and of a refund", async () => {
    const team = await newTeam(server);
    const token = subscribe(team, uuid(), "ACTIVE", 7, { item: { offerPhase: { freeTrial: {} } } });
    expect((await report(team, "google", token)).body.inTrial).toBe(true);
    async function later(count) {
      server.skipMs = days(count);
      await recheckGooglePurchases(server.parts);
      return entitlement(team);
    }
    subscribe(team, token, "ACTIVE", 372, { item: { autoRenewingPlan: { autoRenewEnabled: true } } });
    expect(await later(7)).toMatchObject({
      plan: "family",
      inTrial: false,
      renews: true,
      expiresAt: iso(372),
    });
    subscribe(team, token, "EXPIRED", 8);
    expect(planAt(await later(9), day(9))).toBe("free");
  });
});
