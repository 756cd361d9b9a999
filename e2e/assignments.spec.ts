import { field, next, radio } from "./runner/respondent";
import { hostTool } from "./support/export";
import { expect, test } from "./support/fixtures";
import { doubleTap } from "./support/touch";

const HERE = { latitude: 52.5, longitude: 13.4 };
const SURVEY = {
  assignments: { fields: { chain: "text" }, only: true },
  location: { maxDistanceM: 200 },
  pages: [
    {
      id: "count",
      questions: [
        {
          id: "N",
          type: "numeric",
          text: "Facings at {{assignment.label}} ({{assignment.chain}})?",
        },
      ],
    },
  ],
};
const mine = { interviewer: "anna", chain: "North" };
const STORES = [
  {
    id: "S1",
    label: "Corner shop",
    ...mine,
    ...HERE,
    phone: "+49 30 1234",
    note: "Use the side door.",
  },
  { id: "S2", label: "Café Müller", ...mine, latitude: 52.51, longitude: 13.4 },
  { id: "S3", label: "Depot", ...mine, latitude: 52.6, longitude: 13.4, due: "2020-03-04" },
  { id: "S4", label: "Not mine", interviewer: "ben", chain: "South" },
];

const cardsOf = (page) => page.getByTestId("assignment-card");
const card = (page, label) => cardsOf(page).filter({ hasText: label });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function arrive(app, agency, survey) {
  const project = await agency.publish(survey);
  const [anna] = await Promise.all([agency.hire("anna"), agency.hire("ben")]);
  await agency.assign(project, STORES);
  await app.arriveAt(project, anna);
  return project;
}

test.use({ permissions: ["geolocation"] });

test("an interviewer works through their list offline, and the host sees it @assignments", async ({
  page,
  context,
  app,
  agency,
}) => {
  const standHere = () => context.setGeolocation({ ...HERE, accuracy: 5 + Math.random() });
  await standHere();
  const project = await arrive(app, agency, SURVEY);
  await app.goOffline();
  await expect(page.getByText("3 of 3 to do")).toBeVisible();
  await expect(app.button("New interview")).toHaveCount(0);
  await app.button("Assignments").tap();
  await expect(cardsOf(page)).toHaveText([/Depot.*Was due 4 Mar 2020/, /Corner shop/, /Café/]);

  await standHere();
  await page.getByRole("checkbox", { name: "Nearest" }).tap();
  await expect(cardsOf(page)).toHaveText([/Corner shop/, /Café.*1\.1 km/, /Depot.*11 km/]);
  await page.getByRole("searchbox").fill("not mine");
  await app.button("Show all").tap();
  await page.getByRole("searchbox").fill("cafe muller");
  await expect(cardsOf(page)).toHaveCount(1);

  await card(page, "Café").tap();
  await app.button("Log a visit").tap();
  await radio(page, "Appointment").tap();
  await app.button("Save visit").tap();
  await expect(page.getByText("Choose a day and a time in the future.")).toBeVisible();
  for (const [choose, label, value] of [
    [/date/, "Day", "2099-01-02"],
    [/time/, "Time", "09:30"],
  ]) {
    await page.getByRole("dialog").getByRole("button", { name: choose }).first().tap();
    await page.getByLabel(label, { exact: true }).fill(value);
  }
  await field(page, "Note (optional)").fill("Ask for the owner");
  await app.closeSheet();
  await app.button("Log a visit").tap();
  await doubleTap(app.button("Save visit"));
  await expect(page.getByTestId("history-entry")).toHaveText([
    /Appointment.*2 Jan 2099, 09:30.*Ask for the owner/,
  ]);

  await app.relaunch();
  await expect(page.getByTestId("sync-banner")).toContainText("1 visit not sent yet");
  await app.projectCard(project).tap();
  await app.button("Assignments").tap();
  await expect(cardsOf(page)).toHaveText([/Café.*Appointment/, /Depot/, /Corner shop/]);

  await card(page, "Depot").tap();
  await standHere();
  await expect(shown(page, "11 km")).toBeVisible();
  await app.button("Start interview").tap();
  await expect(page.getByText("You are 11 km from this assignment.")).toBeVisible();
  await app.button("Start anyway").tap();
  await field(page, "Facings at Depot (North)?").fill("4");
  await next(page);
  await app.button("Next assignment").tap();
  await radio(page, "Done, 1").tap();
  await card(page, "Depot").tap();
  await app.button("Start interview").tap();
  await expect(page.getByText("Start a second interview?")).toBeVisible();
  await app.closeSheet("Cancel");
  await app.button("Go back").tap();

  await radio(page, "Open, 1").tap();
  await card(page, "Corner shop").tap();
  await expect(page.getByText("Use the side door.")).toBeVisible();
  await page.evaluate(() => {
    window.handedOver = [];
    window.open = (link) => void window.handedOver.push(link);
  });
  await app.button("Map").tap();
  await expect
    .poll(() => page.evaluate(() => window.handedOver))
    .toEqual(["geo:52.5,13.4?q=52.5,13.4"]);
  await expect(app.button("Call")).toBeVisible();

  await app.goOnline();
  await app.relaunch();
  await app.menu("Send data");
  await expect(page.getByText("Everything is sent")).toBeVisible();
  const { stdout } = await hostTool("status", project);
  expect(stdout).toMatch(/anna +1 +1 +1 +0\n +ben +1 +0 +0 +0[^]*Depot +anna +far_from_assignment/);
});

test("a late fix warns too, an interview is resumed, and deleting it reopens @assignments", async ({
  page,
  context,
  app,
  agency,
}) => {
  const outcomes = [
    { code: "gone", label: { en: "Shut for good", de: "Aufgegeben" }, final: true },
  ];
  const project = await arrive(app, agency, {
    ...SURVEY,
    assignments: { fields: { chain: "text" }, outcomes },
  });
  await app.goOffline();
  await expect(app.button("New interview")).toBeEnabled();
  await app.button("Assignments").tap();
  await card(page, "Depot").tap();
  await app.button("Start interview").tap();
  await field(page, /Facings/).fill("4");
  await context.setGeolocation({ ...HERE, accuracy: 5 });
  await expect(page.getByText("Are you in the right place?")).toBeVisible();
  await app.closeSheet("Carry on");

  await app.relaunch();
  await app.projectCard(project).tap();
  await app.button("Assignments").tap();
  await card(page, "In progress").tap();
  await app.button("Resume interview").tap();
  await expect(field(page, "Facings at Depot (North)?")).toHaveValue("4");
  await next(page);
  await app.button("Back to project").tap();
  await expect(page.getByText("2 of 3 to do")).toBeVisible();

  await app.button("Interviews").tap();
  await app.button("Delete Depot").tap();
  await app.closeSheet("Delete");
  await app.button("Go back").tap();
  await app.button("Assignments").tap();
  await expect(radio(page, "Open, 3")).toBeVisible();
  await card(page, "Depot").tap();
  await app.button("Log a visit").tap();
  await expect(page.getByRole("dialog").getByRole("radio")).toHaveCount(1);
  await radio(page, "Shut for good").tap();
  await app.closeSheet("Save visit");
  await expect(page.getByTestId("history-entry")).toHaveText([/Shut for good/, /Deleted/]);
  await expect(shown(page, /^Failed$/)).toBeVisible();
});
