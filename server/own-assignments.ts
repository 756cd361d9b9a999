import type { Firestore } from "firebase-admin/firestore";

import { paths } from "@/lib/protocol/paths";

import { whereIn } from "./where-in";

/** Those of these assignments that are the user's now. */
export async function ownAssignmentIds(
  db: Firestore,
  userId: string,
  projectId: string,
  ids: readonly string[],
): Promise<string[]> {
  const own = db.collection(paths.assignments(projectId)).where("interviewerId", "==", userId);
  return (await whereIn(own.select("id"), "id", ids)).map((doc) => doc.get("id"));
}
