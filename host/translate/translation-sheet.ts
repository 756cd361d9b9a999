import { translationOf } from "@/lib/engine/text/languages";

import { HostError } from "../host-error";
import { cellText } from "../sheets/cells";
import type { Table } from "../sheets/table";
import { writeWorkbook } from "../sheets/write-workbook";
import { languageCodeIn } from "../xlsform/languages";
import { placeholderFault } from "./placeholders";
import type { Change, TextEntry } from "./translation.types";

export function writeTranslationSheet(
  file: string,
  entries: readonly TextEntry[],
  languages: readonly string[],
) {
  const columns = ["place", ...languages, "note"].map((name) => ({
    name,
    width: languages.includes(name) ? 60 : 40,
    isText: true,
  }));
  const rows = entries.map(({ place, texts, note }) => [
    place,
    ...languages.map((language) => translationOf(texts, language) ?? null),
    note || null,
  ]);
  return writeWorkbook(file, [{ name: "Texts", columns, rows }]);
}

/** As a text comes back from a spreadsheet. */
const asCell = (text = "") => cellText(text).replaceAll("\r\n", "\n");

/** What a returned sheet changes. It throws, with every place, if a placeholder was changed. */
export function readTranslationSheet(
  table: Table,
  entries: readonly TextEntry[],
  original: string,
) {
  const columns = new Map(
    table.columns.flatMap((header) => {
      const code = languageCodeIn(header);
      return code ? [[code, header] as const] : [];
    }),
  );
  const originalColumn = columns.get(original);
  if (!originalColumn)
    throw new HostError(
      `${table.source}: it lacks the column "${original}", which says what was translated`,
    );

  const byPlace = new Map(entries.map((entry) => [asCell(entry.place), entry]));
  const changes = new Map<TextEntry, Change["texts"]>();
  const leftOut: string[] = [];
  for (const row of table.rows) {
    const place = table.text(row, "place");
    const entry = byPlace.get(place);
    const given = [...columns]
      .map(([language, column]) => ({ language, column, text: asCell(table.text(row, column)) }))
      .filter(({ language, text }) => text && (language !== original || entry?.phrase));
    if (given.length === 0) continue;

    const current = asCell(translationOf(entry?.texts, original));
    if (!entry)
      leftOut.push(`${table.place(row, null)}: left out: the questionnaire has no ${place}`);
    else if (!entry.phrase && asCell(table.text(row, originalColumn)) !== current)
      leftOut.push(
        `${table.place(row, null)}: left out: ${place} has changed since it was translated, and now reads "${current}"`,
      );
    else {
      for (const { language, column, text } of given) {
        if (text === asCell(translationOf(entry.texts, language))) continue;
        const earlier = changes.get(entry)?.[language] ?? text;
        const fault =
          earlier === text
            ? placeholderFault(entry, current, text)
            : `${place} was translated differently further up`;
        if (fault) table.report(row, column, fault);
        changes.set(entry, { ...changes.get(entry), [language]: text });
      }
    }
  }
  table.throwIfProblems();
  return { changes: [...changes].map(([entry, texts]): Change => ({ entry, texts })), leftOut };
}
