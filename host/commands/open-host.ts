import { applicationDefault } from "firebase-admin/app";
import { once } from "node:events";
import { connect } from "node:net";

import { emulators } from "@/firebase.json";

import { connectHost, type Host } from "../connection";
import { collectGarbageSooner } from "../heap-growth";
import { HostError, messageOf } from "../host-error";
import { note } from "../terminal/output";

export interface FirebaseOption {
  readonly firebase: string;
}

const EMULATOR_VARIABLES = [
  ["FIRESTORE_EMULATOR_HOST", emulators.firestore],
  ["FIREBASE_AUTH_EMULATOR_HOST", emulators.auth],
] as const;

/** The SDK would retry a closed port for minutes. */
async function requireEmulator(address: string): Promise<void> {
  const { hostname, port } = new URL(`http://${address}`);
  const socket = connect(Number(port), hostname.replace(/[[\]]/g, ""));
  try {
    await once(socket, "connect");
  } catch {
    throw new HostError(`No emulator answers at ${address}. Start them with: npm run dev`);
  } finally {
    socket.destroy();
  }
}

async function requireCredentials(): Promise<void> {
  try {
    await applicationDefault().getAccessToken();
  } catch (error) {
    throw new HostError(
      `Google did not sign you in. Check the connection, and run "gcloud auth application-default login". (${messageOf(error)})`,
    );
  }
}

/** Names the Firebase project before anything is read or written. */
export async function openHost({ firebase }: FirebaseOption): Promise<Host> {
  // Firebase reserves "demo-" ids for the emulators. If one service is emulated, both must be, or
  // half of a command would reach the real project.
  const emulated =
    firebase.startsWith("demo-") || EMULATOR_VARIABLES.some(([name]) => process.env[name]);
  note(`Firebase project: ${firebase}${emulated ? " (emulators)" : ""}`);

  if (emulated) {
    for (const [name, { host, port }] of EMULATOR_VARIABLES) {
      await requireEmulator((process.env[name] ||= `${host}:${port}`));
    }
  } else {
    await requireCredentials();
  }
  const host = await connectHost({ projectId: firebase });
  collectGarbageSooner();
  return host;
}
