import { readFileSync } from "node:fs";
import path from "node:path";

import { startFileServer } from "@/dev/file-server";

import { SAMPLES } from "./support/agency";
import { expect, test as base } from "./support/fixtures";

const test = base.extend({
  web: async ({}, provide) => {
    const web = await startFileServer();
    await provide(web);
    await web.close();
  },
});

const ACCEPTANCE = { tag: ["@acceptance", "@interview", "@update"] };
const artwork = (name) => readFileSync(path.join(SAMPLES, "advert-test/media", name));
const asking = (id, text, mediaRefs = []) => ({
  id: `page-${id}`,
  questions: [{ id, type: "open", text, mediaRefs }],
});

test(
  "check 2: Update projects lists the assigned projects",
  ACCEPTANCE,
  async ({ page, app, agency }) => {
    const pages = [asking("Q1", "Why?")];
    const fair = await agency.publish({ id: "fair", title: "Garden fair", version: 3, pages });
    const shop = await agency.publish({ id: "shop", title: "Shop exit", pages });
    await app.signIn(await agency.hire());
    await app.menu("Update projects");
    await expect(page.getByRole("dialog")).toContainText("2 new");
    await app.closeSheet("Done");
    await expect(app.projectCard(fair)).toHaveAccessibleName(/Version 3, 0 unsent/);
    await expect(app.projectCard(shop)).toContainText(/Version 1.*0 unsent/);

    await test.step("when the connection returns, it updates by itself", async () => {
      await app.goOffline();
      await expect(page.getByText("Offline.")).toBeVisible();
      await agency.publish({ ...shop, pages: [asking("Q1", "Why?"), asking("Q2", "How?")] });
      await app.goOnline();
      await expect(app.projectCard(shop)).toContainText("Version 2");
      await expect(page.getByRole("dialog")).toHaveCount(0);
    });

    await test.step("offline, neither a relaunch nor an update empties the list", async () => {
      await app.goOffline();
      await app.relaunch();
      await app.menu("Update projects");
      await expect(page.getByRole("dialog")).toContainText("No connection");
      await app.closeSheet("Done");
      await expect(app.projectCard(fair)).toContainText("Version 3");
    });
  },
);

test(
  "check 12: a closed project allows no new interview",
  ACCEPTANCE,
  async ({ page, app, agency }) => {
    const project = await agency.publish({ pages: [asking("Q1", "Why?")] });
    await app.arriveAt(project, await agency.hire());
    await expect(app.button("New interview")).toBeEnabled();
    await app.button("Go back").tap();

    await agency.projectDocument(project).update({ status: "closed" });
    await app.menu("Update projects");
    await expect(page.getByRole("dialog")).toContainText("1 closed");
    await app.closeSheet("Done");
    await app.projectCard(project).tap();
    await expect(app.button("New interview")).toBeDisabled();
    await expect(page.getByText("This project is closed")).toBeVisible();
  },
);

test(
  "a new version appears only when whole, and leaves a paused interview its picture",
  { tag: "@update" },
  async ({ page, app, agency, web }) => {
    const [summer, winter] = [artwork("poster.jpg"), artwork("print-advert.jpg")];
    const poster = web.put("poster.jpg", summer);
    const project = await agency.publish({ pages: [asking("Q1", "Is it summery?", [poster])] });
    const sheet = page.getByRole("dialog");
    const bytesShown = (id) =>
      app
        .question(id)
        .locator("img")
        .first()
        .evaluate(async ({ src }) => (await (await fetch(src)).blob()).size);
    async function pause() {
      await app.button("Pause").tap();
      await app.button("Pause and leave").tap();
    }

    await app.arriveAt(project, await agency.hire());
    await app.button("New interview").tap();
    await page.getByRole("textbox", { name: "Is it summery?" }).fill("Very");
    await pause();
    await app.button("Go back").tap();

    web.put("poster.jpg", winter);
    web.set(() => ({ after: 10_000, end: "hang" }));
    await agency.publish({ pages: [asking("Q2", "Is it wintry?", [poster])] });
    await app.menu("Update projects");
    await expect(sheet).toContainText(/poster\.jpg.*10 kB of/);
    await app.button("Cancel").tap();
    await expect(sheet).toContainText("Update cancelled");
    await app.closeSheet("Done");
    await expect(app.projectCard(project)).toContainText("Version 1");

    web.set();
    await app.updateProjects();
    await expect(app.projectCard(project)).toContainText("Version 2");
    expect(web.traffic().bytes).toBe(winter.length - 10_000);

    await app.goOffline();
    await app.projectCard(project).tap();
    await app.button("Interviews").tap();
    await page.getByRole("button", { name: /^Resume/ }).tap();
    await expect(page.getByRole("textbox", { name: "Is it summery?" })).toHaveValue("Very");
    expect(await bytesShown("Q1")).toBe(summer.length);
    await app.button("Finish").tap();
    await app.button("Next interview").tap();
    expect(await bytesShown("Q2")).toBe(winter.length);
  },
);
