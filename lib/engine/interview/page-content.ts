import { toEntry } from "./answers";
import type { StoredAnswer } from "./content.types";
import { straightLinesOn } from "./flags";
import { namesOn } from "./interview-label";
import type { OpenPage, PageContent } from "./state.types";

/** The interview is saved after each tap, so only a page that has changed is read again. */
export function pageContent(page: OpenPage, shownAt: string): PageContent {
  if (page.content?.shownAt === shownAt) return page.content;
  const answers: StoredAnswer[] = [];
  const mediaIds: string[] = [];
  for (const { live } of page.shownOrder) {
    if (!live || live.asked.type.takesNoAnswer) continue;
    answers.push(toEntry(live, shownAt));
    const files = Array.isArray(live.value) && live.asked.type.mediaIds?.(live.value);
    if (files) mediaIds.push(...files);
  }
  page.content = { shownAt, answers, mediaIds, flags: straightLinesOn(page), names: namesOn(page) };
  return page.content;
}
