import type { Project } from "@/lib/engine";
import { PHRASES } from "@/lib/engine/phrases/all-phrases";
import { photoPhrases } from "@/lib/engine/phrases/photo.phrases";
import { recordingPhrases } from "@/lib/engine/phrases/recording.phrases";
import { stimuliPhrases } from "@/lib/engine/phrases/stimuli.phrases";
import { timedPhrases } from "@/lib/engine/phrases/timed.phrases";
import { touchControlsPhrases } from "@/lib/engine/phrases/touch-controls.phrases";
import { touchHintsPhrases } from "@/lib/engine/phrases/touch-hints.phrases";
import { touchStatusPhrases } from "@/lib/engine/phrases/touch-status.phrases";
import { tradeOffPhrases } from "@/lib/engine/phrases/trade-off.phrases";
import { stimuliTypes } from "@/lib/engine/question-types/stimuli";
import { touchTypes } from "@/lib/engine/question-types/touch";
import { tradeOffTypes } from "@/lib/engine/question-types/trade-offs";
import type { PartialCatalogue } from "@/lib/engine/text/translator";

/** Question types, and the phrases that only they show. */
const OF_TYPES: readonly [types: readonly string[], phrases: PartialCatalogue][] = [
  [
    Object.keys(touchTypes),
    { ...touchControlsPhrases, ...touchHintsPhrases, ...touchStatusPhrases },
  ],
  [Object.keys(stimuliTypes), { ...stimuliPhrases, ...timedPhrases }],
  [Object.keys(tradeOffTypes), tradeOffPhrases],
  [["snapshot"], photoPhrases],
  [["audio_record"], recordingPhrases],
];

/** Translators are paid by the word, so the phrases of types that the project lacks are left out. */
export function neededPhrases({ pages }: Project): PartialCatalogue {
  const used = new Set<string>(pages.flatMap(({ questions }) => questions.map(({ type }) => type)));
  const unused = OF_TYPES.filter(([types]) => !types.some((type) => used.has(type)));
  return Object.fromEntries(
    Object.entries(PHRASES).filter(([key]) => !unused.some(([, phrases]) => key in phrases)),
  );
}
