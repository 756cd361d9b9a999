import { heading, radio } from "./runner/respondent";
import { expect, test } from "./support/fixtures";
import { expectSoundLayout } from "./support/layout";

test.use({ locale: "de-AT" });

test("the app follows the device until a language is chosen, and mirrors for Arabic @layout", async ({
  page,
  app,
  agency,
}) => {
  const login = await agency.hire();
  const shareFromLeft = async (control) =>
    (await control.boundingBox()).x / page.viewportSize().width;

  await page.getByLabel("Firma", { exact: true }).fill(login.company);
  await app.button("Anmelden").tap();
  await expect(page.getByText("Geben Sie Ihr Passwort ein")).toBeVisible();
  await app.button("Sprache: Deutsch").tap();
  await radio(page, "English").tap();
  await expect(page.getByLabel("Company", { exact: true })).toHaveValue(login.company);

  await app.signIn(login);
  await app.menu("Settings");
  await app.button("Language: English").tap();
  await radio(page, "العربية").tap();
  await expect(heading(page, "الإعدادات")).toBeVisible();
  expect(await shareFromLeft(app.button("رجوع"))).toBeGreaterThan(0.5);
  await expectSoundLayout(page, "Settings in Arabic");
  await app.button("رجوع").tap();
  await expect(app.button("تحديث المشاريع")).toBeVisible();

  await app.relaunch();
  await expect(heading(page, "المشاريع")).toBeVisible();
  expect(await shareFromLeft(app.button("القائمة"))).toBeLessThan(0.5);
});
