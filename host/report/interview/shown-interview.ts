import type { Project } from "@/lib/engine";

import type { NamedInterview } from "../../fieldwork/interview-facts";
import type { ReviewStep } from "../../review/review-steps";
import type { Fieldwork } from "../fieldwork/fieldwork.types";
import type { ListedInterview } from "../fieldwork/listed-interview";
import type { AnswerContext } from "./answers/answer.types";
import type { AskedInterview } from "./as-asked";

/** The way from an interview's page to the report's folder. */
export const ROOT = "../";

/** All that an interview's page shows. */
export interface ShownInterview extends AskedInterview, AnswerContext {
  readonly interview: NamedInterview;
  readonly listed: ListedInterview;
  readonly fieldwork: Fieldwork;
  /** The questionnaire that it ran on, unless the archive lacks it. */
  readonly version: Project | undefined;
  readonly steps: readonly ReviewStep[];
  readonly firebase: string;
  readonly nextFlaggedId: string | undefined;
  isPersonal(id: string): boolean;
}
