import type { captureTypes } from "@/lib/engine/question-types/capture";

import type { QuestionTable } from "../question.types";

export const captureComponents: QuestionTable<keyof typeof captureTypes> = {};
