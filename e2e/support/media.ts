import { expect, type Locator, type Page } from "@playwright/test";
import { renameSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { SAMPLES } from "./agency";
import { PHONE, TABLET } from "./browser";
import { expectSoundLayout } from "./layout";

export const ADVERTS = path.join(SAMPLES, "advert-test");
export const TONE_HZ = 440;

/** The Chromium flag that plays a pulsing tone into the microphone. A steady one is filtered out. */
export function toneFlag() {
  const rate = 16_000;
  const wav = Buffer.alloc(44 + rate * 2);
  wav.write("RIFF----WAVEfmt ");
  wav.writeUInt32LE(wav.length - 8, 4);
  // 16 bytes of format: PCM, one channel, 16 bits a sample.
  [16, 0x10001, rate, rate * 2, 0x100002].forEach((word, at) =>
    wav.writeUInt32LE(word, 16 + at * 4),
  );
  wav.write("data", 36);
  wav.writeUInt32LE(rate * 2, 40);
  for (let at = 0; at < rate; at++) {
    const turn = (2 * Math.PI * at) / rate;
    wav.writeInt16LE(
      Math.round(16_000 * Math.sin(turn) ** 2 * Math.sin(turn * TONE_HZ)),
      44 + at * 2,
    );
  }
  // Each worker writes it, and none may read it half written.
  const file = path.join(tmpdir(), "fieldlark-tone.wav");
  writeFileSync(`${file}.${process.pid}`, wav);
  renameSync(`${file}.${process.pid}`, file);
  return `--use-file-for-fake-audio-capture=${file}`;
}

/** Starts an interview, offline, that has one page for each list of questions. */
export async function startOffline({ app, agency }, pages, parts = {}, folder = ADVERTS) {
  const project = await agency.publish(
    {
      ...parts,
      pages: pages.map((questions, at) => ({
        id: `p${at + 1}`,
        questions: questions.map((question) => ({ text: `About ${question.id}`, ...question })),
      })),
    },
    folder,
  );
  await app.arriveAt(project, await agency.hire());
  await app.goOffline();
  await app.button("New interview").tap();
  return project;
}

export async function killAndResume(page: Page, app, project) {
  await app.relaunch();
  await app.projectCard(project).tap();
  await app.button("Interviews").tap();
  await page.getByRole("button", { name: /^Resume/ }).tap();
}

/** From the closing screen: sends the interview, and returns its answers in Firestore by id. */
export async function sendAndRead({ app, agency }, project) {
  await app.button("Back to project").tap();
  await app.button("Go back").tap();
  await app.goOnline();
  await app.menu("Send data");
  await expect.poll(() => agency.interviews(project)).toHaveLength(1);
  await app.closeSheet();
  const [{ answers }] = await agency.interviews(project);
  return Object.fromEntries(answers.map((answer) => [answer.questionId, answer]));
}

export async function openReview(page: Page, app, project) {
  await app.projectCard(project).tap();
  await app.button("Interviews").tap();
  await page.getByRole("button", { name: /^Review/ }).tap();
}

/** Sends the app to the background, or brings it back. */
export function setInFront(page: Page, inFront: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    inFront ? "visible" : "hidden",
  );
}

export async function expectSoundOnBothSizes(page: Page, screen: string) {
  for (const size of [TABLET, PHONE]) {
    await page.setViewportSize(size);
    await expectSoundLayout(page, `${screen} at ${size.width}`);
  }
}

/** Wholly in view, and over more than half of the screen's width or height, either way up. */
export async function expectFillsTablet(stimulus: Locator) {
  for (const screen of [{ width: TABLET.height, height: TABLET.width }, TABLET]) {
    await stimulus.page().setViewportSize(screen);
    await expect(async () => {
      const { width, height, y } = await stimulus.boundingBox();
      expect(Math.max(width / screen.width, height / screen.height)).toBeGreaterThan(0.55);
      expect(y + height).toBeLessThan(screen.height);
    }).toPass({ intervals: [50], timeout: 20_000 });
  }
}

/** The bytes of every photo and recording on the device, by file name. */
export async function capturedFiles(page: Page) {
  const files = await page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const database = await resultOf(indexedDB.open("fieldlark-files"));
    const store = database.transaction("files").objectStore("files");
    const [paths, blobs] = await Promise.all([store.getAllKeys(), store.getAll()].map(resultOf));
    const read = async (file, blob) => [file, new Uint8Array(await blob.arrayBuffer())];
    return Promise.all(
      paths.flatMap((file, at) =>
        /interviews\/media.*\.(jpg|webm|m4a)$/.test(file) ? [read(file, blobs[at])] : [],
      ),
    );
  });
  return Object.fromEntries(
    files.map(([file, bytes]) => [path.basename(file), Buffer.from(bytes)]),
  );
}
