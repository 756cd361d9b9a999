import type { Page } from "@playwright/test";

export function playedPast(page: Page, seconds: number) {
  return page.waitForFunction(
    (mark) => document.querySelector("video")?.currentTime > mark,
    seconds,
  );
}

/** Stalls the video at a position, so that a test knows exactly where a tap falls. */
export function holdVideoAt(page: Page, seconds: number) {
  return page.locator("video").evaluate((video: HTMLVideoElement, currentTime) => {
    Object.assign(video, { playbackRate: 0, currentTime });
    return new Promise((done) =>
      video.addEventListener("seeked", () => done(null), { once: true }),
    );
  }, seconds);
}

export function hurryVideo(page: Page) {
  return page.locator("video").evaluate((video: HTMLVideoElement) => (video.playbackRate = 8));
}
