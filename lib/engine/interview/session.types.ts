import type { Quota } from "../schema/project.schema";
import type { Text } from "../schema/fields.schema";
import type { PhraseKey } from "../phrases";
import type { InterviewContent, Outcome } from "./content.types";
import type { PageClock } from "./page-clock";
import type { InterviewState, OpenPage } from "./state.types";
import type { EndingView, PageView } from "./view.types";

export interface Ending {
  readonly outcome: Outcome;
  readonly reason: string | null;
  /** The project's own closing text, if it has one for this ending. */
  readonly text?: Text;
  /** The place in the file of the first page that was not reached, for telling the quota cells. */
  readonly reached?: number;
}

/** An interview while it is open on the screen. */
export interface Session {
  readonly state: InterviewState;
  readonly clock: PageClock;
  readonly fullCells: readonly Quota[];
  /** The ids of the cells in which the interview has a place, even if they have filled up since. */
  readonly passedCells: Set<string>;
  readonly usedLabels: readonly string[];
  /** Undefined only if routing hides every page. */
  page: OpenPage | undefined;
  pageError: PhraseKey | null;
  /** The question that was edited last. Further edits to it do not count as a changed answer. */
  editing: string | null;
  advance: boolean;
  /** The page's time has run out, so Next no longer waits for its answers. */
  isTimeUp: boolean;
  /** An audit may have been recorded, so Next asks before it takes the consent off the route. */
  hasAuditConsent: boolean;
  note: string | null;
  ending: Ending | null;
  /** Fixed at the end. */
  result: InterviewContent | null;
  view: PageView | null;
  viewIsStale: boolean;
  endingView: EndingView | null;
}
