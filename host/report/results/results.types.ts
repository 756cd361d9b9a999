import type { Palette } from "@/constants/palette.types";
import type { Summary, SummaryKinds, SummaryOf } from "@/lib/engine/question-types/summary.types";

import type { Html } from "../page/html";
import type { Pictures } from "./draw/pictures";
import type { Figure } from "./statistics";
import type { Offered, Tally } from "./tally";

/** One answer that has a value, with what its respondent was shown. */
export interface Counted {
  readonly value: unknown;
  readonly options: Offered;
  readonly columns: Offered;
  readonly timingMs?: number;
  readonly picture?: string;
  /** Puts a text into the question's searchable list. */
  addText(text: string, about?: string): void;
}

export interface Labelled {
  readonly label: string;
  readonly imageRef?: string;
}

export interface Row extends Labelled {
  /** The option or column that it tells of, by which the rows of several tables are matched. */
  readonly code?: string;
  /** A `plain` figure, such as a median, has no interval and no test. */
  readonly format: "share" | "mean" | "plain";
  readonly unit?: string;
  readonly decimals?: number;
  /** The ends of its bar. Without them, the bars of a table are fitted to their values. */
  readonly range?: readonly [number, number];
  /** A headline figure, such as a mean or the top two. */
  readonly isKey?: boolean;
  /** It is no point of the scale, as "None of these" is not. */
  readonly isApart?: boolean;
  /** Its place on a chart's axis. */
  readonly at?: number;
  /** One respondent gives it several observations, so it is not tested. */
  readonly isRepeated?: boolean;
  read(tally: Tally): Figure;
}

/** Its label is empty if the question's text says it all. */
export interface FigureTable extends Labelled {
  readonly rows: readonly Row[];
}

/** A column of a table: everybody, a loop's item, or a group of a split. */
export interface Series extends Labelled {
  readonly tally: Tally;
  /** Only series with a letter are tested against one another. */
  readonly letter?: string;
}

/** A summary, with what the questionnaire says about the order of its lists. */
export type Part<Of = Summary> = Of & {
  readonly hasUnorderedOptions?: boolean;
  readonly hasUnorderedColumns?: boolean;
};

export interface Look {
  readonly colors: Palette;
  readonly pictures: Pictures;
}

export interface View extends Look {
  /** Names its tables and charts for screen readers. */
  readonly name: string;
  readonly tables: readonly FigureTable[];
  readonly series: readonly [Series, ...Series[]];
}

export interface SummaryKind<Kind extends keyof SummaryKinds = keyof SummaryKinds> {
  count?(part: Part<SummaryOf<Kind>>, answer: Counted, tally: Tally): void;
  /** Runs once for an answer, where `count` runs for each column that the answer is in. */
  listTexts?(part: Part<SummaryOf<Kind>>, answer: Counted): void;
  /** The page and the workbook both show these. `totals` decide which rows there are. */
  tables(part: Part<SummaryOf<Kind>>, totals: readonly Tally[]): FigureTable[];
  draw(view: View, part: Part<SummaryOf<Kind>>): Html;
}
