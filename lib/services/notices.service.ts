import pLimit from "p-limit";

import type { AccountScope } from "@/lib/db/account-scope";
import { createDeviceMemoryRepository } from "@/lib/db/device-memory.repository";
import type { InterviewRepository } from "@/lib/db/interview.repository";
import { createNoticeRepository, type Rejection } from "@/lib/db/notice.repository";
import type { HostNotice, NoticePage } from "@/lib/protocol/host-notice";
import { createSignal, type Signal } from "@/utils/signal";

import type { ErasedAssignments } from "./assignments/erased-assignments";

/** This keeps the stored value well below the 2 MB that Android can read. */
const MOST_REJECTIONS = 1000;

interface Dependencies {
  readonly scope: AccountScope;
  readonly interviews: InterviewRepository;
  readonly erasedAssignments: Pick<ErasedAssignments, "has" | "erase">;
  /** Resolves once nothing sends the interview any more, or shows it as just sent. */
  stopSending(interviewId: string): Promise<void>;
}

/** Applies what the host decided about this user's interviews. Applying a notice twice is harmless. */
export function createNoticeService(dependencies: Dependencies) {
  const { scope, interviews, erasedAssignments, stopSending } = dependencies;
  const repository = createNoticeRepository(scope);
  const memories = createDeviceMemoryRepository(scope);
  const current = createSignal<readonly Rejection[]>([]);
  const rejections: Signal<readonly Rejection[]> = current;
  const inTurn = pLimit(1);
  let until = 0;

  async function removeErased(erased: readonly HostNotice[]) {
    for (const { projectId, interviewId, assignmentId } of erased) {
      await stopSending(interviewId);
      await interviews.removeErased(projectId, interviewId);
      const sentIds = assignmentId ? await erasedAssignments.erase(projectId, assignmentId) : [];
      // The report of the last sending still has the names that these interviews had.
      for (const id of sentIds) await stopSending(id);
    }
    // A purged interview's label is unknown, so every label goes that no stored interview has.
    for (const projectId of new Set(erased.map((notice) => notice.projectId))) {
      const sent = await interviews.listSent(projectId, Infinity);
      const stored = new Set([...sent, ...interviews.overview.get().unsent].map((it) => it.label));
      const memory = await memories.read(projectId);
      const labels = memory.labels.filter((label) => stored.has(label));
      if (labels.length < memory.labels.length || memory.carried.length > 0)
        await memories.save(projectId, { ...memory, labels, carried: [] });
    }
  }

  /** A rejected interview gives up its label, so that doing it again raises no warning. */
  async function newRejection({ decision: _, ...notice }: HostNotice): Promise<Rejection> {
    const known = current.get().find(({ interviewId }) => interviewId === notice.interviewId);
    if (known) return { ...known, ...notice };
    const interview = await interviews.get(notice.interviewId);
    const label = interview?.content.label ?? null;
    if (label !== null) {
      const memory = await memories.read(notice.projectId);
      const labels = memory.labels.filter((used) => used !== label);
      await memories.save(notice.projectId, { ...memory, labels });
    }
    const assignment = interview?.assignment;
    return { ...notice, label: label ?? assignment?.label ?? null, assignmentId: assignment?.id };
  }

  function withoutErasedLabel(rejection: Rejection): Rejection {
    const { projectId, assignmentId } = rejection;
    const isErased = assignmentId && erasedAssignments.has(projectId, assignmentId);
    return isErased ? { ...rejection, label: null } : rejection;
  }

  async function apply({ notices, until: reached }: NoticePage) {
    // Replies can overtake each other, and an older one must not bring a lifted rejection back.
    if (reached < until) return;
    await removeErased(notices.filter(({ decision }) => decision === "erased"));

    const decided = new Set(notices.map(({ interviewId }) => interviewId));
    const next = current.get().filter(({ interviewId }) => !decided.has(interviewId));
    for (const notice of notices)
      if (notice.decision === "rejected") next.push(await newRejection(notice));
    next.sort((a, b) => b.startedAt - a.startedAt);
    current.set(next.slice(0, MOST_REJECTIONS).map(withoutErasedLabel));
    await repository.write({ until: reached, rejections: current.get() });
    until = reached;
  }

  return {
    rejections,
    appliedUntil: () => until,

    async load() {
      const { record } = await repository.read();
      until = record?.until ?? 0;
      current.set(record?.rejections ?? []);
    },

    /** It never rejects. After a failure, the next sync fetches the same notices again. */
    apply: (page: NoticePage) => inTurn(apply, page).catch(() => undefined),
  };
}
