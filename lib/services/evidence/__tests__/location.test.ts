import { setImmediate as settle } from "node:timers/promises";

import { answerPages, onePerPage, tabletWith, yesNo } from "../../interview/__tests__/tablet";

const PAGES = onePerPage(yesNo("A"), yesNo("B"));

async function begin(fields = {}, prepare = () => undefined) {
  const tablet = tabletWith({ pages: PAGES, location: {}, ...fields });
  const { locator } = tablet.device;
  prepare(locator);
  const { id, status, live, evidence } = await tablet.start();
  evidence?.start();
  await settle();
  return {
    ...tablet,
    id,
    status,
    live,
    evidence,
    locator,
    fixAfter(seconds, accuracyM, more) {
      tablet.time.now += seconds * 1000;
      locator.report({
        latitude: 52.5,
        longitude: 13.4,
        accuracyM,
        mocked: false,
        at: tablet.time.now,
        ...more,
      });
    },
    async finish() {
      await answerPages(live, { A: "1", B: "1" });
      return (await tablet.stored(id)).location;
    },
  };
}

test("keeps the best fix for the start and for the end, and then stops reading", async () => {
  const { fixAfter, finish, locator } = await begin();
  fixAfter(0, 3, { latitude: 1, at: 0 });
  fixAfter(1, 900);
  fixAfter(20, 8);
  fixAfter(5, 40);
  fixAfter(600, 5, { latitude: 52.6, mocked: true });
  fixAfter(4, 65);

  expect(await finish()).toMatchObject({
    start: { latitude: 52.5, accuracyM: 8, mocked: false },
    end: { latitude: 52.6, accuracyM: 5, mocked: true },
  });
  expect(locator.isWatched()).toBe(false);
});

test("reads nothing in the background or unasked, and stores no untouched interview", async () => {
  expect((await begin({ location: undefined })).locator.isWatched()).toBe(false);

  const { evidence, locator, fixAfter, live, stored, id } = await begin();
  fixAfter(1, 5);
  await live.saved();
  expect(await stored(id)).toBeNull();
  evidence.setInFront(false);
  expect(locator.isWatched()).toBe(false);
});

test("a fix on the next day is not where a resumed interview began", async () => {
  const { live, time, resume, stored, id, fixAfter } = await begin();
  await answerPages(live, { A: "1" });
  await live.pause();
  time.now += 86_400_000;

  const resumed = await resume(id);
  resumed.evidence.start();
  await settle();
  fixAfter(1, 5);
  await answerPages(resumed.live, { B: "1" });
  expect((await stored(id)).location).toMatchObject({
    start: { missing: "no_fix" },
    end: { accuracyM: 5 },
  });
});

test.each([
  ["denied", false, (locator) => (locator.permission.granted = false)],
  ["switched_off", true, (locator) => (locator.isSwitchedOn = async () => false)],
  ["no_fix", true, (locator) => (locator.watch = () => new Promise(() => undefined))],
])("stores the reason %s, and the interview runs", async (missing, required, prepare) => {
  const { finish } = await begin({ location: { required } }, prepare);
  expect(await finish()).toEqual({ start: { missing }, end: { missing } });
});

test("required refuses to start without the permission", async () => {
  const deny = (locator) => (locator.permission.granted = false);
  expect((await begin({ location: { required: true } }, deny)).status).toBe("needs-location");
});

test("an ending of no_consent discards the location", async () => {
  const questions = [yesNo("A", { options: [{ code: "1", label: "No", end: "no_consent" }] })];
  const { fixAfter, finish } = await begin({ pages: PAGES.with(0, { ...PAGES[0], questions }) });
  fixAfter(1, 5);
  expect(await finish()).toBeUndefined();
});
