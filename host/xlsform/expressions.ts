import { LIMITS } from "@/lib/engine";

import type { ChoiceLists } from "./choice-lists";
import { choiceSourceOf } from "./choice-source";
import type { Findings } from "./findings";
import type { FormRow } from "./form-row";
import type { FormNode, FormTree } from "./form-tree";
import { and, BLANK, call, TRUE, when, word, type Formula } from "./xpath/formula";
import { parseXPath } from "./xpath/parse-xpath";
import type { Site } from "./xpath/site.types";
import { todayAt, translate, translateCondition } from "./xpath/translate";
import { Mistake, Unconvertible } from "./xpath/unconvertible";
import { constant, single, type Value } from "./xpath/values";

/** ODK calculates a default that reads a row, calls a function or has spaces around an operator. */
export const isCalculatedDefault = (cell: string) =>
  /\$\{|^[a-z][\w:-]*\(.*\)|^[\d.]+ ([-+*]|div|mod) \d/.test(cell);

export type Expressions = ReturnType<typeof createExpressions>;

/** Gives each row of a form its value in our own expressions. */
export function createExpressions(tree: FormTree, lists: ChoiceLists, findings: Findings) {
  const calculations = new Map<string, { value: Value; reach: number } | Unconvertible>();
  const unfinished = new Set<FormNode>();

  function siteAt(
    row: FormRow,
    column: string,
    node?: FormNode,
    before = node?.order ?? Infinity,
  ): Site {
    let draws = 0;
    return {
      tree,
      lists,
      node,
      before,
      translate,
      rowValue,
      reach: { order: -1 },
      warn: (cause) => findings.warning(row, column, cause),
      nextDraw: () => `${node?.id} ${column} ${++draws}`,
    };
  }

  function relevanceOf(node: FormNode, reach = { order: -1 }, before = node.order): Formula {
    const source = node.row.text("relevant");
    return source
      ? translateCondition(parseXPath(source), {
          ...siteAt(node.row, "relevant", node, before),
          reach,
        })
      : TRUE;
  }

  /** As in ODK, it is blank while the row, or a group around it, is not relevant. */
  function workOut(node: FormNode, before: number) {
    const { row } = node;
    const column = row.text("calculation") ? "calculation" : "default";
    const [source, site] = [row.text(column), siteAt(row, column, node, before)];
    const isFixed = column === "default" && !isCalculatedDefault(source);
    const result = isFixed
      ? constant(source)
      : single(translate(parseXPath(source), column === "default" ? defaultSite(node) : site));

    let relevance = relevanceOf(node, site.reach, before);
    for (let section = node.parent; section; section = section.parent)
      relevance = and(relevanceOf(section, site.reach, Math.min(before, section.order)), relevance);
    const { kind, isWhole, codes, mayBeDay, mayBeInfinite, isPart } = result;
    const value: Value = {
      kind: kind === "boolean" ? "flag" : kind,
      formula: when(relevance, result.formula),
      isNeverBlank: result.isNeverBlank && relevance === TRUE,
      isWhole,
      codes,
      mayBeDay,
      mayBeInfinite,
      isPart,
    };
    return { value, reach: site.reach.order };
  }

  function calculationOf(node: FormNode, before = Infinity) {
    if (unfinished.size > LIMITS.variableChain)
      throw new Unconvertible("too many calculations depend on one another");
    const key = `${node.order} ${before}`;
    let result = calculations.get(key);
    try {
      unfinished.add(node);
      result ??= workOut(node, before);
    } catch (error) {
      if (!(error instanceof Unconvertible)) throw error;
      result = error;
    } finally {
      unfinished.delete(node);
    }
    calculations.set(key, result);
    if (result instanceof Unconvertible) throw result;
    return result;
  }

  const leftOut = ({ name, row }: FormNode) =>
    new Unconvertible(`it reads ${name}, and row ${row.source.number} is left out`);

  function calculatedValue(node: FormNode, site: Site): Value {
    // Reading itself is right for an earlier round, and otherwise `check` reports the circle.
    if (unfinished.has(node)) return { kind: "text", formula: word(node.id) };
    try {
      const whole = calculationOf(node);
      // Ahead of a question that it reads, it is worked out with that answer still missing.
      const { value, reach } = whole.reach < site.before ? whole : calculationOf(node, site.before);
      site.reach.order = Math.max(site.reach.order, reach);
      const isVariable =
        value === whole.value && value.formula !== BLANK && value.kind !== "moment";
      return isVariable ? { ...value, formula: word(node.id) } : value;
    } catch (error) {
      throw error instanceof Unconvertible ? leftOut(node) : error;
    }
  }

  function answerValue(node: FormNode, site: Site): Value {
    const { kind, isWhole, choicesIn } = node.type;
    if (node.order >= site.before) {
      if (node.page && node.page === site.node?.page && site.before > node.page.order)
        throw new Unconvertible(
          `${node.name} comes later on the same page; move it above this row`,
        );
      site.warn(`${node.name} has not been asked at this point, so it counts as empty`);
      return { kind, formula: BLANK };
    }
    site.reach.order = Math.max(site.reach.order, node.order);
    const source = choiceSourceOf(node, tree, lists);
    if (source?.answersTo) {
      const chosen = rowValue(source.answersTo, { ...site, before: Infinity });
      return {
        ...chosen,
        isNeverBlank: false,
        formula: call("inRound", chosen.formula, word(node.id)),
      };
    }
    const codes = choicesIn === "none" ? new Set(["OK"]) : source?.list.codes;
    return {
      kind,
      isWhole,
      formula: word(node.id),
      codes: codes && tree.offersOther(node) ? new Set([...codes, "other"]) : codes,
    };
  }

  function rowValue(node: FormNode, site: Site): Value {
    const { role, type } = node;
    if (role === "question") return answerValue(node, site);
    if (role === "calculation") return calculatedValue(node, site);
    if (role === "note") return { kind: "text", formula: BLANK };
    if (type.kind === "opaque") throw leftOut(node);
    return {
      kind: type.kind,
      formula: type.kind === "text" ? word("interviewer") : todayAt(site),
      isNeverBlank: true,
    };
  }

  /** ODK works a default out when the form, or a round of its repeat, opens. */
  const defaultSite = (node: FormNode) =>
    siteAt(node.row, "default", node, node.repeats.at(-1)?.order ?? 0);

  /**
   * Converts one cell. If that cannot be done, the form is refused when the cell decides who is
   * asked what. Any other cell is listed as left out.
   */
  function attempt<Result>(
    row: FormRow,
    column: string,
    use: "routing" | "other",
    convert: () => Result,
  ): Result | undefined {
    try {
      return convert();
    } catch (error) {
      if (!(error instanceof Unconvertible)) throw error;
      if (use === "routing" || error instanceof Mistake) findings.error(row, column, error.message);
      else findings.warning(row, column, `left out: ${error.message}`);
      return undefined;
    }
  }

  return { siteAt, defaultSite, relevanceOf, calculationOf, attempt };
}
