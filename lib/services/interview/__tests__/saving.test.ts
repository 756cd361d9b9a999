import fc from "fast-check";

import { createSaveQueue } from "../save-queue";
import { answerPages, onePerPage, pageId, tabletWith, valuesOf, yesNo } from "./tablet";

const questions = (count) => Array.from({ length: count }, (_, index) => yesNo(`Q${index + 1}`));
const photoQuestion = (more = {}) => ({ id: "PHOTO", type: "snapshot", text: "Photo", ...more });
const onlyPhoto = (mediaId) => ({ value: [mediaId] });

function gate() {
  let open;
  return Object.assign(new Promise((resolve) => (open = resolve)), { open });
}

test("an app killed on page 6 resumes there with every answer, and a spent stimulus stays spent", async () => {
  const flash = {
    id: "FLASH",
    type: "tachistoscope",
    text: "Look",
    mediaRefs: ["a.jpg"],
    params: { durationMs: 500 },
  };
  const tablet = tabletWith({ pages: onePerPage(...questions(5), flash, yesNo("LAST")) });
  const { id, live } = await tablet.start();
  const answers = { Q1: "1", Q2: "2", Q3: "1", Q4: "2", Q5: "1" };
  await answerPages(live, answers);
  live.setProgress("FLASH", { spent: true });
  await live.saved();

  const resumed = (await tablet.resume(id)).live;
  expect(pageId(resumed)).toBe("p6");
  expect(resumed.question("FLASH").progress).toEqual({ spent: true });
  expect(valuesOf(await tablet.stored(id))).toMatchObject(answers);
});

test("a full disk on page 4 is shown and keeps the page, and Next works once there is room", async () => {
  const tablet = tabletWith({ pages: onePerPage(...questions(5)) });
  const { id, live } = await tablet.start();
  await answerPages(live, { Q1: "1", Q2: "2", Q3: "1" });

  tablet.disk.full = true;
  await answerPages(live, { Q4: "2" });
  expect(live.state.get()).toMatchObject({ saveFailed: true, page: { id: "p4" } });
  expect(await live.pause()).toBe(false);
  expect(valuesOf(await tablet.stored(id))).toEqual({ Q1: "1", Q2: "2", Q3: "1", Q4: null });

  tablet.disk.full = false;
  await live.next();
  expect(live.state.get()).toMatchObject({ saveFailed: false, page: { id: "p5" } });
  expect(valuesOf(await tablet.stored(id)).Q4).toBe("2");
});

test("the closing screen waits until the end is saved", async () => {
  const tablet = tabletWith({ pages: onePerPage(yesNo("Q1")) });
  const { id, live } = await tablet.start();
  live.answer("Q1", "1");
  await live.saved();

  tablet.disk.full = true;
  await live.next();
  expect(await live.saved()).toBe(false);
  expect(live.state.get()).toMatchObject({ saveFailed: true, ending: null });

  tablet.disk.full = false;
  await live.next();
  expect(live.state.get().ending.outcome).toBe("complete");
  expect((await tablet.stored(id)).state).toBe("complete");
});

test("2,5 is stored as 2.5 after Next, Back and Next, and 1,2,3 is refused by name", async () => {
  const tablet = tabletWith({
    pages: onePerPage({ id: "N", type: "numeric", text: "N" }, yesNo("Q")),
  });
  const { id, live } = await tablet.start();
  await answerPages(live, { N: "1,2,3" });
  expect(live.question("N").error).toContain("1,2,3");
  expect(live.state.get().refusal.questionId).toBe("N");

  await answerPages(live, { N: "2,5" });
  await live.back();
  expect(live.question("N").value).toBe("2,5");
  await live.next();
  await answerPages(live, { Q: "1" });
  expect(valuesOf(await tablet.stored(id))).toEqual({ N: 2.5, Q: "1" });
});

test("keystrokes during a slow write are joined into one more", async () => {
  const tablet = tabletWith({ pages: onePerPage({ id: "T", type: "open", text: "T" }) });
  const { id, live } = await tablet.start();
  tablet.disk.writes = 0;
  tablet.disk.slow = gate();
  for (const typed of ["F", "Fi", "Fin", "Fine"]) {
    live.answer("T", typed);
    await new Promise(setImmediate);
  }
  tablet.disk.slow.open();
  await live.saved();
  expect(tablet.disk.writes).toBe(2);
  expect(valuesOf(await tablet.stored(id))).toEqual({ T: "Fine" });
});

