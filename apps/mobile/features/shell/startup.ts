import { Client } from "@ysr/client";
import { loadLanguage } from "@/locales";
import { devicePlatform } from "@/platform/device";
import { loadFonts } from "@/platform/fonts";

export interface Startup {
  client: Client;
  /** The stored session, the fonts and the language are in. */
  ready: Promise<unknown>;
}

let early: Startup | undefined;

function start(): Startup {
  const client = new Client(devicePlatform());
  return { client, ready: Promise.all([client.start(), loadFonts(), loadLanguage()]) };
}

/** Reads the device's store while the router is still starting. */
export function startEarly(): void {
  early = start();
}

/** The early start the first time, and a new one when the app is drawn afresh, as after a crash. */
export function takeStartup(): Startup {
  const startup = early ?? start();
  early = undefined;
  return startup;
}
