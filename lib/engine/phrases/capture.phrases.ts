import type { PhraseTable } from "./phrase.types";

export const capturePhrases = {} satisfies PhraseTable;
