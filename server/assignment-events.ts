import { uniqBy } from "es-toolkit/array";
import { Timestamp, type DocumentSnapshot, type Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import type { AssignmentEvent } from "@/lib/protocol/assignment";
import { eventOutcome, visitEvent } from "@/lib/protocol/assignment-state";
import { interviewDocumentSchema } from "@/lib/protocol/interview-document";
import { paths } from "@/lib/protocol/paths";
import { visitDocumentSchema } from "@/lib/protocol/visit-document";

import { ownAssignmentIds } from "./own-assignments";
import { whereIn } from "./where-in";

const interviewSchema = interviewDocumentSchema
  .pick({ interviewerId: true, outcome: true, endReason: true, completedAt: true })
  .extend({ practice: z.literal(false), assignment: z.object({ id: z.string() }) });
const INTERVIEW_FIELDS = Object.keys(interviewSchema.shape);

interface Reader {
  readonly projectId: string;
  readonly userId: string;
  /** Those who had some of the user's assignments before. Their work may still arrive. */
  readonly predecessors: readonly string[];
  /** The server's time, in milliseconds since 1970, up to which the device knows all events. */
  readonly since: number;
}

/** Reads what has happened at a user's assignments, on any device and under any owner. */
export function createEventReader(db: Firestore, reader: Reader) {
  const { projectId, userId, predecessors, since } = reader;
  const collection = (path: typeof paths.visits) => db.collection(path(projectId));
  const byColleague = (interviewerId: string) => interviewerId !== userId || undefined;

  function arrived(path: typeof paths.visits, fields?: string[], limit?: number) {
    let query = collection(path).where("receivedAt", ">", Timestamp.fromMillis(since));
    if (fields) query = query.select(...fields);
    if (limit) query = query.limit(limit);
    return whereIn(query, "interviewerId", [userId, ...predecessors]);
  }

  const named = async (path: typeof paths.visits, ids: readonly string[], fieldMask: string[]) =>
    ids.length === 0 ? [] : db.getAll(...ids.map((id) => collection(path).doc(id)), { fieldMask });

  async function interviewEvents(docs: readonly DocumentSnapshot[]): Promise<AssignmentEvent[]> {
    const interviews = docs.flatMap((doc) => {
      const { data } = interviewSchema.safeParse(doc.data());
      return data ? { ...data, id: doc.id } : [];
    });
    const ids = interviews.map(({ id }) => id);
    const [recounts, deletions] = await Promise.all([
      named(paths.recounts, ids, ["review.rejected", "review.corrected.outcome"]),
      named(paths.deletions, ids, ["id"]),
    ]);
    return interviews.map((interview, index) => {
      const review = recounts[index]?.get("review");
      const deleted = deletions[index]?.exists ? "deleted" : undefined;
      return {
        id: interview.id,
        assignmentId: interview.assignment.id,
        kind: "interview",
        at: interview.completedAt.getTime(),
        outcome: eventOutcome({ ...interview, ...review?.corrected }),
        cancelled: deleted ?? (review?.rejected ? "rejected" : undefined),
        byColleague: byColleague(interview.interviewerId),
      };
    });
  }

  function visitEvents(docs: readonly DocumentSnapshot[]): AssignmentEvent[] {
    return docs.flatMap((doc) => {
      const { data } = visitDocumentSchema.safeParse(doc.data());
      return data ? { ...visitEvent(data), byColleague: byColleague(data.interviewerId) } : [];
    });
  }

  return {
    async hasNews(): Promise<boolean> {
      const all = [paths.interviews, paths.visits, paths.deletions, paths.reviews];
      return (await Promise.all(all.map((path) => arrived(path, [], 1)))).flat().length > 0;
    },

    /** The new events, and the whole history of the assignments that were just moved to the user. */
    async read(movedIds: readonly string[]): Promise<AssignmentEvent[]> {
      const [visits, movedVisits, interviews, movedInterviews, ...judged] = await Promise.all([
        arrived(paths.visits),
        whereIn(collection(paths.visits), "assignmentId", movedIds),
        arrived(paths.interviews, INTERVIEW_FIELDS),
        whereIn(
          collection(paths.interviews).select(...INTERVIEW_FIELDS),
          "assignment.id",
          movedIds,
        ),
        ...(since > 0 ? [arrived(paths.deletions, []), arrived(paths.reviews, [])] : []),
      ]);
      const judgedIds = judged.flat().map(({ id }) => id);
      const older = await named(paths.interviews, judgedIds, INTERVIEW_FIELDS);
      const unique = (docs: DocumentSnapshot[]) => uniqBy(docs, ({ id }) => id);
      const events = [
        ...visitEvents(unique([...visits, ...movedVisits])),
        ...(await interviewEvents(unique([...interviews, ...movedInterviews, ...older]))),
      ];

      const places = events.map(({ assignmentId }) => assignmentId);
      const own = new Set(await ownAssignmentIds(db, userId, projectId, places));
      return events.filter(({ assignmentId }) => own.has(assignmentId));
    },
  };
}
