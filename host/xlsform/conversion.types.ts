import type { ChoiceLists } from "./choice-lists";
import type { Expressions } from "./expressions";
import type { Findings } from "./findings";
import type { FormTree } from "./form-tree";
import type { Languages } from "./languages";
import type { Places } from "./places";
import type { Form } from "./read-form";

/** A part of the questionnaire as it is written to JSON. `check` says whether it is sound. */
export type Written = Record<string, unknown>;

export interface Conversion {
  readonly form: Form;
  readonly tree: FormTree;
  readonly lists: ChoiceLists;
  readonly languages: Languages;
  readonly phrases: Readonly<Record<string, Record<string, string>>>;
  readonly expressions: Expressions;
  readonly findings: Findings;
  readonly places: Places;
}
