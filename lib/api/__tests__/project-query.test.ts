import { getDocs } from "firebase/firestore/lite";

import { withDeadline } from "../deadline";
import { queryProjects } from "../project-query";

// Minutes on a slow link pass here on a fake clock. The server tests run the real query.
jest.mock("firebase/firestore/lite", () => ({
  ...Object.fromEntries(
    ["collection", "documentId", "orderBy", "where", "getDocs"].map((name) => [name, jest.fn()]),
  ),
  query: (...parts) => Object.assign({}, ...parts),
  limit: (size) => ({ size }),
  startAfter: (after) => ({ after }),
}));

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

const NEVER = 1e9;
const after = (ms, value) => new Promise((resolve) => setTimeout(resolve, ms, value));

async function list({ projects, msEach, pingMs = 500 }) {
  const ids = Array.from({ length: projects }, (_, index) => `p${index}`);
  const seen = { pages: [] };
  getDocs.mockImplementation((page) => {
    const found = ids.slice(ids.indexOf(page.after) + 1).slice(0, page.size);
    seen.pages.push(found.length);
    return after(150 + found.length * msEach, {
      docs: found.map((id) => ({ id, data: () => ({}) })),
    });
  });
  const backend = { deadlineMs: 30_000, request: withDeadline, ping: () => after(pingMs) };
  queryProjects(backend, { licensee: 1, company: "a" }, { clock: { monotonic: Date.now } }).then(
    (documents) => (seen.listed = documents.length),
    ({ reason }) => Object.assign(seen, { reason, endedAt: Date.now() }),
  );
  await jest.advanceTimersByTimeAsync(3_600_000);
  return seen;
}

test("pages grow on a quick link", async () => {
  expect(await list({ projects: 30, msEach: 10 })).toEqual({ listed: 30, pages: [1, 5, 20, 4] });
});

test("a link that needs two minutes for each project still finishes", async () => {
  expect(await list({ projects: 3, msEach: 120_000 })).toEqual({ listed: 3, pages: [1, 1, 1, 0] });
});

test("when nothing answers, it ends after 30 s", async () => {
  const seen = await list({ projects: 3, msEach: NEVER, pingMs: NEVER });
  expect(seen).toMatchObject({ reason: "timeout", endedAt: 30_000 });
});

test("a page that never comes is not waited for beyond five minutes", async () => {
  const { reason, endedAt } = await list({ projects: 3, msEach: NEVER });
  expect(reason).toBe("timeout");
  expect(endedAt).toBeLessThanOrEqual(300_000);
});
