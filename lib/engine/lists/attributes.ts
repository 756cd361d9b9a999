import type { Candidate } from "../questionnaire/candidates";
import { own } from "../records";

export type Attributed = Pick<Candidate, "attributes" | "fromFile">;

/** Names of columns and sheets are compared in this form: "Last visit " equals "last_visit". */
export const headerKey = (name: string) => name.toLowerCase().replace(/[\s_-]+/g, "");

/** A row from a file has its attributes under the keys of their columns' headers. */
export const findAttribute = ({ attributes, fromFile }: Attributed, name: string) =>
  (fromFile && own(attributes, headerKey(name))) ?? own(attributes, name);

export const hasAttribute = (items: readonly Attributed[], name: string) =>
  items.some((item) => findAttribute(item, name) !== undefined);

export function attributeNames(items: readonly Attributed[]): string[] {
  return [...new Set(items.flatMap(({ attributes = {} }) => Object.keys(attributes)))];
}
