import { StoreBilling } from "@/features/plan/store-billing";

function setUp({ held = [], state = "purchased", serverIsUp = true } = {}) {
  const steps = [];
  const native = {
    store: "apple",
    getProducts: async () => [
      { id: "family.yearly", price: "¥3,000", hasTrial: true },
      { id: "family.monthly", price: "¥300", hasTrial: false },
    ],
    async purchase(id, teamId) {
      steps.push(`buy ${id}`);
      if (state === "failed") throw new Error("Card declined");
      if (state === "purchased" || state === "unanswered")
        held.push({ id: "1", receipt: "signed", teamId: teamId.toUpperCase() });
      if (state === "unanswered") throw new Error("The connection was lost");
      return { state };
    },
    getPurchases: async () => held,
    finish: async (id) => void steps.push(`finish ${id}`),
  };
  async function api(method, path, body) {
    if (!serverIsUp) throw new Error("No signal");
    if (method === "POST") steps.push(`${path} ${body.receipt}`);
    return { entitlement: { plan: "family" } };
  }
  return { steps, billing: new StoreBilling(native, api, "blue") };
}

test("products carry the store's prices, and the trial", async () => {
  expect(await setUp().billing.getProducts()).toEqual([
    { id: "monthly", price: "¥300", trialDays: 0 },
    { id: "yearly", price: "¥3,000", trialDays: 7 },
  ]);
});

test.each(["purchased", "unanswered"])(
  "a charge (%s) is finished only after the server has taken it",
  async (state) => {
    const { billing, steps } = setUp({ state });
    await billing.purchase("yearly");
    expect(steps).toEqual(["buy family.yearly", "/teams/blue/billing/apple signed", "finish 1"]);
  },
);

test("a purchase that could not be reported is restored, and never bought twice", async () => {
  const held = [];
  const cutOff = setUp({ held, serverIsUp: false });
  await expect(cutOff.billing.purchase("yearly")).rejects.toThrow("No signal");
  expect(cutOff.steps).toEqual(["buy family.yearly"]);
  for (const again of [(billing) => billing.restore(), (billing) => billing.purchase("monthly")]) {
    const { billing, steps } = setUp({ held });
    await again(billing);
    expect(steps).toEqual(["/teams/blue/billing/apple signed", "finish 1"]);
  }
});

test.each(["pending", "cancelled", "failed"])("a %s purchase says so and reports nothing", async (state) => {
  const { billing, steps } = setUp({ state });
  await expect(billing.purchase("monthly")).rejects.toMatchObject({ reason: state });
  expect(steps).toEqual(["buy family.monthly"]);
});

test("an owner who already pays for another team is told before any charge", async () => {
  const { billing, steps } = setUp({ held: [{ id: "9", receipt: "theirs", teamId: "red" }] });
  await expect(billing.purchase("monthly")).rejects.toMatchObject({ reason: "otherTeam" });
  expect(steps).toEqual([]);
});
