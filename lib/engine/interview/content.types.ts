import type { StoredOrder } from "../ordering/stored-order";
import type { RoundPath } from "../round-path";
import type { AssignmentValues } from "../schema/assignments.schema";

export const OUTCOMES = ["complete", "screened_out", "quota_full", "broken_off"] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const MISSING_REASONS = ["dont_know", "refused", "unplayable", "interrupted"] as const;
export type MissingReason = (typeof MISSING_REASONS)[number];

/** Whether the respondent chose this reason. The others tell what happened to a stimulus. */
export const isChosenReason = (reason: MissingReason) =>
  reason === "dont_know" || reason === "refused";

export type AnswerSource = "preset" | "carried" | "auto";

/** What a question measures beside its value. */
export interface AnswerDetails {
  readonly timingMs?: number;
  /** The photos that were not taken during the interview, by media id. */
  readonly takenEarlier?: readonly string[];
  /** How often a rated video was started. The value is the rating of the last viewing. */
  readonly viewings?: number;
}

/** One question that was shown and is still on the route. A field that does not apply is absent. */
export interface StoredAnswer extends AnswerDetails {
  readonly questionId: string;
  /** JSON, as its type lays down; null when skipped or `missing`. */
  readonly value: unknown;
  /** ISO 8601. For a skipped question, when its page was first shown. */
  readonly answeredAt: string;
  readonly round?: RoundPath;
  readonly other?: Readonly<Record<string, string>>;
  /** The `other` texts about which later answers were given, until Next has asked. Never sent. */
  readonly retypedFrom?: Readonly<Record<string, string>>;
  readonly missing?: MissingReason;
  readonly source?: AnswerSource;
  /** The codes as shown, when rotated or filtered. */
  readonly order?: StoredOrder;
  readonly columnOrder?: StoredOrder;
  /** How often it was changed, if ever. */
  readonly changes?: number;
}

export interface PageTime {
  readonly pageId: string;
  readonly round?: RoundPath;
  readonly ms: number;
}

export type VariableValue =
  string | number | boolean | null | readonly (string | number | boolean)[];

/** A page that was shown, whether or not it is still on the route. */
export interface PageVisit extends PageTime {
  readonly shownAt: string;
}

/** A question's own notes, such as that its stimulus was shown. Never cleared, and never sent. */
export type QuestionProgress = Readonly<Record<string, number | boolean | string>>;

/** What resuming and reviewing need beyond the answers. */
export interface WorkingState {
  readonly today: string;
  /** The user name at the start. */
  readonly interviewer?: string;
  /** Its values at the start. They are sent with the interview. */
  readonly assignment?: AssignmentValues;
  readonly currentRound: RoundPath | null;
  /** The device's balance counts at the start, from which every balanced draw follows. */
  readonly balance: Readonly<Record<string, number>>;
  /** The language in which each alphabetical list was last sorted. */
  readonly sortedIn: Readonly<Record<string, string>>;
  readonly visits: readonly PageVisit[];
  /** Answers as given, where they are hidden, lie ahead, or differ from what would be sent. */
  readonly setAside: readonly StoredAnswer[];
  /** The quota cells in which the interview keeps its place. The first release stored only `cells`. */
  readonly passedCells?: readonly string[];
  /** By question key. */
  readonly progress: Readonly<Record<string, QuestionProgress>>;
  /** The codes of each roster's rounds, in their order, by the roster's key. */
  readonly rosters?: Readonly<Record<string, readonly string[]>>;
  /** Each page shown inside a roster, with the questions that Next accepted, or null until it has. */
  readonly rosterPages?: Readonly<Record<string, readonly string[] | null>>;
}

/** All that the engine knows of an interview, as plain JSON. All but `working` is sent. */
export interface InterviewContent {
  readonly rotationSeed: number;
  readonly currentPageId: string;
  readonly language: string;
  /** Null until it has ended. */
  readonly outcome: Outcome | null;
  /** `no_consent`, the id of the full quota cell, or the reason for breaking off. */
  readonly endReason: string | null;
  readonly answers: readonly StoredAnswer[];
  /** By key: `TOTAL`, or `TOTAL[2]` for a variable of a loop. */
  readonly variables: Readonly<Record<string, VariableValue>>;
  readonly cells: readonly string[];
  /** Until the end, this also holds the files of hidden answers, since those may come back. */
  readonly mediaIds: readonly string[];
  readonly durationMs: number;
  /** The pages on the route, in the order shown. */
  readonly pageTimes: readonly PageTime[];
  /** `too_fast`, `straight_line:Q9`. */
  readonly flags: readonly string[];
  /** The answer that names the interview. */
  readonly label: string | null;
  readonly note: string | null;
  readonly working: WorkingState;
}

/** What a device keeps from one interview of a project to the next, as plain JSON. */
export interface DeviceMemory {
  readonly balance: Readonly<Record<string, number>>;
  readonly carried: readonly StoredAnswer[];
  readonly labels: readonly string[];
}

export const EMPTY_MEMORY: DeviceMemory = { balance: {}, carried: [], labels: [] };
