import { PHONE, SMALL_PHONE, TABLET, WIDE_TABLET } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { expectSoundLayout } from "./support/layout";
import { drag, pointIn } from "./support/touch";

const STORES = ["Nord", "Süd", "Lebensmitteleinzelhandelsgesellschaft Mönchengladbach"];

const STORE_VISITS = {
  title: "Kundenzufriedenheitsbefragung Kraftfahrzeughaftpflichtversicherung Süddeutschland",
  description: "Befragung von Versicherungsnehmerinnen zur Schadensregulierungsgeschwindigkeit.",
  theme: { primaryColor: "#FFF9C4" },
  quotaTarget: 40,
  interviewerTarget: 10,
  minDurationSec: 600,
  quotas: STORES.map((label, index) => ({
    id: `cell${index}`,
    label,
    when: `STORE = ${index + 1}`,
    target: 1,
  })),
  pages: [
    {
      id: "store",
      questions: [
        {
          id: "STORE",
          type: "single",
          text: "Which store is this?",
          namesInterview: true,
          options: STORES.map((label, index) => ({ code: index + 1, label })),
        },
      ],
    },
  ],
};

const DEVICES = [
  [SMALL_PHONE, "light"],
  [WIDE_TABLET, "light"],
  [TABLET, "dark"],
  [PHONE, "dark"],
];

async function expectSoundEverywhere(page, screen) {
  for (const [viewport, colorScheme] of DEVICES) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await expectSoundLayout(page, `${screen} at ${viewport.width}, ${colorScheme}`);
  }
}

/** From Project detail and back to it. */
async function visit({ app, page }, store, { pause = false } = {}) {
  await app.button("New interview").tap();
  await page.getByRole("radio", { name: store, exact: true }).tap();
  for (const name of pause ? ["Pause", "Pause and leave"] : ["Finish", "Back to project"]) {
    await app.button(name).tap();
  }
}

async function backToProjects(app) {
  await app.button("Go back").tap();
  await expect(app.button("New interview")).toBeVisible();
  await app.button("Go back").tap();
}

test(
  "check 10: swiping an unsent interview away and confirming lowers the unsent count by 1",
  { tag: ["@acceptance", "@interview"] },
  async ({ app, agency, page }) => {
    const project = await agency.publish(STORE_VISITS);
    await app.arriveAt(project, await agency.hire());
    await app.goOffline();
    await visit({ app, page }, "Nord");
    await visit({ app, page }, "Süd");
    await expect(app.button("Interviews")).toContainText("2 unsent");
    await app.button("Interviews").tap();

    const cards = page.getByTestId("interview-card");
    const nord = cards.filter({ hasText: "Nord" });
    const resting = await nord.boundingBox();
    const [from, to] = [await pointIn(nord, 0.75), await pointIn(nord, 0.1)];

    await drag(page, from, to);
    await app.closeSheet("Cancel");
    await expect(cards).toHaveCount(2);
    await expect.poll(() => nord.boundingBox()).toEqual(resting);

    await drag(page, from, to);
    await expect(page.getByRole("dialog")).toContainText("“Nord” has not been sent");
    await app.closeSheet("Delete");
    await expect(cards).toHaveText([/Süd/]);

    await backToProjects(app);
    await expect(app.projectCard(project)).toContainText("1 unsent");
    await app.relaunch();
    await expect(app.projectCard(project)).toContainText("1 unsent");
  },
);

test.describe("at every size, in light and dark", { tag: "@layout" }, () => {
  test.use({ contextOptions: { reducedMotion: "reduce" } });

  test("from Sign-in to the first update", async ({ app, agency, page }) => {
    await agency.publish(STORE_VISITS);
    const broken = await agency.publish({ ...STORE_VISITS, id: "broken", title: "Broken" });
    await agency.projectDocument(broken).update({ "theme.primaryColor": "pinkish" });

    await app.button("Sign in").tap();
    await expect(page.getByRole("alert")).toHaveCount(4);
    await expectSoundEverywhere(page, "Sign-in");

    await app.signIn(await agency.hire());
    await expect(page.getByText("No projects yet — use Update projects")).toBeVisible();
    await expectSoundEverywhere(page, "empty Projects");

    await app.button("Menu").tap();
    await expect(page.getByRole("menuitem")).toHaveCount(4);
    await expectSoundEverywhere(page, "the menu");
    await page.touchscreen.tap(20, 600);
    await expect(page.getByRole("menu")).toHaveCount(0);

    await app.button("Update projects").tap();
    await expect(page.getByRole("dialog")).toContainText("1 new, 1 failed");
    await expectSoundEverywhere(page, "the update sheet");
    await app.closeSheet("Done");

    await app.projectCard(broken).tap();
    await expect(app.button("New interview")).toBeDisabled();
    await expectSoundEverywhere(page, "a project that cannot start");
  });

  test("through a day's work and a crash", async ({ app, agency, page }) => {
    const project = await agency.publish(STORE_VISITS);
    await app.arriveAt(project, await agency.hire());
    const sendFirstVisitTo = async (store, unsent) => {
      await visit({ app, page }, store);
      await app.button("Go back").tap();
      await app.menu("Send data");
      await app.closeSheet();
      await expect(app.projectCard(project)).toContainText(unsent);
    };
    await sendFirstVisitTo("Nord", "0 unsent");
    await app.goOffline();
    await app.projectCard(project).tap();
    await sendFirstVisitTo(STORES[2], "1 unsent");
    await expectSoundEverywhere(page, "Projects");

    await app.projectCard(project).tap();
    await visit({ app, page }, "Süd", { pause: true });
    await expect(page.getByRole("listitem")).toHaveText([/Full1 of 1/, /0 of 1/, /Full1 of 1/]);
    await expectSoundEverywhere(page, "Project detail");

    await app.button("Interviews").tap();
    const cards = page.getByTestId("interview-card");
    await expect(cards).toHaveText([/In progress/, /Error(?!.*Too fast).*Retry/, /Nord.*Sent/]);
    await expectSoundEverywhere(page, "Interviews");
    await app.button(`Delete ${STORES[2]}`).tap();
    await expectSoundEverywhere(page, "the delete dialog");
    await app.closeSheet("Cancel");

    await backToProjects(app);
    await app.menu("Settings");
    await expect(app.button("Delete sent local data")).toBeEnabled();
    await expectSoundEverywhere(page, "Settings");
    await app.button("Go back").tap();

    // Project detail shows a time of day, so it cannot be drawn without this method.
    const getHours = await page.evaluateHandle(() => Date.prototype.getHours);
    await page.evaluate(() => Reflect.deleteProperty(Date.prototype, "getHours"));
    await app.projectCard(project).tap();
    await expect(page.getByText("Something went wrong")).toBeVisible();
    await getHours.evaluate((method) => Reflect.set(Date.prototype, "getHours", method));
    expect(app.consoleErrors.splice(0).filter((error) => !/getHours/.test(error))).toEqual([]);
    await expectSoundEverywhere(page, "the recovery screen");

    await app.button("Restart Fieldlark").tap();
    await app.projectCard(project).tap();
    await app.button("Carry on with Süd").tap();
    await expect(page.getByRole("radio", { name: "Süd", exact: true })).toBeChecked();
  });
});
