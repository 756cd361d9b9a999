import path from "node:path";

import { EMULATORS } from "../emulator-settings";

export const ROOT = path.join(__dirname, "..", "..");

/** Keeps Expo, the Firebase CLI and the Admin SDK off the internet. */
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: "none",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: "1",
  NO_UPDATE_NOTIFIER: "1",
};

/** Points the Admin SDK in this process, and in its children, at the emulators. */
export function pointAtEmulators(): void {
  Object.assign(process.env, OFFLINE_ENVIRONMENT, {
    FIRESTORE_EMULATOR_HOST: `${EMULATORS.host}:${EMULATORS.firestorePort}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${EMULATORS.host}:${EMULATORS.authPort}`,
  });
}
