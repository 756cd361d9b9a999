import type { Expression } from "../../expressions/expression.types";
import { operandsOf } from "../../expressions/operands";
import { LIMITS } from "../../limits";
import { isScoreCall } from "../../questionnaire/dependencies";
import type { Checker } from "../checker";
import { checkExpression } from "./expressions.rule";

function namesRead(expression: Expression | null): string[] {
  if (!expression || isScoreCall(expression)) return [];
  const inner = operandsOf(expression).flatMap(namesRead);
  return expression.kind === "reference" ? [expression.name, ...inner] : inner;
}

/** A variable may read any question. Whatever uses it must come after them all. */
export function checkVariables(checker: Checker): void {
  const { project, variables } = checker.questionnaire;
  const depths = new Map<string, number>();
  let fault: string | undefined;

  function depthOf(id: string, chain: readonly string[]): number {
    const variable = variables.get(id);
    if (!variable || chain.length > LIMITS.variableChain) return 0;
    if (chain.includes(id)) {
      fault = `${[...chain.slice(chain.indexOf(id)), id].join(" → ")} is a cycle`;
      return 0;
    }
    const below = () =>
      namesRead(checker.tryParse(variable.value)).map((name) => depthOf(name, [...chain, id]));
    const depth = depths.get(id) ?? Math.max(0, ...below()) + 1;
    depths.set(id, depth);
    return depth;
  }

  const lists = [
    { owner: [], written: project.variables },
    ...(project.blocks ?? []).map((block, at) => ({
      owner: ["blocks", at],
      written: block.variables,
    })),
  ];
  for (const { owner, written } of lists) {
    written?.forEach(({ id, value }, index) => {
      const path = [...owner, "variables", index, "value"];
      checkExpression(checker, { path, before: Infinity, loop: variables.get(id)?.loop }, value);
      fault = undefined;
      if (depthOf(id, []) === LIMITS.variableChain + 1)
        fault ??= "builds on a chain of more than 100 variables";
      if (fault) checker.report.error(path, fault);
    });
  }
}
