import type { QuotaTally } from "@/lib/protocol/project-progress";

import type { AccountScope } from "./account-scope";
import { createProjectRecords } from "./project-records";
import { recordKind } from "./record";

export interface CountedInterview {
  readonly id: string;
  readonly cells: readonly string[];
}

/**
 * One project's counts from the server, and the data needed to add this device's newer interviews.
 */
export interface QuotaLedger {
  /** Null until the server has answered once. */
  readonly asOf: number | null;
  readonly team: QuotaTally;
  readonly own: QuotaTally;
  /**
   * Interviews that the server's counts already include, although the device had not marked them
   * sent.
   */
  readonly countedIds: readonly string[];
  /** Sent since `asOf`. They are noted here because their own records can be purged. */
  readonly sentSince: readonly CountedInterview[];
}

export type QuotaLedgers = Readonly<Record<string, QuotaLedger>>;

export function createQuotaRepository(scope: AccountScope) {
  const records = createProjectRecords<QuotaLedger>(scope, {
    name: "quotas",
    kind: recordKind(),
    sharedKind: recordKind([(ledgers: QuotaLedgers) => Object.entries(ledgers)]),
  });
  let saved = new Map<string, QuotaLedger>();

  return {
    async read(): Promise<QuotaLedgers> {
      saved = (await records.readAll()).records;
      return Object.fromEntries(saved);
    },

    /** Writes only the ledgers that have changed since they were last saved. */
    async save(ledgers: QuotaLedgers) {
      const next = new Map(Object.entries(ledgers));
      for (const [projectId, ledger] of next) {
        if (saved.get(projectId) !== ledger) await records.save(projectId, ledger);
      }
      for (const projectId of saved.keys())
        if (!next.has(projectId)) await records.remove(projectId);
      saved = next;
    },
  };
}
