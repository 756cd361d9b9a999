import type { ProjectTerms } from "@/lib/db/project.types";
import type { QuotaLedgers } from "@/lib/db/quota.repository";
import { fullCells, own } from "@/lib/engine";

import { EMPTY_LEDGER, quotaCounts, type LocalInterview, type QuotaCounts } from "./quota-counts";

export interface QuotaFigure {
  readonly count: number;
  /** Null when the host set none. */
  readonly target: number | null;
}

export interface CellProgress {
  readonly id: string;
  readonly label: string;
  readonly team: QuotaFigure;
  readonly own: QuotaFigure;
  readonly full: boolean;
}

interface QuotaProgress extends Pick<QuotaCounts, "asOf" | "newer"> {
  readonly team: QuotaFigure;
  readonly own: QuotaFigure;
  readonly cells: readonly CellProgress[];
  /** What a running interview needs to know. */
  readonly fullCells: readonly string[];
}

const figure = (count = 0, target?: number): QuotaFigure => ({ count, target: target ?? null });

/** Compares the counts with the newest targets, whichever version an interview runs on. */
export function quotaProgress(
  projectId: string,
  terms: ProjectTerms | null,
  ledgers: QuotaLedgers,
  unsent: readonly LocalInterview[],
): QuotaProgress {
  const counts = quotaCounts(
    own(ledgers, projectId) ?? EMPTY_LEDGER,
    unsent.filter((interview) => interview.projectId === projectId),
  );
  const full = fullCells(terms?.quotas, { team: counts.team.cells, own: counts.own.cells });
  return {
    asOf: counts.asOf,
    newer: counts.newer,
    team: figure(counts.team.total, terms?.quotaTarget),
    own: figure(counts.own.total, terms?.interviewerTarget),
    cells: (terms?.quotas ?? []).map(({ id, label, target, interviewerTarget }) => ({
      id,
      label: label ?? id,
      team: figure(own(counts.team.cells, id), target),
      own: figure(own(counts.own.cells, id), interviewerTarget),
      full: full.includes(id),
    })),
    fullCells: full,
  };
}
