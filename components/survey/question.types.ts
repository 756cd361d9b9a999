import type { ComponentType } from "react";

import type { CachedFile } from "@/lib/device/camera.types";
import type {
  AnswerDetails,
  MissingReason,
  Phrases,
  QuestionProgress,
  QuestionTypeName,
  QuestionView,
  ValueOf,
} from "@/lib/engine";
import type { AnswerWithFile } from "@/lib/services/interview/live-interview.types";
import type { SpokenAnswer } from "@/lib/services/interview/spoken-answers";

import type { HintProps } from "./hint";

/** The same object for as long as the question is shown. Every change is saved as it is made. */
export interface QuestionActions<T extends QuestionTypeName> {
  /** Null clears the answer. A file that the value no longer names is deleted once that is saved. */
  readonly answer: (value: ValueOf<T> | null, details?: AnswerDetails) => void;
  /** Answers from the newest value, so that a handler need not depend on the one that was drawn. */
  readonly update: (change: (value: ValueOf<T> | null) => ValueOf<T> | null) => void;
  readonly setOther: (code: string, text: string) => void;
  readonly setMissing: (reason: MissingReason | null) => void;
  readonly setProgress: (progress: QuestionProgress) => void;
  /** Whether all that was given so far has reached the disk. It never rejects. */
  readonly saved: () => Promise<boolean>;
  /**
   * Moves the file into the interview's folder and saves it with its answer in one write. It rejects,
   * and leaves the answer as it was, if the file is empty or cannot be moved. After a failed write it
   * resolves: the runner then shows the failure, and keeps file and answer for the next attempt.
   */
  readonly attach: (
    file: CachedFile,
    toAnswer: (mediaId: string, newest: QuestionView<T>) => AnswerWithFile<ValueOf<T>>,
  ) => Promise<void>;
  readonly spoken: SpokenAnswer;
}

export interface ReviewProps<T extends QuestionTypeName> {
  readonly question: QuestionView<T>;
  /** A skipped question, and "Don't know", are drawn by the review itself. */
  readonly value: ValueOf<T>;
}

export interface InputProps<T extends QuestionTypeName> {
  readonly question: QuestionView<T>;
  readonly actions: QuestionActions<T>;
  /** The page holds nothing else, so a text field may open the keyboard. */
  readonly alone?: boolean;
}

export interface QuestionComponents<T extends QuestionTypeName> {
  /** The control alone. Text, pictures, the error and "Don't know" are drawn around it. */
  readonly Input: ComponentType<InputProps<T>>;
  readonly Review: ComponentType<ReviewProps<T>>;
  /** Drawn in place of the question's text and its guide line. */
  readonly Heading?: ComponentType<{ readonly question: QuestionView<T> }>;
  /** A hint that follows from the question alone. Unlike a `Hint`, it needs no second render. */
  readonly hint?: (question: QuestionView<T>, phrases: Phrases) => HintProps | undefined;
  /** Uses a tablet's full width. Other questions are limited to a reading width. */
  readonly wide?: boolean | ((question: QuestionView<T>) => boolean);
  /** Its text never stands beside it, since the control needs all of a low screen's width. */
  readonly fullWidth?: boolean | ((question: QuestionView<T>) => boolean);
  /** While this holds, the control is alone on the page, and Next and Back wait. */
  readonly takesPage?: (question: QuestionView<T>) => boolean;
}

export type QuestionTable<Names extends QuestionTypeName> = {
  readonly [T in Names]: QuestionComponents<T>;
};
