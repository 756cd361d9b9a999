import type { FirebaseOptions } from "firebase/app";
import type { Persistence } from "firebase/auth";

export interface EmulatorAddress {
  readonly host: string;
  readonly authPort: number;
  readonly firestorePort: number;
  readonly functionsPort: number;
}

/** Which Firebase project the app talks to. Each entry point hands in its own. */
export interface BackendSettings {
  readonly firebase: FirebaseOptions & { readonly projectId: string };
  readonly authPersistence: Persistence;
  readonly emulators?: EmulatorAddress;
  /** Keeps the stored sign-ins of several devices apart when they run in one process. */
  readonly appName?: string;
  /** How long a request may go without a reply. 30 s when left out. */
  readonly deadlineMs?: number;
}

export interface Login {
  readonly licensee: number;
  readonly company: string;
  readonly userName: string;
  readonly password: string;
}
