import pLimit from "p-limit";

import type { AccountScope } from "@/lib/db/account-scope";
import type { ProjectTerms } from "@/lib/db/project.types";
import { createQuotaRepository, type QuotaLedgers } from "@/lib/db/quota.repository";
import type { Clock } from "@/lib/device/device.types";
import { countsTowardQuota, own } from "@/lib/engine";
import {
  MAX_UNCONFIRMED_IDS,
  type ProjectProgress,
  type ProjectProgressRequest,
} from "@/lib/protocol/project-progress";
import { createSignal } from "@/utils/signal";

import { EMPTY_LEDGER, type LocalInterview } from "./quota-counts";
import { quotaProgress } from "./quota-progress";

interface QuotaDependencies {
  readonly scope: AccountScope;
  readonly clock: Clock;
  unsent(): readonly LocalInterview[];
  termsOf(projectId: string): ProjectTerms | null;
  fetchProgress(
    asked: ProjectProgressRequest["projects"],
    signal?: AbortSignal,
  ): Promise<ProjectProgress[]>;
}

const isUntried = ({ delivery }: LocalInterview) => delivery === "unsent";

export type QuotaService = ReturnType<typeof createQuotaService>;

export function createQuotaService(dependencies: QuotaDependencies) {
  const { scope, clock, unsent, termsOf, fetchProgress } = dependencies;
  const repository = createQuotaRepository(scope);
  const ledgers = createSignal<QuotaLedgers>({});
  const inTurn = pLimit(1);
  const ledgerOf = (projectId: string) => own(ledgers.get(), projectId) ?? EMPTY_LEDGER;
  const newestAnswered = new Map<string, number>();
  let questionsAsked = 0;

  function change(changed: () => QuotaLedgers): Promise<void> {
    return inTurn(async () => {
      ledgers.set({ ...ledgers.get(), ...changed() });
      // A full device must still be able to send. The next save that works catches up.
      await repository.save(ledgers.get()).catch(() => undefined);
    });
  }

  async function refresh(projectIds: readonly string[], signal?: AbortSignal) {
    const question = ++questionsAsked;
    // Any unsent interview may arrive while we ask. If they are too many, the likeliest go first.
    const waiting = [...unsent()].sort((a, b) => Number(isUntried(a)) - Number(isUntried(b)));
    const arrived = new Set(
      projectIds.flatMap((id) => ledgerOf(id).sentSince.map((interview) => interview.id)),
    );
    const waitingIn = (projectId: string) =>
      waiting.filter((interview) => interview.projectId === projectId).map(({ id }) => id);

    const answers = await fetchProgress(
      projectIds.map((projectId) => ({
        projectId,
        unconfirmedIds: waitingIn(projectId).slice(0, MAX_UNCONFIRMED_IDS),
      })),
      signal,
    );

    await change(() => {
      const fresh = answers.filter(
        ({ projectId }) => question > (newestAnswered.get(projectId) ?? 0),
      );
      fresh.forEach(({ projectId }) => newestAnswered.set(projectId, question));
      return Object.fromEntries(
        fresh.map(({ projectId, contentHash: _, ...counts }) => {
          const sentSince = ledgerOf(projectId).sentSince.filter(({ id }) => !arrived.has(id));
          return [projectId, { asOf: clock.now(), ...counts, sentSince }];
        }),
      );
    });
    return answers;
  }

  return {
    ledgers,
    refresh,
    load: () => inTurn(async () => ledgers.set(await repository.read())),

    progress: (projectId: string) =>
      quotaProgress(projectId, termsOf(projectId), ledgers.get(), unsent()),

    /** Call it once the server has the interview, and before the device marks it sent. */
    async noteSent(interview: LocalInterview) {
      if (!countsTowardQuota(interview)) return;
      const { id, cells, projectId } = interview;
      await change(() => {
        const ledger = ledgerOf(projectId);
        return { [projectId]: { ...ledger, sentSince: [...ledger.sentSince, { id, cells }] } };
      });
    },
  };
}
