import { cpSync } from "node:fs";
import { join } from "node:path";
import { appFolder } from "./run.mjs";

// Expo links whatever lies in modules/, so the billing module is kept outside it until a build asks.
cpSync(join(appFolder, "native/store-billing"), join(appFolder, "modules/store-billing"), {
  recursive: true,
});
console.log("The next native build includes store billing. Delete apps/mobile/modules to leave it out.");
