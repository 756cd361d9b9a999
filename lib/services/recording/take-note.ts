import type { QuestionProgress } from "@/lib/engine";

/** An interrupted take may be continued. The other two endings complete the answer. */
export type TakeEnding = "stopped" | "limit" | "interrupted";

/** What a spoken answer keeps in its question's progress. It is saved before the microphone opens. */
export type TakeNote = {
  /** The media id of the take that is not yet part of the answer, or "". */
  readonly take: string;
  /** The take has not been closed. The first release noted only this. */
  readonly takeOpen: boolean;
  /** The take is to replace the answer, where otherwise it is added to it. */
  readonly retake: boolean;
  /** The length of an interrupted retake that waits for a decision, or 0. */
  readonly retakeMs: number;
  /** Nothing of the last take could be kept. */
  readonly lost: boolean;
  /** How the answer's last part ended. */
  readonly ending: TakeEnding;
};

export const NO_TAKE = { take: "", takeOpen: false, retake: false, retakeMs: 0, lost: false };

export function takeNoteOf(progress: QuestionProgress): TakeNote {
  return { ...NO_TAKE, ending: "stopped", ...progress };
}
