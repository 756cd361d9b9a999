import type { DeviceCore } from "@/lib/device/device.types";

/** The layout of keys and folders. Each kind of record has its own version: see `record.ts`. */
const STORAGE_FORMAT = "v1";

/** Where one account's records and files live, so that a shared tablet never mixes users. */
export interface AccountScope extends Pick<DeviceCore, "store" | "files"> {
  key(name: string): string;
  path(name: string): string;
}

/** The key of a record that all of the device's accounts share. */
export function deviceKey(name: string): string {
  return `fieldlark/${STORAGE_FORMAT}/${name}`;
}

export function accountScope({ store, files }: DeviceCore, userId: string): AccountScope {
  return {
    store,
    files,
    key: (name) => deviceKey(`accounts/${userId}/${name}`),
    path: (name) => `${STORAGE_FORMAT}/${userId}/${name}`,
  };
}
