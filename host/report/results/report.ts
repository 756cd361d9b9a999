import type { ReportProgress } from "../../terminal/progress";
import type { ReadStimulus } from "../page/stimuli";
import type { ReportTheme } from "../page/theme";
import type { Results } from "./collect-results";
import type { Banner, ShownTopic } from "./comparisons";
import { SMALL_BASE } from "./statistics";

/** What the page and the workbook are both made from. */
export interface Report extends Pick<Results, "sizes"> {
  readonly title: string;
  readonly facts: readonly (readonly [name: string, value: string])[];
  readonly madeOn: string;
  readonly isSimulated: boolean;
  readonly theme: ReportTheme;
  readonly topics: readonly ShownTopic[];
  readonly banners: readonly Banner[];
  readonly readStimulus: ReadStimulus;
  readonly progress?: ReportProgress;
}

export const longDate = new Intl.DateTimeFormat("en-GB", { dateStyle: "long", timeZone: "UTC" });

export const READING_NOTES = [
  [
    "Who is counted",
    "Completed interviews, with any corrections applied. Practice, broken-off and rejected interviews are left out. The figures are not weighted.",
  ],
  [
    "Bases",
    "A base (n) is those who were asked and gave an answer. An option’s base is those who were offered it. Those who gave no answer are shown apart.",
  ],
  [
    "Small bases",
    `A base under ${SMALL_BASE} is marked with *. Its figures are only an indication, and are not tested.`,
  ],
  [
    "Letters",
    "A letter beside a figure names a group whose figure is lower, at 95% confidence: by a z-test for shares, and by Welch’s t-test for means.",
  ],
  [
    "Intervals",
    "A mean ± its margin is its 95% interval. Intervals and tests assume a random sample.",
  ],
  [
    "Repeated answers",
    "Where one interview gives several answers, as for the members of a household, the base counts the answers. These are not tested, and their intervals may be too narrow.",
  ],
] as const;
