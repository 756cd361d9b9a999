import type { Project } from "@/lib/engine";

import type { FieldStatus } from "../../status/field-status.types";
import type { ReportTheme } from "../page/theme";
import type { ListedInterview } from "./listed-interview";
import type { PageFigures } from "./page-tally";

/** All that is known once every interview has been read. */
export interface Fieldwork {
  readonly project: Project;
  readonly theme: ReportTheme;
  readonly status: FieldStatus;
  readonly pages: readonly PageFigures[];
  /** Newest first, with the practice and the rejected ones. */
  readonly interviews: readonly ListedInterview[];
  readonly byId: ReadonlyMap<string, ListedInterview>;
  /** The flagged interviews that wait for a decision, those with the most flags first. */
  readonly toReview: FieldStatus["flagged"];
}
