import type { DeviceCore } from "@/lib/device/device.types";

import { deviceKey } from "./account-scope";

const KEY = deviceKey("device-id");

/** The first id is kept, since the system's own can be missing or change. */
export async function readDeviceId(device: DeviceCore): Promise<string> {
  const stored = await device.store.getItem(KEY);
  if (stored) return stored;
  const id = (await device.systemId().catch(() => null)) ?? device.randomId();
  // A full disk must not keep the app from opening. The next launch tries again.
  await device.store.setItem(KEY, id).catch(() => undefined);
  return id;
}
