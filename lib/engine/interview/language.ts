import { closePagesAbove, closeTopPage, openPage } from "./pages";
import { retrace } from "./routing";
import type { Session } from "./session.types";
import { languageView } from "./state";
import { errorOf } from "./validation";

/** Opens the route again, since earlier labels are piped into later texts. */
export function setLanguage(session: Session, code: string): void {
  const { state, page: before } = session;
  const language = languageView(state.questionnaire.project, code);
  if (!before || session.ending || language.code === state.language.code) return;

  state.language = language;
  closePagesAbove(state, 0);
  const { part, cursor } = retrace(state, session.clock.wasShown, before.key) ?? before;

  // Only the page on the screen is sorted by the new alphabet.
  closeTopPage(state);
  const page = openPage(state, part, cursor);
  page.slots.forEach((slot, at) => {
    if (before.slots[at]?.error) slot.error = errorOf(page.context, slot);
  });
  session.page = page;
  session.advance = false;
  session.view = null;
}
