import { lightFormat } from "date-fns/lightFormat";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import path from "node:path";

import { firstLanguage, translationOf } from "@/lib/engine/text/languages";
import { countOf } from "@/utils/format";

import { HostError } from "../host-error";
import { readProject } from "../questionnaire/check-file";
import { isWorkbook } from "../questionnaire/read-questionnaire";
import { readTable } from "../sheets/read-table";
import { oneLine, print } from "../terminal/output";
import { jsonTexts } from "../translate/json-texts";
import { phraseEntries } from "../translate/phrase-entries";
import { readTranslationSheet, writeTranslationSheet } from "../translate/translation-sheet";
import type { Change, TextEntry } from "../translate/translation.types";
import { languageCodeIn } from "../xlsform/languages";
import { hasWords } from "../xlsform/texts";

const LISTED_PLACES = 20;

interface Options {
  readonly out?: string;
  readonly from?: string;
  readonly language?: readonly string[];
}

const needsTranslating = ({ texts }: TextEntry) =>
  Object.keys(texts).length > 1 || Object.values(texts).some(hasWords);

async function openTexts(file: string, added: readonly string[]) {
  const valid = await readProject(file);
  const source = await (isWorkbook(file)
    ? (await import("../translate/workbook-texts")).workbookTexts(file)
    : jsonTexts(file, valid));
  const own = valid.project.languages ?? [firstLanguage(valid.project)];
  const languages = [...new Set([...own, ...added])];
  const entries = [
    ...source.entries.filter(needsTranslating),
    ...phraseEntries(valid.project, languages),
  ];
  // ODK lets rows share a name, and a place must lead back to one of them.
  const seen = new Map<string, number>();
  for (const entry of entries) {
    const count = (seen.get(entry.place) ?? 0) + 1;
    seen.set(entry.place, count);
    if (count > 1) Object.assign(entry, { place: `${entry.place} (${count})` });
  }
  return { source, entries, own, languages, first: firstLanguage(valid.project) };
}

async function writeSheet(file: string, out: string, added: readonly string[]) {
  if (!/\.xlsx$/i.test(out) || path.resolve(out) === path.resolve(file))
    throw new HostError("--out must name an .xlsx file other than the questionnaire.");
  const codes = added
    .flatMap((written) => written.split(","))
    .map((written) => {
      const code = languageCodeIn(written.trim());
      if (!code) throw new HostError(`"${written}" is not a language code, such as de or pt-BR.`);
      return code;
    });
  const { entries, languages } = await openTexts(file, codes);
  await mkdir(path.dirname(out), { recursive: true });
  await writeTranslationSheet(out, entries, languages);
  print(`Wrote ${out}: ${countOf(entries.length, "text")} in ${languages.join(", ")}.`);
  if (languages.length === 1)
    print("To add a language, pass --language, or add a column with its code.");
}

function printMissing(entries: readonly TextEntry[], changes: readonly Change[], language: string) {
  const filled = new Set(changes.filter(({ texts }) => texts[language]).map(({ entry }) => entry));
  const missing = entries.filter(
    (entry) => !filled.has(entry) && !translationOf(entry.texts, language),
  );
  if (missing.length > 0)
    print(`Still missing in "${language}": ${countOf(missing.length, "text")}`);
  for (const { place } of missing.slice(0, LISTED_PLACES)) print(`  ${oneLine(place)}`);
  if (missing.length > LISTED_PLACES)
    print("  and others, which are the empty cells of a new sheet from --out");
}

/** A workbook that is saved anew loses the parts with these names, so the original is kept. */
async function keepOriginalIfNeeded(file: string) {
  const original = await readFile(file);
  if (!["xl/chart", "xl/pivot", "xl/vbaProject"].some((name) => original.includes(name))) return;
  const copy = file.replace(/\.\w+$/, `.${lightFormat(Date.now(), "yyyy-MM-dd-HHmmss")}$&`);
  await writeFile(copy, original, { flag: "wx" });
  print(`The workbook as it was, with its charts, pivot tables and macros, is now ${copy}.`);
}

async function mergeSheet(file: string, sheet: string) {
  const table = await readTable(sheet, { required: ["place"] });
  const inSheet = table.columns.flatMap((header) => languageCodeIn(header) ?? []);
  const { source, entries, own, first } = await openTexts(file, inSheet);
  const { changes, leftOut } = readTranslationSheet(table, entries, first);
  const languages = [...new Set([...own, ...changes.flatMap(({ texts }) => Object.keys(texts))])];

  if (changes.length > 0) {
    // The questionnaire is replaced only once the new one is whole.
    await writeFile(`${file}.new`, await source.merged(changes, languages));
    if (isWorkbook(file)) await keepOriginalIfNeeded(file);
    await rename(`${file}.new`, file);
  }
  print(
    `Merged ${countOf(changes.flatMap(({ texts }) => Object.keys(texts)).length, "translation")} into ${file}.`,
  );
  for (const line of leftOut) print(oneLine(line));
  for (const language of languages) printMissing(entries, changes, language);
}

export async function translate(file: string, { out, from, language = [] }: Options) {
  if (from) return mergeSheet(file, from);
  if (out) return writeSheet(file, out, language);
  throw new HostError("Pass --out to write a sheet for translators, or --from to merge one back.");
}
