import { touchControlsPhrases } from "./touch-controls.phrases";
import { touchHintsPhrases } from "./touch-hints.phrases";
import { touchStatusPhrases } from "./touch-status.phrases";

export const touchPhrases = {
  ...touchHintsPhrases,
  ...touchStatusPhrases,
  ...touchControlsPhrases,
};
