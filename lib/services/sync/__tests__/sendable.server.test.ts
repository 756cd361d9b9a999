import { createAgency, valuesOf } from "@/e2e/support/agency";
import { readProject } from "@/host/questionnaire/check-file";
import { sampleFile, sampleNames } from "@/host/samples-folder";
import { storeInterview } from "@/lib/db/__tests__/interview-fixtures";
import { checkProject, simulateInterview, startInterview } from "@/lib/engine";
import { simulatedTablet } from "@/soak/simulated-tablet";

import { pageAsking } from "../../__tests__/tablet";

const today = "2027-03-15";
const samples = sampleNames();

let agency, tablet;
beforeAll(async () => {
  agency = await createAgency();
  tablet = await simulatedTablet(await agency.hire());
});
afterAll(() => Promise.all([tablet.close(), agency.host.db.terminate()]));

async function expectToArrive(id, contents) {
  const project = await agency.publish({ id, pages: [pageAsking("Q1")] });
  // A simulated respondent's photos and recordings are only ids.
  for (const content of contents.map((each) => ({ ...each, mediaIds: [] }))) {
    await storeInterview(tablet.account, { projectId: project.id, content });
  }
  await tablet.account.sync.sending.sendData();
  expect(tablet.account.interviews.overview.get().unsent).toEqual([]);
  const asGiven = JSON.parse(JSON.stringify(contents.map(valuesOf)));
  expect((await agency.interviews(project)).map(valuesOf)).toEqual(asGiven);
}

test.each(samples)("random answers to %s arrive as they were given", async (name) => {
  const file = sampleFile(name);
  const { project } = await readProject(file);
  const answered = (seed) => simulateInterview(project, { seed, today, fullCells: [] }).content;
  await expectToArrive(name, [1, 2, 3, 4, 5, 6, 7, 8].map(answered));
});

test("an interview that the runner has filled to its limit still arrives", async () => {
  const questions = Array.from({ length: 2000 }, (_, index) => pageAsking(`Q${index}`).questions);
  const { project } = checkProject(
    await agency.publish({ pages: [{ id: "all", questions: questions.flat() }] }),
  );
  const run = startInterview(project, { clock: tablet.disk.clock, rotationSeed: 1, today });
  const taken = questions.map(([{ id }]) => run.answer(id, "é".repeat(250)));
  expect(new Set(taken)).toEqual(new Set([true, false]));
  run.setNote("€".repeat(2000));
  run.breakOff("No room left");
  await expectToArrive("full", [run.content()]);
});
