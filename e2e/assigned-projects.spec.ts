import { retireProject } from "@/host/fieldwork/published-projects";
import { publishProject } from "@/host/publish/publish-project";

import { SAMPLES } from "./support/agency";
import { expect, test } from "./support/fixtures";
import { expectSoundLayout } from "./support/layout";

const asking = (text, mediaRefs = []) => [
  { id: "p1", questions: [{ id: "Q1", type: "open", text, mediaRefs }] },
];

test(
  "only my projects arrive, and each change and note stays until I have seen it",
  { tag: "@update" },
  async ({ page, app, agency }) => {
    const pages = asking("Why?");
    const [fair, shop, others] = await Promise.all([
      agency.publish({ id: "fair", title: "Garden fair", pages, interviewers: ["Anna"] }),
      agency.publish({ id: "shop", title: "Shop exit", pages }),
      agency.publish({ id: "clinic", title: "Car clinic", pages, interviewers: ["Ben"] }),
    ]);
    const sheet = page.getByRole("dialog");
    const banner = page.getByRole("button", { name: "Your projects have changed" });
    const note =
      "We now count visitors who come for the roses. Please use the north gate from Tuesday.";
    await app.arriveAt(fair, await agency.hire("Anna"));
    await app.button("New interview").tap();
    await page.getByRole("textbox", { name: "Why?" }).fill("roses");
    await app.button("Finish").tap();
    await app.button("Next interview").tap();
    await page.getByRole("textbox", { name: "Why?" }).fill("begun");
    await app.button("Pause").tap();
    await app.button("Pause and leave").tap();
    await app.button("Go back").tap();
    await app.menu("Send data");
    await expect.poll(() => agency.interviews(fair)).toHaveLength(1);
    await app.closeSheet();
    await expect(app.projectCard(others)).toHaveCount(0);
    await expect(banner).toHaveCount(0);

    await test.step("an automatic update's changes outlast a restart", async () => {
      await app.goOffline();
      const quotas = [{ id: "roses", label: "Rose lovers", when: "Q1 = 'roses'", target: 3 }];
      await publishProject(agency.host, { definition: { ...fair, quotas }, folder: SAMPLES, note });
      await retireProject(agency.host, shop.id);
      await app.goOnline();
      await expect(banner).toContainText(/1 updated.*1 withdrawn/, { timeout: 40_000 });
      await app.relaunch();
      await expect(app.projectCard(fair)).toContainText("Unread note");
      await expectSoundLayout(page, "banner");
      await banner.tap();
      await expect(sheet).toContainText(note);
      await expect(sheet).toContainText("has left your list");
      await expectSoundLayout(page, "changes");
      await app.closeSheet("Done");
      await expect(banner).toHaveCount(0);
      await expect(app.projectCard(shop)).toHaveCount(0);
    });

    await test.step("the note stays until it is read, and the new cell counts", async () => {
      await app.updateProjects();
      await app.projectCard(fair).tap();
      await expect(page.getByText(note)).toBeVisible();
      await expect(page.getByRole("listitem").filter({ hasText: "Rose lovers" })).toContainText(
        "1 of 3",
      );
      await expectSoundLayout(page, "note");
      await app.button("Mark as read").tap();
      await expect(page.getByText(note)).toHaveCount(0);
      await app.button("Go back").tap();
      await expect(app.projectCard(fair)).not.toContainText("Unread note");
    });

    await test.step("taken off the project, I finish and send what I began", async () => {
      await agency.publish({ ...fair, interviewers: ["Ben"] });
      await app.updateProjects();
      await app.projectCard(fair).tap();
      await expect(app.button("New interview")).toBeDisabled();
      await page.getByRole("button", { name: /^Carry on/ }).tap();
      await app.button("Finish").tap();
      await app.button("Back to project").tap();
      await app.button("Go back").tap();
      await app.menu("Send data");
      await expect.poll(() => agency.interviews(fair)).toHaveLength(2);
    });
  },
);

test(
  "an update that fails claims no sync, and names the server's faults",
  { tag: "@update" },
  async ({ page, app, agency }) => {
    const project = await agency.publish({
      pages: asking("Why?", ["advert-test/media/poster.jpg"]),
    });
    const sheet = page.getByRole("dialog");
    await app.signIn(await agency.hire());
    await page.route("**/projectFile*", (route) => route.abort());
    await app.updateProjects();
    await expect(app.projectCard(project)).toContainText("Not downloaded");
    await expect(page.getByText("Not synced yet")).toBeVisible();
    await expect(page.getByText("just now")).toHaveCount(0);
    await expectSoundLayout(page, "failed");

    for (const [status, text] of [
      [503, "is busy or has a fault"],
      [404, "is not set up for this app"],
    ]) {
      await page.route("**/listProjects", (route) =>
        route.fulfill({ status, contentType: "text/html", body: "<h1>Error</h1>" }),
      );
      await app.menu("Update projects");
      await expect(sheet).toContainText(text);
      await app.closeSheet("Done");
    }

    await page.unrouteAll();
    await app.updateProjects();
    await expect(app.projectCard(project)).toContainText("Synced just now");
  },
);
