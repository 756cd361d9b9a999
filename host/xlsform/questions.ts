import { questionType, type QuestionTypeName } from "@/lib/engine/question-types";
import { questionSchema } from "@/lib/engine/schema/question.schema";

import { choiceSourceOf } from "./choice-source";
import { readConstraint } from "./constraints";
import type { Conversion, Written } from "./conversion.types";
import { isCalculatedDefault } from "./expressions";
import { isNo, isYes, type FormNode } from "./form-tree";
import { conditionText, readOptions } from "./options";
import { withOwnProperties } from "./own-properties";
import { parametersOf } from "./parameters";
import { readTypeAndParams } from "./question-params";
import { mapText, readFile, readText, usualText } from "./texts";
import { and, answered, BLANK, FALSE, isOneOf, word, type Formula } from "./xpath/formula";
import { parseXPath } from "./xpath/parse-xpath";
import { translate, translateCondition } from "./xpath/translate";
import { Unconvertible } from "./xpath/unconvertible";
import { asDay, asText, numberIn, single } from "./xpath/values";

/** Every question type has the same properties, but for its params. */
export const ANY_QUESTION = questionSchema.options[0];

const schemaOf = (type: QuestionTypeName) =>
  questionSchema.options.find(({ shape }) => shape.type.value === type) ?? ANY_QUESTION;

function readRequired({ expressions }: Conversion, node: FormNode): Written {
  const { row } = node;
  const source = row.text("required");
  if (isYes(source)) return { required: true };
  if (isNo(source)) return {};
  const site = expressions.siteAt(row, "required", node);
  const holds = expressions.attempt(row, "required", "other", () =>
    translateCondition(parseXPath(source), site),
  );
  return { requiredIf: holds === FALSE ? undefined : holds?.text };
}

function fixedDefault({ tree, lists }: Conversion, node: FormNode, written: string): unknown {
  const {
    row,
    type: { kind, orOther },
  } = node;
  if (kind === "day" || kind === "moment")
    return row.table.date(row.source, row.header("default")) ?? undefined;
  if (kind === "time") return written.slice(0, 5);
  const values =
    kind === "codes" ? written.split(/\s+/) : [kind === "number" ? numberIn(written) : written];
  const codes = choiceSourceOf(node, tree, lists)?.list?.codes;
  const isPossible = (value: string | number) =>
    !Number.isNaN(value) && (!codes || codes.has(String(value)) || (orOther && value === "other"));
  if (kind === "opaque" || !values.every(isPossible))
    throw new Unconvertible(`"${written}" is not a possible answer`);
  return kind === "codes" ? values : values[0];
}

function readDefault(conversion: Conversion, node: FormNode): Written | undefined {
  const { expressions, findings } = conversion;
  const { row, name, type } = node;
  const column = row.text("calculation") ? "calculation" : "default";
  const written = row.text(column);
  if (written.replace(/\s/g, "") === `\${last-saved#${name}}`) return { carry: true };
  if (column === "calculation")
    findings.warning(
      row,
      "trigger",
      "changed: the value is filled in, and follows the earlier answers until it is changed",
    );

  return expressions.attempt(row, column, "other", () => {
    if (!written) return {};
    if (column === "default" && !isCalculatedDefault(written))
      return { preset: fixedDefault(conversion, node, written) };
    const site =
      column === "default" ? expressions.defaultSite(node) : expressions.siteAt(row, column, node);
    const value = single(translate(parseXPath(written), site));
    const formula =
      type.type === "date"
        ? asDay(value).formula
        : value.kind === "codes"
          ? value.formula
          : asText(value);
    return { presetFrom: formula === BLANK ? undefined : formula.text };
  });
}

/** What a row shows: its label, hint and pictures. A type that plays a file gets it from `audio` or `video`. */
export function readWording(conversion: Conversion, node: FormNode, playsFiles = false): Written {
  const { row } = node;
  const [label, hint] = ["label", "hint"].map((column) =>
    readText(conversion, row, column, { node }),
  );
  const played = ["audio", "video"].flatMap((column) => {
    if (playsFiles) return readFile(conversion, row, column);
    if (row.text(column))
      conversion.findings.warning(
        row,
        column,
        "left out: to play a file, add a row of the type media_play",
      );
    return [];
  });
  const [large] = readFile(conversion, row, "big-image");
  return {
    text: label ?? hint,
    instruction: label && hint,
    mediaRefs: [...(large ? [large] : readFile(conversion, row, "image")), ...played],
    zoom: large ? true : undefined,
  };
}

function ownQuestion(conversion: Conversion, node: FormNode, showIf: Formula): Written {
  const { row, id, role } = node;
  const isAsked = role === "question";
  const { limits, properties } = isAsked ? readConstraint(conversion, node) : {};
  const { type, params } = readTypeAndParams(conversion, node, limits);
  const wording = readWording(conversion, node, Boolean(questionType(type).needs?.media));
  const isRequirable = isAsked || node.type.role === "note";
  const question = {
    id,
    type,
    ...wording,
    text: wording.text ?? mapText(usualText(conversion, "next"), () => node.name),
    help: readText(conversion, row, "guidance_hint", { node }),
    showIf: conditionText(showIf),
    ...(isRequirable && role !== "calculation" && readRequired(conversion, node)),
    requiredMessage: readText(conversion, row, "required_message", { node, isLabel: true }),
    ...(isAsked && { ...readOptions(conversion, node), ...readDefault(conversion, node) }),
    rotate: isAsked && isYes(parametersOf(row).get("randomize") ?? "") ? "random" : undefined,
    params,
    ...properties,
  };
  return withOwnProperties(conversion, { row, node }, schemaOf(type), question, (key) =>
    ["id", "type", "required", "requiredmessage"].includes(key),
  );
}

/** The questions of one row. Most rows have one. */
export function readQuestions(conversion: Conversion, node: FormNode, showIf: Formula): Written[] {
  const { places, tree } = conversion;
  const { row, id, otherOf } = node;
  if (otherOf) {
    const text = usualText(conversion, "pleaseSpecify");
    return [
      places.from(row, {
        id,
        type: "open",
        text,
        showIf: isOneOf(word(otherOf.id), ["other"]).text,
      }),
    ];
  }
  const question = ownQuestion(conversion, node, showIf);
  if (node.role !== "question" || node.type.kind !== "moment") return [question];
  const time = {
    id: tree.ids.take(`${id}_time`),
    type: "time",
    text: question.text,
    required: true,
  };
  return [question, places.from(row, { ...time, showIf: and(showIf, answered(word(id))).text })];
}
