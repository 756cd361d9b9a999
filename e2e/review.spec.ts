import { field, next, radio } from "./runner/respondent";
import { hostTool } from "./support/export";
import { expect, test } from "./support/fixtures";

const REASON = "The store's manager says that nobody came that day. Please visit again.";
const STORE = { id: "STORE", type: "open", text: "Store", namesInterview: true };
const AREA = { id: "AREA", type: "single", text: "Area", options: [{ code: 1, label: "North" }] };

test("a rejection reopens the quota, and its interviewer reads why, also after a purge @host", async ({
  page,
  app,
  agency,
}) => {
  const project = await agency.publish({
    quotas: [{ id: "north", label: "North", when: "AREA = 1", target: 1 }],
    pages: [{ id: "store", questions: [STORE, AREA] }],
  });
  await app.arriveAt(project, await agency.hire("anna"));
  const quota = page.getByRole("list", { name: "Quotas" });

  async function visit() {
    await app.button("New interview").tap();
    await field(page, /^Store/).fill("Bridge Street");
    await radio(page, "North").tap();
    await next(page);
    await app.button("Back to project").tap();
    await expect(quota).toContainText(/Full.*1 of 1/);
    await app.button("Go back").tap();
    await app.menu("Send data");
    await expect(page.getByText("0 unsent")).toBeAttached();
    await app.closeSheet();
  }
  await visit();

  await hostTool("reject", project, "Bridge Street", "--reason", REASON);
  await app.updateProjects();
  await expect(app.projectCard(project)).toContainText("1 rejected");
  await app.projectCard(project).tap();
  await expect(quota).toHaveText(/^North0 of 1$/);
  await app.button("Interviews").tap();
  await expect(page.getByTestId("interview-card")).toContainText([REASON]);

  await app.relaunch();
  await app.menu("Settings");
  await app.button("Delete sent local data").tap();
  await app.closeSheet("Delete");
  await app.button("Go back").tap();
  await app.projectCard(project).tap();
  await expect(page.getByTestId("rejection")).toContainText("Bridge Street");
  await expect(page.getByTestId("rejection")).toContainText(REASON);

  await visit();
  const outcomes = (await agency.interviews(project)).map(({ outcome }) => outcome);
  expect(outcomes).toEqual(["complete", "complete"]);
});
