import type { Call } from "../../expressions/expression.types";
import { attributeNames, hasAttribute } from "../../lists/attributes";
import { hasUnloadedRows, listItems } from "../../lists/file-lists";
import { own } from "../../records";
import type { Checker, Site } from "../checker";
import { literalsIn } from "./references.rule";

export function checkLookup({ questionnaire, report }: Checker, site: Site, { args }: Call): void {
  const { lists = {} } = questionnaire.project;
  const [name, , attribute] = args.map((arg) => literalsIn(arg)[0]?.toString());
  if (!name || !attribute)
    return report.error(site.path, "write it as lookup(LIST, CODE, 'attribute')");
  if (!own(lists, name))
    return report.unknown(site.path, `there is no list ${name}`, name, Object.keys(lists));
  const items = listItems(questionnaire.project, name);
  const isKnown = ["label", "code"].includes(attribute) || hasAttribute(items, attribute);
  if (isKnown || hasUnloadedRows(items)) return;
  const cause = `the list ${name} has no attribute ${attribute}`;
  report.unknown(site.path, cause, attribute, attributeNames(items));
}
