import { Client } from "pg";

/** With TEST_DATABASE_URL set, the whole suite runs on PostgreSQL. */
export const postgresUrl = process.env.TEST_DATABASE_URL || undefined;

export async function onPostgres(url, text) {
  const client = new Client(url);
  await client.connect();
  return client.query(text).finally(() => client.end());
}

/** An empty PostgreSQL database, or none where the suite runs on SQLite. */
export async function freshDatabase() {
  if (!postgresUrl) return { databaseUrl: undefined, drop: async () => {} };
  const name = `test_${crypto.randomUUID().replaceAll("-", "")}`;
  await onPostgres(postgresUrl, `create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return { databaseUrl: url.href, drop: () => onPostgres(postgresUrl, `drop database ${name} with (force)`) };
}
