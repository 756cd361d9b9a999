import path from "node:path";

import { disableUser, enableUser } from "@/host/users/user-accounts";
import { paths } from "@/lib/protocol/paths";
import { bytesOnServer } from "@/soak/simulated-tablet";

import { SAMPLES, valuesOf } from "./support/agency";
import { expect, test } from "./support/fixtures";
import { expectSoundLayout } from "./support/layout";
import { setInFront } from "./support/media";

const PHOTO = path.join(SAMPLES, "advert-test", "media", "can-01.jpg");
const UPLOADS = /\/uploadMedia\?/;
const STORE = { id: "STORE", type: "open", text: "Which store?" };
const SHELF = { id: "SHELF", type: "snapshot", text: "The shelf", params: { maxPhotos: 3 } };

async function arrive({ app, agency }, login?) {
  const project = await agency.publish({ pages: [{ id: "visit", questions: [STORE, SHELF] }] });
  await app.signIn(login ?? (await agency.hire()));
  await app.updateProjects();
  return project;
}

/** From Projects, through one interview, and back to Projects. */
async function interview({ page, app }, project, store, photos = 0) {
  await app.projectCard(project).tap();
  await app.button("New interview").tap();
  await page.getByRole("textbox", { name: STORE.text }).fill(store);
  for (let taken = 0; taken < photos; taken++) {
    const chooser = page.waitForEvent("filechooser");
    await page.getByRole("button", { name: /^Take (another )?photo/ }).tap();
    await (await chooser).setFiles(PHOTO);
    await expect(app.question("SHELF").locator("img")).toHaveCount(taken + 1);
  }
  await app.button("Finish").tap();
  await app.button("Back to project").tap();
  await app.button("Go back").tap();
}

test(
  "check 5: once the connection is back, Send data puts the answers under the project",
  { tag: ["@acceptance", "@sync", "@interview"] },
  async ({ page, app, agency }) => {
    const project = await arrive({ app, agency });
    const sheet = page.getByRole("dialog");
    await app.goOffline();
    await interview({ page, app }, project, "Harbour Street");
    await expect(page.getByTestId("sync-banner")).toContainText("1 interview waiting");

    await app.menu("Send data");
    await expect(sheet.getByRole("alert")).toContainText("could not be reached");
    await app.closeSheet();
    await expect(app.projectCard(project)).toContainText("1 unsent");
    expect(await agency.interviews(project)).toEqual([]);

    await app.goOnline();
    await app.menu("Send data");
    await expect(sheet).toContainText("Everything is sent");
    await app.closeSheet("Done");
    await expect(app.projectCard(project)).toContainText("0 unsent");
    await expect(page.getByTestId("sync-banner")).toBeHidden();
    expect((await agency.interviews(project)).map(valuesOf)).toEqual([
      { STORE: "Harbour Street", SHELF: null },
    ]);

    await app.relaunch();
    await app.projectCard(project).tap();
    await app.button("Interviews").tap();
    await page.getByRole("button", { name: /^Review .*, Sent,/ }).tap();
    await expect(page.getByText("Harbour Street")).toBeVisible();
  },
);

test(
  "check 11: a refused file shows as an error, and Retry resends only that file",
  { tag: ["@acceptance", "@sync"] },
  async ({ page, app, agency }) => {
    const project = await arrive({ app, agency });
    const sheet = page.getByRole("dialog");
    await interview({ page, app }, project, "Old Town", 2);
    await interview({ page, app }, project, "Riverside");

    // The second file claims to be too large, so it is the real function that refuses it.
    const files = new Set();
    await page.route(UPLOADS, (route) => {
      const url = new URL(route.request().url());
      files.add(url.searchParams.get("mediaId"));
      if (files.size === 2) url.searchParams.set("sizeBytes", "60000000");
      return route.continue({ url: url.href });
    });
    await app.menu("Send data");
    await expect(sheet).toContainText("1 interview not sent");
    for (const name of [
      "Answers: Sent",
      "Photo 1 · SHELF: Sent",
      "Photo 2 · SHELF: File too large",
    ]) {
      await expect(sheet.getByRole("group", { name })).toBeVisible();
    }
    await expectSoundLayout(page, "Sync sheet");
    await page.unroute(UPLOADS);
    const stored = await agency.interviews(project);
    const [{ interviewerId, mediaIds }] = stored;
    expect(await bytesOnServer(agency.host, interviewerId, mediaIds[1])).toBeNull();

    await test.step("the error outlasts a relaunch and Delete sent local data", async () => {
      await app.relaunch();
      await app.menu("Settings");
      await app.button("Delete sent local data").tap();
      await app.closeSheet("Delete");
      await app.button("Go back").tap();
      await app.projectCard(project).tap();
      await app.button("Interviews").tap();
      await expect(page.getByTestId("interview-card")).toHaveText([/Error/]);
    });

    const resent = new Set();
    page.on("request", (request) => {
      if (UPLOADS.test(request.url()))
        resent.add(new URL(request.url()).searchParams.get("mediaId"));
    });
    await app.button("Retry").tap();
    await expect(sheet).toContainText("Everything is sent");
    expect([...resent]).toEqual([mediaIds[1]]);
    expect(await agency.interviews(project)).toEqual(stored);
    expect(await bytesOnServer(agency.host, interviewerId, mediaIds[1])).not.toBeNull();
  },
);

