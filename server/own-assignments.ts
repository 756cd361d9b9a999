import { chunk } from "es-toolkit/array";
import type { Firestore } from "firebase-admin/firestore";

import { paths } from "@/lib/protocol/paths";

/** Firestore's limit for `in`. */
const IDS_A_QUERY = 30;

/** Those of these assignments that are the user's now. */
export async function ownAssignmentIds(
  db: Firestore,
  userId: string,
  projectId: string,
  ids: readonly string[],
): Promise<string[]> {
  const own = db.collection(paths.assignments(projectId)).where("interviewerId", "==", userId);
  const found = await Promise.all(
    chunk(ids, IDS_A_QUERY).map((some) => own.where("id", "in", some).select("id").get()),
  );
  return found.flatMap(({ docs }) => docs.map((doc) => doc.get("id")));
}
