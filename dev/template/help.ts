import { z } from "zod";

import { propertiesOf } from "@/host/xlsform/own-properties";
import { ANY_QUESTION } from "@/host/xlsform/questions";
import { projectSchema, QUESTION_TYPE_NAMES } from "@/lib/engine";
import { questionType } from "@/lib/engine/question-types";
import { blockSchema } from "@/lib/engine/schema/block.schema";
import { fileListSchema } from "@/lib/engine/schema/file-list.schema";
import { optionSchema } from "@/lib/engine/schema/option.schema";
import { pageSchema } from "@/lib/engine/schema/page.schema";

export const ODK_TYPES = {
  text: "Typed text.",
  integer: "A whole number.",
  decimal: "A number with decimals.",
  "select_one LIST": "One choice. Replace LIST with a list_name of the choices sheet.",
  "select_multiple LIST": "Any number of choices.",
  "select_one_from_file FILE.csv": "One choice from a CSV file with the columns name and label.",
  "rank LIST": "Choices put in order.",
  range: "A scale. In parameters, write start=1 end=5.",
  geopoint: "The device's location.",
  image: "A photo.",
  audio: "A spoken answer.",
  calculate: "A value from the calculation column, which is not shown.",
  begin_group: "Begins a group. With the appearance field-list, it is one page.",
  end_group: "Ends the group.",
  begin_repeat:
    "Begins rows that repeat: repeat_count times, or as often as the interviewer adds a round.",
  end_repeat: "Ends the repeat.",
};

const FIRST_STEPS = {
  Write:
    "Each row of the survey sheet is a question. Its choices are on the choices sheet. Replace the example rows, and add or delete columns as you need.",
  Check: "npm run host -- check FILE.xlsx",
  Try: "npm run dev -- FILE.xlsx",
  Publish: "npm run host -- publish FILE.xlsx --licensee NUMBER --company NAME --firebase PROJECT",
};

const RECIPES = {
  "Screen out": "Add a column screenOutIf, and write ${age} < 18 in it.",
  "A quota": "On the quotas sheet: young, Under 35, ${age} < 35, 50, warn.",
  "Each price or brand":
    "Put the questions in a repeat named offer, and a list's name in its column loop.over. ${offer} shows the current item.",
  "A household's members":
    "Put the questions in a repeat named person. ${first_name} in its column loop.label names each card.",
  "One adult at random":
    'Add a second repeat with {"roundsOf": "person", "where": "age >= 18", "pick": 1} in its column loop.over.',
  "A grid over the client's products":
    "On the files sheet: products, Product list.xlsx, EAN, Product. The type is matrix products facts, with search=yes scan=yes in parameters. The list facts holds the columns. On the choices sheet, a column type makes each yes_no, numeric or open.",
  "A rule for each row of a grid":
    'In a column rowChecks: [{"rule": "row.price < 20", "message": "Is that right?", "warn": true}]',
  "Each store's last prices":
    "On the files sheet, write prices, Last wave.xlsx and EAN, and the header of the stores' ids under assignmentColumn. A rule for each row reads lookup(prices, option, 'last_price').",
  "A part of a grid": "${trust.tv} is a row's answer, and sum(${shelf.facings}) adds up a column.",
  "A conjoint": "The type is conjoint size price, with one list of levels for each attribute.",
  "Assigned stores":
    'On the settings sheet, write yes under assignments.only, and {"chain": "text"} under assignments.fields. Texts and conditions read ${assignment.label} and ${assignment.chain}.',
};

const ODK_COLUMNS = {
  name: "Names the answer in conditions and in the export. Use a letter, then letters, digits and _.",
  label:
    "What is asked. ${age} puts an earlier answer in it. For another language, add a column such as label::Deutsch (de).",
  hint: "An instruction for the interviewer.",
  required: "With yes, Next waits for an answer.",
  relevant: "Asked only if this holds, such as ${age} >= 18 and selected(${known}, 'acme').",
  constraint: "What the answer must meet, such as . >= 0 and . <= 99. The dot is the answer.",
  constraint_message: "Shown when it does not.",
  calculation: "For a calculate row, such as ${cups} * 7.",
  default: "An answer that is filled in.",
  choice_filter:
    "Offers only some choices, such as region = ${region}, where region is a column of the choices sheet.",
  parameters: 'The settings of the type, such as max=10 minLabel="Not at all".',
  image: "A picture beside the workbook.",
};

/** ODK's own columns, or the tools, set these. */
const UNLISTED =
  /^(\$schema|id|code|type|text|label|title|required|options|params|questions|pages|blocks|lists|attributes|imageRef|quotas|phrases|theme|loop|variables|languages|version|formatVersion)$/;

const describe = (schema: z.core.$ZodType, prefix = "") =>
  [...propertiesOf(schema).values()]
    .map(
      ({ name, schema: inner }) =>
        [prefix + name, z.globalRegistry.get(inner)?.description ?? ""] as const,
    )
    .filter(([name, description]) => !UNLISTED.test(name) && !/Leave it out/.test(description))
    .map((row) => [...row]);

/** The sections of the help sheet. Our own types and properties are described by their schemas. */
export const helpRows = (): Record<string, string[][]> => ({
  "First steps": Object.entries(FIRST_STEPS),
  "How to write": Object.entries(RECIPES),
  "XLSForm's types": Object.entries(ODK_TYPES),
  "XLSForm's columns": Object.entries(ODK_COLUMNS),
  "Fieldlark's types": QUESTION_TYPE_NAMES.map((name) => {
    const { description, params } = questionType(name);
    return [
      name,
      [description, ...describe(params).map((row) => row.join(": "))]
        .filter((line) => !line.endsWith(": "))
        .join("\n"),
    ];
  }),
  "More columns for a question": describe(ANY_QUESTION),
  "Columns for its page": describe(pageSchema),
  "Columns for a group or repeat": [
    ...describe(blockSchema),
    ...describe(blockSchema.shape.loop, "loop."),
  ],
  "Columns of the choices sheet": describe(optionSchema),
  "Columns of the settings sheet": [
    ...describe(projectSchema),
    ...describe(projectSchema.shape.theme, "theme."),
  ],
  "Columns of the quotas sheet": describe(projectSchema.shape.quotas.unwrap().element),
  "Columns of the files sheet": [
    ["list_name", "Names the list, as on the choices sheet."],
    ["code, label", "The headers of the file's columns with the codes and the labels."],
    ...describe(fileListSchema),
  ],
});
