import { z } from "zod";

import { createPhrases } from "@/lib/engine";
import { scalarsOf } from "@/lib/engine/expressions/values";
import { questionType } from "@/lib/engine/question-types";
import { scalePoints } from "@/lib/engine/question-types/basic/scale";
import { createParamResolver } from "@/lib/engine/questionnaire/param-resolver";
import { isRecord } from "@/lib/engine/records";
import type { Question } from "@/lib/engine/schema/question.schema";

import type { Content } from "./design";
import type { Layout } from "./layout.types";
import { labelInWords } from "./plain-words";
import { printGrid, printOptions } from "./print-options";
import { printAside, printStimuli, richRuns } from "./print-texts";
import { limitInWords, questionRules, sentences } from "./rules-in-words";

/** They are printed as tables or texts, or only say how the screen is laid out. */
const UNLISTED_PARAMS = new Set([
  "columns",
  "attributes",
  "passage",
  "colors",
  "optionColumns",
  "search",
  "multiline",
  "display",
]);
const MOST_SCALE_POINTS = 11;

const labelled = z.object({ code: z.string(), label: z.string(), imageRef: z.string().optional() });
const withAttributes = z.object({
  attributes: z.array(labelled.extend({ levels: z.array(labelled) })),
});
const withScale = z.object({ min: z.number(), max: z.number(), step: z.number() });

function paramsOf(layout: Layout, { type, params }: Question): Record<string, unknown> {
  const resolver = createParamResolver({ text: (text) => labelInWords(layout, text) });
  const resolved = questionType(type).resolve(params, resolver);
  return isRecord(resolved) ? resolved : {};
}

function paramInWords(
  layout: Layout,
  name: string,
  question: Question,
  params: Record<string, unknown>,
) {
  const [value, written] = [params[name], question.params[name]];
  // Resolving gives a limit that is taken from answers no value, or its default.
  if (typeof written === "string" && written && typeof value !== "string")
    return limitInWords(layout, written);
  const { attributes = [] } = withAttributes.safeParse(params).data ?? {};
  const levelOf = ([attribute, level]: [string, unknown]) =>
    attributes.find(({ code }) => code === attribute)?.levels.find(({ code }) => code === level)
      ?.label;
  if (name === "prohibit" && Array.isArray(written))
    return written.map((pair: object) => Object.entries(pair).map(levelOf).join(" + ")).join("; ");
  return value === false || (name === "minSec" && !value) ? "" : scalarsOf(value).join(", ");
}

function factsOf(layout: Layout, question: Question, params: Record<string, unknown>): string {
  const phrases = createPhrases(layout.questionnaire.project, layout.language);
  const settings = [...new Set([...Object.keys(params), ...Object.keys(question.params)])]
    .filter((name) => !UNLISTED_PARAMS.has(name))
    .map((name) => {
      const a = paramInWords(layout, name, question, params);
      return a && (layout.sayParam(name, { a }) ?? (name in question.params && `${name}: ${a}`));
    });
  const missing = (["dontKnow", "noAnswer"] as const).map(
    (key) => question[key] && `+ ${layout.say("quoted", { a: phrases(key) })}`,
  );
  return sentences(
    question.id,
    layout.sayType(question.type),
    question.required && layout.say("required"),
    settings,
    missing,
  ).join(" · ");
}

function printAnswers(
  layout: Layout,
  question: Question,
  params: Record<string, unknown>,
): Content[] {
  const {
    design,
    questionnaire: { candidates },
  } = layout;
  const { kind, takesOneTap } = questionType(question.type);
  const options = candidates.options(question).filter(({ fromLoop }) => !fromLoop);
  const columns = candidates.columns(question);
  if (columns.length > 0) return printGrid(layout, options, columns, params.multiple ? "☐" : "○");

  const { attributes = [] } = withAttributes.safeParse(params).data ?? {};
  const levels = attributes.flatMap(({ label: heading, levels: own }) =>
    own.map((level) => ({ ...level, heading })),
  );
  const scale = takesOneTap ? withScale.safeParse(params).data : undefined;
  const points = scale ? scalePoints(scale) : [];
  if (points.length > 0 && points.length <= MOST_SCALE_POINTS)
    return [
      design.table(
        points.map(() => 1),
        [points.map((point) => `○ ${point}`)],
        { centredFrom: 0 },
      ),
    ];
  const isChoice =
    kind === "code" || (kind === "codes" && !questionType(question.type).ranksOptions);
  return printOptions(
    layout,
    [...options, ...levels],
    isChoice ? (kind === "code" ? "○" : "☐") : "",
  );
}

export function printQuestion(layout: Layout, question: Question): Content[] {
  const { design, numbers } = layout;
  const params = paramsOf(layout, question);
  const number = numbers.has(question.id)
    ? design.accent(`${numbers.get(question.id)}.  `, true)
    : [];
  const below = [
    ...printStimuli(layout, question.mediaRefs),
    ...(typeof params.passage === "string" ? [design.paragraph(params.passage)] : []),
    ...printAnswers(layout, question, params),
  ];
  const keepNext = below.length > 0;
  const rules = design.rules(questionRules(layout, question), keepNext);
  return [
    design.paragraph([...number, ...richRuns(layout, question.text)], { heading: "Heading3" }),
    design.paragraph(factsOf(layout, question, params), {
      style: "Facts",
      keepNext: keepNext || rules.length > 0,
    }),
    ...rules,
    ...printAside(layout, "instruction", question.instruction, keepNext),
    ...printAside(layout, "help", question.help, keepNext),
    ...below,
  ];
}
