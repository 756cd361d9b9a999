import type { Call } from "../../expressions/expression.types";
import { own } from "../../records";
import type { Checker, Site } from "../checker";
import { literalsIn } from "./references.rule";

export function checkLookup({ questionnaire, report }: Checker, site: Site, { args }: Call): void {
  const { lists = {} } = questionnaire.project;
  const [name, , attribute] = args.map((arg) => literalsIn(arg)[0]?.toString());
  if (!name || !attribute)
    return report.error(site.path, "write it as lookup(LIST, CODE, 'attribute')");
  const items = own(lists, name);
  if (!items)
    return report.unknown(site.path, `there is no list ${name}`, name, Object.keys(lists));
  if (
    ["label", "code"].includes(attribute) ||
    items.some((item) => own(item.attributes, attribute) !== undefined)
  )
    return;
  const known = new Set(items.flatMap((item) => Object.keys(item.attributes ?? {})));
  report.unknown(site.path, `the list ${name} has no attribute ${attribute}`, attribute, known);
}
