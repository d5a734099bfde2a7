import { randomUUID } from "node:crypto";
import { type Kind, kinds, type Plan } from "@ysr/rules";

const at = "2026-04-01T00:00:00.000Z";
const teamId = randomUUID();

export const user = {
  id: randomUUID(),
  email: "parent@example.com",
  displayName: "Parent",
  hasPassword: true,
};

export function aTeam(plan: Plan = "free", fields = {}) {
  const paid = plan === "family";
  return {
    id: teamId,
    name: "Blue U10",
    shareCode: "ABC234",
    shareSecret: "a".repeat(32),
    viewerCode: "XYZ789",
    viewerSecret: "b".repeat(32),
    ownerId: user.id,
    seasonStartMonth: 4,
    timeZone: "UTC",
    createdAt: at,
    updatedAt: at,
    members: [{ userId: user.id, role: "owner", displayName: user.displayName, joinedAt: at }],
    entitlement: {
      teamId,
      plan,
      expiresAt: null,
      inTrial: false,
      renews: paid,
      productId: paid ? "monthly" : null,
      source: paid ? "local" : null,
    },
    ...fields,
  };
}

const defaults = {
  match: {
    type: "official",
    opponent: "Red FC",
    startsAt: "2026-05-10T10:00:00.000Z",
    format: "halves",
    periodMinutes: 20,
  },
  player: { name: "Aoi", position: "FW" },
  venue: { name: "Riverside", address: "1 River Road" },
};

/** A record as the server would hold it, checked by its schema. Fields that only the server sets pass through. */
export function aRecord(kind: Kind, fields = {}) {
  const written = kinds[kind].schema.parse({ ...defaults[kind], ...fields });
  return {
    kind,
    id: randomUUID(),
    teamId,
    createdAt: at,
    updatedAt: at,
    createdBy: user.id,
    updatedBy: user.id,
    ...fields,
    ...written,
  };
}
