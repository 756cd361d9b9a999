import type { Persistence } from "firebase/auth";

import type { BackendSettings, EmulatorAddress } from "@/lib/api/backend.types";

import firebaseConfig from "../firebase.json";

/** The "demo-" prefix keeps the emulators away from every real Firebase project. */
export const EMULATOR_PROJECT_ID = "demo-fieldlark";

export const EMULATORS: EmulatorAddress = {
  host: firebaseConfig.emulators.firestore.host,
  authPort: firebaseConfig.emulators.auth.port,
  firestorePort: firebaseConfig.emulators.firestore.port,
  functionsPort: firebaseConfig.emulators.functions.port,
};

export function emulatorBackend(
  authPersistence: Persistence,
  emulators: EmulatorAddress = EMULATORS,
): BackendSettings {
  return {
    firebase: { apiKey: "emulator", projectId: EMULATOR_PROJECT_ID },
    authPersistence,
    emulators,
  };
}
