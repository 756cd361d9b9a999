import stringify from "json-stringify-pretty-compact";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { referencedFiles } from "@/lib/engine";
import { countOf } from "@/utils/format";

import { HostError } from "../host-error";
import { requireSound, type Owner } from "../questionnaire/check-file";
import { isWorkbook } from "../questionnaire/read-questionnaire";
import { print } from "../terminal/output";

export async function convert(file: string, { out, ...owner }: Owner & { readonly out: string }) {
  if (!isWorkbook(file)) throw new HostError(`${file}: is not an XLSForm workbook (.xlsx)`);
  if (isWorkbook(out)) throw new HostError("--out must name a JSON file, such as form.json.");
  const { definition, project, folder } = await requireSound(file, owner);

  // A file is named by its path from the questionnaire, which may be written to another folder.
  const refs = new Set<unknown>(referencedFiles(project).map(({ ref }) => ref));
  const fromOut = (key: string, value: unknown) =>
    typeof value === "string" && (key === "file" || refs.has(value)) && !URL.canParse(value)
      ? path.relative(path.dirname(out), path.resolve(folder, value)).replaceAll(path.sep, "/")
      : value;
  const moved: unknown = JSON.parse(JSON.stringify(definition, fromOut));
  await mkdir(path.dirname(out), { recursive: true });
  await writeFile(out, `${stringify(moved, { maxLength: 100 })}\n`);

  const questions = project.pages.flatMap((page) => page.questions);
  print(
    `Wrote ${out}: ${countOf(questions.length, "question")} on ${countOf(project.pages.length, "page")}.`,
  );
}
