import { exec } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";

import { madeUpFieldwork } from "@/dev/made-up-fieldwork";
import { madeUpInterview } from "@/dev/made-up-interviews";
import { ROOT } from "@/dev/tools/environment";
import { readProject } from "@/host/questionnaire/check-file";
import { writeFieldwork } from "@/host/report/fieldwork/write-fieldwork";
import { html } from "@/host/report/page/html";
import { longTable, ROWS_PLACE, SEARCH_SCRIPT } from "@/host/report/page/searchable";
import { sampleFile } from "@/host/samples-folder";
import { contentHash } from "@/lib/engine";
import { paths } from "@/lib/protocol/paths";
import { createChunkStore, md5Of } from "@/server/chunk-store";

import { SAMPLES } from "./support/agency";
import { SMALL_PHONE, WIDE_TABLET } from "./support/browser";
import { hostTool } from "./support/export";
import { expect, test } from "./support/fixtures";
import { expectSoundLayout } from "./support/layout";

const PICTURE = "car-clinic/media/car-a.jpg";
const AT = "2027-03-28T12:00:00.000Z";
const REASON = `It's "made up"; $(exit 1) & \`more\``;

test.use({ offline: true, permissions: ["clipboard-read", "clipboard-write"] });

let faults;
test.beforeEach(({ page }) => {
  faults = [];
  page.on("request", (it) => /^(file|data):/.test(it.url()) || faults.push(it.url()));
  page.on("console", (it) => it.type() === "error" && faults.push(it.text()));
  page.on("pageerror", (error) => faults.push(error.message));
});
test.afterEach(() => expect(faults, "requests and errors").toEqual([]));

