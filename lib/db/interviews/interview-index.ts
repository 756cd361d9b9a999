import { createSignal } from "@/utils/signal";

import type {
  DamagedInterview,
  Interview,
  InterviewOverview,
  InterviewSummary,
} from "../interview.types";
import type { InterviewStorage } from "./interview-storage";

/** An in-memory index of the stored interviews, with a queue of changes for each. */
export function createInterviewIndex(storage: InterviewStorage) {
  const summaries = new Map<string, InterviewSummary>();
  const damaged = new Map<string, DamagedInterview>();
  /** Interviews whose latest change the store refused to write. */
  const unwritten = new Map<string, Interview>();
  /** Deleted or archived since launch, so that a late save cannot bring one back. */
  const gone = new Set<string>();
  const turns = new Map<string, Promise<unknown>>();
  const overview = createSignal<InterviewOverview>({ unsent: [], damaged: [], sent: {} });
  let loading: Promise<void> | undefined;

  const sentInStore = () => [...summaries.values()].filter(({ state }) => state === "sent");
  /** Sent, and not in the archive's lists, as after a kill or on a full disk. */
  const unlisted = () => sentInStore().filter(({ id }) => id !== storage.archive.lastId());

  function publish() {
    const sent = new Map(Object.entries(storage.archive.totals()));
    for (const { projectId, sentAt } of unlisted()) {
      sent.set(projectId, {
        ...sent.get(projectId),
        count: (sent.get(projectId)?.count ?? 0) + 1,
        lastSentAt: sentAt ?? 0,
      });
    }
    overview.set({
      unsent: [...summaries.values()]
        .filter(({ state }) => state !== "sent")
        .sort((a, b) => b.startedAt - a.startedAt),
      damaged: [...damaged.values()],
      sent: Object.fromEntries(sent),
    });
  }

  async function fill() {
    try {
      const found = await storage.takeInventory();
      found.summaries.forEach((summary) => summaries.set(summary.id, summary));
      found.damaged.forEach((record) => damaged.set(record.id, record));
      found.unwritten.forEach((interview) => unwritten.set(interview.id, interview));
      publish();
    } catch (error) {
      loading = undefined;
      throw error;
    }
  }

  const load = () => (loading ??= fill());

  /** Changes to one interview run in the order asked, and never wait for another interview's. */
  function inTurn<T>(id: string, change: () => Promise<T>): Promise<T> {
    const result = Promise.all([turns.get(id), load()]).then(change);
    const over = () => turns.get(id) === turn && turns.delete(id);
    const turn: Promise<unknown> = result.then(over, over);
    turns.set(id, turn);
    return result;
  }

  function forget(id: string) {
    summaries.delete(id);
    unwritten.delete(id);
    gone.add(id);
    publish();
  }

  async function markDamaged(id: string) {
    const record = await storage.describeDamaged(id);
    if (summaries.delete(id)) damaged.set(id, record);
    publish();
  }

  return {
    summaries,
    damaged,
    unwritten,
    gone,
    overview,
    sentInStore,
    unlisted,
    publish,
    load,
    inTurn,
    forget,
    markDamaged,
  };
}
