import { expect, type Locator, type Page } from "@playwright/test";

type Scope = Page | Locator;

const named = (role) => (scope: Scope, name) => scope.getByRole(role, { name, exact: true });

export const radio = named("radio");
export const checkbox = named("checkbox");
export const field = named("textbox");
export const button = named("button");
export const heading = named("heading");
export const row = named("radiogroup");

export const next = (page: Page) => button(page, /^(Next|Finish)$/).tap();

export async function labelsOf(controls: Locator) {
  // What lies below the fold is drawn after the page shows.
  await controls.page().evaluate(() => scheduler.postTask(() => null, { priority: "background" }));
  return controls.evaluateAll((all) => all.map((control) => control.ariaLabel));
}

/** From a fresh install to the first page of an interview, in airplane mode. */
export async function begin({ app, agency }, project) {
  await app.arriveAt(project, await agency.hire());
  await app.goOffline();
  await app.button("New interview").tap();
  return project;
}

export async function pause(page: Page) {
  await button(page, "Pause").tap();
  await button(page, "Pause and leave").tap();
  await expect(button(page, "New interview")).toBeVisible();
}

export async function chooseFromOptions(page: Page, item) {
  await button(page, "Interview options").tap();
  await page.getByRole("menuitem", { name: item }).tap();
}

export async function reviewFromClosing(page: Page, leave = "Back to project") {
  await button(page, leave).tap();
  await button(page, "Interviews").tap();
  await button(page, /^Review/)
    .first()
    .tap();
}

/** From a screen that is `depth` steps below Projects, to the project's interviews in Firestore. */
export async function send({ app, agency }, project, { depth = 1, count = 1 } = {}) {
  for (let step = 0; step < depth; step++) await app.button("Go back").tap();
  await app.goOnline();
  await app.menu("Send data");
  await expect.poll(() => agency.interviews(project)).toHaveLength(count);
  return agency.interviews(project);
}
