import { answerPages, onePerPage, pageId, tabletWith, valuesOf, yesNo } from "./tablet";

const twoPages = onePerPage(yesNo("Q1"), yesNo("Q2"));

test("an interview is stored from its first answer or Pause, and not before", async () => {
  const tablet = tabletWith({ pages: twoPages, languages: ["en", "de"] });
  const { id, live } = await tablet.start();
  live.setLanguage("de");
  live.setInFront(false);
  await live.saved();
  expect(await tablet.stored(id)).toBeNull();

  expect(await live.pause()).toBe(true);
  expect(await tablet.stored(id)).toMatchObject({
    state: "in_progress",
    content: { language: "de" },
  });
});

test("each interview has its own rotation, which a relaunch keeps", async () => {
  const options = Array.from({ length: 20 }, (_, code) => ({ code, label: `Option ${code}` }));
  const tablet = tabletWith({ pages: onePerPage(yesNo("Q1", { options, rotate: "random" })) });
  const order = ({ live }) => live.question("Q1").options.map(({ code }) => code);
  const first = await tablet.start();
  await first.live.pause();
  expect(order(await tablet.resume(first.id))).toEqual(order(first));
  expect(order(await tablet.start())).not.toEqual(order(first));
});

test("starting again without an answer shows the same draw, which practice does not reveal", async () => {
  const options = Array.from({ length: 20 }, (_, code) => ({ code, label: `Option ${code}` }));
  const tablet = tabletWith({ pages: onePerPage(yesNo("Q1", { options, rotate: "random" })) });
  const order = ({ live }) => live.question("Q1").options.map(({ code }) => code);
  const draw = order(await tablet.start());

  const practice = await tablet.start({ practice: true });
  await practice.live.pause();
  expect(order(practice)).not.toEqual(draw);

  const again = await tablet.start();
  expect(order(again)).toEqual(draw);
  again.live.answer("Q1", "1");
  await again.live.saved();

  const nextDraw = order(await tablet.start());
  expect(nextDraw).not.toEqual(draw);
  await (await tablet.resume(again.id)).live.pause();
  expect(order(await tablet.start())).toEqual(nextDraw);
});

test("a paused interview finishes on its own version after the project has changed and closed", async () => {
  const tablet = tabletWith({ pages: twoPages });
  const { id, live } = await tablet.start();
  await answerPages(live, { Q1: "1" });
  tablet.download({ version: 2, status: "closed", pages: onePerPage(yesNo("Q1")) });

  expect(await tablet.start()).toEqual({ status: "blocked", block: { kind: "closed" } });
  const resumed = (await tablet.resume(id)).live;
  expect(pageId(resumed)).toBe("p2");
  await answerPages(resumed, { Q2: "2" });
  expect(await tablet.stored(id)).toMatchObject({ state: "complete", projectVersion: 1 });
  expect(await tablet.resume(id)).toEqual({ status: "ended" });
  expect(await tablet.resume("deleted")).toEqual({ status: "unreadable" });
});

test("before the field period only practice can start", async () => {
  const tablet = tabletWith({ pages: twoPages, fieldStart: "2027-04-01" });
  expect((await tablet.start()).block).toEqual({ kind: "not-started", day: "2027-04-01" });
  expect(await tablet.start({ practice: true })).toMatchObject({ status: "open", practice: true });
});

test("time in the background and on Pause is not counted", async () => {
  const tablet = tabletWith({ pages: twoPages });
  const { id, live } = await tablet.start();
  tablet.time.now += 5000;
  await answerPages(live, { Q1: "1" });
  live.setInFront(false);
  tablet.time.now += 60_000;
  live.setInFront(true);
  tablet.time.now += 2000;
  await live.pause();
  tablet.time.now += 3_600_000;

  const resumed = (await tablet.resume(id)).live;
  tablet.time.now += 1000;
  await answerPages(resumed, { Q2: "1" });
  expect((await tablet.stored(id)).content.durationMs).toBe(8000);
});

test("breaking off keeps the answers, the reason and a note added afterwards", async () => {
  const tablet = tabletWith({ pages: twoPages });
  const { id, live } = await tablet.start();
  await answerPages(live, { Q1: "1" });
  await live.breakOff("The bus came");
  live.setNote("Friendly");
  await live.saved();

  const { interview, pages } = await (await tablet.launch()).runner.review(id);
  expect(interview.content).toMatchObject({
    outcome: "broken_off",
    endReason: "The bus came",
    note: "Friendly",
  });
  expect(pages[0].questions[0]).toMatchObject({ id: "Q1", value: "1" });
});

