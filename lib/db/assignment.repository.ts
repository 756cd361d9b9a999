import type { Assignment, AssignmentChanges, AssignmentEvent } from "@/lib/protocol/assignment";
import { shortHash } from "@/utils/short-hash";

import type { AccountScope } from "./account-scope";
import { NewerRecordError, recordFile, recordKind } from "./record";

/** A reply of the server, or events of this device. */
export type AssignmentDelta = Partial<Omit<AssignmentChanges, "hasMore">>;

export interface HeldAssignments {
  readonly cursor: string;
  readonly assignments: ReadonlyMap<string, Assignment>;
  readonly events: ReadonlyMap<string, AssignmentEvent>;
}

export const NOTHING_HELD: HeldAssignments = {
  cursor: "",
  assignments: new Map(),
  events: new Map(),
};

const DELTA_RECORD = recordKind<AssignmentDelta>();
const MOST_FILES = 40;

export function withDeltas(
  held: HeldAssignments,
  deltas: readonly AssignmentDelta[],
): HeldAssignments {
  const touchesList = deltas.some((it) => it.reset || it.changed?.length || it.removed?.length);
  const assignments = new Map(touchesList ? held.assignments : []);
  const events = new Map(held.events);
  let { cursor } = held;
  for (const delta of deltas) {
    if (delta.reset) [assignments, events].forEach((map) => map.clear());
    if (delta.removed?.length) {
      const removed = new Set(delta.removed);
      removed.forEach((id) => assignments.delete(id));
      events.forEach(({ id, assignmentId }) => removed.has(assignmentId) && events.delete(id));
    }
    delta.changed?.forEach((assignment) => assignments.set(assignment.id, assignment));
    // The server learns of a deletion only when its trace arrives.
    for (const event of delta.events ?? [])
      if (events.get(event.id)?.cancelled !== "deleted") events.set(event.id, event);
    cursor = delta.cursor ?? cursor;
  }
  return { cursor, events, assignments: touchesList ? assignments : held.assignments };
}

/** A project's assignments are numbered files of changes, so one change writes one small file. */
export function createAssignmentRepository({ files, path }: AccountScope) {
  const root = path("assignments");
  const folderOf = (projectId: string) => `${root}/${shortHash(projectId)}`;
  const fileOf = (projectId: string, number: number) =>
    recordFile(DELTA_RECORD, files, `${folderOf(projectId)}/${number}.json`);
  const numbersOf = async (projectId: string) =>
    (await files.list(folderOf(projectId))).map((name) => parseInt(name, 10)).sort((a, b) => a - b);

  return {
    async read(projectId: string): Promise<HeldAssignments> {
      const numbers = await numbersOf(projectId);
      const readings = await Promise.all(numbers.map((number) => fileOf(projectId, number).read()));
      const held = withDeltas(
        NOTHING_HELD,
        readings.flatMap(({ record }) => record ?? []),
      );
      // After a damaged file, the next update fetches the whole list again.
      return readings.every(({ record }) => record) ? held : { ...held, cursor: "" };
    },

    /** `after` is what is held with the delta. Without a delta, all of it is written. */
    async save(projectId: string, after: HeldAssignments, delta?: AssignmentDelta) {
      const numbers = await numbersOf(projectId);
      const last = numbers.at(-1) ?? 0;
      const next = fileOf(projectId, last + 1);
      // The details of a removed assignment must not stay in an earlier file.
      if (delta && !delta.reset && !delta.removed?.length && numbers.length < MOST_FILES)
        return next.write(delta);

      if (await fileOf(projectId, last).isNewer()) throw new NewerRecordError();
      await next.write({
        reset: true,
        cursor: after.cursor,
        changed: [...after.assignments.values()],
        events: [...after.events.values()],
      });
      for (const number of numbers) await fileOf(projectId, number).remove();
    },

    async removeAllBut(projectIds: readonly string[]) {
      const kept = new Set(projectIds.map(folderOf));
      for (const name of await files.list(root))
        if (!kept.has(`${root}/${name}`)) await files.remove(`${root}/${name}`);
    },
  };
}
