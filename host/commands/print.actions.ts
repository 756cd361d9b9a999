import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { firstLanguage } from "@/lib/engine/text/languages";

import { today } from "../fieldwork/field-state";
import { HostError } from "../host-error";
import { printDocument } from "../print/print-document";
import { readProject } from "../questionnaire/check-file";
import { print } from "../terminal/output";
import { languageCodeIn } from "../xlsform/languages";

export async function printQuestionnaire(
  file: string,
  options: { readonly out: string; readonly language?: string },
) {
  const { out } = options;
  if (!/\.docx$/i.test(out)) throw new HostError("--out must name a .docx file.");
  const valid = await readProject(file);
  const { languages = [firstLanguage(valid.project)] } = valid.project;
  const language = languages.find(
    (code) => !options.language || code === languageCodeIn(options.language),
  );
  if (!language)
    throw new HostError(
      `${file}: it has no language "${options.language}", only ${languages.join(", ")}`,
    );

  const document = await printDocument(valid, language, today());
  await mkdir(path.dirname(out), { recursive: true });
  await writeFile(out, document);
  print(`Wrote ${out} in "${language}".`);
}
