import type { AssignmentValues } from "../schema/assignments.schema";
import type { AuditStatus } from "./audit-status";
import type {
  AnswerDetails,
  DeviceMemory,
  InterviewContent,
  MissingReason,
  QuestionProgress,
} from "./content.types";
import type { EndingView, LanguageView, PageView } from "./view.types";

export interface EngineClock {
  /** Milliseconds since 1970. */
  now(): number;
  /** Milliseconds that never jump. */
  monotonic(): number;
}

/** The world outside the interview, as it is now. */
export interface RunInputs {
  readonly clock: EngineClock;
  readonly memory?: DeviceMemory;
  /** See `fullCells`. */
  readonly fullCells?: readonly string[];
}

export interface StartOptions extends RunInputs {
  readonly rotationSeed: number;
  /** The calendar day on the device, as `2027-03-28`. */
  readonly today: string;
  /** The user name, which expressions read as `interviewer`. */
  readonly interviewer?: string;
  readonly assignment?: AssignmentValues;
  readonly language?: string;
}

export type NextResult =
  | { readonly status: "moved" | "ended" }
  /** The messages are in the page's view. `questionId` has the first; null means the page itself. */
  | { readonly status: "blocked"; readonly questionId: string | null }
  | Warned;

/** Ask the interviewer, then call `next` again with what they said. */
export interface Warned {
  readonly status: "warned";
  readonly warnings: readonly string[];
  /**
   * `ending` would delete answered pages, and `audit` the audit recording. `retyped` is an "other"
   * text that has answers about it.
   */
  readonly about?: "ending" | "audit" | "retyped";
}

export interface NextOptions {
  /** Goes on without asking anything. */
  readonly confirmed?: boolean;
  /** Whether the answers about a retyped "other" still apply. */
  readonly keepAnswers?: boolean;
}

/**
 * A running interview. Every call is synchronous. A question is named by its `id` or its `key`.
 * A call for one that is not on the current page does nothing, nor does any answer after the end.
 */
export interface InterviewRun {
  /** The same object until something changes. After the end, the last page shown. */
  page(): PageView;
  language(): LanguageView;
  /** Null until the interview has ended. */
  ending(): EndingView | null;

  /**
   * Keeps a value, finished or not; null clears it. False, with the answer as it was and an error
   * on the question, if the value has the wrong shape or the interview would grow past 1 MiB.
   */
  answer(question: string, value: unknown, details?: AnswerDetails): boolean;
  setOther(question: string, code: string, text: string): boolean;
  setMissing(question: string, reason: MissingReason | null): boolean;
  /** Adds to the question's notes. Mark a one-shot stimulus, and save, before showing it. */
  setProgress(question: string, progress: QuestionProgress): void;

  next(options?: NextOptions): NextResult;
  back(): boolean;
  /** Milliseconds until Next is allowed, and until `timeUp` is due (null: never). */
  timeLeft(): { readonly untilNext: number; readonly untilTimeUp: number | null };
  /** Goes on without the answers that Next would refuse. It still asks before others are lost. */
  timeUp(): NextResult;
  breakOff(reason: string): void;

  /** These three work on a roster's page. Adding a round also opens it. False if nothing happened. */
  addRound(): boolean;
  openRound(code: string): boolean;
  /** Deletes everything that was answered in the round and about it. */
  removeRound(code: string): boolean;

  setLanguage(code: string): void;
  /** Also works after the end. */
  setNote(note: string): void;
  /** Stops the clocks, as while the app is in the background. */
  setPaused(paused: boolean): void;

  /** Null if the project has no `audioAudit`. */
  auditStatus(): AuditStatus | null;
  /** While the consent stands, Next asks before a changed route ends it. */
  setAuditConsent(given: boolean): void;

  /** What to store after each change. */
  content(): InterviewContent;
  /** The device's memory with this interview in it. Call it once, after the end of a real one. */
  remember(memory: DeviceMemory): DeviceMemory;
}
