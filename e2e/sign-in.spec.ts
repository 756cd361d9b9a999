import { TEST_PASSWORDS } from "@/dev/test-logins";
import { disableUser, setPassword } from "@/host/users/user-accounts";

import { expect, test } from "./support/fixtures";
import { expectSoundLayout } from "./support/layout";

const pages = [
  { id: "p1", questions: [{ id: "Q1", type: "open", text: "What brought you here?" }] },
];

async function completeInterview(page, app) {
  await app.button("New interview").tap();
  await page.getByRole("textbox", { name: "What brought you here?" }).fill("The roses");
  await app.button("Finish").tap();
  await app.button("Back to project").tap();
  await app.button("Go back").tap();
}

test(
  "check 1: a first sign-in needs a connection",
  { tag: ["@acceptance", "@interview", "@update"] },
  async ({ page, app, agency }) => {
    const login = await agency.hire();
    const noConnection = page.getByText("Connection needed for first sign-in");
    await app.goOffline();
    await app.submitLogin(login);
    await expect(noConnection).toBeVisible();

    await app.goOnline();
    await app.submitLogin({ ...login, password: TEST_PASSWORDS.wrong });
    await expect(page.getByText("Login data not accepted")).toBeVisible();

    await test.step("a Wi-Fi login page is no connection either", async () => {
      await page.route("**/issueToken", (route) =>
        route.fulfill({ contentType: "text/html", body: "<h1>Welcome to Hotel Wi-Fi</h1>" }),
      );
      await app.submitLogin(login);
      await expect(noConnection).toBeVisible();
      await page.unroute("**/issueToken");
    });

    await app.signIn({ ...login, company: ` ${login.company.toUpperCase()} ` });
    await expect(page.getByText("No projects yet — use Update projects")).toBeVisible();
  },
);

test(
  "unsent work outlasts a colleague's turn, an offline sign-in, a changed password and a disabled account",
  { tag: "@update" },
  async ({ page, app, agency }) => {
    const [project, ana, ben] = await Promise.all([
      agency.publish({ pages }),
      agency.hire("Ana"),
      agency.hire("Ben"),
    ]);
    const dialog = page.getByRole("dialog");
    await app.arriveAt(project, ana);
    await completeInterview(page, app);

    await app.menu("Sign out");
    await expect(dialog).toContainText("also without a connection");
    await expect(dialog).toContainText("1 interview has not been sent");
    await app.closeSheet("Sign out");

    await app.signIn(ben);
    await expect(app.projectCard(project)).toHaveCount(0);
    await app.button("Update projects").tap();
    await app.closeSheet("Done");
    await expect(app.projectCard(project)).toContainText("0 unsent");
    await app.menu("Sign out");
    await app.closeSheet("Sign out");

    await app.goOffline();
    await app.submitLogin({ ...ana, password: `${ana.password} ` });
    await expect(page.getByText("The password begins or ends with a space")).toBeVisible();
    await expectSoundLayout(page, "hint");
    await app.signIn(ana);
    await expect(app.projectCard(project)).toContainText("1 unsent");

    await setPassword(agency.host, ana, TEST_PASSWORDS.changed);
    await app.goOnline();
    await app.menu("Update projects");
    await expect(dialog).toContainText("Your project host may have set a new one");
    await dialog.getByRole("button", { name: "Enter password" }).tap();
    await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORDS.changed);
    await app.button("Sign in").tap();
    await expect(page.getByText("Everything is up to date")).toBeVisible();
    await app.closeSheet("Done");
    await expect(app.projectCard(project)).toContainText("1 unsent");
    await expect(page.getByText("Your sign-in has lapsed")).toHaveCount(0);

    await disableUser(agency.host, ana);
    await app.relaunch();
    await app.button("Enter password").tap();
    await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORDS.changed);
    await app.button("Sign in").tap();
    await expect(dialog).toContainText("This account is disabled. Ask your project host");
    await expectSoundLayout(page, "disabled");
  },
);
