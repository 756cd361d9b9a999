import type { Capture, MediaFile } from "@/lib/db/interview.types";
import type {
  AnswerDetails,
  EndingView,
  InterviewContent,
  LanguageView,
  PageView,
  Warned,
} from "@/lib/engine";

import type { RecordingFiles } from "../recording/recording-files";

export interface AnswerWithFile<Value = unknown> extends AnswerDetails {
  readonly value: Value;
}

/** A photo or a recording of an interview, ready to show or play. */
export interface OpenedMedia {
  readonly uri: string;
  readonly contentType: string;
  readonly waveform?: readonly number[];
}

/** By media id. A file that is gone has no entry. */
export type MediaLibrary = Readonly<Record<string, OpenedMedia>>;

/** Where one interview is kept. */
export interface InterviewStore {
  save(content: InterviewContent, media: readonly MediaFile[], paused: boolean): Promise<void>;
  adopt(capture: Omit<Capture, "interviewId">): Promise<MediaFile>;
  open(media: readonly MediaFile[]): Promise<MediaLibrary>;
  readonly recordings: RecordingFiles;
}

/** Finishes a question's work before its page is left. "stay" keeps Next from going on this time. */
export type Finisher = () => Promise<"stay" | void> | "stay" | void;

export interface LiveState {
  readonly page: PageView;
  readonly language: LanguageView;
  /** Set once the interview has ended and that has been saved. */
  readonly ending: EndingView | null;
  readonly note: string;
  readonly media: MediaLibrary;
  /** False until the first change. Nothing is stored before then. */
  readonly begun: boolean;
  readonly saveFailed: boolean;
  /** Pause was tapped, and the runner is about to close. */
  readonly paused: boolean;
  /** True while a question disables Next, as when its stimulus is playing. */
  readonly held: boolean;
  /** Whether a tap or the app itself turned to this page. Null once something is answered on it. */
  readonly turnedBy: "tap" | "itself" | null;
  /** A new object for each refused Next. A null question means the page itself. */
  readonly refusal: { readonly questionId: string | null } | null;
  /** Next waits for these to be confirmed. */
  readonly warnings: Warned | null;
}
