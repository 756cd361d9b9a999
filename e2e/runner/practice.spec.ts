import { expect, test } from "../support/fixtures";
import { button, chooseFromOptions, pause, radio, send } from "./respondent";

test("practice is marked on Project detail, in Interviews and in the Sync sheet @interview", async ({
  page,
  app,
  agency,
}) => {
  const project = await agency.publish({ pages: [{ id: "only", text: "Hello" }] });
  await app.arriveAt(project, await agency.hire());
  await app.goOffline();
  await app.button("Practice interview").tap();
  await pause(page);
  await expect(button(page, /^Carry on.*, Practice$/)).toContainText("Practice");
  await button(page, /^Carry on/).tap();
  await chooseFromOptions(page, "Break off");
  await page.getByRole("dialog").getByRole("radio").first().tap();
  await button(page, "Break off").tap();
  await app.button("Back to project").tap();
  await app.button("Interviews").tap();
  await expect(radio(page, "Unsent, 1")).toBeVisible();
  await expect(page.getByText("Complete", { exact: true }).filter({ visible: true })).toHaveCount(
    0,
  );
  await send({ app, agency }, project, { depth: 2 });
  await expect(page.getByTestId("send-row")).toContainText(/Broken off.*Practice/);
});
