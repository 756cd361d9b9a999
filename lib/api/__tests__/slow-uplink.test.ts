import { DEADLINE_MS, withDeadline } from "../deadline";
import { createFunctionMediaStore } from "../function-media-store";
import { createUplink } from "../uplink";

const TICK_MS = 250;
const MD5 = "0".repeat(32);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers().restoreAllMocks());

/** The real store on Jest's clock, over a network that all requests in flight share. */
function overLine(line, sizeBytes) {
  const transfers = new Set();
  const received = new Map();
  setInterval(() => {
    const share = (line.bitsPerSecond * TICK_MS) / 8000 / transfers.size;
    for (const transfer of transfers) {
      if ((transfer.left -= share) <= 0 && transfers.delete(transfer)) transfer.arrive();
    }
  }, TICK_MS);
  if (line.dropEveryMs)
    setInterval(() => transfers.forEach(({ drop }) => drop()), line.dropEveryMs);

  jest.spyOn(globalThis, "fetch").mockImplementation(async (url, { body, signal }) => {
    await new Promise((arrive, drop) => {
      const transfer = { left: body.length + 1500, arrive, drop };
      transfers.add(transfer);
      signal.addEventListener("abort", () => transfers.delete(transfer));
    });
    const id = new URL(url).searchParams.get("mediaId");
    const receivedBytes = (received.get(id) ?? 0) + body.length;
    received.set(id, receivedBytes);
    const status = receivedBytes < sizeBytes ? "partial" : "complete";
    const json = async () => ({ status, receivedBytes, md5: MD5 });
    return { ok: true, headers: new Headers(), json };
  });

  const backend = {
    deadlineMs: DEADLINE_MS,
    functionUrl: () => "http://127.0.0.1/uploadMedia",
    request: withDeadline,
  };
  const files = {
    size: async () => sizeBytes,
    md5: async () => MD5,
    read: async (_, offset, length) => new Uint8Array(Math.min(length, sizeBytes - offset)),
  };
  const uplink = createUplink(backend, { monotonic: () => performance.now() });
  const store = createFunctionMediaStore(backend, uplink, files);

  /** Sends the files side by side, and gives the number that failed. */
  return async (ids) => {
    let results;
    void Promise.allSettled(ids.map((id) => store.upload("one", id, "a.jpg"))).then(
      (all) => (results = all),
    );
    while (!results) await jest.advanceTimersToNextTimerAsync();
    return results.filter(({ status }) => status === "rejected").length;
  };
}

const tenFiles = (prefix) => Array.from({ length: 10 }, (_, index) => `${prefix}${index}`);

it("gets a 5 MB file through at 100 kbit/s", async () => {
  expect(await overLine({ bitsPerSecond: 100_000 }, 5_000_000)(["a"])).toBe(0);
});

it("misses no deadline with ten files at once at 100 kbit/s", async () => {
  expect(await overLine({ bitsPerSecond: 100_000 }, 200_000)(tenFiles("a"))).toBe(0);
});

it("adapts after one failed run when a fast line turns slow", async () => {
  const line = { bitsPerSecond: 50_000_000 };
  const send = overLine(line, 130_000);
  expect(await send(tenFiles("a"))).toBe(0);
  line.bitsPerSecond = 30_000;
  expect(await send(tenFiles("b"))).toBe(10);
  expect(await send(tenFiles("b"))).toBe(0);
});

it("makes its parts smaller until they fit between two drops", async () => {
  const send = overLine({ bitsPerSecond: 100_000, dropEveryMs: 4000 }, 200_000);
  let attempts = 1;
  while (attempts < 50 && (await send(["a"])) > 0) attempts += 1;
  expect(attempts).toBeLessThan(20);
});
