import { isScalar } from "../expressions/values";
import { firstLanguage, translate } from "../text/languages";
import { attributeOf } from "./read-answer";
import type { InterviewState } from "./state.types";

/** An attribute of a list's item. Unless an attribute has that name, `label` and `code` work too. */
export function lookUp(
  state: InterviewState,
  [list, code, attribute]: readonly unknown[],
  language?: string,
): unknown {
  const { project, candidates } = state.questionnaire;
  const item = isScalar(code) ? candidates.byCode(String(list)).get(String(code)) : undefined;
  if (!item) return null;
  const found = attributeOf(item, String(attribute), state, language);
  if (found !== null || attribute !== "label")
    return found ?? (attribute === "code" ? item.code : null);
  return translate(item.label, language ?? firstLanguage(project), firstLanguage(project));
}
