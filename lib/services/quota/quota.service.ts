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
  /** The server counts nothing for a demonstration account, so the device keeps its own count. */
  readonly countsAlone?: boolean;
  unsent(): readonly LocalInterview[];
  termsOf(projectId: string): ProjectTerms | null;
  fetchProgress(
    asked: ProjectProgressRequest["projects"],
    signal?: AbortSignal,
  ): Promise<ProjectProgress[]>;
}

const wasAttempted = ({ delivery }: LocalInterview) => delivery !== "unsent";
const idsOf = (interviews: readonly { id: string }[]) => interviews.map(({ id }) => id);

export type QuotaService = ReturnType<typeof createQuotaService>;

export function createQuotaService(dependencies: QuotaDependencies) {
  const { scope, clock, countsAlone, unsent, termsOf, fetchProgress } = dependencies;
  const repository = createQuotaRepository(scope);
  const ledgers = createSignal<QuotaLedgers>({});
  const inTurn = pLimit(1);
  const ledgerOf = (projectId: string) => own(ledgers.get(), projectId) ?? EMPTY_LEDGER;
  const newestAnswered = new Map<string, number>();
  let questionsAsked = 0;

  function change(changed: () => QuotaLedgers, removedIds: readonly string[] = []): Promise<void> {
    return inTurn(async () => {
      const kept = Object.entries(ledgers.get()).filter(([id]) => !removedIds.includes(id));
      ledgers.set({ ...Object.fromEntries(kept), ...changed() });
      // A full device must still be able to send. The next save that works catches up.
      await repository.save(ledgers.get()).catch(() => undefined);
    });
  }

  const unsentIn = (projectId: string) =>
    unsent().filter((interview) => interview.projectId === projectId);

  async function refresh(projectIds: readonly string[], signal?: AbortSignal) {
    const question = ++questionsAsked;
    const arrived = new Set(projectIds.flatMap((id) => idsOf(ledgerOf(id).sentSince)));
    // Any unsent interview may reach the server during this request. If there are too many to ask
    // about, the likeliest come first.
    const asked = projectIds.map((projectId) => {
      const likeliest = unsentIn(projectId).sort(
        (a, b) => Number(wasAttempted(b)) - Number(wasAttempted(a)),
      );
      return { projectId, unconfirmedIds: idsOf(likeliest).slice(0, MAX_UNCONFIRMED_IDS) };
    });
    const accountedFor = new Set([...arrived, ...asked.flatMap((ask) => ask.unconfirmedIds)]);

    /**
     * Skips counts that may include an interview that we did not ask about. Sending that one
     * refreshes them.
     */
    const isUsable = ({ projectId }: ProjectProgress) =>
      question > (newestAnswered.get(projectId) ?? 0) &&
      idsOf([...ledgerOf(projectId).sentSince, ...unsentIn(projectId).filter(wasAttempted)]).every(
        (id) => accountedFor.has(id),
      );

    const answers = await fetchProgress(asked, signal);
    await change(() => {
      const entries = answers.filter(isUsable).map((answer) => {
        const { projectId, contentHash: _, ...counts } = answer;
        newestAnswered.set(projectId, question);
        const sentSince = ledgerOf(projectId).sentSince.filter(
          ({ id }) => countsAlone || !arrived.has(id),
        );
        return [projectId, { asOf: clock.now(), ...counts, sentSince }] as const;
      });
      return Object.fromEntries(entries);
    });
    return answers;
  }

  return {
    ledgers,
    refresh,
    forget: (projectIds: readonly string[]) => change(() => ({}), projectIds),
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