test("a second tap on Next while the first waits for the disk turns no second page", async () => {
  const tablet = tabletWith({ pages: onePerPage(...questions(3)) });
  const { live } = await tablet.start();
  live.answer("Q1", "1");
  await Promise.all([live.next(), live.next(), live.back()]);
  expect(pageId(live)).toBe("p2");
});

test("Next lets a question finish before it checks the page", async () => {
  const tablet = tabletWith({ pages: onePerPage(photoQuestion({ required: true }), yesNo("Q")) });
  const { live } = await tablet.start();
  const attaching = live.attach("PHOTO", tablet.photo(), onlyPhoto);
  await live.next();
  await attaching;
  expect(pageId(live)).toBe("p2");
});

test("a photo that routing hides is kept while it may come back, and goes at the end", async () => {
  const chain = [
    yesNo("Q1"),
    yesNo("Q2", { showIf: "Q1 = 1" }),
    photoQuestion({ showIf: "Q2 = 1" }),
  ];
  const tablet = tabletWith({ pages: onePerPage(...chain) });
  const { id, live } = await tablet.start();
  await answerPages(live, { Q1: "1", Q2: "1" });
  await live.attach("PHOTO", tablet.photo(), onlyPhoto);
  const [{ localPath }] = (await tablet.stored(id)).media;

  await live.back();
  await live.back();
  live.answer("Q1", "2");
  await live.saved();
  expect(live.state.get().page.isLast).toBe(true);
  expect(await tablet.device.files.size(localPath)).toBe(7);

  await answerPages(live, { Q1: "2" });
  expect(live.state.get().warnings.about).toBe("ending");
  await live.confirmWarnings();
  const stored = await tablet.stored(id);
  expect([valuesOf(stored), stored.media]).toEqual([{ Q1: "2" }, []]);
  expect(await tablet.device.files.size(localPath)).toBeNull();
});

test("a retaken photo replaces the file, and an empty one changes nothing", async () => {
  const tablet = tabletWith({ pages: onePerPage(photoQuestion()) });
  const { id, live } = await tablet.start();
  await live.attach("PHOTO", tablet.photo("first"), onlyPhoto);
  const [first] = (await tablet.stored(id)).media;
  await live.attach("PHOTO", tablet.photo("second"), onlyPhoto);
  await expect(live.attach("PHOTO", tablet.photo(""), onlyPhoto)).rejects.toThrow("empty");

  const [second, ...others] = (await tablet.stored(id)).media;
  expect(others).toEqual([]);
  expect(await tablet.device.files.readText(second.localPath)).toBe("second");
  expect(await tablet.device.files.size(first.localPath)).toBeNull();
  const resumed = (await tablet.resume(id)).live;
  expect(resumed.question("PHOTO").value).toEqual([second.id]);
  expect(Object.keys(resumed.state.get().media)).toEqual([second.id]);
});

test("whatever the order of changes and failures, saved means that the newest change is written", () =>
  fc.assert(
    fc.asyncProperty(
      fc.scheduler(),
      fc.array(fc.boolean(), { maxLength: 8 }),
      async (scheduler, failures) => {
        let [newest, written, writing] = [0, 0, 0];
        const left = [...failures];
        const reports = [];
        const queue = createSaveQueue(
          async () => {
            const version = newest;
            reports.push(++writing === 1);
            await scheduler.schedule(Promise.resolve());
            writing--;
            if (left.shift()) throw new Error("full");
            written = version;
          },
          (saved) => reports.push(!saved || written === newest),
        );
        const change = () => (newest++, queue.changed());
        await scheduler.waitFor(
          Promise.all(
            [0, ...failures].map(() => scheduler.schedule(Promise.resolve()).then(change)),
          ),
        );
        while (!(await scheduler.waitFor(queue.flush())));
        expect(written).toBe(newest);
        expect(reports).not.toContain(false);
      },
    ),
    { seed: 2027, numRuns: 60 },
  ));
