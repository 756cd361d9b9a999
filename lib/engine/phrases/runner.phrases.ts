import type { PhraseTable } from "./phrase.types";

export const runnerPhrases = {} satisfies PhraseTable;
