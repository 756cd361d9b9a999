import {
  collection,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from "firebase/firestore/lite";

import type { Clock } from "@/lib/device/device.types";
import { companySpellings } from "@/lib/protocol/login";
import { paths } from "@/lib/protocol/paths";

import type { AccountBackend } from "./account-backend";
import type { Login } from "./backend.types";
import { extendWhileReachable } from "./deadline";

export interface ProjectDocument {
  readonly id: string;
  readonly data: Readonly<Record<string, unknown>>;
}

const MAX_PAGE_SIZE = 20;
const MAX_GROWTH = 5;
const SHARE_OF_DEADLINE = 0.2;
/** A page gets up to five minutes. */
const MAX_PINGS = 25;

function nextPageSize(size: number, tookMs: number, deadlineMs: number): number {
  const growth = Math.min(MAX_GROWTH, (deadlineMs * SHARE_OF_DEADLINE) / tookMs);
  return Math.max(1, Math.min(MAX_PAGE_SIZE, Math.floor(size * growth)));
}

/**
 * Every project of the account, or a `Failure`: never part of the list. A project can weigh a
 * megabyte, so pages start with one and grow only as far as the link proves able to carry.
 */
export async function queryProjects(
  backend: AccountBackend,
  { licensee, company }: Pick<Login, "licensee" | "company">,
  { clock, signal }: { clock: Clock; signal: AbortSignal },
): Promise<ProjectDocument[]> {
  const assigned = query(
    collection(backend.db, paths.projects),
    where("licensee", "==", licensee),
    where("company", "in", companySpellings(company)),
    orderBy(documentId()),
  );
  const documents: ProjectDocument[] = [];
  let size = 1;

  for (;;) {
    const last = documents.at(-1);
    const page = query(assigned, ...(last ? [startAfter(last.id)] : []), limit(size));
    const startedAt = clock.monotonic();
    const { docs } = await backend.request(
      (attempt) => {
        extendWhileReachable(backend, attempt, MAX_PINGS);
        return getDocs(page);
      },
      { signal },
    );
    documents.push(...docs.map((found) => ({ id: found.id, data: found.data() })));
    if (docs.length < size) return documents;
    size = nextPageSize(size, clock.monotonic() - startedAt, backend.deadlineMs);
  }
}
