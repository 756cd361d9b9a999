import type { stimuliTypes } from "@/lib/engine/question-types/stimuli";

import type { QuestionTable } from "../question.types";
import { AdPuzzleInput, AdPuzzleReview } from "./ad-puzzle-question";
import { AdRecognitionInput, AdRecognitionReview } from "./ad-recognition-question";
import { FlipPageInput } from "./flip-page-question";
import { FlipPageReview } from "./flip-page-review";
import { isVideo, MediaPlayInput, MediaPlayReview } from "./media-play-question";
import { isOnStage } from "./parts/use-one-shot";
import { Rotate360Input, Rotate360Review } from "./rotate360-question";
import { TachistoscopeInput, TachistoscopeReview } from "./tachistoscope-question";
import { VideoRatingInput, VideoRatingReview } from "./video-rating-question";

/** Once a measurement is over, its result lines up with the questions that follow it. */
const isOpen = (question: { readonly value: unknown; readonly missing: unknown }) =>
  question.value === null && question.missing === null;

export const stimuliComponents: QuestionTable<keyof typeof stimuliTypes> = {
  media_play: { Input: MediaPlayInput, Review: MediaPlayReview, wide: isVideo },
  tachistoscope: {
    Input: TachistoscopeInput,
    Review: TachistoscopeReview,
    wide: isOpen,
    takesPage: isOpen,
  },
  ad_puzzle: { Input: AdPuzzleInput, Review: AdPuzzleReview, wide: isOpen, takesPage: isOnStage },
  ad_recognition: {
    Input: AdRecognitionInput,
    Review: AdRecognitionReview,
    wide: isOpen,
    takesPage: isOnStage,
  },
  video_rating: {
    Input: VideoRatingInput,
    Review: VideoRatingReview,
    wide: ({ progress }) => !progress.ended,
  },
  rotate360: { Input: Rotate360Input, Review: Rotate360Review, wide: true },
  flip_page: { Input: FlipPageInput, Review: FlipPageReview, wide: true },
};
