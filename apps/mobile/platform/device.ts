import type { Platform } from "@ysr/client";
import { newId } from "./ids";
import { photoFiles } from "./photo-files";
import { serverAddress } from "./server-address";
import { openDeviceStore, sessionSecret } from "./storage";
import { onWake } from "./wake";

export function devicePlatform(): Platform {
  return {
    serverUrl: serverAddress(),
    store: openDeviceStore(),
    secret: sessionSecret,
    photoFiles,
    newId,
    onWake,
  };
}
