import pLimit from "p-limit";

import { connectBackend } from "@/lib/api/backend";
import type { BackendSettings, Login } from "@/lib/api/backend.types";
import type { MediaStore } from "@/lib/api/media-store.types";
import { createSessionRepository, type Session } from "@/lib/db/session.repository";
import type { DeviceCore } from "@/lib/device/device.types";

import { openAccount, type AccountServices } from "./open-account";

interface ServiceSettings {
  readonly device: DeviceCore;
  readonly backend: BackendSettings;
  /** The one that posts to `uploadMedia`, when left out. */
  readonly mediaStore?: MediaStore;
}

export interface Services {
  readonly device: DeviceCore;
  /** The signed-in account's repositories and services. It throws while nobody is signed in. */
  account(): AccountServices;
  /** Opens the account that was signed in last, from the device alone. */
  restore(): Promise<AccountServices | null>;
  /** Signing in as the account that is already open renews its sign-in and disturbs nothing. */
  signIn(login: Login): Promise<AccountServices>;
  /** Needs no connection. The account's projects and interviews stay, for it alone. */
  signOut(): Promise<void>;
  /** Stops everything, as closing the app does. */
  close(): Promise<void>;
}

export function createServices(settings: ServiceSettings): Services {
  const { device, mediaStore } = settings;
  const backend = connectBackend(settings.backend);
  const sessions = createSessionRepository(device.store);
  let current: AccountServices | null = null;

  async function open(session: Session, connection = backend.forAccount(session.userId)) {
    current = await openAccount({ device, session, backend: connection, mediaStore });
    return current;
  }

  async function close() {
    await current?.close();
    await current?.backend.close();
    current = null;
  }

  async function signOut() {
    await sessions.remove();
    await current?.close();
    current?.backend.signOut();
    current = null;
  }

  async function restore() {
    const session = await sessions.read();
    return current ?? (session && open(session));
  }

  async function signIn(login: Login) {
    const { token, ...identity } = await backend.issueToken(login);
    if (current && current.session.userId !== identity.userId) await signOut();
    const connection = current?.backend ?? backend.forAccount(identity.userId);
    await connection.signIn(token);
    const session = { ...identity, signedInAt: device.clock.now() };
    await sessions.save(session);
    const account = current ?? (await open(session, connection));
    await account.sync.afterContact();
    return account;
  }

  // A sign-in that ended after a sign-out would leave the tablet open to the next user.
  const inTurn = pLimit(1);
  return {
    device,
    restore: () => inTurn(restore),
    signIn: (login) => inTurn(signIn, login),
    signOut: () => inTurn(signOut),
    close: () => inTurn(close),

    account() {
      if (!current) throw new Error("Nobody is signed in");
      return current;
    },
  };
}
