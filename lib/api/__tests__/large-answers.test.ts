import { writeBatch } from "firebase/firestore/lite";

import { DEADLINE_MS, withDeadline } from "../deadline";
import { createInterviewsApi } from "../interviews.api";
import { createUplink } from "../uplink";

// Minutes on a slow link pass here on a fake clock. The server tests write through the real SDK.
jest.mock("firebase/firestore/lite", () => ({
  doc: jest.fn(),
  serverTimestamp: jest.fn(),
  writeBatch: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

const NEVER = 1e9;
const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

async function write({ storedBytes, takesMs, pingMs = 500 }) {
  writeBatch.mockReturnValue({ set: () => ({ commit: () => after(takesMs) }) });
  const backend = { deadlineMs: DEADLINE_MS, request: withDeadline, ping: () => after(pingMs) };
  const uplink = createUplink(backend, { monotonic: Date.now });
  const seen = { replies: 0 };
  void createInterviewsApi(backend, uplink, "interviewer")
    .writeInterview({ note: "x".repeat(storedBytes) }, { onReply: () => (seen.replies += 1) })
    .catch(({ reason }) => reason)
    .then((end = "stored") => Object.assign(seen, { end, endedAt: Date.now() }));
  await jest.advanceTimersByTimeAsync(3_600_000);
  return seen;
}

test("the largest interview gets through at 100 kbit/s, and keeps the run alive", async () => {
  const { end, replies } = await write({ storedBytes: 1_000_000, takesMs: 240_000 });
  expect(end).toBe("stored");
  expect(replies).toBeGreaterThanOrEqual(240_000 / DEADLINE_MS);
});

test.each([
  ["an ordinary one that gets no reply", { storedBytes: 15_000 }],
  ["a large one when nothing answers", { storedBytes: 1_000_000, pingMs: NEVER }],
])("%s ends after 30 s", async (_, conditions) => {
  const seen = await write({ ...conditions, takesMs: NEVER });
  expect(seen).toEqual({ end: "timeout", endedAt: 30_000, replies: 0 });
});

test("a large one that gets no reply is given only the time that its size needs", async () => {
  const { end, endedAt } = await write({ storedBytes: 100_000, takesMs: NEVER });
  expect(end).toBe("timeout");
  expect(endedAt).toBeLessThan(90_000);
});
