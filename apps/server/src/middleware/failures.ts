import type { ErrorHandler } from "hono";
import { Refusal, refusal } from "../errors";
import type { Parts } from "../parts";
import type { AppEnv } from "./context";

/** By the codes of the file system, SQLite and PostgreSQL. */
const diskFull = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/;
const storageDown =
  /^(E(IO|ROFS|ACCES|PERM|NOTDIR|CONNREFUSED|CONNRESET|CONNABORTED|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)|SQLITE_(IOERR|BUSY|READONLY|CANTOPEN).*|(08|40|53|57|58)...|25006)$/;
/** The pg driver gives its own errors no code. */
const connectionLost =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

function explain(error: Error): Refusal {
  const code = String(Reflect.get(error, "code"));
  if (diskFull.test(code)) {
    return refusal(
      507,
      "storage_full",
      "The server's disk is full, so nothing was saved. Tell whoever runs it",
    );
  }
  // A stopped PostgreSQL takes its Unix socket with it.
  const isSocketGone = code === "ENOENT" && Reflect.get(error, "syscall") === "connect";
  if (storageDown.test(code) || connectionLost.test(error.message) || isSocketGone) {
    return refusal(503, "storage_failed", "The server cannot use its storage just now. Try again later");
  }
  return refusal(500, "server_error", "Something went wrong on the server");
}

/** The one place where an error becomes a status. */
export function answerFailure({ log }: Parts): ErrorHandler<AppEnv> {
  return (error, c) => {
    // The path alone is logged: a query can hold a signature or a reset token.
    if (!(error instanceof Refusal))
      log.error({ err: error, method: c.req.method, path: c.req.path }, "Request failed");
    const { body, status, headers } = error instanceof Refusal ? error : explain(error);
    return c.json(body, status, headers);
  };
}
