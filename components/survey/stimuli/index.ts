import type { stimuliTypes } from "@/lib/engine/question-types/stimuli";

import type { QuestionTable } from "../question.types";

export const stimuliComponents: QuestionTable<keyof typeof stimuliTypes> = {};
