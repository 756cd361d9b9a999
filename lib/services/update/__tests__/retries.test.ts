import { DEADLINE_MS, withDeadline } from "@/lib/api/deadline";

import { createRetrying } from "../retries";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

test.each([
  ["arrives once a connection is free", (film) => film, "arrived"],
  ["is given up on once the server falls silent", () => new Promise(() => {}), "timeout"],
])("a picture that waits behind a ten-minute download %s", async (_, reply, expected) => {
  const retrying = createRetrying(new AbortController().signal, DEADLINE_MS);
  const film = retrying("http://127.0.0.1/film.mp4", async (reportProgress) => {
    for (let second = 0; second < 600; second++) await after(1000).then(reportProgress);
  });
  let end;
  void retrying("http://127.0.0.1/picture.jpg", () => withDeadline(() => reply(film))).then(
    () => (end = "arrived"),
    ({ reason }) => (end = reason),
  );
  await jest.advanceTimersByTimeAsync(600_000 + 3 * DEADLINE_MS);
  expect(end).toBe(expected);
});