test("a cell that is full on this device ends the interview", async () => {
  const quotas = [{ id: "yes", when: "Q1 = 1", target: 1 }];
  const tablet = tabletWith({ pages: twoPages, quotas });
  tablet.fullCells.push("yes");
  const { live } = await tablet.start();
  await answerPages(live, { Q1: "1" });
  expect(live.state.get().ending.outcome).toBe("quota_full");
});

test("practice passes a full cell and a name that is taken, also after a pause", async () => {
  const number = { id: "NO", type: "open", text: "Number", namesInterview: true };
  const quotas = [{ id: "yes", when: "Q1 = 1", target: 1 }];
  const tablet = tabletWith({ pages: onePerPage(number, yesNo("Q1"), yesNo("Q2")), quotas });
  await answerPages((await tablet.start()).live, { NO: "R-17", Q1: "1", Q2: "1" });
  tablet.fullCells.push("yes");

  const { id, live } = await tablet.start({ practice: true });
  await answerPages(live, { NO: "R-17" });
  expect(live.state.get().warnings).toBeNull();
  await live.pause();
  const resumed = (await tablet.resume(id)).live;
  await answerPages(resumed, { Q1: "1", Q2: "1" });
  expect(resumed.state.get().ending.outcome).toBe("complete");
});

describe("the device's memory", () => {
  test("carries an answer to the next interview, but nothing from practice", async () => {
    const tablet = tabletWith({ pages: onePerPage(yesNo("STORE", { carry: true })) });
    await answerPages((await tablet.start()).live, { STORE: "2" });
    await answerPages((await tablet.start({ practice: true })).live, { STORE: "1" });
    const { live } = await tablet.start();
    expect(live.question("STORE")).toMatchObject({ value: "2", source: "carried" });
  });

  test("keeps a split even, counting each interview once", async () => {
    const splits = [
      { id: "CELL", even: true, groups: [{ code: "a" }, { code: "b" }, { code: "c" }] },
    ];
    const tablet = tabletWith({ pages: onePerPage(yesNo("Q1")), splits });
    const cells = [];
    for (let count = 0; count < 6; count++) {
      const { id, live } = await tablet.start();
      await answerPages(live, { Q1: "1" });
      if (count === 0) live.setNote("Saved a second time");
      await live.saved();
      cells.push((await tablet.stored(id)).content.variables.CELL);
    }
    expect(cells.sort().join("")).toBe("aabbcc");
  });

  test("warns of a name that a paused or finished interview has, until that one is deleted", async () => {
    const number = { id: "NO", type: "open", text: "Number", namesInterview: true };
    const tablet = tabletWith({ pages: onePerPage(number, yesNo("Q1")) });
    const first = await tablet.start();
    await answerPages(first.live, { NO: "R-17" });

    async function warningsOnRepeat() {
      const { id, live } = await tablet.start();
      await answerPages(live, { NO: "R-17" });
      await (await tablet.launch()).interviews.remove(id);
      return live.state.get().warnings?.warnings ?? null;
    }
    expect(await warningsOnRepeat()).toEqual([expect.stringContaining("R-17")]);
    await answerPages(first.live, { Q1: "1" });
    expect(valuesOf(await tablet.stored(first.id))).toEqual({ NO: "R-17", Q1: "1" });
    expect(await warningsOnRepeat()).toHaveLength(1);

    const { runner, interviews } = await tablet.launch();
    await runner.forget(interviews.summary(first.id));
    await interviews.remove(first.id);
    expect(await warningsOnRepeat()).toBeNull();
  });
});

test.each([
  ["\0\x01\0\0 TrueType", true],
  ["OTTO OpenType", true],
  ["wOF2 is no format for Android", false],
  ["@font-face { a stylesheet }", false],
  [null, false],
])("a font that begins %j is offered for loading: %s", async (bytes, offered) => {
  const definition = { pages: twoPages, theme: { fontUrl: "brand.ttf" } };
  const tablet = tabletWith(definition, { files: { "brand.ttf": "stimuli/font" } });
  if (bytes) await tablet.device.files.writeText("stimuli/font", bytes);
  expect((await tablet.start()).fontUri !== null).toBe(offered);
});
