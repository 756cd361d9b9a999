import { readdirSync } from "node:fs";
import path from "node:path";

import { launchOptions } from "./support/browser";
import { exportOf } from "./support/export";
import { expect, test } from "./support/fixtures";
import {
  capturedFiles,
  expectSoundOnBothSizes,
  killAndResume,
  sendAndRead,
  startOffline,
  TONE_HZ,
  toneFlag,
} from "./support/media";
import { coloursAt } from "./support/picture";
import { analyse, recordUntil } from "./support/sound";
import { drag, pointIn } from "./support/touch";

const BERLIN = { latitude: 52.5163, longitude: 13.3777 };

test.use({
  launchOptions: launchOptions([toneFlag()]),
  permissions: ["microphone", "geolocation"],
  geolocation: { ...BERLIN, accuracy: 180 },
});

const YES_OR_NO = [
  { code: "1", label: "Yes" },
  { code: "2", label: "No" },
];
const CONSENT = { id: "REC", type: "single", required: true, options: YES_OR_NO };
const EVIDENCE = { location: { required: true }, audioAudit: { consent: "REC = 1" } };

const choose = (page, name) => page.getByRole("radio", { name, exact: true }).tap();

test("a take and an audit that were killed, the location and a signature reach the export @capture @layout", async ({
  page,
  context,
  app,
  agency,
}, { outputDir }) => {
  test.slow();
  const pages = [
    [CONSENT],
    [{ id: "PLACE", type: "location", required: true }],
    [{ id: "SIGNED", type: "signature", required: true }],
    [{ id: "VOICE", type: "audio_record" }],
  ];
  const project = await startOffline({ app, agency }, pages, EVIDENCE);
  await choose(page, "Yes");
  expect(await capturedFiles(page)).toEqual({});
  await app.button("Next").tap();
  await expect(app.button("May be recorded")).toBeVisible();

  await test.step("the location improves, is accepted, and is measured again", async () => {
    await app.button("Find location").tap();
    await expect(page.getByText("Accurate to 180 m")).toBeVisible();
    await context.setGeolocation({ ...BERLIN, accuracy: 45 });
    await expect(page.getByText("Accurate to 45 m")).toBeVisible();
    await expectSoundOnBothSizes(page, "the search for the location");
    await app.button("Use this location").tap();
    await app.button("Measure again").tap();
    await context.setGeolocation({ ...BERLIN, accuracy: 6 });
    await expect(page.getByText("± 6 m")).toBeVisible();
    await app.button("Next").tap();
  });

  await test.step("a dot is no signature, and strokes outlast a kill", async () => {
    const pad = page.getByRole("img", { name: "Sign here" });
    const line = async (y) => drag(page, await pointIn(pad, 0.2, y), await pointIn(pad, 0.8, y));
    await pad.tap();
    await app.button("Next").tap();
    await expect(app.question("SIGNED").getByText("Please sign in the box")).toBeVisible();
    await app.button("Clear").tap();
    await pad.tap({ trial: true });
    await line(0.3);
    await line(0.6);
    await expectSoundOnBothSizes(page, "the signature");
    await killAndResume(page, app, project);
    await app.button("Undo").tap();
    await app.button("Next").tap();
  });

  await app.button("Record").tap();
  await recordUntil(page, 4);
  // The page notes the time that it shows when it is killed, so a slow machine changes nothing.
  await page.evaluate(() =>
    addEventListener("pagehide", () =>
      localStorage.setItem("shown", document.querySelector("[role=timer]").textContent),
    ),
  );
  await killAndResume(page, app, project);
  const shownSec = Number((await page.evaluate(() => localStorage.getItem("shown"))).split(":")[1]);
  await expect(page.getByText("What you said is kept")).toBeVisible();
  await app.button("Finish").tap();
  await sendAndRead({ app, agency }, project);
  await app.projectCard(project).tap();
  await app.button("Interviews").tap();
  await page.getByRole("button", { name: /^Review.*, Sent/ }).tap();
  await expect(page.getByText("52.5163°")).toBeVisible();
  await expect(page.getByRole("img", { name: "Signature" })).toBeVisible();
  await expect(app.button("Play"), "the audit has no player").toHaveCount(1);

  const { table, bytesOf } = await exportOf(project, outputDir, "--personal");
  const decode = (name) => page.evaluate(analyse, new Uint8Array(bytesOf(name)));
  const [row] = table("interviews");
  expect(row).toMatchObject({
    start_latitude: BERLIN.latitude,
    end_accuracy_m: 6,
    end_mocked: 0,
    PLACE_longitude: BERLIN.longitude,
    PLACE_accuracyM: 6,
    audit_state: "recorded",
    audit_gaps: expect.stringContaining("killed"),
  });

  const take = await decode(row.VOICE);
  expect(take).toEqual({ hertz: TONE_HZ, ms: expect.closeTo(row.VOICE_durationMs, -1) });
  expect(take.ms, "at most two seconds are lost").toBeGreaterThan((shownSec + 1 - 2) * 1000);

  const [first, second] = table("audit");
  expect([first, second]).toMatchObject([
    { page: "p2", at_sec: 0 },
    { page: "p3", file: first.file },
  ]);
  const audit = await decode(first.file);
  expect(audit.hertz).toBe(TONE_HZ);
  expect(audit.ms).toBeGreaterThan(second.at_sec * 1000);
  expect(bytesOf(first.file).length / (audit.ms / 60_000)).toBeLessThan(200_000);

  expect(row).not.toHaveProperty("SIGNED");
  expect(readdirSync(path.join(outputDir, "media")).join()).not.toContain(".jpg");
  const signature = bytesOf(table("personal")[0].SIGNED);
  const spots = [
    [0.5, 0.3],
    [0.5, 0.5],
    [0.5, 0.6],
    [0, 0],
  ];
  expect(await coloursAt(page, signature, spots)).toEqual({
    width: 1000,
    height: 500,
    colours: ["000", "fff", "fff", "fff"],
  });
});

test("withdrawing consent asks first, and deletes the audit @capture", async ({
  page,
  app,
  agency,
}) => {
  const project = await startOffline(
    { app, agency },
    [[CONSENT], [{ id: "WHY", type: "open" }]],
    EVIDENCE,
  );
  const fileCount = async () => Object.keys(await capturedFiles(page)).length;
  await choose(page, "Yes");
  await app.button("Next").tap();
  await expect.poll(fileCount).toBe(1);

  await app.button("Back").tap();
  await choose(page, "No");
  await app.closeSheet("Keep consent");
  await expect(page.getByRole("radio", { name: "Yes" })).toBeChecked();
  await choose(page, "No");
  await app.closeSheet("Withdraw");
  await expect.poll(fileCount).toBe(0);
  await expect(app.button("May be recorded")).toHaveCount(0);

  await app.button("Next").tap();
  await app.button("Finish").tap();
  await sendAndRead({ app, agency }, project);
  expect(await agency.interviews(project)).toMatchObject([
    { flags: ["consent_withdrawn"], mediaIds: [] },
  ]);
});
