import { FieldPath, type DocumentData, type Query } from "firebase-admin/firestore";

import { HostError } from "../host-error";

const PAGE = { first: 10, most: 500, values: 40_000 };

export interface ReadDocument {
  readonly id: string;
  readonly data: DocumentData;
}

/** In memory, a document costs far more for each value that it holds than for each byte. */
function countValues(value: unknown): number {
  if (typeof value === "string") return 1 + value.length / 200;
  if (typeof value !== "object" || value === null || "firestore" in value) return 1;
  return Object.values(value).reduce<number>((count, inner) => count + countValues(inner), 1);
}

/**
 * The documents that a query held when reading began, by id, since any other order skips those that
 * lack its field. It throws if the server delivers fewer than it counted.
 *
 * Each page is fetched whole, because a stream times out while its reader downloads files. Only an
 * empty page is the end: the SDK returns a short one after it has resumed a broken request.
 */
export async function* allDocuments(
  query: Query,
  onProgress?: (read: number, total: number) => void,
): AsyncGenerator<ReadDocument> {
  const counted = await query.count().get();
  const total = counted.data().count;
  const byId = query.orderBy(FieldPath.documentId());

  async function readPage(page: Query, size: number) {
    const { docs } = await page.limit(size).get();
    const last = docs.at(-1);
    const documents = docs
      .filter(({ createTime }) => createTime.valueOf() <= counted.readTime.valueOf())
      .map((doc) => ({ id: doc.id, data: doc.data() }));
    const fitting = Math.ceil((PAGE.values * docs.length) / countValues(documents));
    const nextSize = Math.min(fitting, 4 * size, PAGE.most);
    return { documents, next: last && byId.startAfter(last.ref), nextSize };
  }

  let read = 0;
  let page = await readPage(byId, PAGE.first);
  while (page.next) {
    const following = readPage(page.next, page.nextSize);
    // A failure is thrown below, once this page has been used.
    following.catch(() => {});
    for (const document of page.documents) {
      read++;
      onProgress?.(read, total);
      yield document;
    }
    page = await following;
  }
  if (read !== total) {
    throw new HostError(
      `The server counted ${total} documents and delivered ${read}, so the result would be wrong. Run the command again.`,
    );
  }
}
