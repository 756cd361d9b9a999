import { createSignal } from "@/utils/signal";

import { startAutoUpdate } from "../auto-update";

const MINUTE = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function launch({ listedAgoMs = MINUTE, stop = null, endedAt = Infinity } = {}) {
  const state = createSignal({ phase: "idle", automatic: false, projects: [], stop: null });
  let setOnline, end;
  const updates = {
    state,
    times: createSignal({ listedAt: listedAgoMs === null ? 0 : Date.now() - listedAgoMs, endedAt }),
    cancel: jest.fn(async () => end("cancelled")),
    run: jest.fn(async ({ automatic = false } = {}) => {
      state.set({ ...state.get(), phase: "listing", automatic });
      const ending = await new Promise((resolve) => setTimeout((end = resolve), 5000, stop));
      state.set({ ...state.get(), phase: "ended", stop: ending });
      return state.get();
    }),
  };
  const connectivity = {
    watch(listener) {
      (setOnline = listener)(true);
      return () => {};
    },
  };
  const auto = startAutoUpdate(updates, {
    connectivity,
    clock: { now: Date.now, monotonic: Date.now },
  });
  return { ...updates, ...auto, reconnect: () => [false, true].forEach((is) => setOnline(is)) };
}

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

test("nothing starts by itself before the first manual update", async () => {
  const app = launch({ listedAgoMs: null });
  app.reconnect();
  await wait(60 * MINUTE);
  expect(app.run).not.toHaveBeenCalled();
});

test("a connection that flaps and then returns starts one update", async () => {
  const app = launch();
  for (let flap = 0; flap < 5; flap++) {
    app.reconnect();
    await wait(300);
  }
  await wait(60 * MINUTE);
  expect(app.run.mock.calls).toEqual([[{ automatic: true }]]);
});

test.each([
  [5 * MINUTE, 0],
  [600 * MINUTE, 1],
])("a launch with a list %i ms old updates %i times", async (listedAgoMs, times) => {
  const app = launch({ listedAgoMs });
  await wait(60 * MINUTE);
  expect(app.run).toHaveBeenCalledTimes(times);
});

test.each([
  [null, 12],
  ["connection", 14],
])(
  "a connection that returns every 10 s for an hour, with the stop %s, starts %i updates",
  async (stop, times) => {
    const app = launch({ stop });
    for (let flap = 0; flap < 360; flap++) {
      app.reconnect();
      await wait(10_000);
    }
    expect(app.run).toHaveBeenCalledTimes(times);
  },
);

test("a launch carries on with an update that did not reach its end", async () => {
  const app = launch({ endedAt: 0 });
  await wait(MINUTE);
  expect(app.run).toHaveBeenCalledTimes(1);
});

test("it waits for the interview to end", async () => {
  const app = launch();
  app.hold(true);
  app.reconnect();
  await wait(10 * MINUTE);
  expect(app.run).not.toHaveBeenCalled();
  app.hold(false);
  await wait(MINUTE);
  expect(app.run).toHaveBeenCalledTimes(1);
});

test("it gives way to an interview that begins, and carries on afterwards", async () => {
  const app = launch();
  app.reconnect();
  await wait(2000);
  app.hold(true);
  await wait(MINUTE);
  expect(app.state.get().stop).toBe("cancelled");
  app.hold(false);
  await wait(MINUTE);
  expect(app.run).toHaveBeenCalledTimes(2);
});

test("a manual update takes the place of the one that was due, and is never cancelled", async () => {
  const app = launch();
  app.reconnect();
  app.run();
  app.hold(true);
  app.hold(false);
  await wait(MINUTE);
  expect(app.run).toHaveBeenCalledTimes(1);
  expect(app.cancel).not.toHaveBeenCalled();
});

test.each([
  ["connection", 4],
  ["lapsed", 1],
])("ending in %s, it is tried %i times", async (stop, times) => {
  const app = launch({ stop });
  app.reconnect();
  await wait(600 * MINUTE);
  expect(app.run).toHaveBeenCalledTimes(times);
});

test("nothing starts after signing out", async () => {
  const app = launch();
  app.reconnect();
  app.stop();
  await wait(MINUTE);
  expect(app.run).not.toHaveBeenCalled();
});
