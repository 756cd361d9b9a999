import type { Expression } from "../expressions/expression.types";
import { fileListsOf, hasUnloadedRows } from "../lists/file-lists";
import type { Candidate } from "../questionnaire/candidates";
import { loopAround, type BlockPart, type Part } from "../questionnaire/outline";
import {
  openQuestionnaire,
  type PlacedQuestion,
  type Questionnaire,
} from "../questionnaire/questionnaire";
import type { Path } from "./place";
import type { Shape } from "./read-shape";
import type { Report } from "./report";

/** The place in the interview where an expression is evaluated, which decides what it may read. */
export interface Site {
  readonly path: Path;
  /** It may read the questions below this ordinal. */
  readonly before: number;
  readonly part?: Part;
  readonly loop?: BlockPart;
  /** Inside `sum`, `inRound` and their like, where another loop's question means one round of it. */
  readonly byRound?: boolean;
  /** What `option` may stand for. */
  readonly options?: readonly Candidate[];
  /** In a row check, the typed columns that `row` has. */
  readonly rowFields?: string[];
}

export const at = (site: Site, ...keys: Path): Site => ({ ...site, path: [...site.path, ...keys] });

export interface Checker {
  readonly questionnaire: Questionnaire;
  readonly report: Report;
  /** How many texts lack each of the project's languages. */
  readonly untranslated: Map<string, { count: number; readonly first: Path }>;
  /** The formats that the project's expressions and structure need. Any rule may add one. */
  readonly formats: Set<number>;
  /** The values that conditions compare each of the assignment's fields with. */
  readonly assignmentLiterals: Map<string, Set<unknown>>;
  /** Null for a faulty expression, which is reported where it is written. */
  tryParse(source: string): Expression | null;
  /** Little can be said of its answers: a part of it is faulty, or its list is not loaded. */
  isPatched(placed: PlacedQuestion): boolean;
  /** The site on arriving at a page or block, and the one on leaving it. */
  siteBefore(part: Part, path: Path): Site;
  siteAfter(part: Part, path: Path): Site;
}

export function createChecker({ project, isPatched }: Shape, report: Report): Checker {
  const questionnaire = openQuestionnaire(project);
  let count = 0;
  const askedBefore = [0, ...project.pages.map((page) => (count += page.questions.length))];
  const siteAt = (pageIndex: number, part: Part, path: Path): Site => ({
    path,
    part,
    before: askedBefore[pageIndex] ?? 0,
    loop: loopAround(part),
  });

  const { options, columns } = questionnaire.candidates;
  const lacksRows = !project.listRows && fileListsOf(project).length > 0;

  return {
    questionnaire,
    report,
    untranslated: new Map(),
    formats: new Set(),
    assignmentLiterals: new Map(),
    tryParse(source) {
      try {
        return questionnaire.parse(source);
      } catch {
        return null;
      }
    },
    isPatched: ({ question, page, ordinal }) =>
      (lacksRows && [options(question), columns(question)].some(hasUnloadedRows)) ||
      isPatched(["pages", page.first, "questions", ordinal - (askedBefore[page.first] ?? 0)]),
    siteBefore: (part, path) => siteAt(part.first, part, path),
    siteAfter: (part, path) => siteAt(part.last + 1, part, path),
  };
}
