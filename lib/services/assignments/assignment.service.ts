import pLimit from "p-limit";

import type { AccountScope } from "@/lib/db/account-scope";
import {
  createAssignmentRepository,
  NOTHING_HELD,
  withDeltas,
  type HeldAssignments,
} from "@/lib/db/assignment.repository";
import type { InterviewSummary } from "@/lib/db/interview.types";
import { memoize } from "@/lib/engine/memoize";
import type { AssignmentChanges, AssignmentEvent } from "@/lib/protocol/assignment";
import { createSignal, type Signal } from "@/utils/signal";

import { interviewEvent } from "./assignment-list";

export type AssignmentService = ReturnType<typeof createAssignmentService>;

/** The user's assignments and their history. A project's are read when they are first needed. */
export function createAssignmentService(scope: AccountScope) {
  const repository = createAssignmentRepository(scope);
  const opened = new Set<string>();
  const entryOf = memoize((projectId: string) => {
    opened.add(projectId);
    const current = createSignal<HeldAssignments | undefined>(undefined);
    return { current, inTurn: pLimit(1), isAheadOfDisk: false };
  });

  function withHeld<T>(projectId: string, work: (held: HeldAssignments) => T | Promise<T>) {
    const { current, inTurn } = entryOf(projectId);
    return inTurn(async () => {
      const held = current.get() ?? (await repository.read(projectId));
      if (held !== current.get()) current.set(held);
      return work(held);
    });
  }

  /** It never rejects. If the disk is full, the server or the next save brings the event back. */
  function addEvent(projectId: string, event: AssignmentEvent): Promise<void> {
    const entry = entryOf(projectId);
    return withHeld(projectId, async (held) => {
      // The server's copy of an event also says what the host decided.
      if (held.events.has(event.id) && !event.cancelled) return;
      const delta = { events: [event] };
      const after = withDeltas(held, [delta]);
      const change = entry.isAheadOfDisk ? undefined : delta;
      entry.current.set(after);
      entry.isAheadOfDisk = true;
      await repository.save(projectId, after, change);
      entry.isAheadOfDisk = false;
    }).catch(() => undefined);
  }

  function applyPage(projectId: string, { hasMore: _, ...page }: AssignmentChanges) {
    const entry = entryOf(projectId);
    return withHeld(projectId, async (held) => {
      const isFirst = held.cursor === "";
      const after = withDeltas(isFirst ? { ...NOTHING_HELD, events: held.events } : held, [page]);
      await repository.save(projectId, after, isFirst || entry.isAheadOfDisk ? undefined : page);
      entry.isAheadOfDisk = false;
      entry.current.set(after);
    });
  }

  const load = (projectId: string) => withHeld(projectId, (held) => held);

  return {
    load,
    addEvent,
    /** Undefined until `load` has read them. */
    held: (projectId: string): Signal<HeldAssignments | undefined> => entryOf(projectId).current,
    ids: async (projectId: string) => [...(await load(projectId)).assignments.keys()],

    /** Keeps an interview in its assignment's history, whatever becomes of it on the device. */
    async noteInterview(interview: InterviewSummary, cancelled?: "deleted") {
      const event = interviewEvent(interview);
      if (event) await addEvent(interview.projectId, { ...event, cancelled });
    },

    /** Each page is stored as it arrives. Resolves with whether the list itself has changed. */
    async refresh(projectId: string, fetchPage: (cursor: string) => Promise<AssignmentChanges>) {
      const before = await load(projectId);
      for (let page = { cursor: before.cursor, hasMore: true }; page.hasMore;) {
        const changes = await fetchPage(page.cursor);
        await applyPage(projectId, changes);
        page = changes;
      }
      return (await load(projectId)).assignments !== before.assignments;
    },

    /** Takes an assignment off the device, ahead of the update that would. */
    remove: (projectId: string, id: string) =>
      withHeld(projectId, async (held) => {
        const after = withDeltas(held, [{ removed: [id] }]);
        await repository.save(projectId, after);
        entryOf(projectId).current.set(after);
      }),

    async keepOnly(projectIds: readonly string[]) {
      await repository.removeAllBut(projectIds);
      for (const id of opened) if (!projectIds.includes(id)) entryOf(id).current.set(NOTHING_HELD);
    },
  };
}
