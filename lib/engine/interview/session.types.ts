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

/** An interview between being opened and being put away. */
export interface Session {
  readonly state: InterviewState;
  readonly clock: PageClock;
  readonly fullCells: readonly Quota[];
  readonly usedLabels: readonly string[];
  /** Undefined only if routing hides every page. */
  page: OpenPage | undefined;
  pageError: PhraseKey | null;
  /** The question that is being answered: going on with it is no change of mind. */
  editing: string | null;
  advance: boolean;
  note: string | null;
  ending: Ending | null;
  /** Fixed at the end. */
  result: InterviewContent | null;
  view: PageView | null;
  viewIsStale: boolean;
  endingView: EndingView | null;
}
