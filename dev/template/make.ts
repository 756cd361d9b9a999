import path from "node:path";

import { SAMPLES } from "@/host/samples-folder";

import { runScript } from "../tools/run-script";
import { formWorkbook } from "./form-workbook";

const TEMPLATE = {
  survey: [
    "type name label required relevant constraint constraint_message hint appearance default calculation choice_filter repeat_count parameters image rotate dontKnow personal".split(
      " ",
    ),
    ["select_one consent", "consent", "May we ask you a few questions?", "yes"],
    ["integer", "age", "How old are you?", "yes", null, ". >= 16 and . <= 110"],
    ["select_multiple brands", "known", "Which of these brands do you know?"],
    ["text", "why", "What comes to mind about brand A?", null, "selected(${known}, 'a')"],
  ],
  choices: [
    ["list_name", "name", "label", "exclusive", "other", "end", "image"],
    ["consent", "yes", "Yes"],
    ["consent", "no", "No", null, null, "no_consent"],
    ["brands", "a", "Brand A"],
    ["brands", "b", "Brand B"],
    ["brands", "other", "Another brand", null, "yes"],
    ["brands", "none", "None of these", "yes"],
  ],
  settings: [
    "form_title form_id default_language fieldStart fieldEnd quotaTarget selfCompletion description theme.primaryColor theme.backgroundColor theme.logoUrl".split(
      " ",
    ),
    ["My survey", "my-survey", "English (en)"],
  ],
  // An example on this sheet would be overlooked, and go into the field.
  quotas: [["id", "label", "when", "target", "whenFull"]],
  files: [["list_name", "file", "code", "label", "assignmentColumn"]],
};

runScript(async () => {
  await formWorkbook(TEMPLATE).xlsx.writeFile(path.join(SAMPLES, "template.xlsx"));
  return 0;
});
