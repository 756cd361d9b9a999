import { readdirSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";

import { silentAdts } from "@/dev/stand-ins/node-sensors";
import { startInterview } from "@/lib/engine";
import { checked, problemsOf } from "@/lib/engine/__tests__/scenario";

import { answerPages, onePerPage, tabletWith, yesNo } from "../../interview/__tests__/tablet";
import { soundFocus } from "../../recording/sound-focus";

const PAGES = onePerPage(yesNo("REC"), yesNo("A"), yesNo("B"), yesNo("C"));
const stops = [];
afterEach(() => stops.splice(0).forEach((stop) => stop()));

async function until(holds) {
  while (!(await holds())) await sleep(2);
}

/** A tablet whose microphone records exactly as long as a test says. */
async function begin(audioAudit = {}, pages = PAGES) {
  const tablet = tabletWith({ pages, audioAudit: { consent: "REC = 1", ...audioAudit } });
  const { device } = tablet;
  let current = null;
  device.microphone.open = jest.fn(async (path) => {
    const recording = { path, elapsedMs: 0, capturing: true };
    current = recording;
    return { read: () => recording, close: async () => void (current = null) };
  });
  const show = (opened) => (stops.push(opened.evidence.start()), opened);
  const { id, live, evidence } = show(await tablet.start());
  return {
    ...tablet,
    live,
    evidence,
    recording: () => current,
    stored: () => tablet.stored(id),
    resume: async () => show(await tablet.resume(id)),
    filesOnDisk: () =>
      readdirSync(device.folder, { recursive: true }).filter((name) => name.endsWith(".aac")),
    async speak(ms) {
      await until(() => current);
      current.elapsedMs += ms;
      await device.files.append(current.path, silentAdts(ms));
    },
  };
}

const reasons = ({ audit }) => audit.gaps.map(({ reason }) => reason);

test("records from the page after the consent, and notes where each page opened", async () => {
  const { live, device, speak, stored } = await begin();
  live.answer("REC", "1");
  await live.saved();
  expect(device.microphone.open).not.toHaveBeenCalled();

  await live.next();
  for (const id of ["A", "B", "C"]) {
    await speak(3200);
    await answerPages(live, { [id]: "1" });
  }

  const { audit, content, media, state } = await stored();
  const pages = [0, 3200, 6400].map((atMs, at) => ({ pageId: `p${at + 2}`, atMs }));
  expect(audit).toMatchObject({ drawn: true, gaps: [], parts: [{ durationMs: 9600, pages }] });
  expect([state, content.mediaIds]).toEqual(["complete", [audit.parts[0].mediaId]]);
  expect(media).toMatchObject([{ kind: "audio", contentType: "audio/aac" }]);
  expect(live.state.get().media).toEqual({});
});

test.each([
  ["refuses", {}, "2", "none"],
  ["skips a question that the condition reads as consent", { consent: "REC != 2" }, null, "none"],
  ["is not drawn", { share: 0 }, "1", "given"],
  ["is on a page that is not listed", { pages: ["p4"] }, "1", "given"],
])("the microphone stays closed for a respondent who %s", async (_who, audit, REC, notice) => {
  const { live, device, evidence } = await begin(audit);
  await answerPages(live, { REC, A: "1" });
  await sleep(30);
  expect(device.microphone.open).not.toHaveBeenCalled();
  expect(evidence.audit.consent.get()).toBe(notice);
});

test("the share follows from the seed", () => {
  const project = checked(PAGES, { audioAudit: { consent: "REC = 1", share: 0.2 } });
  const inputs = { today: "2027-03-28", clock: { now: () => 0, monotonic: () => 0 } };
  const drawn = () =>
    Array.from({ length: 1000 }, (_, seed) => seed).filter(
      (rotationSeed) => startInterview(project, { ...inputs, rotationSeed }).auditStatus().drawn,
    );
  expect(Math.abs(drawn().length - 200)).toBeLessThan(40);
  expect(drawn()).toEqual(drawn());
});

test("gives way to a spoken answer, a player, the background and Pause, and says so", async () => {
  const { live, evidence, speak, recording, stored } = await begin();
  await answerPages(live, { REC: "1" });

  await speak(640);
  await soundFocus.takeMicrophone();
  expect(recording()).toBeNull();
  soundFocus.leaveMicrophone();

  await speak(640);
  const pausePlayer = () => soundFocus.leaveSpeaker(pausePlayer);
  soundFocus.takeSpeaker(pausePlayer);
  await new Promise(soundFocus.whenMicrophoneClosed);
  expect(recording()).toBeNull();
  pausePlayer();

  await speak(640);
  evidence.setInFront(false);
  await until(() => !recording());
  evidence.setInFront(true);

  await speak(640);
  await live.pause();
  expect(recording()).toBeNull();
  expect(reasons(await stored())).toEqual(["spoken_answer", "playback", "background", "paused"]);
  expect((await stored()).media).toHaveLength(4);
});

test("keeps what a kill cut short", async () => {
  const { live, speak, resume, stored, evidence } = await begin();
  await answerPages(live, { REC: "1" });
  await speak(6400);
  // From here on the first launch writes nothing.
  evidence.addTo = () => new Promise(() => undefined);

  const resumed = await resume();
  await resumed.live.pause();

  expect((await stored()).audit).toMatchObject({ parts: [{ durationMs: 6400 }] });
  expect(reasons(await stored())).toContain("killed");
});

test.each([
  ["denied", ({ microphone }) => (microphone.permission.granted = false)],
  ["disk_full", ({ files }) => (files.freeBytes = async () => 1_000_000)],
  ["unavailable", ({ microphone }) => microphone.open.mockRejectedValue(new Error("In a call"))],
])("the interview goes on, with one gap, when the audit is %s", async (reason, spoil) => {
  const { live, device, stored, evidence } = await begin();
  spoil(device);
  await answerPages(live, { REC: "1" });
  await until(() => evidence.audit.read().audit.gaps.length > 0);
  await answerPages(live, { A: "1", B: "1", C: "1" });
  expect(await stored()).toMatchObject({
    state: "complete",
    media: [],
    audit: { gaps: [{ reason, pageId: "p2" }] },
  });
});

test("a changed consent asks first, and then deletes the recording and flags the interview", async () => {
  const { live, evidence, speak, stored, filesOnDisk } = await begin();
  const { audit } = evidence;
  await answerPages(live, { REC: "1" });
  await speak(3200);
  await live.back();

  live.answer("REC", "2");
  expect(audit.consent.get()).toBe("withdrawing");
  audit.cancelWithdrawal();
  expect([live.question("REC").value, filesOnDisk().length]).toEqual(["1", 1]);

  live.answer("REC", "2");
  audit.confirmWithdrawal();
  await until(() => filesOnDisk().length === 0);
  await answerPages(live, { REC: "2", A: "1", B: "1", C: "1" });
  expect(await stored()).toMatchObject({
    audit: { withdrawn: true, parts: [] },
    content: { mediaIds: [], flags: ["consent_withdrawn"] },
  });
});

test.each([
  ["hides the consent question", "REC = 1", { showIf: "ADULT = 1" }, {}],
  ["is part of the consent", "ADULT = 1 and REC = 1", {}, { REC: "1" }],
])("Next asks before the audit goes when a changed answer %s", async (_, consent, more, again) => {
  const pages = onePerPage(yesNo("ADULT"), yesNo("REC", more), yesNo("A"), yesNo("B"));
  const { live, speak, stored, filesOnDisk } = await begin({ consent }, pages);
  await answerPages(live, { ADULT: "1", REC: "1" });
  await speak(3200);
  await live.back();
  await live.back();

  await answerPages(live, { ADULT: "2", ...again });
  expect(live.state.get().warnings).toMatchObject({ about: "audit" });
  await live.timeUp();
  expect(live.state.get().warnings).toMatchObject({ about: "audit" });
  expect([(await stored()).audit.withdrawn, filesOnDisk().length]).toEqual([false, 1]);

  await live.confirmWarnings();
  await until(() => filesOnDisk().length === 0);
  await answerPages(live, { A: "1", B: "1" });
  expect((await stored()).content).toMatchObject({
    outcome: "complete",
    flags: ["consent_withdrawn"],
  });
});

test("consent that is withdrawn at the notice stays withdrawn after a relaunch", async () => {
  const { live, evidence, device, speak, resume, filesOnDisk } = await begin();
  await answerPages(live, { REC: "1" });
  await speak(3200);
  evidence.audit.askToWithdraw();
  evidence.audit.confirmWithdrawal();
  await live.pause();

  await answerPages((await resume()).live, { A: "1", B: "1", C: "1" });
  expect(device.microphone.open).toHaveBeenCalledTimes(1);
  expect(filesOnDisk()).toEqual([]);
});

test("an ending of no_consent discards the recording", async () => {
  const questions = [yesNo("A", { options: [{ code: "2", label: "No", end: "no_consent" }] })];
  const { live, speak, stored, filesOnDisk } = await begin(
    {},
    PAGES.with(1, { ...PAGES[1], questions }),
  );
  await answerPages(live, { REC: "1" });
  await speak(3200);
  await answerPages(live, { A: "2" });
  await live.confirmWarnings();
  await live.saved();

  expect(await stored()).not.toHaveProperty("audit");
  expect([(await stored()).content.mediaIds, filesOnDisk()]).toEqual([[], []]);
});

test.each([
  [{}, /consent/],
  [{ consent: "" }, /consent.*empty/],
  [{ consent: "1 = 1" }, /must read a question that the respondent answers/],
  [{ consent: "C = 1" }, /no page follows the consent/],
  [{ consent: "A = 1", pages: ["p2"] }, /p2 does not come after the consent/],
  [{ consent: "REC = 1", pages: ["usage"] }, /usage does not exist/],
  [{ consent: "REC = 1", share: 20 }, /such as 0.2 for 20%/],
])("check refuses the audit %j", (audioAudit, message) => {
  expect(problemsOf(PAGES, { audioAudit })).toContainEqual(expect.stringMatching(message));
  expect(() => checked(PAGES, { audioAudit })).toThrow();
});

test("check refuses a consent that one round of a loop could give for all", () => {
  const blocks = [{ id: "people", pages: ["p1"], loop: { times: 2 } }];
  const problems = (consent) => problemsOf(PAGES, { blocks, audioAudit: { consent } });
  expect(problems("REC = 1")).toEqual([expect.stringContaining("REC is asked in a loop")]);
  expect(problems("count(REC != 1) = 0")).toEqual([]);
});
