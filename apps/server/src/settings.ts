import { resolve } from "node:path";
import { oldestSafeApp } from "@ysr/rules";
import * as z from "zod";

const rate = (fallback: number): z.ZodType<number> => z.coerce.number().int().min(1).default(fallback);

const webPage = z.url({ protocol: /^https?$/, error: "must be an https:// address" });
const contact = z.union(
  [z.email().transform((email) => `mailto:${email}`), z.url({ protocol: /^(https?|mailto)$/ })],
  "must be an email or an https:// address",
);

const variables = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("./data"),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// address" }).optional(),
  BILLING: z.enum(["local", "stores"]).default("stores"),
  // The same from src and from the bundle in dist.
  WEB_DIR: z.string().default(resolve(import.meta.dir, "../../mobile/dist")),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  CLIENT_ADDRESS_HEADER: z
    .string()
    .regex(/^[\w-]+$/, "must be a header's name, such as X-Forwarded-For")
    .optional(),
  APP_ID: z.string().default("app.youthsoccerrecord"),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_KEY_FILE: z.string().optional(),
  APPLE_ROOT_CERTIFICATE_FILE: z.string().optional(),
  GOOGLE_SERVICE_ACCOUNT_FILE: z.string().optional(),
  PRIVACY_URL: webPage.optional(),
  TERMS_URL: webPage.optional(),
  SUPPORT_CONTACT: contact.optional(),
  OLDEST_APP: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, "must be a version such as 1.2.0")
    .default(oldestSafeApp),
  CORS_ORIGINS: z.string().optional(),
  FAILED_SIGN_INS_PER_15_MINUTES: rate(10),
  WRONG_CODES_PER_ACCOUNT_HOUR: rate(10),
  WRONG_CODES_PER_ADDRESS_HOUR: rate(100),
  REGISTRATIONS_PER_ADDRESS_HOUR: rate(500),
  NEW_TEAMS_PER_ACCOUNT_DAY: rate(100),
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  /** Keeps the database in memory and the files in a temporary folder, in place of `dataDir`. */
  inMemory: boolean;
  billing: "local" | "stores";
  webDir: string;
  logLevel: z.output<typeof variables>["LOG_LEVEL"];
  /** Set only behind a proxy, since any client can send such a header. */
  clientAddressHeader: string | undefined;
  corsOrigins: string[];
  oldestApp: string;
  /** The iOS bundle identifier, to which Apple addresses its tokens. */
  appId: string;
  appleAuthUrl: string;
  /** The developer's Sign in with Apple key. Without it, deleting an account revokes nothing at Apple. */
  appleKey: { teamId: string; id: string; file: string } | undefined;
  /** Each store sells only when its file is set. */
  appleRootFile: string | undefined;
  googleAccountFile: string | undefined;
  googlePlayUrl: string;
  /** The operator's own pages, to which the app links. */
  links: Record<"privacy" | "terms" | "support", string | undefined>;
  failedSignIns: number;
  wrongCodesPerAccount: number;
  wrongCodesPerAddress: number;
  registrations: number;
  newTeams: number;
  /** How long a socket may go without its token, and then without a ping. */
  socketTokenMs: number;
  socketSilenceMs: number;
}

function readAppleKey(set: z.output<typeof variables>): Settings["appleKey"] {
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: id, APPLE_KEY_FILE: file } = set;
  if (teamId && id && file) return { teamId, id, file };
  if (teamId || id || file) throw new Error("Set APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_KEY_FILE together.");
  return undefined;
}

/** An empty variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: set, error } = variables.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`Some settings are not valid:\n${z.prettifyError(error)}`);
  return {
    port: set.PORT,
    host: set.HOST,
    dataDir: resolve(set.DATA_DIR),
    databaseUrl: set.DATABASE_URL,
    inMemory: false,
    billing: set.BILLING,
    webDir: resolve(set.WEB_DIR),
    logLevel: set.LOG_LEVEL,
    clientAddressHeader: set.CLIENT_ADDRESS_HEADER,
    corsOrigins: set.CORS_ORIGINS?.split(/[\s,]+/) ?? [],
    oldestApp: set.OLDEST_APP,
    appId: set.APP_ID,
    appleAuthUrl: "https://appleid.apple.com/auth",
    appleKey: readAppleKey(set),
    appleRootFile: set.APPLE_ROOT_CERTIFICATE_FILE,
    googleAccountFile: set.GOOGLE_SERVICE_ACCOUNT_FILE,
    googlePlayUrl: "https://androidpublisher.googleapis.com",
    links: { privacy: set.PRIVACY_URL, terms: set.TERMS_URL, support: set.SUPPORT_CONTACT },
    failedSignIns: set.FAILED_SIGN_INS_PER_15_MINUTES,
    wrongCodesPerAccount: set.WRONG_CODES_PER_ACCOUNT_HOUR,
    wrongCodesPerAddress: set.WRONG_CODES_PER_ADDRESS_HOUR,
    registrations: set.REGISTRATIONS_PER_ADDRESS_HOUR,
    newTeams: set.NEW_TEAMS_PER_ACCOUNT_DAY,
    socketTokenMs: 10_000,
    socketSilenceMs: 90_000,
  };
}
