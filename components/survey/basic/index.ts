import type { basicTypes } from "@/lib/engine/question-types/basic";

import type { QuestionTable } from "../question.types";

export const basicComponents: QuestionTable<keyof typeof basicTypes> = {};
