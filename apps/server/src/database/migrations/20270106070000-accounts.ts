import type { CreateTableBuilder, Kysely } from "kysely";
import { deletedWith, key, required, unique } from "../columns";

export async function up(db: Kysely<unknown>): Promise<void> {
  const authTable = (name: string): CreateTableBuilder<string, string> =>
    db.schema
      .createTable(name)
      .addColumn("id", "text", key)
      .addColumn("createdAt", "text", required)
      .addColumn("updatedAt", "text", required);

  // These four have the columns that better-auth expects.
  await authTable("users")
    .addColumn("name", "text", required)
    .addColumn("email", "text", (column) => column.unique())
    .addColumn("emailVerified", "integer", required)
    .addColumn("image", "text")
    .execute();
  await authTable("sessions")
    .addColumn("userId", "text", deletedWith("users"))
    .addColumn("token", "text", unique)
    .addColumn("expiresAt", "text", required)
    .addColumn("ipAddress", "text")
    .addColumn("userAgent", "text")
    .execute();
  await authTable("accounts")
    .addColumn("userId", "text", deletedWith("users"))
    .addColumn("providerId", "text", required)
    .addColumn("accountId", "text", required)
    .addColumn("password", "text")
    .addColumn("accessToken", "text")
    .addColumn("refreshToken", "text")
    .addColumn("idToken", "text")
    .addColumn("accessTokenExpiresAt", "text")
    .addColumn("refreshTokenExpiresAt", "text")
    .addColumn("scope", "text")
    .addUniqueConstraint("accountsByProvider", ["providerId", "accountId"])
    .execute();
  await authTable("verifications")
    .addColumn("identifier", "text", required)
    .addColumn("value", "text", required)
    .addColumn("expiresAt", "text", required)
    .execute();
  await db.schema.createIndex("sessionsByUser").on("sessions").column("userId").execute();
  await db.schema.createIndex("accountsByUser").on("accounts").column("userId").execute();
  await db.schema.createIndex("verificationsByIdentifier").on("verifications").column("identifier").execute();

  await db.schema
    .createTable("idempotencyKeys")
    .addColumn("userId", "text", deletedWith("users"))
    .addColumn("key", "text", required)
    .addColumn("recordId", "text", required)
    .addPrimaryKeyConstraint("idempotencyKeysByUser", ["userId", "key"])
    .execute();

  // The shape that rate-limiter-flexible expects. Used on PostgreSQL only.
  await db.schema
    .createTable("rateLimits")
    .addColumn("key", "text", key)
    .addColumn("points", "integer", (column) => column.notNull().defaultTo(0))
    .addColumn("expire", "bigint")
    .execute();
}
