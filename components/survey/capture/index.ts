import type { captureTypes } from "@/lib/engine/question-types/capture";

import type { QuestionTable } from "../question.types";
import { AudioRecordInput, AudioRecordReview } from "./audio-record-question";
import { PhotoGrid } from "./photo-grid";
import { SnapshotInput } from "./snapshot-question";

export const captureComponents: QuestionTable<keyof typeof captureTypes> = {
  snapshot: { Input: SnapshotInput, Review: PhotoGrid },
  audio_record: { Input: AudioRecordInput, Review: AudioRecordReview },
};
