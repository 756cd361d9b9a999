import { deleteApp, type FirebaseApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth, signInWithCustomToken, signOut } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore, type Firestore } from "firebase/firestore/lite";
import { httpsCallable, type Functions } from "firebase/functions";

import { FUNCTION_NAMES, type FunctionName } from "@/lib/protocol/functions";
import { createSignal, type Signal } from "@/utils/signal";

import type { BackendSettings } from "./backend.types";
import { DEADLINE_MS, withDeadline, type Attempt, type DeadlineOptions } from "./deadline";
import { Failure, toFailure } from "./failure";
import { functionUrl, openApp, openFunctions } from "./firebase-app";

export interface SignedAttempt extends Attempt {
  /** For our own functions alone. */
  readonly token: string;
}

/** One account's own Firebase app, which never holds the token of another. */
export interface AccountBackend {
  readonly userId: string;
  readonly db: Firestore;
  readonly functions: Functions;
  readonly deadlineMs: number;
  /** True from the moment that the sign-in proves to have lapsed until the next one. */
  readonly lapsed: Signal<boolean>;
  functionUrl(name: FunctionName): string;
  /**
   * Runs one call to the server with a valid sign-in and a deadline, and throws only `Failure`.
   * `work` runs a second time if the server turned the token down.
   */
  request<T>(work: (attempt: SignedAttempt) => Promise<T>, options?: DeadlineOptions): Promise<T>;
  /** The smallest signed call that there is. It has no deadline of its own. */
  ping(): Promise<unknown>;
  signIn(customToken: string): Promise<void>;
  signOut(): void;
  /** Frees the Firebase app. The stored sign-in stays. */
  close(): Promise<void>;
}

function openClients(app: FirebaseApp, { authPersistence, emulators }: BackendSettings) {
  const auth = initializeAuth(app, { persistence: authPersistence });
  const db = getFirestore(app);
  if (emulators && !auth.emulatorConfig) {
    const { host, authPort, firestorePort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    connectFirestoreEmulator(db, host, firestorePort);
  }
  return { auth, db };
}

export function openAccountBackend(settings: BackendSettings, userId: string): AccountBackend {
  const app = openApp(settings, `accounts/${userId}`);
  const { auth, db } = openClients(app, settings);
  const functions = openFunctions(app, settings);
  const { deadlineMs = DEADLINE_MS } = settings;
  const lapsed = createSignal(false);
  auth.onAuthStateChanged((user) => lapsed.set(user === null));

  async function idToken(renew: boolean): Promise<string> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new Failure("lapsed");
    return auth.currentUser.getIdToken(renew);
  }

  const ping = () => httpsCallable(functions, FUNCTION_NAMES.projectProgress)({ projects: [] });

  /** The rules refuse a disabled account and a changed password alike. A function says which. */
  async function explain(denial: Failure): Promise<Failure> {
    const answer = await ping().then(() => denial, toFailure);
    return answer.kind === "lapsed" || answer.kind === "refused" ? answer : denial;
  }

  async function signed<T>(work: (token: string) => Promise<T>, renew = false): Promise<T> {
    try {
      return await work(await idToken(renew));
    } catch (error) {
      let failure = toFailure(error);
      if (failure.reason === "denied") failure = await explain(failure);
      if (failure.reason === "not-signed-in") {
        // After the clock was set, a token can look valid here and not there.
        if (!renew) return signed(work, true);
        failure = new Failure("lapsed", { cause: failure });
      }
      if (failure.kind === "lapsed") lapsed.set(true);
      throw failure;
    }
  }

  return {
    userId,
    db,
    deadlineMs,
    lapsed,
    functions,
    ping,
    functionUrl: (name) => functionUrl(settings, name),

    request: (work, options) =>
      withDeadline(
        (attempt) =>
          signed((token) => {
            // The token came after the caller was told of a timeout, so nothing may go out now.
            if (attempt.signal.aborted) throw new Failure("cancelled");
            return work({ ...attempt, token });
          }),
        { deadlineMs, ...options },
      ),

    async signIn(customToken) {
      await withDeadline(() => signInWithCustomToken(auth, customToken), { deadlineMs });
      lapsed.set(false);
    },

    // Not awaited: Auth queues it behind its start-up request, which bad Wi-Fi holds for a minute.
    signOut: () => void signOut(auth).catch(() => undefined),
    close: () => deleteApp(app),
  };
}
