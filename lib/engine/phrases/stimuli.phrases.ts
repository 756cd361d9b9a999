import type { PhraseTable } from "./phrase.types";

export const stimuliPhrases = {} satisfies PhraseTable;
