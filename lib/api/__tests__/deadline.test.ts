import { withDeadline } from "../deadline";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function hang(options) {
  const seen = {};
  withDeadline((attempt) => new Promise(() => Object.assign(seen, attempt)), options).catch(
    (failure) => (seen.failure = failure),
  );
  return seen;
}

test("a request that nothing answers ends after 30 s, and is aborted", async () => {
  const request = hang();
  await jest.advanceTimersByTimeAsync(29_999);
  expect(request.failure).toBeUndefined();
  await jest.advanceTimersByTimeAsync(1);
  expect(request.failure).toMatchObject({ kind: "connection", reason: "timeout" });
  expect(request.signal.aborted).toBe(true);
});

test("a slow transfer lives for as long as bytes move", async () => {
  const request = hang();
  for (let part = 0; part < 10; part++) {
    await jest.advanceTimersByTimeAsync(20_000);
    request.keepAlive();
  }
  expect(request.failure).toBeUndefined();
});

test("a cancel ends it at once, and a late sign of life starts no timer", async () => {
  const controller = new AbortController();
  const request = hang(controller);
  controller.abort();
  await jest.advanceTimersByTimeAsync(0);
  expect(request.failure.kind).toBe("cancelled");
  request.keepAlive();
  expect(jest.getTimerCount()).toBe(0);
});
