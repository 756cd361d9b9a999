import { partition } from "es-toolkit/array";
import type { Firestore } from "firebase-admin/firestore";

import { own } from "@/lib/engine";
import { assignmentSchema, type AssignmentChanges } from "@/lib/protocol/assignment";
import type { Role } from "@/lib/protocol/login";
import { paths } from "@/lib/protocol/paths";

import { createEventReader } from "./assignment-events";
import { revisionSchema } from "./assignments";
import { SETTLING_MS } from "./notices";

const PAGE_SIZE = 1000;

/** Compares a user's assignments with what a device has read. The cursor is "" at first. */
export async function openAssignmentChanges(
  db: Firestore,
  { userId, role }: { readonly userId: string; readonly role: Role },
  projectId: string,
  cursor: string,
) {
  const stored = await db.doc(paths.assignmentRevision(projectId)).get();
  const { revision: newest, predecessors } = revisionSchema.parse(stored.data());
  // Revisions start again when a project is deleted and published anew.
  const series = stored.createTime?.valueOf() ?? "none";
  const [heldSeries, ...held] = cursor.split("~");
  const reset = cursor !== "" && heldSeries !== series;
  const [revision = 0, since = 0] = reset ? [] : held.map((part) => Number(part.slice(0, 13)) || 0);

  const changes = db
    .collection(paths.assignments(projectId))
    .where("holders", "array-contains", userId)
    .where("revision", ">", revision)
    .orderBy("revision");
  const reader = { projectId, userId, since, predecessors: own(predecessors, userId) ?? [] };
  // Strangers share the demonstration account, so each of its devices knows only its own work.
  const events = role === "demo" ? undefined : createEventReader(db, reader);

  return {
    async hasAny(): Promise<boolean> {
      if (reset || !stored.exists) return reset;
      if (newest > revision && !(await changes.select().limit(1).get()).empty) return true;
      return (await events?.hasNews()) ?? false;
    },

    async readPage(): Promise<AssignmentChanges> {
      const { docs } = await changes.limit(PAGE_SIZE).get();
      const [mine, gone] = partition(docs, (doc) => doc.get("interviewerId") === userId);
      // A device that had nothing gets every event anyway.
      const moved = since > 0 ? mine.filter((doc) => doc.get("reassigned")) : [];
      const reached = docs.at(-1)?.get("revision") ?? newest;
      return {
        reset,
        changed: mine.flatMap((doc) => assignmentSchema.safeParse(doc.data()).data ?? []),
        removed: revision > 0 ? gone.map((doc) => doc.get("id")) : [],
        events: (await events?.read(moved.map((doc) => doc.get("id")))) ?? [],
        cursor: [series, reached, stored.readTime.toMillis() - SETTLING_MS].join("~"),
        hasMore: docs.length === PAGE_SIZE,
      };
    },
  };
}
