import type { Firestore } from "firebase-admin/firestore";
import { readFileSync } from "node:fs";
import path from "node:path";

import { nodeDevice } from "../stand-ins/node-device";

// The JSON files in this folder are what release 1.0.0 stored. They must never be edited.

export const RELEASE_1 = {
  userId: "1bc9c1c07893ee019e306c5effdef2cc",
  projectId: "release-1-coffee",
  /** On version 1, with a photo. */
  sent: "717f528f-19f9-45f3-9c42-ab38b27e0b8f",
  /** On version 1. Its answers and photo have arrived, and its recording has not. */
  halfSent: "4baaef95-ce34-4650-a749-445fed284e53",
  /** On version 1, in the second of three rounds of a loop. */
  paused: "a05b76ca-37ef-41c5-9be9-1a427b77aa6f",
  /** On version 2, with a photo and a recording. */
  unsent: "644890c6-0d95-4446-b30a-e557e8d521d4",
} as const;

export function entriesOf<Value>(name: string): [string, Value][] {
  const revive = (_: string, value: { base64?: string; timestamp?: string } | null) => {
    if (value?.base64) return Buffer.from(value.base64, "base64");
    return value?.timestamp ? new Date(value.timestamp) : value;
  };
  return Object.entries(JSON.parse(readFileSync(path.join(__dirname, name), "utf8"), revive));
}

export async function release1Device() {
  const device = nodeDevice();
  for (const [key, value] of entriesOf<string>("device-store.json")) {
    await device.store.setItem(key, value);
  }
  for (const [file, content] of entriesOf<string | Buffer<ArrayBuffer>>("device-files.json")) {
    if (typeof content === "string") await device.files.writeText(file, content);
    else await device.files.append(file, content);
  }
  return device;
}

export async function restoreRelease1Documents(db: Firestore): Promise<void> {
  await db.recursiveDelete(db.doc(`users/${RELEASE_1.userId}`));
  await db.recursiveDelete(db.doc(`projects/${RELEASE_1.projectId}`));
  const batch = db.batch();
  for (const [name, fields] of entriesOf<object>("firestore.json")) batch.set(db.doc(name), fields);
  await batch.commit();
}