async function expectSoundPage(page, name) {
  for (const size of [WIDE_TABLET, SMALL_PHONE]) {
    await page.setViewportSize(size);
    expect(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(size.width);
  }
  await expectSoundLayout(page, name);
}

/** Two visits to one store. Zoë's was 557 m off, and has a photo and an audit. */
async function fieldStudy(agency) {
  const { host } = agency;
  const { userName } = await agency.hire();
  const page = (id, question) => ({
    id,
    questions: [{ id: id.toUpperCase() + 1, text: id, ...question }],
  });
  const project = await agency.publish({
    assignments: {},
    location: { maxDistanceM: 200 },
    pages: [
      page("age", { type: "numeric" }),
      page("spots", { type: "poi", mediaRefs: [PICTURE] }),
      page("door", { type: "snapshot", params: { maxPhotos: 2 } }),
    ],
  });
  await agency.assign(project, [
    { id: "S1", label: "Corner shop", interviewer: userName, latitude: 52.5, longitude: 13.4 },
  ]);

  const tone = readFileSync(path.join(ROOT, "dev/fixtures/tone.aac"));
  const files = {
    photo: [readFileSync(path.join(SAMPLES, PICTURE)), "image/jpeg"],
    audit: [Buffer.concat(Array(30).fill(tone)), "audio/aac"],
  };
  for (const [id, [bytes, contentType]] of Object.entries(files)) {
    const facts = { sizeBytes: bytes.length, md5: await md5Of([bytes]), contentType };
    await createChunkStore(host.db).append(paths.uploadedFile(agency.company, id), facts, 0, bytes);
  }

  const shared = {
    projectId: project.id,
    contentHash: contentHash((await agency.projectDocument(project).get()).data()),
    interviewerId: agency.company,
    assignment: { id: "S1", label: "Corner shop", fields: {} },
  };
  const start = { latitude: 52.505, longitude: 13.4, accuracyM: 9, mocked: false, at: AT };
  const pages = [
    { pageId: "age", atMs: 0 },
    { pageId: "spots", atMs: 20_000 },
  ];
  const interviews = [
    { id: "near", label: "Yara", answers: { AGE1: 34 } },
    {
      id: "far",
      label: "Zoë",
      answers: {
        AGE1: 51,
        SPOTS1: [{ x: 0.25, y: 0.8, comment: "A dent" }],
        DOOR1: ["photo", "unsent"],
      },
      mediaIds: ["photo", "unsent", "audit"],
      flags: ["far_from_assignment"],
      location: { start, end: { missing: "no_fix" } },
      audit: {
        drawn: true,
        withdrawn: false,
        parts: [{ mediaId: "audit", startedAt: AT, durationMs: 31_000, pages }],
        gaps: [{ pageId: "door", reason: "background", at: "2027-03-28T12:00:31.000Z" }],
      },
    },
  ];
  for (const parts of interviews)
    await host.db
      .doc(paths.interview(project.id, parts.id))
      .set(madeUpInterview({ ...shared, ...parts }));
  return project;
}

/** The browser builds the rows after the first thousand only when it shows them. */
async function expectWholeLongList(page) {
  const last = `Zoë's --> <img src=x> &amp; Co`;
  const names = [...Array.from({ length: 1000 }, (_, at) => `Name ${at}`), "Sample", last];
  const { table, rows } = longTable("names", html`<th>Name</th>`, names, (name) => ({
    cells: html`<td><bdi>${name}</bdi></td>`,
  }));
  const markup = String(table).replace(ROWS_PLACE, () => [...rows].join(""));
  await page.setContent(`${markup}<script>${SEARCH_SCRIPT}</script>`);
  for (const [typed, found] of [
    ["bdi", []],
    ["zoe's <img", [last]],
    ["amp", ["Sample", last]],
  ]) {
    await page.locator("input").fill(typed);
    await expect(page.locator("tr:not([hidden]) bdi")).toHaveText(found);
  }
}

test("a host finds an interview, sees and hears it, rejects it and erases it", async ({
  page,
  agency,
}, { outputDir }) => {
  const project = await fieldStudy(agency);
  const folder = path.join(outputDir, "host");
  async function openReport() {
    await hostTool("report", project, "--out", outputDir);
    await page.goto(pathToFileURL(path.join(folder, "fieldwork.html")).href);
  }
  const list = page.locator("#interviews");

  await openReport();
  await expect(page.locator("#locations")).toContainText("557 m");
  await expect(page.locator("#assignments")).toContainText("Double");
  await expect(page.locator("#flags")).toContainText("1 file still missing");
  expect(
    JSON.parse(readFileSync(path.join(folder, "locations.geojson"), "utf8")).features,
  ).toMatchObject([
    { geometry: { coordinates: [13.4, 52.5] }, properties: { kind: "assignment", state: "done" } },
    { geometry: { coordinates: [13.4, 52.505] }, properties: { kind: "start", distance_m: 557 } },
  ]);
  await expectSoundPage(page, "the fieldwork page");
  await list.getByRole("button", { name: "Audit" }).tap();
  await list.getByRole("searchbox").fill("yara");
  await expect(list).toContainText("Nothing fits");
  await list.getByRole("searchbox").fill("corner zoe");
  await list.getByRole("link").tap();

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Zoë");
  await expect
    .poll(() => page.getByAltText("Photo 1").evaluate((it) => it.naturalWidth))
    .toBeGreaterThan(0);
  await expect(page.getByText("Photo 2 has not arrived")).toBeVisible();
  await expectSoundPage(page, "an interview's page");
  const [picture, pin] = [
    await page.locator(".board img").boundingBox(),
    await page.locator(".board .pin").boundingBox(),
  ];
  expect((pin.x + pin.width / 2 - picture.x) / picture.width).toBeCloseTo(0.25);
  expect((pin.y + pin.height / 2 - picture.y) / picture.height).toBeCloseTo(0.8);

  await page.locator("#page-spots").getByRole("button", { name: "0:20" }).tap();
  const playedFrom = () =>
    page.locator("#audit audio").evaluate(({ played }) => played.length && played.start(0));
  await expect.poll(playedFrom).toBeCloseTo(20, 1);

  await page.getByLabel("Reason").fill(REASON);
  await page.getByRole("button", { name: "Copy" }).last().tap();
  await expect(page.getByRole("button", { name: "Copied" })).toBeVisible();
  await promisify(exec)(await page.evaluate(() => navigator.clipboard.readText()), { cwd: ROOT });
  await openReport();
  await list.getByRole("row", { name: "Rejected" }).getByRole("link").tap();
  await expect(page.locator("#history")).toContainText(REASON);

  await hostTool("erase", project, "far", "--yes");
  await openReport();
  await expect(list.getByRole("link")).toHaveText(["Yara"]);
  expect(readdirSync(folder, { recursive: true }).filter((name) => name.includes("far"))).toEqual(
    [],
  );

  await expectWholeLongList(page);
});

for (const [name, count] of [
  ["car-clinic", 25],
  ["advert-test", 1],
  ["store-check", 0],
]) {
  test(`the host's pages of ${name} with ${count} interviews fit and are accessible`, async ({
    page,
  }, { outputDir }) => {
    const fieldwork = await madeUpFieldwork(await readProject(sampleFile(name)), count);
    await page.goto(pathToFileURL(await writeFieldwork(fieldwork, outputDir)).href);
    await expectSoundPage(page, "the fieldwork page");
    if (count === 0) return expect(page.getByText("No complete has arrived yet")).toBeVisible();

    await page.goto(pathToFileURL(path.join(outputDir, "interviews/random-1.html")).href);
    await expectSoundPage(page, "an interview's page");
  });
}
