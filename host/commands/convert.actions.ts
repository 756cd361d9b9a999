import stringify from "json-stringify-pretty-compact";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { referencedFiles } from "@/lib/engine";
import { fileListsOf } from "@/lib/engine/lists/file-lists";
import { countOf } from "@/utils/format";

import { HostError } from "../host-error";
import { requireValidFile, type Owner } from "../questionnaire/check-file";
import { isWorkbook } from "../questionnaire/read-questionnaire";
import { print } from "../terminal/output";

/** A list must lie beside its questionnaire. */
async function copyList(from: string, to: string): Promise<void> {
  const [bytes, there] = await Promise.all([readFile(from), readFile(to).catch(() => null)]);
  if (there?.equals(bytes)) return;
  if (there)
    throw new HostError(`${to}: differs from ${from}; remove it, or choose another folder`);
  await mkdir(path.dirname(to), { recursive: true });
  await writeFile(to, bytes);
}

export async function convert(file: string, { out, ...owner }: Owner & { readonly out: string }) {
  if (!isWorkbook(file)) throw new HostError(`${file}: is not an XLSForm workbook (.xlsx)`);
  if (isWorkbook(out)) throw new HostError("--out must name a JSON file, such as form.json.");
  const { definition, project, folder } = await requireValidFile(file, owner);

  // A file is named by its path from the questionnaire, which may be written to another folder.
  const refs = new Set<unknown>(referencedFiles(project).map(({ ref }) => ref));
  const fromOut = (_key: string, value: unknown) =>
    typeof value === "string" && refs.has(value) && !URL.canParse(value)
      ? path.relative(path.dirname(out), path.resolve(folder, value)).replaceAll(path.sep, "/")
      : value;
  const moved: unknown = JSON.parse(JSON.stringify(definition, fromOut));
  await mkdir(path.dirname(out), { recursive: true });
  for (const [, { file: list }] of fileListsOf(project))
    await copyList(path.join(folder, list), path.join(path.dirname(out), list));
  await writeFile(out, `${stringify(moved, { maxLength: 100 })}\n`);

  const questions = project.pages.flatMap((page) => page.questions);
  print(
    `Wrote ${out}: ${countOf(questions.length, "question")} on ${countOf(project.pages.length, "page")}.`,
  );
}
