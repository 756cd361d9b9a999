import { entriesOf } from "@/dev/release-1/restore";

import { expect, test } from "./support/fixtures";

/** Runs in the page: fills the browser's stand-ins for the phone's store and files. */
async function restore({ keys, files }) {
  for (const [key, value] of keys) localStorage.setItem(key, value);
  const opening = indexedDB.open("fieldlark-files", 1);
  opening.onupgradeneeded = () => opening.result.createObjectStore("files");
  await new Promise((resolve) => (opening.onsuccess = resolve));
  const writing = opening.result.transaction("files", "readwrite");
  for (const [path, content] of files) writing.objectStore("files").put(new Blob([content]), path);
  await new Promise((resolve) => (writing.oncomplete = resolve));
}

/** Runs in the page. The players' elements are not in the document, so they are caught as they start. */
function noteEndedSounds() {
  const { play } = HTMLMediaElement.prototype;
  window.endedAtSec = 0;
  HTMLMediaElement.prototype.play = function () {
    this.addEventListener("ended", () => (window.endedAtSec = this.played.end(0)));
    return play.call(this);
  };
}

test("a recording of release 1 plays in the review @capture", async ({ page, app }) => {
  const playsAac = await page.evaluate(() => new Audio().canPlayType("audio/aac"));
  test.skip(!playsAac, "This build of Chromium has no AAC decoder.");
  await app.goOffline();
  await page.evaluate(restore, {
    keys: entriesOf("device-store.json"),
    files: entriesOf("device-files.json").map(([path, content]) => [
      path,
      new Uint8Array(Buffer.from(content)),
    ]),
  });
  await app.relaunch();

  await app.projectCard({ title: "Coffee check" }).tap();
  await app.button("Interviews").tap();
  await page
    .getByRole("button", { name: /^Review/ })
    .first()
    .tap();
  await page.evaluate(noteEndedSounds);
  await app.button("Play").tap();
  await expect(page.getByRole("slider", { name: "Position" })).toHaveAttribute(
    "aria-valuemax",
    "2",
  );
  await expect.poll(() => page.evaluate(() => window.endedAtSec)).toBeGreaterThan(0);
});
