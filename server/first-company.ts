import type { Firestore } from "firebase-admin/firestore";

import { paths } from "@/lib/protocol/paths";

import { keepSpareCopies } from "./archive";
import { isSameOwner, ownerOf, type Owner } from "./project-access";

/**
 * The company whose devices first got this project id. The id stays theirs, whatever the console
 * says later, so that two companies' interviews are never counted or exported together.
 */
export async function firstCompanyOf(db: Firestore, projectId: string): Promise<Owner | undefined> {
  const stored = (await db.doc(paths.firstCompany(projectId)).get()).data();
  return stored && ownerOf(stored);
}

/** Returns false if the id is another company's. */
export async function reserveId(db: Firestore, projectId: string, owner: Owner): Promise<boolean> {
  const first = await firstCompanyOf(db, projectId);
  if (first) return isSameOwner(first, owner);
  // Server 1.0 made no spare copies of the versions that it handed out.
  await keepSpareCopies(db, projectId);
  await db.doc(paths.firstCompany(projectId)).set(ownerOf(owner));
  return true;
}
