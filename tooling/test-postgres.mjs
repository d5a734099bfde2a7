// Runs the server's tests on a throw-away PostgreSQL that listens on loopback only.
import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { aptInstall, canAptInstall } from "./debian.mjs";
import { root, run } from "./run.mjs";

const debianFolder = "/usr/lib/postgresql";
const isRoot = process.getuid?.() === 0;

function findPrograms() {
  const versions = existsSync(debianFolder) ? readdirSync(debianFolder).sort((a, b) => b - a) : [];
  const folders = versions.map((version) => join(debianFolder, version, "bin"));
  return folders.find((folder) => existsSync(join(folder, "initdb")));
}

async function installPrograms() {
  if (!canAptInstall())
    throw new Error("Install Debian's postgresql package, or set TEST_DATABASE_URL to a server of your own.");
  await aptInstall("postgresql");
  return findPrograms();
}

async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

/** Answers its address. It is stopped and deleted when this script ends. */
async function startPostgres() {
  const programs = findPrograms() ?? (await installPrograms());
  const folder = mkdtempSync(join(tmpdir(), "ysr-postgres-"));
  const [password, port] = [randomBytes(16).toString("hex"), await freePort()];
  writeFileSync(join(folder, "password"), password);

  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync("id", [flag, "postgres"]));
  const user = isRoot ? { uid: idOf("-u"), gid: idOf("-g") } : {};
  for (const path of isRoot ? [folder, join(folder, "password")] : []) chownSync(path, user.uid, user.gid);
  const call = (program, ...args) =>
    execFileSync(join(programs, program), ["-D", "data", ...args], { ...user, cwd: folder });

  call(
    "initdb",
    "-U",
    "postgres",
    "-A",
    "scram-sha-256",
    "--pwfile=password",
    "-E",
    "UTF8",
    "--no-locale",
    "--no-sync",
  );
  call("pg_ctl", "start", "-w", "-l", "log", "-o", `-h 127.0.0.1 -p ${port} -k '' -F`);
  process.on("exit", () => {
    call("pg_ctl", "stop", "-m", "immediate");
    rmSync(folder, { recursive: true });
  });
  return `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
}

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || (await startPostgres());
await run("bun", ["test", ...process.argv.slice(2)], {
  cwd: join(root, "apps/server"),
  env: { TEST_DATABASE_URL },
});
