import type { SummaryKinds } from "@/lib/engine/question-types/summary.types";

import type { Part, SummaryKind } from "../results.types";
import { choices, periods } from "./choices";
import { grid } from "./grid";
import { marks } from "./marks";
import { measures } from "./measures";
import { numbers } from "./numbers";
import { curve, recognition } from "./over-time";
import { passage } from "./passage";
import { places } from "./places";
import { texts } from "./texts";

const KINDS: { [Kind in keyof SummaryKinds]: SummaryKind<Kind> } = {
  ...{ choices, periods, grid, numbers, measures, texts },
  ...{ marks, passage, places, curve, recognition },
};

export const kindOf = ({ kind }: Part) => KINDS[kind] as SummaryKind;
