import { isScalar } from "../expressions/values";
import { listItems } from "../lists/file-lists";
import { findByBarcode, findByCode } from "../lists/find-item";
import type { Candidate } from "../questionnaire/candidates";
import { firstLanguage, translate } from "../text/languages";
import { attributeOf } from "./read-answer";
import type { InterviewState } from "./state.types";

/** The answer to a barcode question finds its product, however the list writes that number. */
function findItem(items: readonly Candidate[], code: string): Candidate | undefined {
  return (
    findByCode(items, code) ?? (/^\d{8,14}$/.test(code) ? findByBarcode(items, code) : undefined)
  );
}

/** An attribute of a list's item. Unless an attribute has that name, `label` and `code` work too. */
export function lookUp(
  state: InterviewState,
  [list, code, attribute]: readonly unknown[],
  language?: string,
): unknown {
  const { project } = state.questionnaire;
  const item = isScalar(code)
    ? findItem(listItems(project, String(list)), String(code))
    : undefined;
  if (!item) return null;
  const found = attributeOf(item, String(attribute), state, language);
  if (found !== null || attribute !== "label")
    return found ?? (attribute === "code" ? item.code : null);
  return translate(item.label, language ?? firstLanguage(project), firstLanguage(project));
}
