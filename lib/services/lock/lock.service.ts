import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import pLimit from "p-limit";

import type { AccountScope } from "@/lib/db/account-scope";
import { createLockRepository, type Lock, type LockRecord } from "@/lib/db/lock.repository";
import type { DeviceCore } from "@/lib/device/device.types";
import { createSignal, type Signal } from "@/utils/signal";

import { createTryTimer } from "../wrong-tries";

export const PIN_LENGTH = 4;

export interface LockState {
  readonly lock: Lock | null;
  readonly hasPin: boolean;
}

export const UNLOCKED: LockState = { lock: null, hasPin: false };

/** A slow hash cannot protect four digits. This one only keeps the PIN from being read off. */
const hashPin = (pin: string, salt: string) => bytesToHex(sha256(utf8ToBytes(salt + pin)));

export type LockService = ReturnType<typeof createLockService>;

/** The interviewer's PIN, and the lock that it opens. Both outlast a restart. */
export function createLockService(
  scope: AccountScope,
  { clock, randomId }: Pick<DeviceCore, "clock" | "randomId">,
) {
  const stored = createLockRepository(scope);
  const state = createSignal(UNLOCKED);
  const inTurn = pLimit(1);
  const timer = createTryTimer(clock);
  let record: LockRecord = { lock: null, pin: null, wrongTries: 0 };

  function apply(change: Partial<LockRecord> | null) {
    record = { ...record, ...change };
    state.set({ lock: record.lock, hasPin: record.pin !== null });
  }

  /** Rejects, and changes nothing, if the change cannot be stored. */
  const store = (change: Partial<LockRecord>) =>
    inTurn(() => stored.write({ ...record, ...change }).then(() => apply(change)));

  /** A full disk must neither keep the interviewer locked out nor allow unlimited tries. */
  const applyAndTryToStore = (change: Partial<LockRecord>) => {
    apply(change);
    return inTurn(() => stored.write(record)).catch(() => undefined);
  };

  const waitSec = () => timer.secondsToWait(record.wrongTries);

  return {
    state: state as Signal<LockState>,
    /** Seconds until a PIN can be tried again. */
    waitSec,
    load: async () => apply((await stored.read()).record),
    engage: (lock: Lock) => store({ lock }),
    release: () => applyAndTryToStore({ lock: null, wrongTries: 0 }),
    forgetPin: () => applyAndTryToStore({ pin: null }),

    setPin(pin: string) {
      const salt = randomId();
      return store({ pin: { salt, hash: hashPin(pin, salt) } });
    },

    /** During a wait, even the right PIN is refused. */
    checkPin(typed: string): boolean {
      const { pin, wrongTries } = record;
      if (waitSec() > 0) return false;
      if (pin && hashPin(typed, pin.salt) === pin.hash) return true;
      timer.noteTry();
      void applyAndTryToStore({ wrongTries: wrongTries + 1 });
      return false;
    },
  };
}
