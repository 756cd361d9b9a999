import { expect, type Page } from "@playwright/test";

import { setOffline } from "./devtools";

/** Chromium's own line about a request that failed, which offline tests cause on purpose. */
const FAILED_REQUEST = /Failed to load resource|net::ERR_|blocked by CORS/;

/** The app as an interviewer works it. */
export async function openApp(page: Page) {
  const address = process.env.FIELDLARK_APP_URL;
  const consoleErrors = [];
  page.on("pageerror", (error) => consoleErrors.push(error.stack ?? error.message));
  page.on("console", (message) => {
    if (message.type() === "error" && !FAILED_REQUEST.test(message.text())) {
      consoleErrors.push(message.text());
    }
  });
  await page.goto(address, { timeout: 0 });
  await setOffline(page, false);

  const button = (name) => page.getByRole("button", { name, exact: true });
  let appStaysReachable = false;

  async function menu(item) {
    await button("Menu").tap();
    await page.getByRole("menuitem", { name: item }).tap();
  }

  async function closeSheet(name = "Close") {
    await page.getByRole("dialog").getByRole("button", { name, exact: true }).tap({ timeout: 0 });
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }

  const projectCard = (project) => page.getByRole("button", { name: project.title });

  async function submitLogin({ licensee, company, userName, password }) {
    const fields = { Licensee: licensee, Company: company, User: userName, Password: password };
    for (const [label, text] of Object.entries(fields)) {
      await page.getByLabel(label, { exact: true }).fill(String(text));
    }
    await button("Sign in").tap();
  }

  async function signIn(login) {
    await submitLogin(login);
    await expect(button("Menu")).toBeVisible({ timeout: 40_000 });
  }

  async function updateProjects() {
    await menu("Update projects");
    await closeSheet("Done");
  }

  return {
    consoleErrors,
    button,
    menu,
    closeSheet,
    projectCard,
    submitLogin,
    signIn,
    updateProjects,
    /** From the project's detail screen into an interview, on an assignment if it needs one. */
    async startInterview(project, assignment = "") {
      if (!project.assignments?.only) return button("New interview").tap();
      await button("Assignments").tap();
      await page.getByTestId("assignment-card").filter({ hasText: assignment }).first().tap();
      await button("Start interview").tap();
    },
    question: (id) => page.getByTestId(`question-${id}`),
    /** From a fresh install to the project's detail screen. */
    async arriveAt(project, login) {
      await signIn(login);
      await updateProjects();
      await projectCard(project).tap();
    },
    /** Airplane mode. The app's own files stay reachable, as they are on a phone. */
    async goOffline() {
      if (!appStaysReachable) {
        appStaysReachable = true;
        await page.route(`${address}/**`, async (route) => {
          const reply = await fetch(route.request().url());
          const body = Buffer.from(await reply.arrayBuffer());
          const contentType = reply.headers.get("content-type") || undefined;
          await route.fulfill({ status: reply.status, contentType, body });
        });
      }
      await setOffline(page, true);
    },
    goOnline: () => setOffline(page, false),
    /** Kills the app without warning and starts it again. */
    async relaunch() {
      // A reload would first tell the app that it is being left, and it would start sending.
      await page.evaluate(() =>
        addEventListener("visibilitychange", (event) => event.stopPropagation(), true),
      );
      await page.reload({ timeout: 0 });
    },
  };
}
