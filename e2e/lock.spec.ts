import { pageOf, yesOrNo } from "./runner/display-survey";
import { button, chooseFromOptions, heading, next, radio } from "./runner/respondent";
import { valuesOf } from "./support/agency";
import { expect, test } from "./support/fixtures";
import { expectSoundLayout } from "./support/layout";

const PIN = "1122";
const WAYS_OUT =
  /^(Pause|Interview options|Back to project|Next interview|Menu|Go back|Interviews)$/;

async function typePin(page, pin) {
  for (const digit of pin) await button(page.getByRole("dialog"), digit).tap();
}

async function choosePin(page) {
  await expect(heading(page, "Choose a PIN")).toBeVisible();
  await typePin(page, PIN + PIN);
}

async function unlock(page) {
  await button(page, "Unlock").tap();
  await typePin(page, PIN);
}

async function expectLocked(page) {
  await expect(button(page, "Unlock")).toBeVisible();
  await expect(button(page, WAYS_OUT)).toHaveCount(0);
}

test("a handed-over interview shows only its pages until the PIN is entered @interview", async ({
  page,
  app,
  agency,
}) => {
  const pages = [pageOf(yesOrNo("Q1")), pageOf(yesOrNo("Q2", { instruction: "Do not prompt" }))];
  const login = await agency.hire();
  await app.arriveAt(await agency.publish({ pages }), login);
  await app.goOffline();
  await app.button("New interview").tap();

  await test.step("the first handover asks for a PIN", async () => {
    await chooseFromOptions(page, "Lock and hand over");
    await typePin(page, "11223344");
    await expect(page.getByText("The two PINs differed")).toBeVisible();
    await expectSoundLayout(page, "The PIN pad");
    await choosePin(page);
    await expectLocked(page);
    await radio(page, "Yes").tap();
    await next(page);
    await radio(app.question("Q2"), "No").tap();
  });

  await test.step("a restart returns to the page, and a wrong PIN changes nothing", async () => {
    await app.relaunch();
    await expect(app.question("Q2")).toBeVisible();
    await expect(page.getByText("Do not prompt")).toHaveCount(0);
    await app.button("Unlock").tap();
    await typePin(page, "1212");
    await expect(page.getByText("That is not the PIN.")).toBeVisible();
    await app.closeSheet();
    await expectLocked(page);
  });

  await test.step("the closing page stays locked, also after a restart", async () => {
    await next(page);
    await expect(page.getByText("Please hand the device back.")).toBeVisible();
    await expectLocked(page);
    await app.relaunch();
    await expectLocked(page);
    await unlock(page);
    await expect(page.getByText("1 unsent").filter({ visible: true })).toBeVisible();
  });

  await test.step("a forgotten PIN yields to the password, offline", async () => {
    await app.button("New interview").tap();
    await chooseFromOptions(page, "Lock and hand over");
    await app.button("Unlock").tap();
    await app.button("Forgot the PIN?").tap();
    const password = page.getByLabel("Password", { exact: true });
    await password.fill(`${login.password}x`);
    await password.press("Enter");
    await expect(page.getByText("Login data not accepted")).toBeVisible();
    await password.fill(login.password);
    await password.press("Enter");
    await chooseFromOptions(page, "Lock and hand over");
    await expect(heading(page, "Choose a PIN")).toBeVisible();
  });
});

test("a device on a stand runs by itself until the project closes @interview", async ({
  page,
  app,
  agency,
}) => {
  const survey = {
    languages: ["en", "de"],
    selfCompletion: { idleSec: 60 },
    pages: [pageOf(yesOrNo("Q1", { carry: true })), pageOf(yesOrNo("Q2"))],
  };
  const project = await agency.publish(survey);
  await page.clock.install();
  await app.relaunch();
  const wait = (seconds) => page.clock.fastForward(seconds * 1000);
  const welcome = heading(page, "Welcome");
  const stillThere = heading(page, "Are you still there?");
  async function start() {
    await app.button("Start the survey").tap();
    await expect(app.question("Q1")).toBeVisible();
  }

  await app.arriveAt(project, await agency.hire());
  await app.button("Self-completion").tap();
  await app.button("Lock").tap();
  await choosePin(page);
  await expectLocked(page);
  await expectSoundLayout(page, "The welcome page");

  await test.step("one respondent completes it in German", async () => {
    await radio(page, "Deutsch").tap();
    await app.button("Umfrage starten").tap();
    await radio(page, "Yes").tap();
    await app.button("Weiter").tap();
    await radio(app.question("Q2"), "Yes").tap();
    await app.button("Abschließen").tap();
    await expect(app.button("Fertig")).toBeVisible();
    await wait(16);
    await expect(welcome).toBeVisible();
  });

  await test.step("one touches nothing", async () => {
    await start();
    await expect(radio(page, "Yes")).not.toBeChecked();
    await wait(81);
    await expect(welcome).toBeVisible();
  });

  await test.step("one is asked twice, and has gone the second time", async () => {
    await start();
    await wait(61);
    await app.button("Yes, carry on").tap();
    await radio(page, "No").tap();
    await expect(radio(page, "No")).toBeChecked();
    await wait(61);
    await expect(stillThere).toBeVisible();
    await wait(20);
    await expect(welcome).toBeVisible();
  });

  await test.step("it sends and updates unseen, also after a restart", async () => {
    await app.relaunch();
    await expect(welcome).toBeVisible();
    await wait(125);
    await expect.poll(() => agency.interviews(project)).toHaveLength(2);
    const sent = await agency.interviews(project);
    expect(sent.map((one) => [one.outcome, one.language, valuesOf(one)])).toEqual([
      ["complete", "de", { Q1: "1", Q2: "1" }],
      ["broken_off", "en", { Q1: "2" }],
    ]);

    await agency.projectDocument(project).update({ status: "closed" });
    await wait(300);
    await expect(heading(page, "This survey has ended")).toBeVisible();
    expect(await page.getByRole("alert").count()).toBe(0);
    await expectLocked(page);
    await unlock(page);
    await expect(app.button("New interview")).toBeDisabled();
  });
});
