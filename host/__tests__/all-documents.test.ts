import fc from "fast-check";

import { allDocuments } from "../fieldwork/all-documents";

const IDS = Array.from({ length: 600 }, (_, at) => `i${String(at).padStart(3, "0")}`);

/** A query whose pages `cut` may shorten, as the SDK does after it has resumed a request. */
function queryOver(ids, cut, { after = "", size = Infinity } = {}) {
  const docs = ids
    .filter((id) => id > after)
    .slice(0, size)
    .map((id) => ({ id, ref: id, createTime: id.endsWith("late") ? 3 : 1, data: () => ({}) }));
  return {
    count: () => ({ get: async () => ({ readTime: 2, data: () => ({ count: IDS.length }) }) }),
    orderBy: () => queryOver(ids, cut),
    startAfter: (id) => queryOver(ids, cut, { after: id }),
    limit: (limit) => queryOver(ids, cut, { after, size: limit }),
    get: async () => ({ docs: cut(docs) }),
  };
}

async function idsFrom(query) {
  const ids = [];
  for await (const { id } of allDocuments(query)) ids.push(id);
  return ids;
}

test("short pages and interviews that arrive meanwhile change nothing", async () => {
  await fc.assert(
    fc.asyncProperty(fc.infiniteStream(fc.integer({ min: 1, max: 500 })), async (lengths) => {
      const cut = (docs) => docs.slice(0, lengths.next().value);
      expect(await idsFrom(queryOver([...IDS, "i300-late"].sort(), cut))).toEqual(IDS);
    }),
    { seed: 25, numRuns: 30 },
  );
});

test("fewer documents than the server counted is an error", async () => {
  const endsEarly = (docs) => docs.filter(({ id }) => id < "i499");
  await expect(idsFrom(queryOver(IDS, endsEarly))).rejects.toThrow(
    "counted 600 documents and delivered 499",
  );
});
