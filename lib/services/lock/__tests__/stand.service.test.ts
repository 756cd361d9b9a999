import { accountScope } from "@/lib/db/account-scope";

import {
  answerPages,
  onePerPage,
  tabletWith,
  valuesOf,
  yesNo,
} from "../../interview/__tests__/tablet";
import { createLockService } from "../lock.service";
import { ASKING_SEC, watchPresence } from "../presence";
import { createStandService } from "../stand.service";

const THREE_PAGES = { pages: onePerPage(yesNo("Q1"), yesNo("Q2"), yesNo("Q3")) };

function standWith(definition = THREE_PAGES) {
  const tablet = tabletWith({ ...definition, selfCompletion: { idleSec: 60 } });
  const { device } = tablet;
  const updateProjects = jest.fn(async () => undefined);
  async function launch() {
    const lock = createLockService(accountScope(device, "user"), device);
    const [services] = await Promise.all([tablet.launch(), lock.load()]);
    const stand = createStandService({ ...services, clock: device.clock, lock, updateProjects });
    return { ...stand, begin: () => stand.begin("survey", "en") };
  }
  const unsent = async () => (await tablet.launch()).interviews.overview.get().unsent;
  return { ...tablet, updateProjects, launch, unsent };
}

test("what a respondent gave before walking away is kept as broken off", async () => {
  const tablet = standWith();
  const stand = await tablet.launch();
  const interview = await stand.begin();
  await answerPages(interview.live, { Q1: "1" });
  interview.live.answer("Q2", "2");
  await interview.live.saved();

  tablet.disk.full = true;
  expect(await stand.finish(interview, true)).toBe(false);
  tablet.disk.full = false;
  expect(await stand.finish(interview, true)).toBe(true);
  const stored = await tablet.stored(interview.id);
  expect(stored.content).toMatchObject({ outcome: "broken_off", endReason: "left_unattended" });
  expect(valuesOf(stored)).toEqual({ Q1: "1", Q2: "2" });
});

test("an untouched interview leaves nothing, even if a time limit turned its page", async () => {
  const tablet = standWith();
  const stand = await tablet.launch();
  await stand.finish(await stand.begin(), true);
  const timed = await stand.begin();
  await timed.live.timeUp();
  await stand.finish(timed, false);
  expect(await tablet.unsent()).toEqual([]);
});

test("a restart breaks off the interview that was open, and no other", async () => {
  const tablet = standWith();
  const paused = await tablet.start();
  await answerPages(paused.live, { Q1: "2" });
  const open = await (await tablet.launch()).begin();
  await answerPages(open.live, { Q1: "1" });

  await (await tablet.launch()).finishInterrupted();
  expect((await tablet.stored(open.id)).content.outcome).toBe("broken_off");
  expect((await tablet.stored(paused.id)).state).toBe("in_progress");
});

test("a respondent gets only what the interviewer carried over, and nothing personal", async () => {
  const typed = (id, more) => ({ id, type: "open", text: id, carry: true, ...more });
  const questions = [typed("HALL"), typed("NAME", { personal: true })];
  const tablet = standWith({ pages: [{ id: "p1", questions }] });
  async function complete({ live }, hall, name) {
    live.answer("HALL", hall);
    await answerPages(live, { NAME: name });
  }
  await complete(await tablet.start(), "Hall 4", "Ada");
  const stand = await tablet.launch();
  await complete(await stand.begin(), "Mine", "Ben");

  const { page } = (await stand.begin()).live.state.get();
  expect(page.questions.map(({ value }) => value)).toEqual(["Hall 4", null]);
});

test("a full quota ends the interview or lets it go on, and never asks the respondent", async () => {
  const quotas = [
    { id: "yes", when: "Q1 = 1", target: 1, whenFull: "warn" },
    { id: "no", when: "Q1 = 2", target: 1, whenFull: "end" },
  ];
  const tablet = standWith({ ...THREE_PAGES, quotas });
  tablet.fullCells.push("yes", "no");
  const stand = await tablet.launch();
  const [warned, ended] = [await stand.begin(), await stand.begin()];
  await answerPages(warned.live, { Q1: "1" });
  await answerPages(ended.live, { Q1: "2" });
  expect(warned.live.state.get()).toMatchObject({ warnings: null, page: { id: "p2" } });
  expect(ended.live.state.get().ending.outcome).toBe("quota_full");
});

test("it looks for updates every five minutes", async () => {
  const { launch, time, updateProjects } = standWith();
  const stand = await launch();
  for (let minute = 0; minute < 11; minute++) {
    time.now += 60_000;
    stand.updateIfDue();
  }
  expect(updateProjects).toHaveBeenCalledTimes(2);
});

test("idle time counts from the last touch, answer, or moment of playing", async () => {
  const { launch, time, device } = standWith();
  const { live } = await (await launch()).begin();
  let playing = false;
  const presence = watchPresence({
    state: live.state,
    idleSec: 60,
    clock: device.clock,
    isBusy: () => playing,
  });
  const after = (seconds) => {
    time.now += seconds * 1000;
    return presence.secondsLeft() - ASKING_SEC;
  };

  expect(after(50)).toBe(10);
  playing = true;
  expect(after(300)).toBe(60);
  playing = false;
  await live.timeUp();
  await live.saved();
  expect([after(40), presence.wasTouched()]).toEqual([20, false]);
  live.answer("Q2", "2");
  expect([after(1), presence.wasTouched()]).toEqual([59, true]);
  after(70);
  presence.touch();
  expect([after(60), after(ASKING_SEC) + ASKING_SEC]).toEqual([0, 0]);
});
