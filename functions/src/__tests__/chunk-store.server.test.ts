import fc from "fast-check";
import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";

import { createChunkStore, MissingBytesError } from "@/server/chunk-store";

import { factsOf, host, unique } from "./support";

const store = createChunkStore(host.db);
const newPath = () => `users/${unique("user")}/uploads/file`;
const readBack = async (path, start?, end?) =>
  buffer(store.read(path, await store.stat(path), start, end));

test("a file sent in parts of any size reads back in any range", async () => {
  const bytes = randomBytes(600_000);
  const place = fc.integer({ min: 0, max: bytes.length });
  const ascending = (places) => [...places].sort((a, b) => a - b);

  await fc.assert(
    fc.asyncProperty(
      fc.array(place, { maxLength: 3 }),
      fc.tuple(place, place),
      async (cuts, range) => {
        const path = newPath();
        let [offset, result] = [0, null];
        for (const cut of [...ascending(cuts), bytes.length]) {
          result = await store.append(path, factsOf(bytes), offset, bytes.subarray(offset, cut));
          offset = cut;
        }
        const [start, end] = ascending(range);
        expect(result).toEqual({ status: "complete" });
        expect((await readBack(path, start, end)).equals(bytes.subarray(start, end))).toBe(true);
      },
    ),
    { seed: 1, numRuns: 6, unbiased: true },
  );
});

test("a repeated part and one that skips ahead change nothing", async () => {
  const [path, bytes] = [newPath(), Buffer.from("0123456789")];
  const send = (start, end) =>
    store.append(path, factsOf(bytes), start, bytes.subarray(start, end));

  expect(await send(4, 8)).toEqual({ status: "partial", receivedBytes: 0 });
  expect(await send(0, 4)).toEqual({ status: "partial", receivedBytes: 4 });
  expect(await send(0, 6)).toEqual({ status: "partial", receivedBytes: 4 });
  expect(await send(8, 10)).toEqual({ status: "partial", receivedBytes: 4 });
  expect(await send(4, 10)).toEqual({ status: "complete" });
  expect(await send(4, 10)).toEqual({ status: "complete" });
  expect(String(await readBack(path))).toBe("0123456789");
});

test("damaged bytes are never confirmed, and a confirmed file is never replaced", async () => {
  const [path, good, bad] = [newPath(), Buffer.from("good"), Buffer.from("evil")];

  expect(await store.append(path, factsOf(good), 0, bad)).toEqual({ status: "corrupt" });
  expect(await store.append(path, factsOf(good), 0, Buffer.from("goods"))).toEqual({
    status: "corrupt",
  });
  expect(await store.stat(path)).toBeNull();

  await store.append(path, factsOf(bad), 0, bad.subarray(0, 2));
  expect(await store.append(path, factsOf(good), 0, good)).toEqual({ status: "complete" });
  expect(await store.append(path, factsOf(bad), 0, bad)).toEqual({ status: "conflict" });
  expect(String(await readBack(path))).toBe("good");
});

test("a chunk deleted in the console is an error and not a shorter file", async () => {
  const [path, bytes] = [newPath(), Buffer.from("0123456789")];
  await store.append(path, factsOf(bytes), 0, bytes.subarray(0, 5));
  await store.append(path, factsOf(bytes), 5, bytes.subarray(5));
  await host.db.doc(`${path}/attempts/${(await store.stat(path)).attempt}/chunks/5`).delete();

  await expect(readBack(path)).rejects.toThrow(MissingBytesError);
});
