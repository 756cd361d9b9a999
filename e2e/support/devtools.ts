import type { CDPSession, Page } from "@playwright/test";

const sessions = new WeakMap<Page, Promise<CDPSession>>();

/** One for each page and never detached, since that would also take it out of airplane mode. */
export function devtoolsOf(page: Page) {
  if (!sessions.has(page)) sessions.set(page, page.context().newCDPSession(page));
  return sessions.get(page);
}

export async function setOffline(page: Page, offline: boolean) {
  await page.context().setOffline(offline);
  // Left to itself, Chromium is offline on a computer with no network, though the emulators answer.
  const state = { offline, latency: 1, downloadThroughput: -1, uploadThroughput: -1 };
  await (await devtoolsOf(page)).send("Network.overrideNetworkState", state);
}
