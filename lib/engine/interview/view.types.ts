import type { Phrases } from "../phrases";
import type { ParamsOf, QuestionTypeName, ValueOf } from "../question-types";
import type { Asked, RowNotes } from "../question-types/question-type.types";
import type { RoundPath } from "../round-path";
import type {
  AnswerDetails,
  AnswerSource,
  MissingReason,
  Outcome,
  QuestionProgress,
} from "./content.types";

export interface TextRun {
  readonly text: string;
  readonly bold?: boolean;
  readonly italic?: boolean;
}

/** Translated and filled in. A line break is `\n` within a run. */
export type RichText = readonly TextRun[];

/** Immutable. While a page is open, a question that has not changed keeps the same view. */
export interface QuestionView<T extends QuestionTypeName = QuestionTypeName>
  extends Asked<ParamsOf<T>>, AnswerDetails {
  readonly type: T;
  /** Unique in the interview: `Q5`, or `Q5[acme]` in a loop. */
  readonly key: string;
  readonly round: RoundPath | undefined;
  readonly text: RichText;
  readonly plainText: string;
  readonly instruction: RichText | null;
  readonly help: RichText | null;
  /** The `mediaRefs` to show above the input; empty when the type shows them itself. */
  readonly illustrations: readonly string[];
  readonly zoom: boolean;
  /** Fixed for this question in this interview; see `createRandom`. */
  readonly seed: number;
  /** Which of "Don't know" and "No answer" to offer. */
  readonly missingChoices: readonly ("dont_know" | "refused")[];

  /** As it was given, perhaps unfinished. */
  readonly value: ValueOf<T> | null;
  readonly other: Readonly<Record<string, string>>;
  readonly missing: MissingReason | null;
  readonly source: AnswerSource | null;
  /** It is kept through Back, hiding the question, "Don't know" and a relaunch. */
  readonly progress: QuestionProgress;
  /** Set once Next was refused, until it is put right. */
  readonly error: string | null;
  /** The options or rows that the error is about. */
  readonly errorCodes: readonly string[];
  /** What `rowChecks` say about the rows as they are now. It does not wait for Next. */
  readonly rowNotes: RowNotes;
}

export interface PageContentView {
  readonly id: string;
  /** Unique in the interview: `visit`, or `visit[acme]` in a loop. */
  readonly key: string;
  readonly round: {
    readonly code: string;
    readonly label: string;
    readonly number: number;
    /** Null in a roster. */
    readonly count: number | null;
  } | null;
  /** The names of the rounds around `round`, outermost first. */
  readonly outerRounds: readonly string[];
  readonly title: string | null;
  readonly text: RichText | null;
  readonly instruction: RichText | null;
  readonly illustrations: readonly string[];
  readonly zoom: boolean;
  /** Those shown now, in the order shown. */
  readonly questions: readonly QuestionView[];
}

export interface RosterCard {
  readonly code: string;
  /** From its answers, or else the same as `numberedName`. */
  readonly name: string;
  /** As in "Person 2". */
  readonly numberedName: string;
  readonly done: boolean;
}

export interface RosterView {
  readonly cards: readonly RosterCard[];
  readonly min: number;
  readonly max: number;
  readonly addLabel: string;
}

export interface PageView extends PageContentView {
  /** Set on a roster's page of cards, which has no questions. */
  readonly roster: RosterView | null;
  /** From 0 to 1. */
  readonly progress: number;
  readonly canGoBack: boolean;
  /** With the answers as they are, no page follows: Next reads "Finish". */
  readonly isLast: boolean;
  /** The answer just given completes an `autoNext` page: show its mark, then call `next`. */
  readonly advance: boolean;
  /** Whether the page has a least or most time; see `timeLeft`. */
  readonly timed: boolean;
  /** Why Next was refused, when no question is the cause. */
  readonly error: string | null;
}

export interface LanguageView {
  readonly code: string;
  readonly rightToLeft: boolean;
  readonly phrases: Phrases;
}

export interface EndingView {
  readonly outcome: Outcome;
  readonly text: RichText;
}

export interface ReviewView {
  readonly language: LanguageView;
  /** With the questions that answered themselves, whose `source` is `auto`. */
  readonly pages: readonly PageContentView[];
}
