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

export async function pause(page: Page) {
  await button(page, "Pause").tap();
  await button(page, "Pause and leave").tap();
  await expect(button(page, "New interview")).toBeVisible();
}

export async function chooseFromOptions(page: Page, item) {
  await button(page, "Interview options").tap();
  await page.getByRole("menuitem", { name: item }).tap();
}

/** From the closing screen to the project's interviews in Firestore. */
export async function sendFromClosing({ page, app, agency }, project, count = 1) {
  await button(page, "Back to project").tap();
  await button(page, "Go back").tap();
  await app.menu("Send data");
  await expect.poll(() => agency.interviews(project)).toHaveLength(count);
  return agency.interviews(project);
}
