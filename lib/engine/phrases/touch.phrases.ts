import type { PhraseTable } from "./phrase.types";

export const touchPhrases = {} satisfies PhraseTable;
