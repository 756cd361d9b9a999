import type { InterviewSummary } from "@/lib/db/interview.types";
import type { CountedInterview, QuotaLedger } from "@/lib/db/quota.repository";
import { countsTowardQuota } from "@/lib/engine";
import type { QuotaTally } from "@/lib/protocol/project-progress";

/** The fields of a local interview that quotas and updates need. */
export type LocalInterview = Pick<
  InterviewSummary,
  "id" | "projectId" | "projectTitle" | "outcome" | "practice" | "cells" | "delivery"
>;

export interface QuotaCounts {
  /** When the server last gave the team's figures. Null when it never has. */
  readonly asOf: number | null;
  readonly team: QuotaTally;
  readonly own: QuotaTally;
  /** How many of both totals were added by this device since `asOf`. */
  readonly newer: number;
}

const NOTHING: QuotaTally = { total: 0, cells: {} };

export const EMPTY_LEDGER: QuotaLedger = {
  asOf: null,
  team: NOTHING,
  own: NOTHING,
  countedIds: [],
  sentSince: [],
};

function plus(tally: QuotaTally, interviews: readonly CountedInterview[]): QuotaTally {
  const cells = new Map(Object.entries(tally.cells));
  for (const cell of interviews.flatMap((interview) => interview.cells)) {
    cells.set(cell, (cells.get(cell) ?? 0) + 1);
  }
  return { total: tally.total + interviews.length, cells: Object.fromEntries(cells) };
}

/** The server's counts, plus the project's local interviews that they do not include. */
export function quotaCounts(ledger: QuotaLedger, unsent: readonly LocalInterview[]): QuotaCounts {
  const local = [...ledger.sentSince, ...unsent.filter(countsTowardQuota)];
  const byId = new Map(local.map((interview) => [interview.id, interview]));
  ledger.countedIds.forEach((id) => byId.delete(id));
  const newer = [...byId.values()];
  return {
    asOf: ledger.asOf,
    team: plus(ledger.team, newer),
    own: plus(ledger.own, newer),
    newer: newer.length,
  };
}
