import { questionType, type AnyQuestionType } from "../../question-types";
import type { Asked } from "../../question-types/question-type.types";
import { askInFull } from "../../questionnaire/describe-project";
import { createParamResolver } from "../../questionnaire/param-resolver";
import type { PlacedQuestion } from "../../questionnaire/questionnaire";
import { sameJson } from "../../records";
import type { Question } from "../../schema/question.schema";
import { at, type Checker, type Site } from "../checker";
import { checkExpression } from "./expressions.rule";
import { checkText } from "./texts.rule";

const EXAMPLES = { day: "2027-03-28", time: "09:30" };

function checkParams(checker: Checker, site: Site, { type, params }: Question): void {
  const siteOf = (value: unknown) =>
    at(
      site,
      "params",
      ...Object.keys(params)
        .filter((key) => params[key] === value)
        .slice(0, 1),
    );
  const resolver = createParamResolver({
    text(text) {
      checkText(checker, siteOf(text), text);
      return "";
    },
    calculate(source, wanted) {
      // "2027-3-28" would be read as a subtraction.
      if (wanted !== "number" && /^\d/.test(source)) {
        checker.report.error(
          siteOf(source).path,
          `"${source}" must be a ${wanted} such as "${EXAMPLES[wanted]}"`,
        );
      } else checkExpression(checker, siteOf(source), source, wanted);
    },
  });
  questionType(type).resolve(params, resolver);
}

function checkRowChecks(checker: Checker, site: Site, question: Question): void {
  const { candidates } = checker.questionnaire;
  question.rowChecks?.forEach(({ rule, message }, index) => {
    const inRow = {
      ...at(site, "rowChecks", index),
      before: site.before + 1,
      options: candidates.options(question),
      rowFields: candidates.columns(question).flatMap(({ type, code }) => (type ? code : [])),
    };
    checkExpression(checker, at(inRow, "rule"), rule);
    checkText(checker, at(inRow, "message"), message);
  });
}

function checkNeeds({ report }: Checker, site: Site, question: Question, asked: Asked): boolean {
  const { options = 0, columns = 0, media = 0 } = questionType(question.type).needs ?? {};
  const lacking = [
    ["options", options, asked.options.length, "option"],
    ["params.columns", columns, asked.columns.length, "column"],
    ["mediaRefs", media, asked.mediaRefs.filter(Boolean).length, "file"],
  ] as const;
  const short = lacking.filter(([, needed, found]) => found < needed);
  for (const [key, needed, , noun] of short)
    report.error([...site.path, key], `${question.type} needs at least ${needed} ${noun}`);
  return short.length === 0;
}

function isValidPreset(preset: unknown, type: AnyQuestionType, asked: Asked): boolean {
  const parsed = type.value.safeParse(type.kind === "codes" ? [preset].flat() : preset);
  if (!parsed.success || (type.prune && !sameJson(type.prune(parsed.data, asked), parsed.data)))
    return false;
  return type.check(parsed.data, { ...asked, required: false }) === null;
}

/** The properties that this question has and that its type can do nothing with. */
function unfitProperties(
  question: Question,
  { kind, measured, mediaIds, checksRows }: AnyQuestionType,
) {
  const isEntered = !measured && !mediaIds;
  const isChoice = kind === "code" || kind === "codes";
  const fits = [
    ["preset", isEntered],
    ["presetFrom", isEntered],
    ["carry", isEntered],
    ["autoAnswer", isChoice],
    [
      "namesInterview",
      isChoice || kind === "text" || kind === "number" || kind === "day" || kind === "time",
    ],
    ["rowChecks", checksRows],
    ["flagStraightLine", kind === "byOption"],
  ] as const;
  return fits.filter(([key, isFit]) => question[key] && !isFit).map(([key]) => key);
}

export function checkQuestionType(checker: Checker, site: Site, placed: PlacedQuestion): void {
  const { question } = placed;
  const error = (key: string, cause: string) => checker.report.error([...site.path, key], cause);
  checkParams(checker, site, question);
  checkRowChecks(checker, site, question);
  if (checker.isPatched(placed)) return;

  const type = questionType(question.type);
  const asked = askInFull(checker.questionnaire, question);
  for (const key of unfitProperties(question, type))
    error(key, `does not work with ${question.type}`);
  if (!checkNeeds(checker, site, question, asked)) return;

  // How many rows a filter will leave to be answered cannot be known here.
  const isFiltered =
    Boolean(question.optionsFrom) || question.options.some((option) => option.showIf);
  const problems =
    type.checkDefinition?.({ ...asked, required: asked.required && !isFiltered }, isFiltered) ?? [];
  for (const { property, cause, isWarning } of problems)
    checker.report.add(isWarning ? "warning" : "error", [...site.path, property], cause);
  if (question.preset !== undefined && !isValidPreset(question.preset, type, asked)) {
    error("preset", `${JSON.stringify(question.preset)} is not a valid answer`);
  }
}
