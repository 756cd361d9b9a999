import { chunk } from "es-toolkit/array";
import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import pMap from "p-map";

/** Firestore's limit for `in`. */
const VALUES_A_QUERY = 30;

/** The query's documents whose field has one of any number of values. */
export async function whereIn(
  query: Query,
  field: string,
  values: Iterable<string>,
): Promise<QueryDocumentSnapshot[]> {
  const found = await pMap(
    chunk([...new Set(values)], VALUES_A_QUERY),
    (some) => query.where(field, "in", some).get(),
    { concurrency: 16 },
  );
  return found.flatMap(({ docs }) => docs);
}
