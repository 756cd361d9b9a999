import { projectSchema } from "@/lib/engine";
import { NO_FIELD_PERIOD } from "@/lib/engine/field-period";

import type { Conversion, Written } from "./conversion.types";
import type { FormRow } from "./form-row";
import type { Languages } from "./languages";
import { withOwnProperties } from "./own-properties";
import type { Form } from "./read-form";

const LEFT_OUT = {
  public_key: "interviews are not encrypted with a key of their own",
  submission_url: "interviews go to your Firebase project",
  instance_name: "to name interviews, put yes in a column namesInterview of the survey sheet",
};

/** The project's own properties, from the settings sheet. */
export function readSettings(conversion: Conversion): Written {
  const { form, findings, languages, tree } = conversion;
  const [row, ...others] = form.rows("settings");
  const id = row?.text("form_id") || form.name;
  const converted = {
    id,
    licensee: undefined,
    company: undefined,
    title: row?.text("form_title") || id,
    ...NO_FIELD_PERIOD,
    languages: languages.all,
    location: undefined,
  };
  for (const other of others)
    findings.warning(other, null, "left out: the settings are in the first row under the header");
  for (const entity of form.rows("entities"))
    findings.warning(entity, null, "left out: an interview does not create or change entities");
  const located = tree.nodes.some(({ row: one }) => /^start.geopoint$/i.test(one.text("type"))) && {
    location: { required: false },
  };
  if (!row) return conversion.places.from(undefined, { ...converted, ...located });

  for (const [column, why] of Object.entries(LEFT_OUT)) {
    if (row.text(column)) findings.warning(row, column, `left out: ${why}`);
  }
  const theme = { ...withOwnProperties(conversion, { row }, projectSchema.shape.theme, {}) };
  // Publishing counts the versions, and ODK's may be any text.
  return withOwnProperties(
    conversion,
    { row },
    projectSchema,
    { ...converted, ...located, theme },
    (key) => key === "version",
  );
}

export const readQuotas = (conversion: Conversion) =>
  conversion.form.rows("quotas").map((row) =>
    withOwnProperties(conversion, { row }, projectSchema.shape.quotas.unwrap().element, {
      id: row.text("name") || undefined,
    }),
  );

/** The app's own phrases, from a sheet with the columns `name` and `label`. */
export function readPhrases(form: Form, { codeOf }: Languages): Conversion["phrases"] {
  const textsIn = (row: FormRow) =>
    row
      .translations("label")
      .flatMap(([language, text]) => (codeOf(language) ? [[codeOf(language), text]] : []));
  return Object.fromEntries(
    form.rows("phrases").map((row) => [row.text("name"), Object.fromEntries(textsIn(row))]),
  );
}