test(
  "an interview outlasts the loss of the store, and is sent by itself unless that is turned off",
  { tag: "@sync" },
  async ({ page, app, agency }) => {
    const login = await agency.hire();
    const project = await arrive({ app, agency }, login);
    const banner = page.getByTestId("sync-banner");
    await interview({ page, app }, project, "Old Town", 1);

    await test.step("it comes back from its file, which knows nothing of sending", async () => {
      await page.evaluate(() => localStorage.clear());
      await app.relaunch();
      await app.arriveAt(project, login);
      await app.button("Interviews").tap();
      await page.getByRole("button", { name: /^Delete / }).tap();
      await expect(page.getByRole("dialog")).toContainText("may already be on the server");
      await app.closeSheet("Cancel");
      await app.relaunch();
    });

    async function switchAutoSend(checked) {
      await app.menu("Settings");
      await page.getByText("Send automatically").tap();
      await expect(page.getByRole("switch")).toBeChecked({ checked });
      await app.button("Go back").tap();
    }
    await switchAutoSend(false);
    await page.clock.setSystemTime(Date.now() + 180_000);
    await app.relaunch();
    await expect(banner).toContainText("Automatic sending is off");

    let letThrough;
    const held = new Promise((resolve) => (letThrough = resolve));
    await page.route(UPLOADS, (route) => held.then(() => route.continue()));
    expect(await agency.interviews(project)).toEqual([]);
    await switchAutoSend(true);
    await expect(banner).toContainText("Sending");
    await banner.tap();
    await expect(page.getByRole("progressbar", { name: "Photo · SHELF" })).toBeVisible();
    await app.closeSheet();
    letThrough();
    await expect(app.projectCard(project)).toContainText("0 unsent");
    const [{ interviewerId, mediaIds, ...stored }] = await agency.interviews(project);
    expect(valuesOf(stored).STORE).toBe("Old Town");
    expect(await bytesOnServer(agency.host, interviewerId, mediaIds[0])).not.toBeNull();
  },
);

test(
  "work outlasts a deleted project and a disabled account, and the screens stay true",
  { tag: "@sync" },
  async ({ page, app, agency }) => {
    const login = await agency.hire();
    const project = await arrive({ app, agency }, login);
    const [sheet, banner] = [page.getByRole("dialog"), page.getByTestId("sync-banner")];
    const stores = async () =>
      (await agency.interviews(project)).map((each) => valuesOf(each).STORE);

    await test.step("leaving the app sends the last interview at once", async () => {
      await interview({ page, app }, project, "In a pocket");
      await setInFront(page, false);
      await expect.poll(stores).toEqual(["In a pocket"]);
      await setInFront(page, true);
      await app.menu("Settings");
      await page.getByText("Send automatically").tap();
      await app.button("Delete sent local data").tap();
      await app.closeSheet("Delete");
      await app.button("Go back").tap();
      await expect(page.getByText("Sent", { exact: true }).locator("..")).toHaveText("1Sent");
      await app.menu("Send data");
      await expect(sheet).toContainText("Nothing to send");
      await app.closeSheet("Done");
    });

    await test.step("deleting offline warns of the trace, and not of the server", async () => {
      await app.goOffline();
      await interview({ page, app }, project, "Kept");
      await interview({ page, app }, project, "Deleted");
      await app.menu("Send data");
      await expect(sheet).toContainText("2 interviews not sent");
      await app.closeSheet();
      await app.projectCard(project).tap();
      await app.button("Interviews").tap();
      await page
        .getByRole("button", { name: /^Delete / })
        .first()
        .tap();
      await expect(sheet).toContainText("Your project host will see who deleted it");
      await expect(sheet).not.toContainText("on the server");
      await app.closeSheet("Delete");
      await app.relaunch();
      await expect(banner).toContainText("No connection");
      await agency.projectDocument(project).delete();
      await app.goOnline();
      await expect(banner).toContainText("1 interview waiting");
      await app.updateProjects();
    });

    await disableUser(agency.host, login);
    await app.menu("Send data");
    await expect(sheet).toContainText("1 interview not sent");
    await app.closeSheet();
    await enableUser(agency.host, login);
    await app.menu("Send data");
    await expect(sheet).toContainText("Everything is sent");
    expect(await stores()).toEqual(["In a pocket", "Kept"]);
    const traces = agency.host.db.collection(paths.deletions(project.id));
    await expect
      .poll(async () => (await traces.get()).docs.map((doc) => doc.data()))
      .toMatchObject([{ outcome: "complete", answerCount: 1 }]);
  },
);
