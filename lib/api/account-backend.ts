import { deleteApp, type FirebaseApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth, signInWithCustomToken, signOut } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore, type Firestore } from "firebase/firestore/lite";
import { httpsCallable, type Functions } from "firebase/functions";

import { FUNCTION_NAMES, type FunctionName } from "@/lib/protocol/functions";
import { createSignal, type Signal } from "@/utils/signal";

import type { BackendSettings } from "./backend.types";
import { DEADLINE_MS, withDeadline, type Attempt, type DeadlineOptions } from "./deadline";
import { Failure, isUnreadableReply, toFailure } from "./failure";
import { functionUrl, openApp, openFunctions } from "./firebase-app";

export interface SignedAttempt extends Attempt {
  /** The account's token. Send it only to our own functions. */
  readonly token: string;
}

interface Renewal {
  /** `next-request` runs until it has succeeded once. `every-lapse` stays for good. */
  readonly when: "next-request" | "every-lapse";
  /** It calls `signIn`. A `lapsed` failure means that it can never succeed. */
  run(): Promise<void>;
}

/** One account's own Firebase app, which never holds the token of another. */
export interface AccountBackend {
  readonly userId: string;
  readonly db: Firestore;
  readonly functions: Functions;
  readonly deadlineMs: number;
  /** True from the moment that the sign-in proves to have lapsed until the next one. */
  readonly lapsed: Signal<boolean>;
  /** True while the last word from the server was that the account is disabled. */
  readonly disabled: Signal<boolean>;
  functionUrl(name: FunctionName): string;
  /**
   * Runs one call to the server with a valid sign-in and a deadline, and throws only `Failure`.
   * `work` runs a second time if the server turned the token down.
   */
  request<T>(work: (attempt: SignedAttempt) => Promise<T>, options?: DeadlineOptions): Promise<T>;
  signIn(customToken: string): Promise<void>;
  /** Sets how the account signs in to the server without asking for its password. */
  renewWith(renewal: Renewal): void;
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
  const disabled = createSignal(false);
  let renewal: Renewal | undefined;
  let renewing: Promise<void> | undefined;
  auth.onAuthStateChanged((user) => lapsed.set(user === null && !renewal));

  async function idToken(refresh: boolean): Promise<string> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new Failure("lapsed");
    return auth.currentUser.getIdToken(refresh);
  }

  const ping = () => httpsCallable(functions, FUNCTION_NAMES.projectProgress)({ projects: [] });

  /**
   * The rules give the same refusal for a disabled account and a changed password. A function tells
   * them apart.
   */
  async function explain(denial: Failure): Promise<Failure> {
    const answer = await ping().then(() => denial, toFailure);
    return answer.kind === "lapsed" || answer.kind === "refused" ? answer : denial;
  }

  /** A web page is the server's own if our function can be reached, and else a Wi-Fi login page. */
  async function failureOf(cause: unknown): Promise<Failure> {
    if (!isUnreadableReply(cause)) return toFailure(cause);
    const answer = await ping().then(() => undefined, toFailure);
    return new Failure(answer?.kind === "connection" ? "connection" : "server", { cause });
  }

  async function signed<T>(work: (token: string) => Promise<T>, refresh = false): Promise<T> {
    try {
      return await work(await idToken(refresh));
    } catch (error) {
      let failure = await failureOf(error);
      if (failure.reason === "denied") failure = await explain(failure);
      if (failure.reason === "not-signed-in") {
        // After the device's clock was changed, a token can look valid here while the server
        // rejects it.
        if (!refresh) return signed(work, true);
        failure = new Failure("lapsed", { cause: failure });
      }
      throw failure;
    }
  }

  /** Requests that need a renewal at the same time share one. */
  const renew = ({ run }: Renewal) => (renewing ??= run().finally(() => (renewing = undefined)));

  async function signedOrRenewed<T>(work: (token: string) => Promise<T>): Promise<T> {
    try {
      if (renewal?.when === "next-request") await renew(renewal);
      const result = await signed(work).catch(async (error: unknown) => {
        if (toFailure(error).kind !== "lapsed" || !renewal) throw error;
        await renew(renewal);
        return signed(work);
      });
      if (disabled.get()) disabled.set(false);
      return result;
    } catch (error) {
      const failure = toFailure(error);
      if (failure.reason === "account-disabled") disabled.set(true);
      if (failure.kind === "lapsed") {
        renewal = undefined;
        lapsed.set(true);
      }
      throw failure;
    }
  }

  return {
    userId,
    db,
    deadlineMs,
    lapsed,
    disabled,
    functions,
    functionUrl: (name) => functionUrl(settings, name),

    request: (work, options) =>
      withDeadline(
        (attempt) =>
          signedOrRenewed((token) => {
            // The token came after the caller was told of a timeout, so nothing may go out now.
            if (attempt.signal.aborted) throw new Failure("cancelled");
            return work({ ...attempt, token });
          }),
        { deadlineMs, ...options },
      ),

    async signIn(customToken) {
      const exchange = () =>
        signInWithCustomToken(auth, customToken).catch(async (error: unknown) => {
          throw await failureOf(error);
        });
      await withDeadline(exchange, { deadlineMs });
      if (renewal?.when === "next-request") renewal = undefined;
      disabled.set(false);
      lapsed.set(false);
    },

    renewWith(next) {
      renewal = next;
      lapsed.set(false);
    },

    // Not awaited: Auth queues it behind its start-up request, which bad Wi-Fi holds for a minute.
    signOut: () => void signOut(auth).catch(() => undefined),
    close: () => deleteApp(app),
  };
}
