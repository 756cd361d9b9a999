import { getApps, initializeApp } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";
import { getFirestore, type Firestore } from "firebase-admin/firestore";

export interface Host {
  readonly db: Firestore;
  readonly auth: Auth;
}

/**
 * Connects with the host's own Google credentials, which no security rule limits.
 * FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST point it at the emulators.
 */
export function connectHost({ projectId }: { readonly projectId: string }): Host {
  // The emulators need no credentials, but the SDK would still look for a cloud machine's.
  if (process.env.FIRESTORE_EMULATOR_HOST) process.env.METADATA_SERVER_DETECTION = "none";

  const name = `host:${projectId}`;
  const app = getApps().find((known) => known.name === name) ?? initializeApp({ projectId }, name);
  return { db: getFirestore(app), auth: getAuth(app) };
}
