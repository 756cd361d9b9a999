import type { AccountScope } from "./account-scope";
import { recordKind, storedRecord } from "./record";

/** What the device is locked into: one interview, or a project's self-completion. */
export type Lock =
  | { readonly kind: "handover"; readonly projectId: string; readonly interviewId: string }
  | {
      readonly kind: "stand";
      readonly projectId: string;
      /** The interview that began last, so that it can be broken off after a restart. */
      readonly interviewId?: string;
    };

export interface LockRecord {
  readonly lock: Lock | null;
  readonly pin: { readonly salt: string; readonly hash: string } | null;
  readonly wrongTries: number;
}

const LOCK_RECORD = recordKind<LockRecord>();

export const createLockRepository = ({ store, key }: AccountScope) =>
  storedRecord(LOCK_RECORD, store, key("lock"));
