import type { touchTypes } from "@/lib/engine/question-types/touch";

import type { QuestionTable } from "../question.types";

export const touchComponents: QuestionTable<keyof typeof touchTypes> = {};
