import { inputLimits } from "@ysr/rules";
import { readJson } from "../copy/stored-copy";
import type { DeviceStore } from "../storage/device-store";
import { devicePassesKey } from "../storage/layout";

/** All are sent with a sign-in, so that the device need not remember whose each one is. */
export async function readDevicePasses(store: DeviceStore): Promise<string[]> {
  return (await readJson<string[]>(store, devicePassesKey)) ?? [];
}

export async function keepDevicePass(store: DeviceStore, pass: string): Promise<void> {
  const passes = [...new Set([pass, ...(await readDevicePasses(store))])].slice(0, inputLimits.devicePasses);
  // A full store must not stop a sign-in.
  await store.commit({ put: [[devicePassesKey, JSON.stringify(passes)]] }).catch(() => {});
}
