import type { captureTypes } from "@/lib/engine/question-types/capture";

import type { QuestionTable } from "../question.types";
import { AudioRecordInput, AudioRecordReview } from "./audio-record-question";
import { BarcodeInput, BarcodeReview } from "./barcode-question";
import { LocationInput, LocationReview } from "./location-question";
import { PhotoGrid } from "./photo-grid";
import { SignatureInput, SignatureReview } from "./signature-question";
import { SnapshotInput } from "./snapshot-question";

export const captureComponents: QuestionTable<keyof typeof captureTypes> = {
  snapshot: { Input: SnapshotInput, Review: PhotoGrid },
  audio_record: { Input: AudioRecordInput, Review: AudioRecordReview },
  location: { Input: LocationInput, Review: LocationReview },
  signature: { Input: SignatureInput, Review: SignatureReview },
  barcode: { Input: BarcodeInput, Review: BarcodeReview },
};
