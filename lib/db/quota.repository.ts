import type { QuotaTally } from "@/lib/protocol/project-progress";

import type { AccountScope } from "./account-scope";
import { recordKind, storedRecord } from "./record";

export interface CountedInterview {
  readonly id: string;
  readonly cells: readonly string[];
}

/** One project's counts from the server, and what it takes to add this device's newer interviews. */
export interface QuotaLedger {
  /** Null until the server has answered once. */
  readonly asOf: number | null;
  readonly team: QuotaTally;
  readonly own: QuotaTally;
  /** Interviews that the tallies already hold, although the device had not marked them sent. */
  readonly countedIds: readonly string[];
  /** Sent since `asOf`. They are noted here because their own records can be purged. */
  readonly sentSince: readonly CountedInterview[];
}

export type QuotaLedgers = Readonly<Record<string, QuotaLedger>>;

const LEDGERS_RECORD = recordKind<QuotaLedgers>();

export function createQuotaRepository({ store, key }: AccountScope) {
  const ledgers = storedRecord(LEDGERS_RECORD, store, key("quotas"));
  return { read: async () => (await ledgers.read()).record ?? {}, save: ledgers.write };
}
