import type { Page } from "@playwright/test";

/** From outside the app: for how many ms each showing of a tachistoscope's picture was painted. */
export function watchExposures(page: Page) {
  return page.evaluateHandle(() => {
    const exposures = [];
    const probe = document.body.appendChild(document.createElement("div"));
    probe.style.cssText = "position: fixed; top: 0; height: 1px; width: 1px";
    let shownAt = null;

    // A resize observer runs after every animation callback of a frame, just before it is painted.
    new ResizeObserver(() => {
      const now = Number(document.timeline.currentTime);
      const picture = document.querySelector("img[alt=Picture]");
      if (picture?.checkVisibility({ opacityProperty: true })) shownAt ??= now;
      else if (shownAt !== null) {
        exposures.push(now - shownAt);
        shownAt = null;
      }
      requestAnimationFrame(
        () => (probe.style.width = probe.style.width === "1px" ? "2px" : "1px"),
      );
    }).observe(probe);
    return exposures;
  });
}
