import type { Expression } from "../expressions/expression.types";
import type { DrawInputs } from "../ordering/draws";
import type { AnyQuestionType } from "../question-types";
import type { Asked } from "../question-types/question-type.types";
import type { Candidate } from "../questionnaire/candidates";
import type { Item } from "../questionnaire/item";
import type { BlockPart, PagePart, Part } from "../questionnaire/outline";
import type { Questionnaire } from "../questionnaire/questionnaire";
import type { RoundPath } from "../round-path";
import type { AssignmentValues } from "../schema/assignments.schema";
import type { Question } from "../schema/question.schema";
import type { QuestionProgress, StoredAnswer } from "./content.types";
import type { LanguageView, QuestionView } from "./view.types";

export interface Round {
  readonly loop: BlockPart;
  readonly item: Item;
  /** The round of the loop around this one. */
  readonly outer: Round | undefined;
  readonly path: RoundPath;
  /** As in `trips[2][1]`. */
  readonly key: string;
  /** The key of its loop within the outer round, as in `trips[2]`. */
  readonly loopKey: string;
  readonly number: number;
  /** How many rounds the loop has. A roster has no fixed number. */
  readonly count: number | null;
  /** Set on a roster's closed round when one of its pages still needs the interviewer. */
  unfinished: boolean;
}

/** Moves an expression from the round in which it stands to another. */
export type Focus =
  /** Set by `inRound`. */
  | { readonly kind: "named"; readonly codes: readonly (string | number)[] }
  /** Set by a selection's `where` and by `allRounds`, which also leaves the rounds of inner loops. */
  | { readonly kind: "judged"; readonly round: Round; readonly leavesInner?: boolean }
  /** Set by `sum` and its like. Inside a second such call it is `outer`, and holds only for inner loops. */
  | { readonly kind: "gathered" | "outer"; readonly round: Round };

/** A question as the answers before it shape it. */
export interface AskedQuestion extends Asked, Pick<StoredAnswer, "order" | "columnOrder"> {
  readonly question: Question;
  readonly type: AnyQuestionType;
  readonly options: readonly Item[];
  readonly columns: readonly Item[];
  /** Whether choosing one of its options ends the interview or jumps. */
  readonly jumpsOrEnds: boolean;
  /** What its two orders take in Firestore. */
  readonly orderBytes: number;
  /** The answer until somebody gives one: a preset, or the only option left. */
  readonly standing: { readonly value: unknown; readonly source: "preset" | "auto" } | undefined;
}

/** A question that no answer can change, as it was last asked. */
export interface FixedQuestion {
  readonly asked: AskedQuestion;
  readonly language: string;
  /** Undefined if nothing in it rotates. */
  readonly seed: number | undefined;
}

/** A question on the route, with its answer. */
export interface LiveQuestion {
  readonly key: string;
  readonly round: RoundPath | undefined;
  readonly asked: AskedQuestion;
  readonly given: StoredAnswer | undefined;
  /** The value as given, without the options that are no longer offered. */
  readonly draft: unknown;
  /** The value that conditions read, and that is sent. */
  readonly value: unknown;
  readonly other: Readonly<Record<string, string>> | undefined;
  readonly bytes: number;
}

export interface Message {
  readonly text: string;
  readonly codes: readonly string[];
}

/** A question's place on an open page. */
export interface Slot {
  readonly question: Question;
  readonly key: string;
  /** Null while it is hidden. */
  live: LiveQuestion | null;
  /** Its `showIf` read an answer that can change while its page is open. */
  conditional: boolean;
  /** Another part of it read such an answer, so it is asked anew when that changes. */
  dependent: boolean;
  error: Message | null;
  /** Why the last value given was refused. */
  refusal: Message | null;
  view: QuestionView | null;
  /** The view's wording and lists still hold. */
  worded: boolean;
  stale: boolean;
}

/** A position in the outline. It is immutable, so that Back can return to an earlier one. */
export interface Cursor {
  readonly parent: Cursor | null;
  /** The parts at this level in the order asked, or the rounds of a loop. */
  readonly steps: readonly (Part | Round)[];
  readonly index: number;
  readonly round: Round | undefined;
  /** The progress up to here, and the progress for each unit of weight at this level. */
  readonly progress: number;
  readonly scale: number;
}

/** A page's share of the interview's content. */
export interface PageContent {
  /** The time that its skipped questions carry. */
  readonly shownAt: string;
  readonly answers: readonly StoredAnswer[];
  readonly mediaIds: readonly string[];
  readonly flags: readonly string[];
  /** Its answers that name the interview. */
  readonly names: readonly string[];
}

export interface OpenPage {
  readonly part: PagePart;
  readonly key: string;
  readonly cursor: Cursor;
  readonly context: Context;
  /** In the file's order, since a question may depend on those before it. */
  readonly slots: readonly Slot[];
  readonly shownOrder: readonly Slot[];
  /** Whether it has had a question that `jumpsOrEnds` since it was opened. */
  jumpsOrEnds: boolean;
  /** Null after each change to its questions, until it is next wanted. */
  content: PageContent | null;
}

/**
 * Conditions look only backwards, and answers change only on the current page. So the route is a
 * stack: Next opens a page on top, Back closes it, and nothing below ever needs working out again.
 */
export interface InterviewState extends DrawInputs {
  readonly questionnaire: Questionnaire;
  readonly today: string;
  readonly interviewer: string | undefined;
  readonly assignment: AssignmentValues | undefined;
  language: LanguageView;

  /** Every answer given, hidden ones included, by question key. */
  readonly given: Map<string, StoredAnswer>;
  readonly progress: Map<string, QuestionProgress>;
  readonly sortedIn: Map<string, string>;
  /** These two are described in `WorkingState`. */
  readonly rosters: Map<string, readonly string[]>;
  readonly rosterPages: Map<string, readonly string[] | null>;
  /** The keys of the rounds that the interviewer is in. A roster's other rounds are closed. */
  openRounds: readonly string[];

  readonly route: OpenPage[];
  /** The questions that the route shows. Whatever is not here reads as unanswered. */
  readonly live: Map<string, LiveQuestion>;
  /** The rounds that the route has entered, by `loopKey` and then by code. */
  readonly rounds: Map<string, Map<string, Round>>;
  /** The same rounds in the order entered, each with the place on the route where it begins. */
  readonly entered: { readonly round: Round; readonly place: number }[];
  /** Results that hold until the next change, by expression and then by round. */
  readonly calculated: Map<Expression, Map<string, unknown>>;
  /** The route's approximate size in Firestore. */
  bytes: number;
  /** Counts the reads of variables, and of answers on the same page as the reader. */
  reads: number;
  /** Counts each expression that is worked out, piped ones too. */
  evaluations: number;
  /** Shared by all interviews of the questionnaire. */
  readonly fixedQuestions: Map<Question, FixedQuestion>;
  /**
   * True while pages that were shown before are opened again. They must then come out as they were.
   */
  retracing: boolean;
}

/** The place in the interview where an expression or a text is evaluated. */
export interface Context {
  readonly state: InterviewState;
  readonly page?: PagePart;
  readonly round?: Round;
  /** In the order in which they were set. */
  readonly focus?: readonly Focus[];
  /** The loops whose `label` is being worked out, so that a label cannot ask for itself. */
  readonly naming?: readonly BlockPart[];
  /** The item that a selection's `where`, an option's `showIf` or a row check is deciding on. */
  readonly option?: Omit<Candidate, "options">;
  /** In a row check, the grid and what was answered in the row. */
  readonly row?: { readonly grid: LiveQuestion; readonly answer: unknown };
}
